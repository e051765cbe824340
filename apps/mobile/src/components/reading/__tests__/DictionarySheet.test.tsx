import { hotels } from '@genba/dev/fixtureApi/FixtureServer';
import { pressByLabel, pressByText } from '@genba/dev/testing/controls';
import { createServer } from '@genba/dev/testing/createDevice';
import { advanceTimers } from '@genba/dev/testing/renderApp';
import { editShortArticle, pressToken, renderReader } from '@genba/dev/testing/renderReader';
import { failRoute, stallRoute } from '@genba/dev/testing/serverRoutes';
import { screen } from '@testing-library/react-native';

const BODY = 'Mori traveled with a deposit to the bell desks.';
const OFFLINE_MESSAGE = 'Dictionary needs a connection';

function renderArticle() {
  return renderReader({ server: editShortArticle(createServer(), { body: BODY }) });
}

function listBookmarks(server) {
  return Object.values(server.tables.bookmarks);
}

test('it shows the headword, the part of speech and the definitions', async () => {
  await renderArticle();
  await pressToken('traveled');
  expect(screen.getByLabelText('Dictionary')).toHaveTextContent(/travelverb1\. 旅行する2\. 移動する/);
});

test("the industry's sense precedes the general senses", async () => {
  await renderArticle();
  await pressToken('deposit');
  expect(screen.getByLabelText('Dictionary')).toHaveTextContent(/In Hotels預かり金、予約金.*1\. 預金/);
});

test("a word of a multi-word term looks up the term's headword for this article", async () => {
  const { server } = await renderArticle();
  await pressToken('desks');
  expect(server.requests).toContainEqual(
    expect.objectContaining({ route: 'GET /dictionary/bell desk', params: { articleId: hotels.articles[0].id } }),
  );
  expect(screen.getByText('ベルデスク（荷物の受付）')).toBeOnTheScreen();
});

test('it shows a skeleton until the dictionary answers', async () => {
  const { server } = await renderArticle();
  stallRoute(server, 'GET /dictionary/traveled');
  await pressToken('traveled');
  expect(screen.getByLabelText('Loading')).toBeOnTheScreen();
});

test('it says when a word has no entry', async () => {
  await renderArticle();
  await pressToken('Mori');
  expect(screen.getByText(/^No entry for/)).toBeOnTheScreen();
});

test('a failed look-up can be retried', async () => {
  const { server } = await renderArticle();
  const restoreRoute = failRoute(server, 'GET /dictionary/traveled', 500, 'internal_error');
  await pressToken('traveled');
  restoreRoute();
  await pressByText('Retry');
  expect(screen.getByText('1. 旅行する')).toBeOnTheScreen();
});

test('offline, it shows the notice under the meaning that the device knows', async () => {
  const app = await renderArticle();
  await app.setOnline(false);
  await pressToken('deposit');
  expect(screen.getByLabelText('Dictionary')).toHaveTextContent(new RegExp(`預かり金、予約金.*${OFFLINE_MESSAGE}`));
});

test('Bookmark saves the word with its meaning and its article', async () => {
  const { server } = await renderArticle();
  await pressToken('traveled');
  await pressByLabel('Bookmark');
  expect(listBookmarks(server)).toMatchObject([
    { kind: 'word', text: 'traveled', meaning: '旅行する、移動する', sourceId: hotels.articles[0].id },
  ]);
});

test('a word bookmarked offline gets its meaning when the dictionary answers', async () => {
  const app = await renderArticle();
  await app.setOnline(false);
  await pressToken('traveled');
  await pressByLabel('Bookmark');
  await app.setOnline(true);
  await advanceTimers(1_000);
  expect(listBookmarks(app.server)).toMatchObject([{ text: 'traveled', meaning: '旅行する、移動する' }]);
});

test('"Add to my words" moves the word to studying', async () => {
  const { server } = await renderArticle();
  await pressToken('deposit');
  await pressByLabel('Add to my words');
  const { id: wordId } = hotels.words.find(({ headword }) => headword === 'deposit');
  expect(Object.values(server.tables.progress)).toMatchObject([{ wordId, phase: 'studying' }]);
  expect(screen.getByLabelText('Dictionary')).toHaveTextContent(/Studying$/);
});

test('"Add to my words" opens the Paywall for a locked word', async () => {
  const { server } = await renderArticle();
  await pressToken('bell');
  await pressByLabel('Add to my words (Premium)');
  expect(screen.getByText(/^Restore/)).toBeOnTheScreen();
  expect(screen.queryByLabelText('Dictionary', { includeHiddenElements: true })).toBeNull();
  expect(server.tables.progress).toEqual({});
});

test("a word outside the learner's industries cannot be added", async () => {
  await renderArticle();
  await pressToken('traveled');
  expect(screen.queryByText('Add to my words')).toBeNull();
});
