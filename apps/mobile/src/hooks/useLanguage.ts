import type { Industry, Language } from '@genba/api-types';
import { useTranslation } from 'react-i18next';

/** The language of the interface. */
export function useLanguage(): Language {
  return useTranslation().i18n.language === 'ja' ? 'ja' : 'en';
}

export function getIndustryName(industry: Industry, language: Language): string {
  return language === 'ja' ? industry.nameJa : industry.nameEn;
}
