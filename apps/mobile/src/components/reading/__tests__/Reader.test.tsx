import { pressByLabel, pressByText } from '@genba/dev/testing/controls';
import { createServer } from '@genba/dev/testing/createDevice';
import { advanceTimers } from '@genba/dev/testing/renderApp';
import {
  editShortArticle,
  LONG_ARTICLE_TITLE,
  longPressToken,
  renderReader,
  SHORT_ARTICLE_TITLE,
} from '@genba/dev/testing/renderReader';
import { fireEvent, screen, within } from '@testing-library/react-native';

import { durations } from '../../../theme';

const HINT = 'Tap a word to look it up';

function renderBody(body) {
  return renderReader({ server: editShortArticle(createServer(), { body }) });
}

function listBookmarkTexts(server) {
  return Object.values(server.tables.bookmarks)
    .filter(({ deletedAt }) => !deletedAt)
    .map(({ text }) => text);
}

describe('text', () => {
  test('inflected and multi-word terms are underlined', async () => {
    await renderBody('Send invoices with the room rates.');
    const underlinedTexts = screen.getAllByTestId('term').map((term) => within(term).getByText(/\w/).props.children);
    expect(underlinedTexts).toEqual(['invoices', 'room', 'rates']);
  });

  test('the text size is remembered', async () => {
    const app = await renderBody('Welcome back.');
    await pressByLabel('Text size');
    await pressByLabel('Larger text');
    await app.relaunchApp();
    await pressByText('Reading');
    await pressByText(SHORT_ARTICLE_TITLE);
    expect(screen.getByText('Welcome')).toHaveStyle({ fontSize: 22 });
  });

  test('a 5,000-word article mounts only its beginning', async () => {
    await renderBody(Array.from({ length: 1000 }, (_, index) => `Paragraph ${index} has five words.`).join('\n\n'));
    expect(screen.getByLabelText('Paragraph 0 has five words.')).toBeOnTheScreen();
    expect(screen.queryByLabelText('Paragraph 100 has five words.')).toBeNull();
  });

  test('the gesture hints end with the first finished article', async () => {
    await renderReader();
    expect(screen.getByText(HINT)).toBeOnTheScreen();
    await pressByLabel('Finish');
    await pressByText(LONG_ARTICLE_TITLE);
    expect(screen.getByRole('heading', { name: LONG_ARTICLE_TITLE })).toBeOnTheScreen();
    expect(screen.queryByText(HINT)).toBeNull();
  });
});

describe('screen reader', () => {
  const PARAGRAPH = 'She traveled all day, and she is tired.';

  async function performAction(actionName) {
    fireEvent(screen.getByLabelText(PARAGRAPH), 'accessibilityAction', { nativeEvent: { actionName } });
    await advanceTimers(0);
  }

  test('a paragraph is one element', async () => {
    await renderBody(PARAGRAPH);
    expect(screen.getByLabelText(PARAGRAPH)).toHaveProp('accessible', true);
    expect(screen.queryByRole('button', { name: 'traveled' })).toBeNull();
  });

  test('an action looks up a word of the paragraph', async () => {
    await renderBody(PARAGRAPH);
    await performAction('lookUpAction');
    fireEvent.press(screen.getByRole('button', { name: 'traveled' }));
    await advanceTimers(durations.sheet);
    await advanceTimers(10);
    expect(screen.getByText('1. 旅行する')).toBeOnTheScreen();
  });

  test('an action bookmarks a phrase of the paragraph', async () => {
    const { server } = await renderBody(PARAGRAPH);
    await performAction('bookmarkAction');
    await pressByLabel('Save');
    expect(listBookmarkTexts(server)).toEqual(['She traveled all day']);
  });
});

describe('long press', () => {
  const PARAGRAPH = 'If you cannot find it, ask for her name.';

  test('bookmarks the clause at once', async () => {
    const { server } = await renderBody(PARAGRAPH);
    await longPressToken('cannot');
    expect(Object.values(server.tables.bookmarks)).toMatchObject([
      { kind: 'phrase', text: 'If you cannot find it', sourceType: 'article', sourceTitle: SHORT_ARTICLE_TITLE },
    ]);
  });

  test('Undo removes the bookmark', async () => {
    const { server } = await renderBody(PARAGRAPH);
    await longPressToken('cannot');
    await pressByText('Undo');
    expect(listBookmarkTexts(server)).toEqual([]);
  });

  test('Adjust replaces the bookmark with the new range', async () => {
    const { server } = await renderBody(PARAGRAPH);
    await longPressToken('cannot');
    await pressByText('Adjust');
    await pressByLabel('Start one word later');
    await pressByLabel('End one word later');
    await pressByLabel('Save');
    expect(listBookmarkTexts(server)).toEqual(['you cannot find it, ask']);
  });

  test('a clause that is already bookmarked is saved once', async () => {
    const { server } = await renderBody(PARAGRAPH);
    await longPressToken('cannot');
    await longPressToken('find');
    expect(listBookmarkTexts(server)).toHaveLength(1);
  });

  test('a clause that is already bookmarked offers no Undo', async () => {
    await renderBody(PARAGRAPH);
    await longPressToken('cannot');
    await longPressToken('find');
    expect(screen.queryByText('Undo')).toBeNull();
  });

  test('leaving the Reader hides Adjust', async () => {
    await renderBody(PARAGRAPH);
    await longPressToken('cannot');
    await pressByLabel('Back');
    expect(screen.queryByText('Adjust')).toBeNull();
  });
});
