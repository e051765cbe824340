import { createContext, use } from 'react';
import { StyleSheet } from 'react-native';

import { colorsByScheme, type ColorScheme, type ThemeColors } from './colors';

export const ColorSchemeContext = createContext<ColorScheme>('light');

export function useActiveColorScheme(): ColorScheme {
  return use(ColorSchemeContext);
}

export function useColors(): ThemeColors {
  return colorsByScheme[useActiveColorScheme()];
}

/** Returns a hook for the styles of the active colour scheme. Each style sheet is built once. */
export function createStylesHook<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (colors: ThemeColors) => Styles,
): () => Styles {
  const stylesByScheme: Partial<Record<ColorScheme, Styles>> = {};
  return function useStyles() {
    const scheme = useActiveColorScheme();
    return (stylesByScheme[scheme] ??= StyleSheet.create(buildStyles(colorsByScheme[scheme])));
  };
}
