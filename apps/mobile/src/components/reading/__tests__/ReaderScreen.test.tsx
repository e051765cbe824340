import { hotels } from '@genba/dev/fixtureApi/FixtureServer';
import { pressByLabel } from '@genba/dev/testing/controls';
import { renderRoute } from '@genba/dev/testing/renderRoute';
import { stallRoute } from '@genba/dev/testing/serverRoutes';
import { screen } from '@testing-library/react-native';

const [article] = hotels.articles;
const undownloadedParams = { industryId: 'undownloaded-industry', articleId: article.id };
const disconnectServer = (server) => (server.isReachable = false);

test('it shows skeletons while the industry downloads', async () => {
  const configureServer = (server) => stallRoute(server, 'GET /content');
  await renderRoute('Reader', undownloadedParams, { configureServer });
  expect(screen.getAllByLabelText('Loading')).not.toHaveLength(0);
});

test('a failed download says so', async () => {
  await renderRoute('Reader', undownloadedParams, { configureServer: disconnectServer });
  expect(screen.getByText('Couldn’t load the article')).toBeOnTheScreen();
});

test('Retry opens the article once the server is reachable', async () => {
  const { server } = await renderRoute('Reader', undownloadedParams, { configureServer: disconnectServer });
  server.isReachable = true;
  server.handlers['GET /content'] = () => server.getContent({ industryId: hotels.industryId });
  await pressByLabel('Retry');
  expect(screen.getByRole('button', { name: 'Finish' })).toBeOnTheScreen();
});

test('a removed article says so', async () => {
  await renderRoute('Reader', { industryId: hotels.industryId, articleId: 'removed-article' });
  expect(screen.getByText('This article is no longer available')).toBeOnTheScreen();
});

test('a bookmarked text that the article no longer contains is reported', async () => {
  await renderRoute('Reader', { industryId: hotels.industryId, articleId: article.id, highlightText: 'gone for good' });
  expect(screen.getByText('The bookmarked text is no longer in this article')).toBeOnTheScreen();
});
