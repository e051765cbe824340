import { createDevice, createServer } from '@genba/dev/testing/createDevice';

import { signOut, startSession } from '../accountThunks';
import { updateEntitlement } from '../entitlementThunks';

const PREMIUM_UNTIL = '2028-01-10T03:00:00.000Z';

test.each([
  ['refunded', null],
  ['expired', '2027-01-01T00:00:00.000Z'],
])('a verified but %s transaction ends premium', async (_name, premiumUntil) => {
  const { store } = await createDevice(createServer({ premiumUntil: PREMIUM_UNTIL }));
  const outcome = await store.dispatch(updateEntitlement(async () => ({ status: 'verified', premiumUntil })));
  expect(outcome).toBe('noSubscription');
  expect(store.getState().learner.premiumUntil).toBe(premiumUntil);
});

test.each(['storeUnreachable', 'verificationDeferred'])('%s keeps the last known premiumUntil', async (status) => {
  const { store } = await createDevice(createServer({ premiumUntil: PREMIUM_UNTIL }));
  await store.dispatch(updateEntitlement(async () => ({ status })));
  expect(store.getState().learner.premiumUntil).toBe(PREMIUM_UNTIL);
});

test('a result that arrives after an account switch is discarded', async () => {
  const { store, server } = await createDevice();
  await store.dispatch(
    updateEntitlement(async () => {
      await store.dispatch(signOut());
      server.userId = '00000000-0000-4000-8000-000000000002';
      await store.dispatch(startSession(server.createAuthResponse()));
      return { status: 'verified', premiumUntil: PREMIUM_UNTIL };
    }),
  );
  expect(store.getState().learner.premiumUntil).toBeNull();
});

test('a refused receipt is reported as a non-fatal error', async () => {
  const { store, services } = await createDevice();
  await store.dispatch(updateEntitlement(async () => ({ status: 'invalidReceipt' })));
  expect(services.crashReporter.recordedErrors).toHaveLength(1);
});
