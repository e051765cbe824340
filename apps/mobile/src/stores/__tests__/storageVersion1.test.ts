import { FixtureServer } from '@genba/dev/fixtureApi/FixtureServer';
import { launchStore } from '@genba/dev/testing/createDevice';
import { createStoreServices } from '@genba/dev/testing/storeServices';

import { selectSelectedContents } from '../catalogueSelectors';
import {
  selectBookmarks,
  selectIsPremium,
  selectProgressByWordId,
  selectQueuedChangeCount,
  selectSettings,
  selectStudyEvents,
} from '../learnerSelectors';
// What release 1.0.0 stored. It must never be edited: a later format needs a migration that passes these tests.
import storedValues from './storageVersion1.json';

async function launchStoredDevice() {
  const services = createStoreServices(new FixtureServer().adapter);
  for (const [key, value] of Object.entries(storedValues)) services.storage.values.set(key, JSON.stringify(value));
  await services.tokenStorage.writeToken('token');
  return { services, state: (await launchStore(services)).getState() };
}

test('no stored value is reported as corrupt', async () => {
  const { services } = await launchStoredDevice();
  expect(services.crashReporter.recordedErrors).toEqual([]);
});

test('the learner stays signed in', async () => {
  const { state } = await launchStoredDevice();
  expect(state.account).toMatchObject({ status: 'signedIn', account: { email: 'learner@example.com' } });
});

test('premium stays active', async () => {
  const { state } = await launchStoredDevice();
  expect(selectIsPremium(state)).toBe(true);
});

test('synced and unsent rows are both restored', async () => {
  const { state } = await launchStoredDevice();
  expect(Object.values(selectProgressByWordId(state))).toMatchObject([{ step1Streak: 1 }, { step1Streak: 1 }]);
  expect(selectStudyEvents(state)).toMatchObject([{ readingWords: 600 }, { readingWords: 600 }]);
  expect(selectBookmarks(state)).toMatchObject([
    { text: 'accommodation', note: 'メモ' },
    { text: 'availability', note: 'メモ' },
  ]);
});

test('unsent writes stay queued', async () => {
  const { state } = await launchStoredDevice();
  expect(selectQueuedChangeCount(state)).toBe(4);
});

test('the settings are restored', async () => {
  const { state } = await launchStoredDevice();
  expect(selectSettings(state)).toMatchObject({ reminderTime: '07:30', excludedWordIds: [expect.any(String)] });
});

test('the preferences are restored', async () => {
  const { state } = await launchStoredDevice();
  expect(state.preferences).toMatchObject(storedValues['v1/preferences']);
});

test('downloaded content is restored', async () => {
  const { state } = await launchStoredDevice();
  const [{ units, words, dialogues, articles }] = selectSelectedContents(state);
  expect([units, words, dialogues, articles].map((items) => items.length)).toEqual([3, 18, 2, 2]);
});
