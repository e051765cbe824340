import { useTranslation } from 'react-i18next';

import { STORE_NAME } from '../../services/billing/storeName';

/** Only this device's store is ever named: Apple rejects an app that mentions another platform. */
export function useStoreTitle(): string {
  return useTranslation('paywall').t(`stores.${STORE_NAME}`);
}
