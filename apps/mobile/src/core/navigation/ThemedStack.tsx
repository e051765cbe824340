import { DarkTheme, DefaultTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { type ComponentProps, useMemo } from 'react';

import { useActiveColorScheme, useColors } from '../../theme';
import type { StackParams } from './routes';

export const Stack = createNativeStackNavigator<StackParams>();

export function ThemedNavigationContainer(props: ComponentProps<typeof NavigationContainer<StackParams>>) {
  const colors = useColors();
  const baseTheme = useActiveColorScheme() === 'dark' ? DarkTheme : DefaultTheme;
  const theme = useMemo<Theme>(
    () => ({
      ...baseTheme,
      colors: {
        ...baseTheme.colors,
        background: colors.background,
        card: colors.surface,
        border: colors.border,
        text: colors.text,
      },
    }),
    [baseTheme, colors],
  );
  return <NavigationContainer theme={theme} documentTitle={{ enabled: false }} {...props} />;
}
