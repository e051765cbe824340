import { useMemo } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { fontFamilies, MAX_FONT_SCALE, spacing, useColors } from '../../theme';

const LINE_HEIGHT_RATIO = 1.7;
const SPACE_WIDTH_RATIO = 0.23;

export type ReaderStyles = ReturnType<typeof useReaderStyles>;

/**
 * The article's styles at `fontSize`, built once for its hundreds of tokens. A token has half a space
 * on each side, so its highlight is centred, and the plain text breaks its lines at the same words.
 */
export function useReaderStyles(fontSize: number) {
  const colors = useColors();
  const fontScale = Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
  return useMemo(() => {
    const halfSpace = (SPACE_WIDTH_RATIO * fontSize * fontScale) / 2;
    return StyleSheet.create({
      plainParagraph: { paddingBottom: fontSize },
      paragraph: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -halfSpace, paddingBottom: fontSize },
      text: {
        flexShrink: 1,
        fontFamily: fontFamilies.serif,
        fontSize,
        lineHeight: Math.round(fontSize * LINE_HEIGHT_RATIO),
        color: colors.text,
        userSelect: 'none',
      },
      currentText: { color: colors.onAccent },
      token: { maxWidth: '100%', paddingHorizontal: halfSpace },
      unspacedToken: { marginRight: -2 * halfSpace },
      termToken: { flexDirection: 'row', pointerEvents: 'box-only' },
      term: { flexShrink: 1 },
      underline: { position: 'absolute', left: 0, right: 0, bottom: '9%' },
      joinedUnderline: { right: -2 * halfSpace },
      selected: { backgroundColor: colors.brandTint },
      current: { backgroundColor: colors.accent },
      highlightStart: { borderTopLeftRadius: spacing.xs, borderBottomLeftRadius: spacing.xs },
      highlightEnd: { borderTopRightRadius: spacing.xs, borderBottomRightRadius: spacing.xs },
    });
  }, [colors, fontScale, fontSize]);
}
