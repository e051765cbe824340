import { pressButton } from '@genba/dev/testing/controls';
import { renderApp } from '@genba/dev/testing/renderApp';
import { START_TIME } from '@genba/dev/testing/storeServices';
import { fireEvent, screen } from '@testing-library/react-native';

import { formatTimestamp } from '../../../domain/time';
import {
  answerCorrectly,
  createStudyServer,
  leaveFeedback,
  queryHeading,
  queryHome,
  renderSession,
  STEP_2_FIELDS,
  waitForEntry,
  WAITING_FIELDS,
  words,
} from './studyHelpers';

const [firstWord, secondWord] = words;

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

  test('closing mid-session syncs the answer and the study time', async () => {
    const { server, advanceClock } = await renderSession(createStudyServer([{}, {}]));
    await advanceClock(7000);
    await pressButton(firstWord.meaningsJa[0]);
    await pressButton('Close');
    expect(server.tables.progress[firstWord.id].step1Streak).toBe(1);
    expect(Object.values(server.tables.events)).toMatchObject([{ wordsStudied: 1, durationSec: 7 }]);
  });
});

describe('the next question during feedback', () => {
  async function renderFeedback() {
    const app = await renderSession(createStudyServer([{}, {}]));
    await pressButton(firstWord.meaningsJa[0]);
    await waitForEntry();
    return app;
  }

  test('is rendered but hidden', async () => {
    await renderFeedback();
    expect(screen.getByText(secondWord.headword, { includeHiddenElements: true })).not.toBeVisible();
  });

  test('does not play its audio before Next', async () => {
    const { services } = await renderFeedback();
    const listPlayedUris = () => services.audioPlayer.playFile.mock.calls.map(([uri]) => uri);
    expect(listPlayedUris()).not.toContainEqual(expect.stringContaining(secondWord.audioUrl));
    await leaveFeedback();
    expect(listPlayedUris().at(-1)).toContain(secondWord.audioUrl);
  });
});

test('Close returns to Home mid-session', async () => {
  await renderSession(createStudyServer([{}, {}]));
  await pressButton(firstWord.meaningsJa[0]);
  await pressButton('Close');
  expect(queryHome()).toBeOnTheScreen();
});

describe('changes during a session', () => {
  function removeServerWord(server, { id }) {
    server.handlers['GET /content'] = ({ params }) => ({ ...server.getContent(params), tombstones: [{ id }] });
  }

  test('a removed word is skipped', async () => {
    const { server, setOnline } = await renderSession(createStudyServer([{}, {}, {}]));
    await setOnline(false);
    removeServerWord(server, secondWord);
    await setOnline(true);
    await answerCorrectly(firstWord);
    expect(queryHeading(words[2].headword)).toBeOnTheScreen();
  });

  test('a word that is removed while the previous feedback is shown is skipped', async () => {
    const { server, setOnline } = await renderSession(createStudyServer([{}, {}, {}]));
    await pressButton(firstWord.meaningsJa[0]);
    await setOnline(false);
    removeServerWord(server, secondWord);
    await setOnline(true);
    await leaveFeedback();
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
  async function answerOnSecondAttempt() {
    await renderSession(createStudyServer([{}]));
    await pressButton('I don’t know');
    await leaveFeedback();
    await answerCorrectly(firstWord);
  }

  test('a requeued word counts as one word', async () => {
    await answerOnSecondAttempt();
    expect(screen.getByLabelText('Words 1')).toBeOnTheScreen();
  });

  test('the accuracy counts every attempt', async () => {
    await answerOnSecondAttempt();
    expect(screen.getByLabelText('Accuracy 50%')).toBeOnTheScreen();
  });

  test('it shows the progress within a step', async () => {
    await renderSession(createStudyServer([STEP_2_FIELDS]));
    await answerCorrectly(firstWord);
    expect(screen.getByLabelText('Step 2, 1 of 3 correct')).toBeOnTheScreen();
  });

  test('it shows the next due time', async () => {
    await renderSession(createStudyServer([STEP_2_FIELDS]));
    await answerCorrectly(firstWord);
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
