import { openURL } from 'expo-linking';
import { useTranslation } from 'react-i18next';

import { useToast } from '../components/ui/Toast';
import { useLanguage } from './useLanguage';
import { useServices } from './useServices';

export type LegalPage = 'terms' | 'privacy' | 'commercial-transactions' | 'account-deletion';

/** Returns a function that opens `url` outside the app, and shows a toast when the system refuses. */
export function useOpenUrl(): (url: string) => void {
  const { t } = useTranslation();
  const showToast = useToast();
  return (url) => void openURL(url).catch(() => showToast({ message: t('errors.openLink') }));
}

export function useOpenLegalPage(): (page: LegalPage) => void {
  const { api } = useServices();
  const language = useLanguage();
  const openUrl = useOpenUrl();
  return (page) => openUrl(api.resolveUrl(`/legal/${page}?lang=${language}`));
}
