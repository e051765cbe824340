import { pressButton } from '@genba/dev/testing/controls';
import { fireEvent, screen } from '@testing-library/react-native';
import * as Haptics from 'expo-haptics';
import { AccessibilityInfo, Platform } from 'react-native';

import {
  answerCorrectly,
  createStudyServer,
  editServerWords,
  leaveFeedback,
  queryHeading,
  renderSession,
  STEP_2_FIELDS,
  STEP_3_FIELDS,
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

  test('"I don’t know" marks the correct choice', async () => {
    await renderSession(createStudyServer([{}]));
    await pressButton('I don’t know');
    expect(screen.getByRole('button', { name: `${firstWord.meaningsJa[0]}, correct answer` })).toBeOnTheScreen();
  });

  test('"I don’t know" requeues the word', async () => {
    await renderSession(createStudyServer([{}]));
    await pressButton('I don’t know');
    await leaveFeedback();
    expect(queryHeading(firstWord.headword)).toBeOnTheScreen();
  });

  test('an answer’s feedback is announced to screen readers', async () => {
    await renderSession(createStudyServer([{}]));
    await pressButton(firstWord.meaningsJa[0]);
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
      'Correct! 2 more to Step\u00a02. accommodation: 宿泊施設、宿泊',
    );
  });

  test('a correct answer plays the success haptic', async () => {
    await renderSession(createStudyServer([{}]));
    Haptics.notificationAsync.mockClear();
    await pressButton(firstWord.meaningsJa[0]);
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
  test('neither variant shows the example before the answer', async () => {
    await renderSession(createStudyServer([STEP_2_FIELDS]));
    expect(screen.queryByText(firstWord.exampleJa)).toBeNull();
    await pressButton('Show spelling');
    expect(screen.queryByText(firstWord.exampleJa)).toBeNull();
  });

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
  test('the field asks for an ASCII keyboard without suggestions', async () => {
    await renderSession(createStudyServer([STEP_3_FIELDS]));
    expect(screen.getByLabelText('English spelling').props).toMatchObject({
      keyboardType: Platform.select({ ios: 'ascii-capable', android: 'visible-password' }),
      autoCorrect: false,
    });
  });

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
