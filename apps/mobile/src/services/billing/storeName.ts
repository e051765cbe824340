import type { VerifyReceiptRequest } from '@genba/api-types';
import { Platform } from 'react-native';

/** The store that sells subscriptions on this device. */
export const STORE_NAME: VerifyReceiptRequest['store'] = Platform.OS === 'android' ? 'google' : 'apple';

/** The store's page on which the learner changes or cancels the subscription. */
export const MANAGE_SUBSCRIPTION_URL = {
  apple: 'https://apps.apple.com/account/subscriptions',
  google: 'https://play.google.com/store/account/subscriptions',
}[STORE_NAME];
