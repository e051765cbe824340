import type { ComponentProps } from 'react';
import { StyleSheet, Text as NativeText } from 'react-native';

import {
  type ColorName,
  createStylesHook,
  MAX_COMPACT_FONT_SCALE,
  MAX_FONT_SCALE,
  type TextVariant,
  textVariants,
} from '../../theme';

export interface TextProps extends ComponentProps<typeof NativeText> {
  variant?: TextVariant;
  color?: ColorName;
  isCentered?: boolean;
}

export function Text({ variant = 'body', color = 'text', isCentered, style, ...props }: TextProps) {
  const colorStyles = useColorStyles();
  const isLarge = textVariants[variant].fontSize >= textVariants.serifHeading.fontSize;
  return (
    <NativeText
      maxFontSizeMultiplier={isLarge ? MAX_COMPACT_FONT_SCALE : MAX_FONT_SCALE}
      lineBreakStrategyIOS="standard"
      style={[styles[variant], colorStyles[color], isCentered && styles.centered, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({ ...textVariants, centered: { textAlign: 'center' } });

const useColorStyles = createStylesHook((colors) =>
  Object.fromEntries(Object.entries(colors).map(([name, color]) => [name, { color }])),
);
