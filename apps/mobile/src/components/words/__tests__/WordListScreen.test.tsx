import { hotels } from '@genba/dev/fixtureApi/FixtureServer';
import { advanceTimers, renderApp } from '@genba/dev/testing/renderApp';
import { fireEvent, screen } from '@testing-library/react-native';

const [word, otherWord] = hotels.words;

async function pressControl(name, role = 'button') {
  fireEvent.press(screen.getByRole(role, { name }));
  await advanceTimers(0);
}

async function openWordList(options) {
  const app = await renderApp(options);
  await pressControl('Hotels word list');
  return app;
}

async function markTwoWordsAsKnown() {
  await pressControl('Select');
  await pressControl(word.headword, 'checkbox');
  await pressControl(otherWord.headword, 'checkbox');
  await pressControl('Mark 2 as known');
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
  await pressControl(word.headword);
  await pressControl('Play audio');
  expect(services.audioPlayer.playFile).toHaveBeenCalledWith(expect.stringContaining(word.audioUrl), 1);
});

test('audio that fails to download hides the play button', async () => {
  await openWordList({
    configureServices: ({ audioCache }) => (audioCache.loadClip = () => Promise.reject(new Error('404'))),
  });
  await pressControl(word.headword);
  expect(screen.queryByRole('button', { name: 'Play audio' })).toBeNull();
});

test('a word is marked as known from its sheet', async () => {
  const { server } = await openWordList();
  await pressControl(word.headword);
  await pressControl('I already know this word');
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
  await pressControl('Undo');
  expect(server.settings.excludedWordIds).toEqual([]);
});
