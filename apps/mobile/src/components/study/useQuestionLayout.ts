import { useWindowDimensions } from 'react-native';

import { MAX_COMPACT_FONT_SCALE, spacing, type TextVariant, textVariants } from '../../theme';

const MIN_REGULAR_HEIGHT = 700;
/** The mean glyph width of the bold serif, as a fraction of its font size. */
const GLYPH_WIDTH_RATIO = 0.56;
const HEADWORD_VARIANTS = ['serifDisplay', 'serifTitle'] as const;

/** Whether the screen is too short for four full-size choices. */
export function useIsShortScreen(): boolean {
  return useWindowDimensions().height < MIN_REGULAR_HEIGHT;
}

/** The largest text variant in which `headword` fits one line of a card. */
export function useHeadwordVariant(headword: string): TextVariant {
  const { width, fontScale } = useWindowDimensions();
  const lineWidth = width - 2 * (spacing.gutter + spacing.lg);
  const widthPerPoint = headword.length * GLYPH_WIDTH_RATIO * Math.min(fontScale, MAX_COMPACT_FONT_SCALE);
  return HEADWORD_VARIANTS.find((name) => textVariants[name].fontSize * widthPerPoint <= lineWidth) ?? 'serifHeading';
}
