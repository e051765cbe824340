import { fireEvent, screen } from '@testing-library/react-native';

import dictionaryFixture from '../fixtureApi/fixtures/dictionary.json';
import { pressByText, SETTLE_DURATION_MS } from './controls';
import { createServer } from './createDevice';
import { advanceTimers, renderApp } from './renderApp';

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

/** Sends the event that a device sends for a touch: its target is the token's outermost view. */
async function touchToken(text, eventName) {
  const [element] = screen.getAllByText(text);
  let target = null;
  for (let ancestor = element; ancestor.props.role !== 'group'; ancestor = ancestor.parent) {
    target = ancestor.instance?.measureLayout ? ancestor.instance : target;
  }
  fireEvent(element, eventName, { target });
  await advanceTimers(SETTLE_DURATION_MS);
}

/** Presses the first token whose text, with its punctuation, is `text`. */
export function pressToken(text) {
  return touchToken(text, 'press');
}

export function longPressToken(text) {
  return touchToken(text, 'longPress');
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
