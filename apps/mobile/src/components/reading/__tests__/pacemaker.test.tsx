import { pressByLabel } from '@genba/dev/testing/controls';
import { createServer } from '@genba/dev/testing/createDevice';
import { advanceTimers } from '@genba/dev/testing/renderApp';
import { editShortArticle, pressToken, renderReader } from '@genba/dev/testing/renderReader';
import { screen } from '@testing-library/react-native';
import { useKeepAwake } from 'expo-keep-awake';

jest.mock('expo-keep-awake', () => ({ useKeepAwake: jest.fn() }));

const BODY = 'zero one two three\n\nfour five six seven eight nine';

async function startPacemaker(preferences = {}) {
  const app = await renderReader({ server: editShortArticle(createServer(), { body: BODY }), preferences });
  await pressByLabel('Start pacemaker');
  return app;
}

/** Moves the clock at once, so the pacemaker's timer fires late. */
async function elapseTime(app, durationMs) {
  await app.advanceClock(durationMs);
  await advanceTimers(600);
}

function getCurrentWord() {
  return screen.getByTestId('pacemaker-highlight').props.children;
}

test('it follows elapsed time across paragraphs, at 120 WPM by default', async () => {
  const app = await startPacemaker();
  expect(getCurrentWord()).toBe('zero');
  await elapseTime(app, 2_500);
  expect(getCurrentWord()).toBe('five');
});

test('a tick re-renders only the two tokens that change', async () => {
  const app = await startPacemaker();
  await app.advanceClock(500);
  const listTokenProps = () => BODY.split(/\s+/).map((word) => screen.getByText(word).props);
  const previousProps = listTokenProps();
  await advanceTimers(500);
  const renderedProps = listTokenProps().filter((props, index) => props !== previousProps[index]);
  expect(renderedProps.map(({ children }) => children)).toEqual(['zero', 'one']);
});

test('a new speed applies from the current token', async () => {
  const app = await startPacemaker({ pacemakerWpm: 110 });
  await elapseTime(app, 2_200);
  await pressByLabel('Faster');
  await elapseTime(app, 1_000);
  expect(getCurrentWord()).toBe('six');
});

test.each([
  [100, 'Slower'],
  [400, 'Faster'],
])('at %d WPM, %s is disabled', async (pacemakerWpm, name) => {
  await startPacemaker({ pacemakerWpm });
  expect(screen.getByLabelText(name)).toBeDisabled();
});

test.each([
  ['its button', () => pressByLabel('Pause pacemaker'), () => pressByLabel('Start pacemaker')],
  ['the background', (app) => app.setAppState('background'), (app) => app.setAppState('active')],
  ['the Dictionary Sheet', () => pressToken('nine'), () => pressByLabel('Close')],
])('it continues where it was after a pause by %s', async (_name, pause, resume) => {
  const app = await startPacemaker();
  await elapseTime(app, 1_000);
  await pause(app);
  await elapseTime(app, 60_000);
  await resume(app);
  await elapseTime(app, 500);
  expect(getCurrentWord()).toBe('three');
});

test('it turns off after the last token', async () => {
  const app = await startPacemaker();
  await elapseTime(app, 5_000);
  expect(screen.queryByTestId('pacemaker-highlight')).toBeNull();
});

test('after the last token it restarts from the first', async () => {
  const app = await startPacemaker();
  await elapseTime(app, 5_000);
  await pressByLabel('Start pacemaker');
  expect(getCurrentWord()).toBe('zero');
});

test('it keeps the screen awake once it runs', async () => {
  useKeepAwake.mockClear();
  await renderReader();
  expect(useKeepAwake).not.toHaveBeenCalled();
  await pressByLabel('Start pacemaker');
  expect(useKeepAwake).toHaveBeenCalled();
});
