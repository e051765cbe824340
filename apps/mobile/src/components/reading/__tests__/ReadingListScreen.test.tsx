import { hotels } from '@genba/dev/fixtureApi/FixtureServer';
import { pressByLabel, pressByText } from '@genba/dev/testing/controls';
import { createServer } from '@genba/dev/testing/createDevice';
import { advanceTimers } from '@genba/dev/testing/renderApp';
import {
  LONG_ARTICLE_TITLE,
  renderReader,
  renderReadingList,
  SHORT_ARTICLE_TITLE,
} from '@genba/dev/testing/renderReader';
import { screen } from '@testing-library/react-native';

import { createProgress } from '../../../domain/phases';
import { ENTRY_DURATION_MS } from '../../../hooks/useIsEntering';

function getCard(title) {
  return screen.getByRole('button', { name: title });
}

function buildProgress(headword, phase) {
  return { ...createProgress(hotels.words.find((word) => word.headword === headword).id), phase };
}

test('a card shows the level, the word count and the estimated time', async () => {
  await renderReadingList();
  expect(getCard(LONG_ARTICLE_TITLE)).toHaveTextContent(/LEVEL 4.*600 words · 4 min$/);
});

test('a card counts the words being studied that its article contains', async () => {
  const progress = [
    buildProgress('deposit', 'studying'),
    buildProgress('key card', 'studying'),
    buildProgress('invoice', 'studying'),
    buildProgress('front desk', 'memorised'),
  ];
  await renderReadingList({ server: createServer({ rows: { progress } }) });
  expect(getCard(SHORT_ARTICLE_TITLE)).toHaveTextContent(/min2 studying/);
});

test('a finished article shows its last WPM', async () => {
  const app = await renderReader();
  await app.advanceClock(60_000);
  await pressByLabel('Finish');
  await advanceTimers(ENTRY_DURATION_MS);
  await pressByLabel('Done');
  expect(getCard(SHORT_ARTICLE_TITLE)).toHaveTextContent(/207 WPM/);
});

test('a downloaded article opens offline', async () => {
  const app = await renderReadingList();
  await app.setOnline(false);
  await pressByText(SHORT_ARTICLE_TITLE);
  expect(screen.getByLabelText(/^Imagine a guest/)).toBeOnTheScreen();
});

test('choosing another industry shows its list', async () => {
  await renderReadingList();
  await pressByText('Other industries');
  await pressByText('Banking');
  expect(screen.getByRole('radio', { name: 'Banking' })).toBeChecked();
  expect(screen.getByText('No articles for this industry yet')).toBeOnTheScreen();
});

test('an industry that fails to download can be retried', async () => {
  const { server } = await renderReadingList();
  server.isReachable = false;
  await pressByText('Other industries');
  await pressByText('Banking');
  expect(screen.getByText('Couldn’t load the articles')).toBeOnTheScreen();

  server.isReachable = true;
  await pressByLabel('Retry');
  expect(screen.getByText('No articles for this industry yet')).toBeOnTheScreen();
});

test('the sheet of other industries closes when a reminder opens the Daily Quiz', async () => {
  const { tapReminder } = await renderReadingList();
  await pressByText('Other industries');
  await tapReminder();
  expect(screen.queryByText('Banking', { includeHiddenElements: true })).toBeNull();
});
