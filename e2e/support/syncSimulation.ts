import { randomUUID } from 'node:crypto';

import { getPhase, PHASES } from '@genba/mobile/domain/phases';
import { saveState } from '@genba/mobile/stores/deviceThunks';
import { selectBookmarks, selectRow, selectWordProgress } from '@genba/mobile/stores/learnerSelectors';
import {
  deleteBookmark,
  recordAnswer,
  saveBookmark,
  saveStudyEvent,
  startStudyingWord,
  updateSettings,
} from '@genba/mobile/stores/learnerThunks';
import { requestSync } from '@genba/mobile/stores/syncThunks';
import fc from 'fast-check';

import { callApi, createCredentials, DAY_MS } from './learners';
import { SimulatedDevice } from './simulatedDevice';

const DEVICE_COUNT = 3;
const OPERATION_COUNT = 80;
const RANDOM_RESOLUTION = 2 ** 20;

function createRandom(seed) {
  const values = fc.sample(fc.noBias(fc.nat(RANDOM_RESOLUTION - 1)), { seed, numRuns: 4000 });
  let index = 0;
  return () => values[index++ % values.length] / RANDOM_RESOLUTION;
}

function getPhaseRank(device, wordId) {
  return PHASES.indexOf(getPhase(selectWordProgress(device.store.getState(), wordId)));
}

/** Returns the operations to draw from. They record in `history` what the outcome must contain. */
function createOperations(wordIds, random, history) {
  const pickItem = (items) => items[Math.floor(random() * items.length)];
  const buildDraft = (text) => ({
    kind: 'word',
    text,
    meaning: null,
    sourceType: 'word',
    sourceId: wordIds[0],
    sourceTitle: '',
    industryId: null,
  });

  function answerWord({ store, services }) {
    const wordId = pickItem(wordIds);
    for (let count = pickItem([1, 2, 4]); count > 0; count -= 1) {
      services.clock.advanceTime(DAY_MS);
      store.dispatch(recordAnswer(wordId, random() < 0.9));
    }
  }

  function saveEvent(device) {
    const id = random() < 0.5 ? randomUUID() : (history.lastEventIdByDevice.get(device) ?? randomUUID());
    const durationSec = (history.durationsByEventId[id] ?? 0) + 10;
    const fixedFields = {
      kind: 'quiz',
      startedAt: '2027-01-10T00:00:00.000Z',
      localDate: '2027-01-10',
      readingWords: null,
      readingSec: null,
      sourceId: null,
    };
    device.store.dispatch(saveStudyEvent({ ...fixedFields, id, durationSec, wordsStudied: 1 }));
    history.lastEventIdByDevice.set(device, id);
    history.durationsByEventId[id] = durationSec;
  }

  function deleteVisibleBookmark({ store }) {
    const bookmark = pickItem(selectBookmarks(store.getState()));
    if (!bookmark) return;
    store.dispatch(deleteBookmark(bookmark.id));
    if (history.uniqueBookmarkIds.has(bookmark.id)) history.deletedBookmarkIds.add(bookmark.id);
  }

  async function killAppDuringSync(device) {
    device.killAppAfter(pickItem([1, 2, 3]));
    await Promise.race([
      device.store.dispatch(requestSync()),
      new Promise((resolve) => setTimeout(resolve, pickItem([0, 20, 60]))),
    ]);
    await new Promise(setImmediate);
    await device.launchApp();
  }

  return [
    answerWord,
    answerWord,
    saveEvent,
    deleteVisibleBookmark,
    killAppDuringSync,
    ({ store }) => store.dispatch(startStudyingWord(pickItem(wordIds))),
    // A text that is saved once can only come back through a stale device.
    ({ store }) => history.uniqueBookmarkIds.add(store.dispatch(saveBookmark(buildDraft(randomUUID())))),
    ({ store }) => store.dispatch(saveBookmark(buildDraft(pickItem(['shared', 'contended'])))),
    ({ store }) => store.dispatch(updateSettings({ reminderTime: pickItem(['07:00', '12:30', '21:15']) })),
    ({ services }) => services.clock.advanceTime(pickItem([-365, -1, 1, 365]) * DAY_MS),
    ({ store }) => store.dispatch(requestSync()),
    // Not awaited, so the next operations run while the request is in flight.
    ({ store }) => void store.dispatch(requestSync()),
  ];
}

/**
 * Runs random operations on three devices of one new learner, then syncs them over a sound network.
 * `seed` fixes the operations and the losses; the interleaving of requests in flight still varies.
 */
export async function simulateDevices(seed, wordIds) {
  const random = createRandom(seed);
  const authResponse = await callApi('/auth/signup', { body: createCredentials() });
  const devices = Array.from(
    { length: DEVICE_COUNT },
    (_, index) => new SimulatedDevice(createRandom(-1 - seed * DEVICE_COUNT - index)),
  );
  await Promise.all(devices.map((device) => device.signIn(authResponse)));

  const history = {
    durationsByEventId: {},
    lastEventIdByDevice: new Map(),
    uniqueBookmarkIds: new Set(),
    deletedBookmarkIds: new Set(),
    phaseDrops: [],
  };
  const highestRanks = wordIds.map(() => 0);
  const operations = createOperations(wordIds, random, history);
  for (let step = 0; step < OPERATION_COUNT; step += 1) {
    const device = devices[Math.floor(random() * DEVICE_COUNT)];
    const ranksBefore = wordIds.map((wordId) => getPhaseRank(device, wordId));
    await device.store.dispatch(saveState());
    await operations[Math.floor(random() * operations.length)](device);
    await device.store.dispatch(saveState());
    wordIds.forEach((wordId, index) => {
      const rank = getPhaseRank(device, wordId);
      if (rank < ranksBefore[index]) history.phaseDrops.push({ step, wordId });
      highestRanks[index] = Math.max(highestRanks[index], rank);
    });
  }

  for (const device of devices) device.lossRate = 0;
  for (const device of [...devices, ...devices]) await device.store.dispatch(requestSync());
  for (const device of devices) {
    await device.store.dispatch(saveState());
    await device.launchApp();
  }

  return {
    ...history,
    highestRanks,
    finalRanks: wordIds.map((wordId) => getPhaseRank(devices[0], wordId)),
    isBookmarkLive: (id) => selectRow(devices[0].store.getState(), 'bookmarks', id)?.deletedAt === null,
    deviceData: devices.map(({ store }) => store.getState().learner),
    serverData: await callApi('/sync', { token: authResponse.token, body: { cursor: 0 } }),
  };
}
