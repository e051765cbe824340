import { createAudioPlayer, setAudioModeAsync, setIsAudioActiveAsync } from 'expo-audio';
import * as Speech from 'expo-speech';

import { createDeviceAudioPlayer } from '../audioPlayer';

jest.mock('expo-audio', () => ({
  createAudioPlayer: jest.fn(),
  setAudioModeAsync: jest.fn(),
  setIsAudioActiveAsync: jest.fn(),
}));
jest.mock('expo-speech', () => ({ speak: jest.fn(), stop: jest.fn() }));

/** A native player whose position follows the fake timers while `playing` is true. */
class FakeNativePlayer {
  playing = false;
  currentTime = 0;
  volume = 1;
  listeners = new Set();
  replace = jest.fn(() => (this.currentTime = 0));
  setPlaybackRate = jest.fn();
  play = jest.fn(() => (this.playing = true));
  pause = jest.fn(() => (this.playing = false));
  remove = jest.fn();
  release = jest.fn();

  constructor() {
    setInterval(() => (this.currentTime += this.playing ? 0.1 : 0), 100);
  }

  addListener(_event, listener) {
    this.listeners.add(listener);
    return { remove: () => this.listeners.delete(listener) };
  }

  emitStatus(status) {
    this.playing = false;
    this.listeners.forEach((listener) => listener(status));
  }
}

let audioPlayer;
let nativePlayer;

beforeEach(() => {
  jest.resetAllMocks();
  createAudioPlayer.mockImplementation(() => (nativePlayer = new FakeNativePlayer()));
  setIsAudioActiveAsync.mockResolvedValue(undefined);
  audioPlayer = createDeviceAudioPlayer();
});

/** Returns a mock that receives the result of `playback`, once the playback has started. */
async function observePlayback(playback) {
  const onResult = jest.fn();
  void playback.then(onResult);
  await jest.advanceTimersByTimeAsync(0);
  return onResult;
}

const startFile = (rate = 1) => observePlayback(audioPlayer.playFile('file:///clip.mp3', rate));
const startSpeech = () => observePlayback(audioPlayer.speakText('Welcome back.', 0.75));
const getSpeechOptions = () => Speech.speak.mock.lastCall[1];

async function expectResult(onResult, expected, delayMs = 0) {
  await jest.advanceTimersByTimeAsync(delayMs);
  expect(onResult).toHaveBeenCalledWith(expected);
}

describe('a file', () => {
  test('plays at the requested rate', async () => {
    await startFile(0.75);
    expect(nativePlayer.replace).toHaveBeenCalledWith({ uri: 'file:///clip.mp3' });
    expect(nativePlayer.setPlaybackRate).toHaveBeenCalledWith(0.75, 'high');
    expect(nativePlayer.playing).toBe(true);
  });

  test.each([
    [{ didJustFinish: true }, 'finished'],
    [{ error: 'Cannot open' }, 'failed'],
  ])('the status %j resolves to %s', async (status, expected) => {
    const onResult = await startFile();
    nativePlayer.emitStatus(status);
    await expectResult(onResult, expected);
  });

  test('stays pending while its position advances', async () => {
    const onResult = await startFile();
    await jest.advanceTimersByTimeAsync(60_000);
    expect(onResult).not.toHaveBeenCalled();
  });

  test('is stopped by the next one', async () => {
    const onResult = await startFile();
    await startFile();
    await expectResult(onResult, 'stopped');
  });

  test('never starts when it is stopped while the session activates', async () => {
    const playback = audioPlayer.playFile('file:///clip.mp3', 1);
    audioPlayer.stopPlayback();
    await expectResult(await observePlayback(playback), 'stopped');
    expect(createAudioPlayer).not.toHaveBeenCalled();
  });

  test('reuses one native player, whether the previous clip finished or was stopped', async () => {
    await startFile();
    nativePlayer.emitStatus({ didJustFinish: true });
    await startFile();
    await startFile();
    expect(createAudioPlayer).toHaveBeenCalledTimes(1);
  });

  test('plays at full volume after the system ducked the player', async () => {
    await startFile();
    nativePlayer.volume = 0.5;
    await startFile();
    expect(nativePlayer.volume).toBe(1);
  });
});

describe('an interruption', () => {
  test('that pauses the player without an event resolves to stopped', async () => {
    const onResult = await startFile();
    await jest.advanceTimersByTimeAsync(1000);
    nativePlayer.playing = false;
    await expectResult(onResult, 'stopped', 2000);
  });

  test('that keeps a clip from starting resolves to stopped', async () => {
    const onResult = await startFile();
    nativePlayer.playing = false;
    await expectResult(onResult, 'stopped', 5000);
  });

  test('releases the paused player, so that the system cannot resume it', async () => {
    await startFile();
    const interruptedPlayer = nativePlayer;
    interruptedPlayer.playing = false;
    await startFile();
    expect(interruptedPlayer.remove).toHaveBeenCalled();
    expect(interruptedPlayer.release).toHaveBeenCalled();
    expect(nativePlayer).not.toBe(interruptedPlayer);
  });

  test('that refuses the session stops that clip only', async () => {
    setIsAudioActiveAsync.mockRejectedValueOnce(new Error('Insufficient priority'));
    await expectResult(await startFile(), 'stopped');
    await startFile();
    expect(nativePlayer.playing).toBe(true);
  });

  test('of speech without an event resolves to stopped', async () => {
    await expectResult(await startSpeech(), 'stopped', 8000);
  });
});

describe('speech', () => {
  test.each([
    ['onDone', 'finished'],
    ['onStopped', 'stopped'],
    ['onError', 'failed'],
  ])('%s resolves to %s', async (callbackName, expected) => {
    const onResult = await startSpeech();
    getSpeechOptions()[callbackName]();
    await expectResult(onResult, expected);
  });

  test('that starts after it was stopped is stopped again', async () => {
    await startSpeech();
    audioPlayer.stopPlayback();
    getSpeechOptions().onStart();
    expect(Speech.stop).toHaveBeenCalledTimes(2);
  });
});

describe('the audio session', () => {
  test.each([
    ['a file', startFile],
    ['speech', startSpeech],
  ])('plays %s with the silent switch on', async (_name, startPlayback) => {
    await startPlayback();
    expect(setAudioModeAsync).toHaveBeenCalledWith(expect.objectContaining({ playsInSilentMode: true }));
  });

  test('is deactivated after the last clip', async () => {
    await startFile();
    audioPlayer.stopPlayback();
    await jest.advanceTimersByTimeAsync(2000);
    expect(setIsAudioActiveAsync).toHaveBeenLastCalledWith(false);
  });

  test('stays active between consecutive clips', async () => {
    await startFile();
    nativePlayer.emitStatus({ didJustFinish: true });
    await startFile();
    await jest.advanceTimersByTimeAsync(2000);
    expect(setIsAudioActiveAsync).not.toHaveBeenCalledWith(false);
  });
});
