import { renderApp } from '@genba/dev/testing/renderApp';
import { START_TIME } from '@genba/dev/testing/storeServices';
import { fireEvent, screen } from '@testing-library/react-native';
import * as Haptics from 'expo-haptics';
import { AccessibilityInfo } from 'react-native';

import { formatTimestamp } from '../../../domain/time';
import {
  answerCorrectly,
  createStudyServer,
  editServerWords,
  leaveFeedback,
  pressButton,
  queryHeading,
  queryHome,
  renderSession,
  STEP_2_FIELDS,
  STEP_3_FIELDS,
  waitForEntry,
  WAITING_FIELDS,
  words,
} from './studyHelpers';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  notificationAsync: jest.fn(async () => {}),
}));

const [firstWord, secondWord] = words;

function listPlayedUrls(services) {
  return services.audioPlayer.playFile.mock.calls.map(([uri]) => new URL(uri).pathname);
}

function removeAudio(server) {
  return editServerWords(server, (serverWords) => serverWords.map((word) => ({ ...word, audioUrl: null })));
}

async function submitSpelling(text) {
  fireEvent.changeText(screen.getByLabelText('English spelling'), text);
  await pressButton('Check');
}

describe('Step 1', () => {
  test('the example appears only with the feedback', async () => {
    await renderSession(createStudyServer([{}]));
    expect(screen.queryByText(firstWord.exampleJa)).toBeNull();
    await pressButton(firstWord.meaningsJa[0]);
    expect(screen.getByText(firstWord.exampleJa)).toBeOnTheScreen();
  });

  test('"I don’t know" marks the correct choice and requeues the word', async () => {
    await renderSession(createStudyServer([{}]));
    await pressButton('I don’t know');
    expect(screen.getByRole('button', { name: `${firstWord.meaningsJa[0]}, correct answer` })).toBeOnTheScreen();
    await leaveFeedback();
    expect(queryHeading(firstWord.headword)).toBeOnTheScreen();
  });

  test('an answer is announced and plays its haptic', async () => {
    await renderSession(createStudyServer([{}]));
    await pressButton(firstWord.meaningsJa[0]);
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
      'Correct! 2 more to Step\u00a02. accommodation: 宿泊施設、宿泊',
    );
    expect(Haptics.notificationAsync).toHaveBeenLastCalledWith(Haptics.NotificationFeedbackType.Success);
  });

  test('autoplay plays the word, then its example', async () => {
    const { services } = await renderSession(createStudyServer([{}]));
    await pressButton(firstWord.meaningsJa[0]);
    expect(listPlayedUrls(services)).toEqual([firstWord.audioUrl, firstWord.exampleAudioUrl]);
  });

  test('nothing plays when autoplay is off', async () => {
    const { services } = await renderSession(createStudyServer([{}]), { preferences: { isAutoplayEnabled: false } });
    await pressButton(firstWord.meaningsJa[0]);
    expect(listPlayedUrls(services)).toEqual([]);
  });

  test('the word can be bookmarked from the feedback', async () => {
    const { server } = await renderSession(createStudyServer([{}]));
    await pressButton(firstWord.meaningsJa[0]);
    await pressButton('Bookmark');
    expect(Object.values(server.tables.bookmarks)).toMatchObject([{ text: firstWord.headword }]);
  });

  test('a word without example, part of speech or audio can be answered', async () => {
    const fields = { exampleEn: null, exampleJa: null, partOfSpeech: null, audioUrl: null, exampleAudioUrl: null };
    const server = createStudyServer([{}]);
    await renderSession(editServerWords(server, (serverWords) => serverWords.map((word) => ({ ...word, ...fields }))));
    await pressButton(firstWord.meaningsJa[0]);
    expect(screen.getByText('Correct! 2 more to Step 2')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /^Play/ })).toBeNull();
  });
});

describe('Step 2', () => {
  test('"Show spelling" switches one question only', async () => {
    await renderSession(createStudyServer([STEP_2_FIELDS, STEP_2_FIELDS]));
    await pressButton('Show spelling');
    expect(queryHeading(firstWord.headword)).toBeOnTheScreen();
    await answerCorrectly(firstWord);
    expect(screen.getByText('Step 2 · Listen and pick')).toBeOnTheScreen();
    expect(screen.queryByText(secondWord.headword)).toBeNull();
  });

  test('"I can’t listen now" lasts until the next day', async () => {
    const { advanceClock } = await renderSession(createStudyServer([STEP_2_FIELDS, STEP_2_FIELDS, STEP_2_FIELDS]));
    await pressButton('I can’t listen now');
    await answerCorrectly(firstWord);
    expect(queryHeading(secondWord.headword)).toBeOnTheScreen();
    await advanceClock(12 * 3_600_000);
    await answerCorrectly(secondWord);
    expect(screen.getByText('Step 2 · Listen and pick')).toBeOnTheScreen();
  });

  test('a clip that is still downloading gives the spelling variant', async () => {
    const configureServices = (services) => (services.audioCache.loadClip = () => new Promise(() => {}));
    await renderSession(createStudyServer([STEP_2_FIELDS]), { configureServices });
    expect(queryHeading(firstWord.headword)).toBeOnTheScreen();
  });

  test('a clip that fails to play gives the spelling variant', async () => {
    const configureServices = (services) => services.audioPlayer.playFile.mockResolvedValue('failed');
    await renderSession(createStudyServer([STEP_2_FIELDS]), { configureServices });
    expect(queryHeading(firstWord.headword)).toBeOnTheScreen();
  });
});

describe('Step 3', () => {
  test('a correct spelling is listed as a phase change', async () => {
    await renderSession(createStudyServer([STEP_3_FIELDS]));
    await submitSpelling(' Accommodation ');
    await leaveFeedback();
    expect(screen.getByLabelText('From Memorised to Spelled')).toBeOnTheScreen();
  });

  test('a wrong spelling says what differs', async () => {
    await renderSession(createStudyServer([STEP_3_FIELDS]));
    await submitSpelling('accomodation');
    expect(screen.getByText('So close! One letter is missing')).toBeOnTheScreen();
  });

  test('the return key does not submit a blank field', async () => {
    await renderSession(createStudyServer([STEP_3_FIELDS]));
    fireEvent(screen.getByLabelText('English spelling'), 'submitEditing');
    expect(screen.getByRole('button', { name: 'Check' })).toBeDisabled();
  });

  test('"Later" leaves the progress unchanged', async () => {
    const { server } = await renderSession(createStudyServer([STEP_3_FIELDS]));
    const progressBefore = server.tables.progress[firstWord.id];
    await pressButton('Later');
    expect(queryHeading('Well done')).toBeOnTheScreen();
    expect(server.tables.progress[firstWord.id]).toEqual(progressBefore);
  });

  test('without audio it shows the first letter and the length', async () => {
    await renderSession(removeAudio(createStudyServer([STEP_3_FIELDS])));
    expect(screen.getByText('Starts with “a”, 13 letters')).toBeOnTheScreen();
  });
});

describe('storing answers', () => {
  test('a double tap on Next advances once, to choices that are disabled during their entry', async () => {
    await renderSession(createStudyServer([{}, {}, {}]));
    await pressButton(firstWord.meaningsJa[0]);
    fireEvent.press(screen.getByRole('button', { name: 'Next' }));
    await pressButton('Next');
    expect(queryHeading(secondWord.headword)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: secondWord.meaningsJa[0] })).toBeDisabled();
  });

  test('the next question waits until the answer is stored', async () => {
    const { services } = await renderSession(createStudyServer([{}, {}]));
    services.storage.multiSet = () => new Promise(() => {});
    await answerCorrectly(firstWord);
    expect(queryHeading(firstWord.headword)).toBeOnTheScreen();
  });

  test('a storage failure is shown and the session goes on', async () => {
    const { services } = await renderSession(createStudyServer([{}, {}]));
    services.storage.isFull = true;
    await answerCorrectly(firstWord);
    expect(screen.getByText(/Couldn’t save to this phone/)).toBeOnTheScreen();
    expect(queryHeading(secondWord.headword)).toBeOnTheScreen();
  });

  test('closing mid-session returns to Home and syncs the answer and the study time', async () => {
    const { server, advanceClock } = await renderSession(createStudyServer([{}, {}]));
    await advanceClock(7000);
    await pressButton(firstWord.meaningsJa[0]);
    await pressButton('Close');
    expect(queryHome()).toBeOnTheScreen();
    expect(server.tables.progress[firstWord.id].step1Streak).toBe(1);
    expect(Object.values(server.tables.events)).toMatchObject([{ wordsStudied: 1, durationSec: 7 }]);
  });
});

describe('changes during a session', () => {
  test('a removed word is skipped', async () => {
    const { server, setOnline } = await renderSession(createStudyServer([{}, {}, {}]));
    await setOnline(false);
    server.handlers['GET /content'] = ({ params }) => ({
      ...server.getContent(params),
      tombstones: [{ id: secondWord.id }],
    });
    await setOnline(true);
    await answerCorrectly(firstWord);
    expect(queryHeading(words[2].headword)).toBeOnTheScreen();
  });

  test('a word that locks is skipped', async () => {
    const server = createStudyServer([{}]);
    server.settings.excludedWordIds = words.slice(1, -1).map((word) => word.id);
    server.premiumUntil = formatTimestamp(START_TIME + 60_000);
    const { advanceClock } = await renderSession(server);
    expect(screen.getByText('1 / 2')).toBeOnTheScreen();
    await advanceClock(60_000);
    await answerCorrectly(firstWord);
    expect(queryHeading('Well done')).toBeOnTheScreen();
  });
});

describe('summary', () => {
  test('it counts distinct words, and repeats in the accuracy', async () => {
    await renderSession(createStudyServer([{}]));
    await pressButton('I don’t know');
    await leaveFeedback();
    await answerCorrectly(firstWord);
    expect(screen.getByLabelText('Words 1')).toBeOnTheScreen();
    expect(screen.getByLabelText('Accuracy 50%')).toBeOnTheScreen();
  });

  test('it shows the progress within a step and the next due time', async () => {
    await renderSession(createStudyServer([STEP_2_FIELDS]));
    await answerCorrectly(firstWord);
    expect(screen.getByLabelText('Step 2, 1 of 3 correct')).toBeOnTheScreen();
    expect(screen.getByText('Next review tomorrow at 8:00')).toBeOnTheScreen();
  });

  test('"Keep going" starts another session', async () => {
    await renderSession(createStudyServer([{}]));
    await answerCorrectly(firstWord);
    await pressButton('Keep going');
    expect(screen.getByLabelText('Step 1, 1 of 3 correct')).toBeOnTheScreen();
    expect(screen.getByText('1 / 1')).toBeOnTheScreen();
  });

  test('"Keep going" is absent when no word is due', async () => {
    await renderSession(createStudyServer([STEP_2_FIELDS]));
    await answerCorrectly(firstWord);
    expect(screen.queryByRole('button', { name: 'Keep going' })).toBeNull();
  });
});

describe('sessions that start on Home', () => {
  test('the review asks only the started words that are due', async () => {
    await renderApp({ server: createStudyServer([WAITING_FIELDS, { phase: 'studying' }, {}]) });
    await pressButton('Review');
    await waitForEntry();
    expect(queryHeading(secondWord.headword)).toBeOnTheScreen();
    expect(screen.getByText('1 / 1')).toBeOnTheScreen();
  });

  test('the review of spelled words starts with the oldest', async () => {
    const recentFields = { phase: 'spelled', updatedAt: formatTimestamp(START_TIME) };
    await renderApp({ server: createStudyServer([recentFields, { phase: 'spelled' }]) });
    await pressButton('Review the oldest');
    expect(queryHeading(secondWord.meaningsJa[0])).toBeOnTheScreen();
  });
});
