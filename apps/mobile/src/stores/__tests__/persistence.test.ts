import { hotels } from '@genba/dev/fixtureApi/FixtureServer';
import { createDevice, launchStore } from '@genba/dev/testing/createDevice';

import { selectIndustryContent } from '../catalogueSelectors';
import { saveState } from '../deviceThunks';
import { selectQueuedChangeCount, selectWordProgress } from '../learnerSelectors';
import { recordAnswer } from '../learnerThunks';
import { preferencesChanged } from '../preferencesSlice';
import { requestSync } from '../syncThunks';

const [word, otherWord] = hotels.words;

async function createDeviceWithSyncedAnswer() {
  const device = await createDevice();
  device.store.dispatch(recordAnswer(word.id, true));
  await device.store.dispatch(requestSync());
  await device.store.dispatch(saveState());
  return device;
}

function corruptValue(storage, keyPattern) {
  storage.values.set(
    [...storage.values.keys()].find((key) => keyPattern.test(key)),
    '{"truncated',
  );
}

test('a relaunch restores the learner data, the catalogue and the preferences', async () => {
  const { services, store } = await createDeviceWithSyncedAnswer();
  store.dispatch(recordAnswer(otherWord.id, false));
  store.dispatch(preferencesChanged({ theme: 'dark' }));
  await store.dispatch(saveState());
  const { learner, catalogue, preferences } = store.getState();
  expect((await launchStore(services)).getState()).toEqual(
    expect.objectContaining({ learner, catalogue, preferences }),
  );
});

test('an answer writes only its own row', async () => {
  const { server, services, store } = await createDeviceWithSyncedAnswer();
  services.storage.writtenKeys.length = 0;
  store.dispatch(recordAnswer(otherWord.id, true));
  await store.dispatch(saveState());
  expect(services.storage.writtenKeys).toEqual([[`v1/queues/${server.userId}/progress/${otherWord.id}`]]);
});

test('the cursor is written after the rows that it covers', async () => {
  const { services } = await createDeviceWithSyncedAnswer();
  const keys = services.storage.writtenKeys.flat();
  const lastRowIndex = keys.findLastIndex((key) => key.includes('/learner/progress/'));
  expect(keys.findLastIndex((key) => key.endsWith('/cursor'))).toBeGreaterThan(lastRowIndex);
});

test('an acknowledged row leaves the stored queue', async () => {
  const { services } = await createDeviceWithSyncedAnswer();
  expect(selectQueuedChangeCount((await launchStore(services)).getState())).toBe(0);
});

describe('a corrupt bucket of rows', () => {
  async function launchWithCorruptBucket() {
    const { services, store } = await createDeviceWithSyncedAnswer();
    store.dispatch(recordAnswer(otherWord.id, true));
    await store.dispatch(saveState());
    corruptValue(services.storage, /learner\/progress/);
    return { services, store: await launchStore(services) };
  }

  test('resets the stored cursor', async () => {
    const { services } = await launchWithCorruptBucket();
    expect((await launchStore(services)).getState().learner.cursor).toBe(0);
  });

  test('is restored by the next sync', async () => {
    const { store } = await launchWithCorruptBucket();
    await store.dispatch(requestSync());
    expect(selectWordProgress(store.getState(), word.id).step1Streak).toBe(1);
  });

  test('does not affect unsent answers', async () => {
    const { store } = await launchWithCorruptBucket();
    expect(selectWordProgress(store.getState(), otherWord.id).step1Streak).toBe(1);
  });
});

test('an industry with a corrupt value counts as not downloaded', async () => {
  const { services } = await createDevice();
  corruptValue(services.storage, /catalogue\/content/);
  expect(selectIndustryContent((await launchStore(services)).getState(), hotels.industryId)).toBeUndefined();
});

test('a failed read never leads to overwriting stored data', async () => {
  const { services } = await createDeviceWithSyncedAnswer();
  const storedValues = new Map(services.storage.values);
  services.storage.isReadFailing = true;
  const store = await launchStore(services);
  store.dispatch(preferencesChanged({ theme: 'dark' }));
  await store.dispatch(saveState());
  expect(store.getState().account.status).toBe('storageFailed');
  expect(services.storage.values).toEqual(storedValues);
});

describe('with a full disk', () => {
  async function answerWithFullDisk() {
    const device = await createDevice();
    device.services.storage.isFull = true;
    device.store.dispatch(recordAnswer(word.id, true));
    await device.store.dispatch(saveState());
    return device;
  }

  test('the failure is visible', async () => {
    const { store } = await answerWithFullDisk();
    expect(store.getState().device.hasStorageFailure).toBe(true);
  });

  test('the answer still reaches the server', async () => {
    const { server, store } = await answerWithFullDisk();
    await store.dispatch(requestSync());
    expect(server.tables.progress[word.id].step1Streak).toBe(1);
  });

  test('the answer is stored with the next write that succeeds', async () => {
    const { services, store } = await answerWithFullDisk();
    services.storage.isFull = false;
    store.dispatch(recordAnswer(otherWord.id, true));
    await store.dispatch(saveState());
    expect(selectWordProgress((await launchStore(services)).getState(), word.id).step1Streak).toBe(1);
  });
});
