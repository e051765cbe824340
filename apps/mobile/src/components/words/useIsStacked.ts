import { useWindowDimensions } from 'react-native';

/** The window width, divided by the font scale, that a text and a control need to share a row. */
const MIN_INLINE_WIDTH = 290;

/** Whether the text is so large that a row's trailing control goes below it. */
export function useIsStacked(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_INLINE_WIDTH;
}
