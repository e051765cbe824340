import { useLocales } from 'expo-localization';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { type ReactNode, useEffect, useMemo } from 'react';
import { I18nextProvider } from 'react-i18next';
import { useColorScheme } from 'react-native';

import { useAppSelector } from '../hooks/useStore';
import { createI18n } from '../i18n/i18n';
import { colorsByScheme, ColorSchemeContext } from '../theme';

/** Provides the language and colour scheme: the learner's choice, or else the device's. */
export function AppearanceProvider({ children }: { children: ReactNode }) {
  const languagePreference = useAppSelector((state) => state.preferences.language);
  const themePreference = useAppSelector((state) => state.preferences.theme);
  const deviceLanguage = useLocales()[0].languageCode === 'ja' ? 'ja' : 'en';
  const deviceScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const language = languagePreference === 'system' ? deviceLanguage : languagePreference;
  const scheme = themePreference === 'system' ? deviceScheme : themePreference;
  const i18n = useMemo(() => createI18n(language), [language]);

  useEffect(() => {
    void setBackgroundColorAsync(colorsByScheme[scheme].background);
  }, [scheme]);

  return (
    <I18nextProvider i18n={i18n}>
      <ColorSchemeContext value={scheme}>
        <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
        {children}
      </ColorSchemeContext>
    </I18nextProvider>
  );
}
