import { hotels } from '@genba/dev/fixtureApi/FixtureServer';
import { pressButton, pressControl } from '@genba/dev/testing/controls';
import { createServer } from '@genba/dev/testing/createDevice';
import { advanceTimers, renderApp } from '@genba/dev/testing/renderApp';
import { act, fireEvent, screen, within } from '@testing-library/react-native';

import { getRepeatDurationMs, LINE_GAP_MS } from '../../../domain/dialoguePlayback';
import { PaywallScreen } from '../../paywall/PaywallScreen';

let mockWakeLockCount = 0;

jest.mock('expo-keep-awake', () => ({
  useKeepAwake: () =>
    jest.requireActual('react').useEffect(() => {
      mockWakeLockCount += 1;
      return () => void (mockWakeLockCount -= 1);
    }, []),
}));

const [dialogue, paidDialogue] = hotels.dialogues;
const { lines } = dialogue;

/** Clips stay pending until `endClip` resolves the latest one. */
async function openList({ server = createServer(), hasAudio = true } = {}) {
  let resolveClip;
  const app = await renderApp({
    server,
    configureServices({ audioPlayer, audioCache }) {
      audioPlayer.playFile.mockImplementation(() => new Promise((resolve) => (resolveClip = resolve)));
      if (!hasAudio) audioCache.loadClip = () => Promise.reject(new Error('Audio download failed: status=404'));
    },
  });
  await pressControl('tab', 'Conversation');
  return {
    ...app,
    ...app.services.audioPlayer,
    endClip: (result = 'finished') => act(async () => resolveClip(result)),
  };
}

async function openDialogue(options = {}, { title } = dialogue) {
  const app = await openList(options);
  await pressButton(new RegExp(title));
  return app;
}

async function skipToEnd(buttonName = 'Next line') {
  const button = screen.getByRole('button', { name: buttonName });
  for (let index = 0; index < lines.length; index += 1) {
    fireEvent.press(button);
    await advanceTimers(0);
  }
}

const getCurrentLine = () => within(screen.getByLabelText(/^Line \d+, current$/));
const matchClip = (lineIndex) => expect.stringContaining(lines[lineIndex].audioUrl);

describe('the list', () => {
  test('a locked dialogue opens the Paywall with itself as the destination', async () => {
    await openDialogue({}, paidDialogue);
    expect(screen.UNSAFE_getByType(PaywallScreen).props.route.params).toEqual({
      destination: { name: 'Dialogue', params: { industryId: hotels.industryId, dialogueId: paidDialogue.id } },
    });
  });

  test('a finished dialogue is marked as practised', async () => {
    await openDialogue();
    await skipToEnd();
    await pressButton('Done');
    expect(screen.getByRole('button', { name: /Practised/ })).toHaveTextContent(new RegExp(dialogue.title));
  });

  test('a dialogue that was left at once is not marked as practised', async () => {
    await openDialogue();
    await pressButton('Back');
    expect(screen.queryByText('Practised')).toBeNull();
  });
});

describe('a line', () => {
  test('hides its translation on request', async () => {
    await openDialogue();
    expect(screen.getByText(lines[0].textJa)).toBeOnTheScreen();
    await pressControl('checkbox', 'Japanese translation');
    expect(screen.queryByText(lines[0].textJa)).toBeNull();
  });

  test('plays alone from its own button', async () => {
    const { playFile, endClip } = await openDialogue();
    await pressButton('Play audio', within(screen.getByLabelText('Line 3')));
    await endClip();
    await advanceTimers(LINE_GAP_MS);
    expect(playFile.mock.calls).toEqual([[matchClip(2), 1]]);
  });

  test('is the current one when its bookmark opens the dialogue', async () => {
    await openDialogue();
    await pressButton('Bookmark', within(screen.getByLabelText('Line 7')));
    await pressButton('Back');
    await pressControl('tab', 'Bookmarks');
    await pressButton(new RegExp(lines[6].textJa));
    expect(getCurrentLine().getByText(lines[6].textEn)).toBeOnTheScreen();
  });
});

describe('the modes', () => {
  test('listen plays the lines in turn', async () => {
    const { playFile, endClip } = await openDialogue();
    await pressButton('Play');
    await endClip();
    await advanceTimers(LINE_GAP_MS);
    expect(playFile).toHaveBeenLastCalledWith(matchClip(1), 1);
    expect(getCurrentLine().getByText(lines[1].textEn)).toBeOnTheScreen();
  });

  test('repeat leaves time to speak after a line', async () => {
    const { playFile, endClip } = await openDialogue();
    await pressControl('radio', 'Repeat');
    await pressButton('Play');
    await endClip();
    await advanceTimers(getRepeatDurationMs(lines[0].textEn, 1) - 1);
    expect(screen.getByText('Now say it aloud')).toBeOnTheScreen();
    await advanceTimers(1);
    expect(playFile).toHaveBeenLastCalledWith(matchClip(1), 1);
  });

  async function reachRolePlayPrompt() {
    const app = await openDialogue();
    await pressControl('checkbox', 'Japanese translation');
    await pressControl('radio', 'Role-play');
    await pressControl('radio', 'Receptionist');
    await pressButton('Play');
    await app.endClip();
    await advanceTimers(LINE_GAP_MS);
    return app;
  }

  test('role-play prompts the chosen speaker in Japanese only', async () => {
    await reachRolePlayPrompt();
    expect(getCurrentLine().getByText(lines[1].textJa)).toBeOnTheScreen();
    expect(screen.queryByText(lines[1].textEn)).toBeNull();
  });

  test('Reveal shows and plays the prompted line', async () => {
    const { playFile } = await reachRolePlayPrompt();
    await pressButton('Reveal');
    expect(screen.getByText(lines[1].textEn)).toBeOnTheScreen();
    expect(playFile).toHaveBeenLastCalledWith(matchClip(1), 1);
  });

  test('the finished state starts the next mode', async () => {
    const { playFile } = await openDialogue();
    await skipToEnd();
    await pressButton('Repeat the lines');
    expect(screen.getByRole('radio', { name: 'Repeat' })).toBeChecked();
    expect(playFile).toHaveBeenLastCalledWith(matchClip(0), 1);
  });
});

describe('playback', () => {
  test('restarts the line at a changed speed', async () => {
    const { playFile } = await openDialogue();
    await pressButton('Play');
    await pressControl('checkbox', 'Play at 0.75× speed');
    expect(playFile).toHaveBeenLastCalledWith(matchClip(0), 0.75);
  });

  test('without audio has no play buttons', async () => {
    await openDialogue({ hasAudio: false });
    expect(screen.queryByRole('button', { name: 'Play audio' })).toBeNull();
  });

  test('without audio advances by tapping', async () => {
    await openDialogue({ hasAudio: false });
    await pressButton('Play');
    await skipToEnd('Next');
    expect(screen.getByText('Well done!')).toBeOnTheScreen();
  });

  test('resumes at the interrupted line', async () => {
    const { playFile, endClip } = await openDialogue();
    await pressButton('Next line');
    await pressButton('Play');
    await endClip('stopped');
    await pressButton('Play');
    expect(playFile.mock.calls).toEqual([
      [matchClip(1), 1],
      [matchClip(1), 1],
    ]);
  });

  test.each([
    ['in the background', (app) => app.setAppState('background')],
    ['on leaving the screen', () => pressButton('Back')],
  ])('stops %s', async (_name, leaveScreen) => {
    const app = await openDialogue();
    await pressButton('Play');
    app.stopPlayback.mockClear();
    await leaveScreen(app);
    expect(app.stopPlayback).toHaveBeenCalled();
    expect(screen.queryByRole('button', { name: 'Pause' })).toBeNull();
  });

  test('keeps the screen awake until it is paused', async () => {
    await openDialogue();
    await pressButton('Play');
    expect(mockWakeLockCount).toBe(1);
    await pressButton('Pause');
    expect(mockWakeLockCount).toBe(0);
  });
});

test('an open dialogue locks when the subscription lapses', async () => {
  const server = createServer({ premiumUntil: '2027-01-10T03:30:00.000Z' });
  const { advanceClock } = await openDialogue({ server }, paidDialogue);
  expect(screen.getByLabelText('Line 1, current')).toBeOnTheScreen();
  await advanceClock(3_600_000);
  expect(screen.getByText('This dialogue is part of Premium')).toBeOnTheScreen();
});

test('the recorded time excludes the background', async () => {
  const { server, advanceClock, setAppState } = await openDialogue();
  await advanceClock(30_000);
  await setAppState('background');
  await advanceClock(600_000);
  await setAppState('active');
  await advanceClock(15_000);
  await pressButton('Back');
  expect(Object.values(server.tables.events)).toMatchObject([
    { kind: 'dialogue', sourceId: dialogue.id, durationSec: 45 },
  ]);
});
