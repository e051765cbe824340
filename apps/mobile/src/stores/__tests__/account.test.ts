import { hotels } from '@genba/dev/fixtureApi/FixtureServer';
import { createDevice, launchStore } from '@genba/dev/testing/createDevice';
import { failRoute } from '@genba/dev/testing/serverRoutes';

import { deleteAccount, signOut, startSession } from '../accountThunks';
import { saveState } from '../deviceThunks';
import { selectWordProgress } from '../learnerSelectors';
import { recordAnswer } from '../learnerThunks';
import { requestSync } from '../syncThunks';

const [word] = hotels.words;

async function createDeviceWithUnsentAnswer() {
  const device = await createDevice();
  device.store.dispatch(recordAnswer(word.id, true));
  await device.store.dispatch(saveState());
  return device;
}

async function signOutOffline() {
  const device = await createDeviceWithUnsentAnswer();
  device.server.isReachable = false;
  await device.store.dispatch(signOut());
  device.server.isReachable = true;
  return device;
}

async function receiveUnauthorized({ server, store }, code) {
  failRoute(server, 'POST /sync', 401, code);
  await store.dispatch(requestSync());
  await jest.advanceTimersByTimeAsync(0);
}

function listStoredKeys({ services }) {
  return [...services.storage.values.keys()].filter((key) => key !== 'v1/preferences');
}

function getQueueKey({ server }) {
  return `v1/queues/${server.userId}/progress/${word.id}`;
}

test('sign-out syncs first', async () => {
  const { server, store } = await createDeviceWithUnsentAnswer();
  await store.dispatch(signOut());
  expect(server.tables.progress[word.id]).toBeDefined();
});

test('sign-out erases all but the unsent writes', async () => {
  const device = await signOutOffline();
  expect(listStoredKeys(device)).toEqual([getQueueKey(device)]);
});

test('sign-out discards the token', async () => {
  const { services } = await signOutOffline();
  expect(await services.tokenStorage.readToken()).toBeNull();
});

test("unsent writes upload at the same learner's next sign-in", async () => {
  const { server, store } = await signOutOffline();
  await store.dispatch(startSession(server.createAuthResponse()));
  await store.dispatch(requestSync());
  expect(server.tables.progress[word.id].step1Streak).toBe(1);
});

test('another account never sees the unsent writes', async () => {
  const { server, store } = await signOutOffline();
  server.userId = '00000000-0000-4000-8000-000000000002';
  await store.dispatch(startSession(server.createAuthResponse()));
  await store.dispatch(requestSync());
  expect(selectWordProgress(store.getState(), word.id)).toBeUndefined();
});

test('a response that arrives after sign-out is discarded', async () => {
  const { server, store } = await createDevice();
  const handleSync = server.handlers['POST /sync'];
  server.handlers['POST /sync'] = async (request) => {
    await store.dispatch(signOut());
    return handleSync(request);
  };
  await store.dispatch(requestSync());
  expect(store.getState().learner.cursor).toBe(0);
});

test('a 401 erases all but the unsent writes', async () => {
  const device = await createDeviceWithUnsentAnswer();
  await receiveUnauthorized(device, 'unauthorized');
  expect(listStoredKeys(device)).toEqual([getQueueKey(device)]);
});

test('a 401 for a deleted account erases everything', async () => {
  const device = await createDeviceWithUnsentAnswer();
  await receiveUnauthorized(device, 'account_deleted');
  expect(listStoredKeys(device)).toEqual([]);
});

test('deleting the account erases everything', async () => {
  const device = await createDeviceWithUnsentAnswer();
  await device.store.dispatch(deleteAccount());
  expect(listStoredKeys(device)).toEqual([]);
});

test('deleting the account offline erases nothing', async () => {
  const device = await createDeviceWithUnsentAnswer();
  const storedKeys = listStoredKeys(device);
  device.server.isReachable = false;
  await expect(device.store.dispatch(deleteAccount())).rejects.toMatchObject({ code: 'network' });
  expect(listStoredKeys(device)).toEqual(storedKeys);
});

test('a token that survived a reinstall is discarded', async () => {
  const { services } = await createDevice();
  services.storage.values.clear();
  await launchStore(services);
  expect(await services.tokenStorage.readToken()).toBeNull();
});
