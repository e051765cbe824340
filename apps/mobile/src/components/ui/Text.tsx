import type { ComponentProps } from 'react';
import { StyleSheet, Text as NativeText } from 'react-native';

import { type ColorName, type TextVariant, textVariants, useColors } from '../../theme';

export interface TextProps extends ComponentProps<typeof NativeText> {
  variant?: TextVariant;
  color?: ColorName;
  isCentered?: boolean;
}

const MAX_FONT_SCALE = 2;
/** Text of 22 points and more is already large, and at 200% one word would not fit a line. */
const MAX_LARGE_TEXT_FONT_SCALE = 1.3;

export function Text({ variant = 'body', color = 'text', isCentered, style, ...props }: TextProps) {
  const colors = useColors();
  const isLarge = textVariants[variant].fontSize >= textVariants.serifHeading.fontSize;
  return (
    <NativeText
      maxFontSizeMultiplier={isLarge ? MAX_LARGE_TEXT_FONT_SCALE : MAX_FONT_SCALE}
      lineBreakStrategyIOS="standard"
      style={[styles[variant], { color: colors[color] }, isCentered && styles.centered, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({ ...textVariants, centered: { textAlign: 'center' } });
