import type { Api } from '@genba/mobile/services/api/api';
import type { Billing } from '@genba/mobile/services/billing/billing';
import type { Clock } from '@genba/mobile/services/clock';

export class FakeBilling implements Billing {
  constructor(_api: Api, _clock: Clock) {}

  async getEntitlement(): Promise<string | null> {
    return null;
  }
}
