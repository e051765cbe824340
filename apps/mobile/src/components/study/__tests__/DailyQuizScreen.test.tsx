import { pressButton } from '@genba/dev/testing/controls';
import { createServer } from '@genba/dev/testing/createDevice';
import { renderApp } from '@genba/dev/testing/renderApp';
import { failRoute } from '@genba/dev/testing/serverRoutes';
import { fireEvent, screen } from '@testing-library/react-native';

import {
  answerCorrectly,
  createStudyServer,
  leaveFeedback,
  queryHeading,
  queryHome,
  renderSession,
  waitForEntry,
  WAITING_FIELDS,
  words,
} from './studyHelpers';

const DAY_MS = 24 * 3_600_000;
const DUE_SETTINGS = { dailyQuizLastDate: '2027-01-09' };

const createDueServer = () => createServer({ settings: DUE_SETTINGS });
const queryQuiz = () => queryHeading('Daily Quiz');

async function signIn(server) {
  await renderApp({ server, isSignedIn: false });
  fireEvent.changeText(screen.getByLabelText('E-mail address'), 'learner@example.com');
  fireEvent.changeText(screen.getByLabelText('Password'), 'long enough');
  await pressButton('Sign in');
  await waitForEntry();
}

async function returnToForeground({ setAppState, advanceClock }, elapsedMs) {
  await setAppState('background');
  await advanceClock(elapsedMs);
  await setAppState('active');
}

/** Launches into a quiz whose only question is `words[0]`. */
async function renderOneWordQuiz() {
  const app = await renderApp({ server: createStudyServer([{}], DUE_SETTINGS) });
  await waitForEntry();
  return app;
}

describe('the quiz', () => {
  test('an offline launch opens it with five questions', async () => {
    const server = createDueServer();
    await renderApp({ server, configureServices: () => (server.isReachable = false) });
    expect(screen.getByText('1 / 5')).toBeOnTheScreen();
  });

  test('a wrong answer is not requeued', async () => {
    await renderOneWordQuiz();
    await pressButton('I don’t know');
    await leaveFeedback();
    await pressButton('Finish');
    expect(queryHome()).toBeOnTheScreen();
  });

  test('an answer counts towards the word’s progress', async () => {
    const { server } = await renderOneWordQuiz();
    await pressButton('I don’t know');
    await leaveFeedback();
    await pressButton('Finish');
    expect(server.tables.progress[words[0].id]).toMatchObject({ phase: 'studying', wrongCount: 1 });
  });

  test('it counts as done when its summary appears', async () => {
    const { relaunchApp } = await renderOneWordQuiz();
    await answerCorrectly(words[0]);
    await relaunchApp();
    expect(queryHome()).toBeOnTheScreen();
  });

  test('Skip leads to Home', async () => {
    await renderApp({ server: createDueServer() });
    await pressButton('Skip');
    expect(queryHome()).toBeOnTheScreen();
  });

  test('Skip records the date', async () => {
    const { server } = await renderApp({ server: createDueServer() });
    await pressButton('Skip');
    expect(server.settings.dailyQuizLastDate).toBe('2027-01-10');
  });

  test('a quiz that is skipped without an answer is not a study day', async () => {
    const { server, advanceClock } = await renderApp({ server: createDueServer() });
    await advanceClock(30_000);
    await pressButton('Skip');
    expect(server.tables.events).toEqual({});
  });

  test('an unfinished quiz opens again at the next launch', async () => {
    const { relaunchApp } = await renderApp({ server: createDueServer() });
    await relaunchApp();
    expect(queryQuiz()).toBeOnTheScreen();
  });

  test('without questions the launch goes to Home', async () => {
    await renderApp({ server: createStudyServer([WAITING_FIELDS], DUE_SETTINGS) });
    expect(queryHome()).toBeOnTheScreen();
  });
});

describe('after sign-in', () => {
  test('it waits for the content', async () => {
    const server = createDueServer();
    let resolveContent;
    const pendingContent = new Promise((resolve) => (resolveContent = resolve));
    server.handlers['GET /content'] = ({ params }) => pendingContent.then(() => server.getContent(params));
    await signIn(server);
    expect(queryQuiz()).toBeOnTheScreen();
    resolveContent();
    await waitForEntry();
    expect(screen.getByText('1 / 5')).toBeOnTheScreen();
  });

  test('a failed download can be retried', async () => {
    const server = createDueServer();
    const restoreContentRoute = failRoute(server, 'GET /content');
    await signIn(server);
    restoreContentRoute();
    await pressButton('Retry');
    await waitForEntry();
    expect(screen.getByText('1 / 5')).toBeOnTheScreen();
  });

  test('content without questions leads to Home', async () => {
    await signIn(createStudyServer([WAITING_FIELDS], DUE_SETTINGS));
    expect(queryHome()).toBeOnTheScreen();
  });

  test('it does not follow the first Industry Picker', async () => {
    await signIn(createServer({ settings: { selectedIndustryIds: [], dailyQuizLastDate: null } }));
    fireEvent.press(screen.getByRole('checkbox', { name: /Hotels/ }));
    await pressButton(/^Start/);
    await waitForEntry();
    expect(queryHome()).toBeOnTheScreen();
  });
});

describe('return to the foreground', () => {
  test('on a new day it opens', async () => {
    await returnToForeground(await renderApp(), DAY_MS);
    expect(queryQuiz()).toBeOnTheScreen();
  });

  test('on the same day it does not open', async () => {
    await returnToForeground(await renderApp(), 60_000);
    expect(queryHome()).toBeOnTheScreen();
  });

  test('on a new day it replaces the summary of the previous quiz', async () => {
    const app = await renderOneWordQuiz();
    await answerCorrectly(words[0]);
    await returnToForeground(app, DAY_MS);
    expect(screen.getByText('1 / 1')).toBeOnTheScreen();
    expect(app.server.settings.dailyQuizLastDate).toBe('2027-01-10');
  });

  test('during a session it is deferred to the next return', async () => {
    const app = await renderSession(createServer());
    await returnToForeground(app, DAY_MS);
    expect(queryQuiz()).toBeNull();
    await pressButton('Close');
    await returnToForeground(app, 60_000);
    expect(queryQuiz()).toBeOnTheScreen();
  });
});

describe('a reminder tap', () => {
  test('opens it even if it was done today', async () => {
    const { tapReminder } = await renderApp();
    await tapReminder();
    expect(queryQuiz()).toBeOnTheScreen();
  });

  test('opens it on a cold start', async () => {
    await renderApp({ configureServices: (services) => services.reminders.fireOpen() });
    expect(queryQuiz()).toBeOnTheScreen();
  });

  test('opens no second quiz above an open one', async () => {
    const { tapReminder } = await renderApp({ server: createDueServer() });
    await tapReminder();
    await pressButton('Skip');
    expect(queryHome()).toBeOnTheScreen();
  });

  test('replaces an open session, so Skip leads to Home', async () => {
    const { tapReminder } = await renderSession(createServer());
    await tapReminder();
    await pressButton('Skip');
    expect(queryHome()).toBeOnTheScreen();
  });

  test('leads to Home when there are no questions', async () => {
    const app = await renderApp({ server: createStudyServer([WAITING_FIELDS]) });
    await pressButton('Study Hotels');
    await app.tapReminder();
    expect(queryHome()).toBeOnTheScreen();
  });
});
