import { useWindowDimensions } from 'react-native';

/** The window width, divided by the font scale, that a text and a control need to share a row. */
const MIN_INLINE_WIDTH = 290;

/** Whether a row's control goes below its text. `leadingWidth` is the width that another control takes from the row. */
export function useIsStacked(leadingWidth = 0): boolean {
  const { width, fontScale } = useWindowDimensions();
  return (width - leadingWidth) / fontScale < MIN_INLINE_WIDTH;
}
