import type { Api } from '../api/api';
import type { Billing } from './billing';

export function createStoreBilling(_api: Api): Billing {
  return { getEntitlement: async () => null };
}
