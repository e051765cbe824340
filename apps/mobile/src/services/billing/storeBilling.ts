import { requireNativeModule } from 'expo';

import type { Api } from '../api/api';
import type { Billing } from './billing';
import type { StoreClient } from './storeClient';
import { STORE_NAME } from './storeName';
import { VerifiedBilling } from './VerifiedBilling';

/** Billing on StoreKit 2 or Play Billing. It throws in a build without modules/store-billing, such as Expo Go. */
export function createStoreBilling(api: Api): Billing {
  return new VerifiedBilling(api, STORE_NAME, requireNativeModule<StoreClient>('StoreBilling'));
}
