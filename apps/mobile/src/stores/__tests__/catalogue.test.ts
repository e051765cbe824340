import { hotels } from '@genba/dev/fixtureApi/FixtureServer';
import { createDevice, createServer } from '@genba/dev/testing/createDevice';
import { START_TIME } from '@genba/dev/testing/storeServices';

import { formatTimestamp } from '../../domain/time';
import { selectSelectedWords, selectStudyWords } from '../catalogueSelectors';
import { refreshIndustryContent } from '../catalogueThunks';
import { readClock } from '../deviceThunks';
import { selectWordProgress } from '../learnerSelectors';
import { premiumUntilChanged } from '../learnerSlice';
import { recordAnswer, setWordsExcluded } from '../learnerThunks';
import { requestSync } from '../syncThunks';

const [word] = hotels.words;
const paidWord = hotels.words.at(-1);
const premiumUntil = formatTimestamp(START_TIME + 1000);

function findWord(store, { id }) {
  return selectSelectedWords(store.getState()).find((candidate) => candidate.id === id);
}

function receiveChanges({ server, store }, changes) {
  server.handlers['GET /content'] = ({ params }) => ({ ...server.getContent(params), ...changes });
  return store.dispatch(refreshIndustryContent(hotels.industryId));
}

test('a refresh asks only for changes', async () => {
  const device = await createDevice();
  await receiveChanges(device, {});
  expect(device.server.requests.at(-1).params.since).toBe('2027-01-01T00:00:00.000Z');
});

test('a changed word replaces the stored one in list order', async () => {
  const device = await createDevice();
  await receiveChanges(device, { words: [{ ...word, headword: 'lodging' }] });
  expect(selectSelectedWords(device.store.getState())[0].headword).toBe('lodging');
});

describe('a removed word', () => {
  async function removeAnsweredWord() {
    const device = await createDevice();
    device.store.dispatch(recordAnswer(word.id, true));
    await receiveChanges(device, { tombstones: [{ type: 'word', id: word.id }] });
    return device;
  }

  test('leaves the lists', async () => {
    const { store } = await removeAnsweredWord();
    expect(findWord(store, word)).toBeUndefined();
  });

  test('keeps its progress', async () => {
    const { store } = await removeAnsweredWord();
    expect(selectWordProgress(store.getState(), word.id).phase).toBe('studying');
  });
});

test('a new entitlement downloads the paid fields', async () => {
  const { server, store } = await createDevice();
  server.premiumUntil = premiumUntil;
  await store.dispatch(requestSync());
  await store.dispatch(refreshIndustryContent(hotels.industryId));
  expect(findWord(store, paidWord)).toEqual(paidWord);
});

test('a response to a request from before the entitlement changed is discarded', async () => {
  const device = await createDevice();
  const refresh = receiveChanges(device, { words: [{ ...word, headword: 'stale' }] });
  device.store.dispatch(premiumUntilChanged(premiumUntil));
  await refresh;
  expect(findWord(device.store, word).headword).toBe(word.headword);
});

test('paid content locks when premium lapses offline', async () => {
  const { services, store } = await createDevice(createServer({ premiumUntil }));
  services.clock.advanceTime(1000);
  store.dispatch(readClock());
  expect(findWord(store, paidWord)).toMatchObject({ isLocked: true, meaningsJa: [], audioUrl: null });
});

test('the progress of a paid word stays when premium lapses', async () => {
  const { services, store } = await createDevice(createServer({ premiumUntil }));
  store.dispatch(recordAnswer(paidWord.id, true));
  services.clock.advanceTime(1000);
  store.dispatch(readClock());
  expect(selectWordProgress(store.getState(), paidWord.id).phase).toBe('studying');
});

test('a word marked as known is not a study word', async () => {
  const { store } = await createDevice();
  expect(selectStudyWords(store.getState())).toContainEqual(word);
  store.dispatch(setWordsExcluded([word.id], true));
  expect(selectStudyWords(store.getState())).not.toContainEqual(word);
});

test('a word marked as known keeps its phase', async () => {
  const { store } = await createDevice();
  store.dispatch(recordAnswer(word.id, true));
  store.dispatch(setWordsExcluded([word.id], true));
  expect(selectWordProgress(store.getState(), word.id).phase).toBe('studying');
});
