import { STORE_NAME } from '../../services/billing/storeName';

const MANAGE_URLS = {
  apple: 'https://apps.apple.com/account/subscriptions',
  google: 'https://play.google.com/store/account/subscriptions',
};

/** The store's page on which the learner changes or cancels the subscription. */
export function useManageSubscriptionUrl(): string {
  return MANAGE_URLS[STORE_NAME];
}
