import type { TextStyle } from 'react-native';

/** One family per weight: Android ignores `fontWeight` on a font that is loaded at run time. */
export const fontFamilies = {
  serif: 'SourceSerif4_400Regular',
  serifSemiBold: 'SourceSerif4_600SemiBold',
  serifBold: 'SourceSerif4_700Bold',
  mono: 'JetBrainsMono_600SemiBold',
} as const;

export const MAX_FONT_SCALE = 2;
/** For a one-line label that spans the screen, which at 200% would wrap by a character or two. */
export const MAX_CONTROL_FONT_SCALE = 1.6;
/** For text that is already large, and for labels in a row that cannot wrap: at 200% one word would not fit. */
export const MAX_COMPACT_FONT_SCALE = 1.3;

/** `serif*` variants are for English text and numbers; the others use the system font. */
export const textVariants = {
  title: { fontSize: 28, lineHeight: 38, fontWeight: '700' },
  heading: { fontSize: 19, lineHeight: 26, fontWeight: '700' },
  subheading: { fontSize: 17, lineHeight: 24, fontWeight: '700' },
  body: { fontSize: 15, lineHeight: 22 },
  bodyStrong: { fontSize: 15, lineHeight: 22, fontWeight: '700' },
  caption: { fontSize: 13, lineHeight: 19 },
  captionStrong: { fontSize: 13, lineHeight: 19, fontWeight: '700' },
  footnote: { fontSize: 11, lineHeight: 16 },
  footnoteStrong: { fontSize: 11, lineHeight: 16, fontWeight: '700' },
  label: {
    fontSize: 11,
    lineHeight: 16,
    fontFamily: fontFamilies.mono,
    letterSpacing: 0.8,
    textTransform: 'uppercase',
  },
  serifDisplay: { fontSize: 38, lineHeight: 48, fontFamily: fontFamilies.serifBold },
  serifTitle: { fontSize: 28, lineHeight: 36, fontFamily: fontFamilies.serifBold },
  serifHeading: { fontSize: 22, lineHeight: 28, fontFamily: fontFamilies.serifBold },
  serifSubheading: { fontSize: 19, lineHeight: 26, fontFamily: fontFamilies.serifSemiBold },
  serifBody: { fontSize: 17, lineHeight: 25, fontFamily: fontFamilies.serif },
  serifStrong: { fontSize: 15, lineHeight: 22, fontFamily: fontFamilies.serifSemiBold },
  serifCaption: { fontSize: 13, lineHeight: 19, fontFamily: fontFamilies.serif },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof textVariants;
