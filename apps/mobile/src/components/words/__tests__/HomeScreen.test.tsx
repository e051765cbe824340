import { hotels } from '@genba/dev/fixtureApi/FixtureServer';
import { createServer } from '@genba/dev/testing/createDevice';
import { advanceTimers, renderApp } from '@genba/dev/testing/renderApp';
import { failRoute } from '@genba/dev/testing/serverRoutes';
import { fireEvent, screen } from '@testing-library/react-native';

import { createProgress } from '../../../domain/phases';
import { WAITING_FIELDS } from '../../study/__tests__/studyHelpers';

function renderHome(fieldsByWordIndex) {
  const progress = fieldsByWordIndex.map((fields, index) => ({ ...createProgress(hotels.words[index].id), ...fields }));
  return renderApp({ server: createServer({ rows: { progress } }) });
}

test('the review counts the started words that can be answered now', async () => {
  await renderHome([{ phase: 'studying' }, { phase: 'memorised' }, { phase: 'spelled' }, WAITING_FIELDS]);
  expect(screen.getByText('2 words to review')).toBeOnTheScreen();
});

test('Home explains the steps before the first answer', async () => {
  await renderHome([]);
  expect(screen.getByText('How a word sticks')).toBeOnTheScreen();
});

test('Home omits the explanation when a word has progress', async () => {
  await renderHome([{ phase: 'spelled' }]);
  expect(screen.queryByText('How a word sticks')).toBeNull();
});

test('with only waiting words, Home says when the next review is', async () => {
  await renderHome([WAITING_FIELDS]);
  expect(screen.getByText('Next review tomorrow at 8:00')).toBeOnTheScreen();
});

test('a waiting word joins the review when its time comes', async () => {
  const { advanceClock } = await renderHome([WAITING_FIELDS]);
  await advanceClock(20 * 3_600_000);
  expect(screen.getByText('1 word to review')).toBeOnTheScreen();
});

test('when every accessible word is spelled, Home offers the next unit', async () => {
  await renderHome(hotels.words.map(() => ({ phase: 'spelled' })));
  expect(screen.getByRole('button', { name: `Next unit: ${hotels.units[2].title}` })).toBeOnTheScreen();
});

test('an offline launch shows the stored industry', async () => {
  const { setOnline, relaunchApp } = await renderApp();
  await setOnline(false);
  await relaunchApp();
  expect(screen.getByLabelText(`Unstudied ${hotels.words.length}`)).toBeOnTheScreen();
});

test('an industry that is not downloaded can be retried', async () => {
  const server = createServer();
  let restoreContentRoute;
  const configureServices = ({ storage }) => {
    for (const key of storage.values.keys()) if (key.includes('/manifests/')) storage.values.delete(key);
    restoreContentRoute = failRoute(server, 'GET /content');
  };
  await renderApp({ server, configureServices });
  const retryButton = await screen.findByRole('button', { name: 'Retry' });
  restoreContentRoute();
  fireEvent.press(retryButton);
  await advanceTimers(0);
  expect(screen.getByRole('button', { name: 'Study Hotels' })).toBeOnTheScreen();
});

test('a card that is deferred past the first frame is rendered', async () => {
  const server = createServer();
  const { industries } = server.handlers['GET /industries']();
  const selectedIndustries = industries.filter(({ parentId, wordCount }) => parentId && wordCount).slice(0, 3);
  server.settings = { ...server.settings, selectedIndustryIds: selectedIndustries.map(({ id }) => id) };
  await renderApp({ server });
  expect(screen.getAllByRole('button', { name: /^Study / })).toHaveLength(3);
});
