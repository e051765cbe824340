import { hotels } from '@genba/dev/fixtureApi/FixtureServer';
import { pressButton, pressControl } from '@genba/dev/testing/controls';
import { createServer } from '@genba/dev/testing/createDevice';
import { advanceTimers, renderApp } from '@genba/dev/testing/renderApp';
import { START_TIME } from '@genba/dev/testing/storeServices';
import { fireEvent, screen } from '@testing-library/react-native';

import { buildBookmark } from '../../../domain/bookmarks';
import { PaywallScreen } from '../../paywall/PaywallScreen';
import { ReaderScreen } from '../../reading/ReaderScreen';

const { industryId, articles, dialogues, words } = hotels;
const DINING_ID = '01cd1d24-693e-5749-b28d-7e9a1207baca';

function createBookmark(fields) {
  const source = { sourceType: 'article', sourceId: articles[0].id, sourceTitle: articles[0].title, industryId };
  return buildBookmark({ kind: 'phrase', meaning: null, ...source, ...fields }, undefined, START_TIME - 1000);
}

const word = createBookmark({ kind: 'word', text: 'guest', meaning: '宿泊客' });
const phrase = createBookmark({ text: 'short and clear' });

async function openBookmarks(bookmarks = [word, phrase]) {
  const app = await renderApp({ server: createServer({ rows: { bookmarks } }) });
  await pressControl('tab', 'Bookmarks');
  return app;
}

async function openSource({ text }) {
  fireEvent.press(screen.getByText(text));
  await advanceTimers(0);
}

async function deleteByAccessibilityAction({ text }) {
  fireEvent(screen.getByText(text), 'accessibilityAction', { nativeEvent: { actionName: 'delete' } });
  await advanceTimers(0);
}

async function typeNote(note) {
  await pressButton('Add a note: guest');
  fireEvent.changeText(screen.getByPlaceholderText('When would you use it?'), note);
}

const getRouteParams = (component) => screen.UNSAFE_getByType(component).props.route.params;

describe('the list', () => {
  test('shows the text, meaning and source of a bookmark', async () => {
    await openBookmarks([word]);
    expect(screen.getByHintText('Opens where you saved it')).toHaveTextContent('guest宿泊客The First Five Minutes');
  });

  test('leads to Reading while it is empty', async () => {
    await openBookmarks([]);
    await pressButton('Read an article');
    expect(screen.getByRole('tab', { name: 'Reading' })).toBeSelected();
  });

  test('filters by kind', async () => {
    await openBookmarks();
    await pressControl('radio', 'Phrases');
    expect(screen.getByText(phrase.text)).toBeOnTheScreen();
    expect(screen.queryByText(word.text)).toBeNull();
  });

  test('offers to show everything when a search has no match', async () => {
    await openBookmarks();
    await pressButton('Search bookmarks');
    fireEvent.changeText(screen.getByPlaceholderText('Search bookmarks'), 'invoice');
    await pressButton('Show all');
    expect(screen.getByText(word.text)).toBeOnTheScreen();
  });
});

describe('deleting', () => {
  test('the screen-reader action deletes the bookmark', async () => {
    await openBookmarks();
    await deleteByAccessibilityAction(word);
    expect(screen.queryByText(word.text)).toBeNull();
  });

  test('a deletion is synced', async () => {
    const { server } = await openBookmarks();
    await deleteByAccessibilityAction(word);
    expect(server.tables.bookmarks[word.id].deletedAt).not.toBeNull();
  });

  test('Undo restores the bookmark with a note that was typed just before', async () => {
    const { server } = await openBookmarks();
    await typeNote('For the night shift');
    await pressButton('Delete bookmark');
    expect(screen.queryByText(word.text)).toBeNull();
    await pressButton('Undo');
    expect(server.tables.bookmarks[word.id]).toMatchObject({ deletedAt: null, note: 'For the night shift' });
  });
});

describe('a note', () => {
  test.each([
    ['Done is pressed', () => pressButton('Done')],
    ['the sheet is dismissed', () => pressButton('Close')],
    ['the app goes to the background', (app) => app.setAppState('background')],
    ['typing pauses', () => advanceTimers(1000)],
  ])('is stored when %s', async (_name, triggerSave) => {
    const app = await openBookmarks();
    await app.setOnline(false);
    await typeNote(' For the night shift ');
    await triggerSave(app);
    await advanceTimers(0);
    expect([...app.services.storage.values.values()].join()).toContain('"note":"For the night shift"');
  });

  test('is stored and closed when a reminder opens the Daily Quiz', async () => {
    const { server, tapReminder } = await openBookmarks();
    await typeNote('For the night shift');
    await tapReminder();
    expect(screen.queryByDisplayValue('For the night shift', { includeHiddenElements: true })).toBeNull();
    expect(server.tables.bookmarks[word.id].note).toBe('For the night shift');
  });

  test('is removed when its text is cleared', async () => {
    const { server } = await openBookmarks([{ ...word, note: 'Old' }]);
    await pressButton('Edit the note: guest');
    fireEvent.changeText(screen.getByDisplayValue('Old'), ' ');
    await pressButton('Done');
    expect(server.tables.bookmarks[word.id].note).toBeNull();
  });
});

describe('opening the source', () => {
  test('an article opens at the text', async () => {
    await openBookmarks();
    await openSource(phrase);
    expect(getRouteParams(ReaderScreen)).toEqual({ industryId, articleId: articles[0].id, highlightText: phrase.text });
  });

  test('a word opens its sheet in the word list', async () => {
    const bookmark = createBookmark({ text: words[0].headword, sourceType: 'word', sourceId: words[0].id });
    await openBookmarks([bookmark]);
    await openSource(bookmark);
    expect(screen.getByText(words[0].exampleJa)).toBeOnTheScreen();
  });

  test('a locked dialogue opens the Paywall, with the text as its destination', async () => {
    const dialogueId = dialogues[1].id;
    const bookmark = createBookmark({ text: 'At this hour?', sourceType: 'dialogue', sourceId: dialogueId });
    await openBookmarks([bookmark]);
    await openSource(bookmark);
    expect(getRouteParams(PaywallScreen)).toEqual({
      destination: { name: 'Dialogue', params: { industryId, dialogueId, highlightText: 'At this hour?' } },
    });
  });

  test('a removed source says so and stays listed', async () => {
    const bookmark = createBookmark({ text: 'gone for good', sourceId: 'removed' });
    await openBookmarks([bookmark]);
    await openSource(bookmark);
    expect(screen.getByText(/The source is no longer available/)).toBeOnTheScreen();
    expect(await screen.findByText('Source removed')).toBeOnTheScreen();
  });

  test('an industry that is not on the device is downloaded first', async () => {
    const bookmark = createBookmark({ text: 'a bed', industryId: DINING_ID });
    const { server } = await openBookmarks([bookmark]);
    server.handlers['GET /content'] = () => server.getContent({ industryId });
    await openSource(bookmark);
    expect(getRouteParams(ReaderScreen)).toMatchObject({ industryId: DINING_ID, highlightText: 'a bed' });
  });

  test('offline, an industry that is not on the device asks for a connection', async () => {
    const bookmark = createBookmark({ text: 'a bed', industryId: DINING_ID });
    const { setOnline } = await openBookmarks([bookmark]);
    await setOnline(false);
    await openSource(bookmark);
    expect(screen.getByText(/Couldn’t load the source/)).toBeOnTheScreen();
  });
});
