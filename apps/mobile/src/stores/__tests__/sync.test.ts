import { FixtureError, hotels } from '@genba/dev/fixtureApi/FixtureServer';
import { createDevice, createServer } from '@genba/dev/testing/createDevice';
import { START_TIME } from '@genba/dev/testing/storeServices';

import { buildBookmark } from '../../domain/bookmarks';
import { createProgress } from '../../domain/phases';
import { formatTimestamp } from '../../domain/time';
import { selectBookmarks, selectQueuedChangeCount, selectSettings, selectWordProgress } from '../learnerSelectors';
import { premiumUntilChanged } from '../learnerSlice';
import {
  deleteBookmark,
  recordAnswer,
  saveBookmark,
  saveStudyEvent,
  startStudyingWord,
  updateBookmark,
  updateSettings,
} from '../learnerThunks';
import { requestSync } from '../syncThunks';

const [word, otherWord] = hotels.words;
const YEAR_MS = 365 * 86_400_000;
const bookmarkDraft = {
  kind: 'word',
  text: word.headword,
  meaning: null,
  sourceType: 'word',
  sourceId: word.id,
  sourceTitle: '',
  industryId: null,
};

function buildProgress(fields) {
  return { ...createProgress(word.id), phase: 'studying', ...fields };
}

function buildEvent(index) {
  const startedAt = formatTimestamp(START_TIME);
  return {
    id: `e${index}`,
    kind: 'quiz',
    startedAt,
    localDate: '2027-01-10',
    durationSec: 60,
    wordsStudied: 10,
    readingWords: null,
    readingSec: null,
    sourceId: null,
  };
}

/** Passes the next sync's response through `transformResponse`, which runs while the request is in flight. */
function interceptNextSync(server, transformResponse) {
  const handleSync = server.handlers['POST /sync'];
  server.handlers['POST /sync'] = (request) => {
    server.handlers['POST /sync'] = handleSync;
    return transformResponse(handleSync(request));
  };
}

test('an answer wins over a pulled row that is dated a year ahead', async () => {
  const { server, store } = await createDevice(
    createServer({ rows: { progress: [buildProgress({ updatedAt: formatTimestamp(START_TIME + YEAR_MS) })] } }),
  );
  store.dispatch(recordAnswer(word.id, true));
  await store.dispatch(requestSync());
  expect(server.tables.progress[word.id].step1Streak).toBe(1);
});

test('"Add to my words" never replaces progress from another device', async () => {
  const { server, store } = await createDevice();
  server.storeRows({ progress: [buildProgress({ step1Streak: 2, updatedAt: formatTimestamp(START_TIME - YEAR_MS) })] });
  store.dispatch(startStudyingWord(word.id));
  await store.dispatch(requestSync());
  expect(selectWordProgress(store.getState(), word.id).step1Streak).toBe(2);
});

test('a lost response and a retry store 10 events once', async () => {
  const { server, store } = await createDevice();
  for (let index = 0; index < 10; index += 1) store.dispatch(saveStudyEvent(buildEvent(index)));
  interceptNextSync(server, () => {
    throw new FixtureError(504, 'internal_error');
  });
  await store.dispatch(requestSync());
  await jest.advanceTimersByTimeAsync(2000);
  expect(selectQueuedChangeCount(store.getState())).toBe(0);
  expect(Object.keys(server.tables.events)).toHaveLength(10);
});

test('a stale device does not bring back a deleted bookmark', async () => {
  const first = await createDevice();
  const bookmarkId = first.store.dispatch(saveBookmark(bookmarkDraft));
  await first.store.dispatch(requestSync());
  const second = await createDevice(first.server);
  first.server.isReachable = false;
  second.store.dispatch(updateBookmark(bookmarkId, { note: 'Written before the deletion' }));
  await second.store.dispatch(requestSync());
  first.server.isReachable = true;
  first.services.clock.advanceTime(1000);
  first.store.dispatch(deleteBookmark(bookmarkId));
  await first.store.dispatch(requestSync());
  await second.store.dispatch(requestSync());
  expect(selectBookmarks(second.store.getState())).toEqual([]);
});

test('a queued bookmark that ties with an already pulled row yields to it, as on the server', async () => {
  const { server, store } = await createDevice();
  const serverRow = { ...buildBookmark(bookmarkDraft, undefined, START_TIME), note: 'From another device' };
  server.storeRows({ bookmarks: [serverRow] });
  interceptNextSync(server, (response) => {
    store.dispatch(saveBookmark(bookmarkDraft));
    server.handlers['POST /sync'] = () => ({ ...response, bookmarks: [] });
    return response;
  });
  await store.dispatch(requestSync());
  expect(selectBookmarks(store.getState())).toEqual([serverRow]);
});

test('only the settings that changed are sent', async () => {
  const { server, store } = await createDevice();
  store.dispatch(updateSettings({ reminderTime: '07:30' }));
  await store.dispatch(requestSync());
  expect(server.requests.at(-1).body.settings).toEqual({ reminderTime: '07:30' });
});

test('a row that changes while a sync is in flight is sent again', async () => {
  const { server, store } = await createDevice();
  store.dispatch(recordAnswer(word.id, true));
  interceptNextSync(server, (response) => {
    store.dispatch(recordAnswer(word.id, true));
    return response;
  });
  await store.dispatch(requestSync());
  expect(server.tables.progress[word.id].step1Streak).toBe(2);
});

test('a setting that changes while a sync is in flight keeps its new value', async () => {
  const { server, store } = await createDevice();
  interceptNextSync(server, (response) => {
    store.dispatch(updateSettings({ reminderTime: '08:00' }));
    return response;
  });
  store.dispatch(updateSettings({ reminderTime: '07:30' }));
  await store.dispatch(requestSync());
  expect(selectSettings(store.getState()).reminderTime).toBe('08:00');
});

describe('a rejected row', () => {
  async function syncRejectedRow() {
    const device = await createDevice();
    device.store.dispatch(recordAnswer(word.id, true));
    interceptNextSync(device.server, (response) => ({
      ...response,
      progress: [],
      rejected: [{ collection: 'progress', id: word.id, field: 'wordId' }],
    }));
    await device.store.dispatch(requestSync());
    return device;
  }

  test('leaves the queue', async () => {
    const { store } = await syncRejectedRow();
    expect(selectQueuedChangeCount(store.getState())).toBe(0);
  });

  test('is reported without its content', async () => {
    const { services } = await syncRejectedRow();
    expect(services.crashReporter.recordedErrors).toEqual([
      new Error('Sync row rejected: collection=progress, field=wordId'),
    ]);
  });
});

test('a cursor ahead of the server makes the device push everything', async () => {
  const { server, store } = await createDevice();
  const backup = { tables: server.tables, revision: server.revision, settings: server.settings };
  store.dispatch(recordAnswer(word.id, true));
  store.dispatch(updateSettings({ reminderTime: '07:30' }));
  await store.dispatch(requestSync());
  Object.assign(server, backup);
  await store.dispatch(requestSync());
  expect(server).toMatchObject({
    tables: { progress: { [word.id]: { step1Streak: 1 } } },
    settings: { reminderTime: '07:30' },
  });
});

test('every page is pulled', async () => {
  const { server, store } = await createDevice();
  server.storeRows({ progress: [buildProgress({ wordId: otherWord.id })] });
  interceptNextSync(server, (response) => ({ ...response, progress: [], hasMore: true }));
  await store.dispatch(requestSync());
  expect(selectWordProgress(store.getState(), otherWord.id).phase).toBe('studying');
});

test('a queue larger than one batch is sent whole', async () => {
  const { server, store } = await createDevice();
  for (let index = 0; index < 501; index += 1) store.dispatch(saveStudyEvent(buildEvent(index)));
  await store.dispatch(requestSync());
  expect(Object.keys(server.tables.events)).toHaveLength(501);
});

test('a response does not undo a purchase that was verified while it was in flight', async () => {
  const { server, store } = await createDevice();
  const premiumUntil = formatTimestamp(START_TIME + YEAR_MS);
  interceptNextSync(server, (response) => {
    store.dispatch(premiumUntilChanged(premiumUntil));
    return response;
  });
  await store.dispatch(requestSync());
  expect(store.getState().learner.premiumUntil).toBe(premiumUntil);
});

test('being offline is not reported as a failure', async () => {
  const { server, services, store } = await createDevice();
  server.isReachable = false;
  await store.dispatch(requestSync());
  expect(services.crashReporter.recordedErrors).toEqual([]);
});

test('a server error is reported as a failure', async () => {
  const { server, services, store } = await createDevice();
  interceptNextSync(server, () => {
    throw new FixtureError(500, 'internal_error');
  });
  await store.dispatch(requestSync());
  expect(services.crashReporter.recordedErrors).toEqual([expect.objectContaining({ status: 500 })]);
});
