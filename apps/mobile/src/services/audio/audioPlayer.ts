import { type AudioPlayer as NativePlayer, createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import * as Speech from 'expo-speech';

/** `stopped` means that other playback, `stopPlayback` or the system interrupted it. */
export type PlaybackResult = 'finished' | 'stopped' | 'failed';

/** Plays one sound at a time. `rate` is 1 for normal speed. */
export interface AudioPlayer {
  playFile(uri: string, rate: number): Promise<PlaybackResult>;
  /** Speaks English `text` with the phone's own voice. */
  speakText(text: string, rate: number): Promise<PlaybackResult>;
  stopPlayback(): void;
}

export function createDeviceAudioPlayer(): AudioPlayer {
  // Android stalls after about 40 players, so the app has one for its lifetime.
  let player: NativePlayer | undefined;
  let audioModeReady: Promise<void> | undefined;
  let stopActivePlayback: (() => void) | undefined;

  /** `start` begins the playback, and returns the function that ends it. */
  function runPlayback(start: (settle: (result: PlaybackResult) => void) => () => void): Promise<PlaybackResult> {
    stopActivePlayback?.();
    // The native default on iOS is to stay silent while the silent switch is on.
    audioModeReady ??= setAudioModeAsync({ playsInSilentMode: true, interruptionMode: 'duckOthers' });
    return new Promise((resolve) => {
      let endPlayback: (() => void) | undefined;
      const stop = () => settle('stopped');
      function settle(result: PlaybackResult): void {
        if (stopActivePlayback !== stop) return;
        stopActivePlayback = undefined;
        endPlayback?.();
        resolve(result);
      }
      stopActivePlayback = stop;
      audioModeReady
        ?.then(() => {
          if (stopActivePlayback === stop) endPlayback = start(settle);
        })
        .catch(() => settle('failed'));
    });
  }

  return {
    playFile: (uri, rate) =>
      runPlayback((settle) => {
        const activePlayer = (player ??= createAudioPlayer());
        activePlayer.replace({ uri });
        const subscription = activePlayer.addListener('playbackStatusUpdate', (status) => {
          if (status.error) settle('failed');
          else if (status.didJustFinish) settle('finished');
        });
        activePlayer.setPlaybackRate(rate, 'high');
        activePlayer.play();
        return () => {
          subscription.remove();
          activePlayer.pause();
        };
      }),
    speakText: (text, rate) =>
      runPlayback((settle) => {
        Speech.speak(text, {
          language: 'en-US',
          rate,
          onDone: () => settle('finished'),
          onStopped: () => settle('stopped'),
          onError: () => settle('failed'),
        });
        return () => void Speech.stop();
      }),
    stopPlayback: () => stopActivePlayback?.(),
  };
}
