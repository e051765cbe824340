import { pressByLabel, pressByText } from '@genba/dev/testing/controls';
import { advanceTimers } from '@genba/dev/testing/renderApp';
import { LONG_ARTICLE_TITLE, pressToken, renderReader } from '@genba/dev/testing/renderReader';
import { screen } from '@testing-library/react-native';

async function finishAfter(app, durationSec) {
  await app.advanceClock(durationSec * 1000);
  await pressByLabel('Finish');
}

function listEvents({ server }) {
  return Object.values(server.tables.events);
}

test('600 words in 3 minutes are 200 WPM', async () => {
  const app = await renderReader({ title: LONG_ARTICLE_TITLE });
  await finishAfter(app, 180);
  expect(screen.getByLabelText('200 WPM')).toBeOnTheScreen();
  expect(listEvents(app)).toMatchObject([{ kind: 'reading', durationSec: 180, readingWords: 600, readingSec: 180 }]);
});

test.each([
  [120, '93 WPM faster than your average'],
  [180, '7 WPM slower than your average'],
])('a reading of %d seconds is compared with the earlier average', async (durationSec, expectedText) => {
  const app = await renderReader();
  await finishAfter(app, 60);
  await pressByText(LONG_ARTICLE_TITLE);
  await finishAfter(app, durationSec);
  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test.each([
  [19, /under 20 seconds/],
  [23, /above 1,500 WPM/],
])('a reading of %d seconds counts as study time only', async (durationSec, expectedText) => {
  const app = await renderReader({ title: LONG_ARTICLE_TITLE });
  await finishAfter(app, durationSec);
  expect(screen.getByText(expectedText)).toBeOnTheScreen();
  expect(listEvents(app)).toMatchObject([{ durationSec }]);
});

test.each([
  ['in the background', (app) => app.setAppState('background'), (app) => app.setAppState('active')],
  ['in the Dictionary Sheet', () => pressToken('traveled'), () => pressByLabel('Close')],
])('time %s is not reading time', async (_name, pause, resume) => {
  const app = await renderReader();
  await app.advanceClock(30_000);
  await pause(app);
  await app.advanceClock(600_000);
  await resume(app);
  await finishAfter(app, 35);
  expect(screen.getByText('1:05')).toBeOnTheScreen();
});

test('a double tap on Finish does not close the result', async () => {
  await finishAfter(await renderReader(), 60);
  await pressByLabel('Done');
  expect(screen.getByText('Well read!')).toBeOnTheScreen();
});

test('leaving without Finish stores study time and no reading speed', async () => {
  const app = await renderReader();
  await app.advanceClock(45_000);
  await pressByLabel('Back');
  await advanceTimers(1_000);
  expect(listEvents(app)).toMatchObject([{ durationSec: 45, readingWords: null, readingSec: null }]);
});

test('a word that was looked up twice has one Bookmark button in the result', async () => {
  const app = await renderReader();
  await pressToken('traveled');
  await pressByLabel('Close');
  await pressToken('traveled');
  await pressByLabel('Close');
  await finishAfter(app, 60);
  await pressByLabel('Bookmark');
  expect(Object.values(app.server.tables.bookmarks)).toMatchObject([
    { text: 'traveled', meaning: '旅行する、移動する' },
  ]);
});
