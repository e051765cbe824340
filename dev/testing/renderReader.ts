import dictionaryFixture from '../fixtureApi/fixtures/dictionary.json';
import { pressByText } from './controls';
import { createServer } from './createDevice';
import { renderApp } from './renderApp';

/** The fixture articles, of 207 and 600 words. */
export const SHORT_ARTICLE_TITLE = 'The First Five Minutes';
export const LONG_ARTICLE_TITLE = 'The Night the Hotel Was One Room Short';

/** Launches the app on the Reading tab, with a server that answers the fixture dictionary's queries. */
export async function renderReadingList({ server = createServer(), ...options } = {}) {
  for (const response of dictionaryFixture) server.handlers[`GET /dictionary/${response.query}`] ??= () => response;
  const app = await renderApp({ server, ...options });
  await pressByText('Reading');
  return app;
}

export async function renderReader({ title = SHORT_ARTICLE_TITLE, ...options } = {}) {
  const app = await renderReadingList(options);
  await pressByText(title);
  return app;
}

/** Replaces fields of the short article in what `server` sends. */
export function editShortArticle(server, fields) {
  const getContent = server.handlers['GET /content'];
  server.handlers['GET /content'] = (request) => {
    const content = getContent(request);
    const editArticle = (article) => (article.title === SHORT_ARTICLE_TITLE ? { ...article, ...fields } : article);
    return { ...content, articles: content.articles.map(editArticle) };
  };
  return server;
}
