import { hotels } from '@genba/dev/fixtureApi/FixtureServer';
import { pressButton, pressControl } from '@genba/dev/testing/controls';
import { advanceTimers, renderApp } from '@genba/dev/testing/renderApp';
import { fireEvent, screen } from '@testing-library/react-native';

const [word, otherWord] = hotels.words;

async function openWordList(options) {
  const app = await renderApp(options);
  await pressButton('Hotels word list');
  return app;
}

async function markTwoWordsAsKnown() {
  await pressButton('Select');
  await pressControl('checkbox', word.headword);
  await pressControl('checkbox', otherWord.headword);
  await pressButton('Mark 2 as known');
}

test('a search matches meanings', async () => {
  await openWordList();
  fireEvent.changeText(screen.getByLabelText('Word or meaning'), '請求書');
  await advanceTimers(0);
  expect(screen.getByText('invoice')).toBeOnTheScreen();
  expect(screen.queryByText(word.headword)).toBeNull();
});

test("a word's sheet plays its audio", async () => {
  const { services } = await openWordList();
  await pressButton(word.headword);
  await pressButton('Play audio');
  expect(services.audioPlayer.playFile).toHaveBeenCalledWith(expect.stringContaining(word.audioUrl), 1);
});

test('audio that fails to download hides the play button', async () => {
  await openWordList({
    configureServices: ({ audioCache }) => (audioCache.loadClip = () => Promise.reject(new Error('404'))),
  });
  await pressButton(word.headword);
  expect(screen.queryByRole('button', { name: 'Play audio' })).toBeNull();
});

test('a word is marked as known from its sheet', async () => {
  const { server } = await openWordList();
  await pressButton(word.headword);
  await pressButton('I already know this word');
  expect(server.settings.excludedWordIds).toEqual([word.id]);
});

test('selected words are marked as known together', async () => {
  const { server } = await openWordList();
  await markTwoWordsAsKnown();
  expect(server.settings.excludedWordIds).toEqual([word.id, otherWord.id]);
});

test('Undo returns the marked words to study', async () => {
  const { server } = await openWordList();
  await markTwoWordsAsKnown();
  await pressButton('Undo');
  expect(server.settings.excludedWordIds).toEqual([]);
});
