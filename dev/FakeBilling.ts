import type { Api } from '@genba/mobile/services/api/api';
import { VerifiedBilling } from '@genba/mobile/services/billing/VerifiedBilling';
import type { Clock } from '@genba/mobile/services/clock';

import { FakeStoreClient } from './FakeStoreClient';

/** The production billing logic on a fake store, which the panel and tests control through `store`. */
export class FakeBilling extends VerifiedBilling {
  readonly store: FakeStoreClient;

  constructor(api: Api, clock: Clock) {
    const store = new FakeStoreClient(clock);
    super(api, 'apple', store);
    this.store = store;
  }
}
