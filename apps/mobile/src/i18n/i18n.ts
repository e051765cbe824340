// Hermes has no Intl.PluralRules, which i18next requires.
import 'intl-pluralrules';

import type { Language } from '@genba/api-types';
import { createInstance, type i18n } from 'i18next';

import { en } from './locales/en';
import { ja } from './locales/ja';

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: typeof en;
  }
}

export const resources = { en, ja };

export function createI18n(language: Language): i18n {
  const instance = createInstance();
  void instance.init({
    resources,
    lng: language,
    fallbackLng: 'en',
    defaultNS: 'common',
    initAsync: false,
    // React Native renders strings as text, so there is nothing to escape.
    interpolation: { escapeValue: false },
  });
  return instance;
}
