import { setAudioModeAsync, setIsAudioActiveAsync } from 'expo-audio';

import { createFilePlayback } from './filePlayback';
import type { PlaybackResult, StartPlayback } from './playback';
import { createSpeechPlayback } from './speechPlayback';

export type { PlaybackResult };

/** Plays one sound at a time. `rate` is 1 for normal speed. The promises always resolve. */
export interface AudioPlayer {
  playFile(uri: string, rate: number): Promise<PlaybackResult>;
  /** Speaks English `text` with the phone's own voice. */
  speakText(text: string, rate: number): Promise<PlaybackResult>;
  stopPlayback(): void;
}

/** Other apps stay ducked while the session is active. The delay spans the gap between two clips. */
const SESSION_IDLE_TIMEOUT_MS = 1500;

/** Resolves to false when the system refuses the session, as iOS does during a call. */
async function activateSession(): Promise<boolean> {
  try {
    // The native default on iOS is to stay silent while the silent switch is on.
    await setAudioModeAsync({ playsInSilentMode: true, interruptionMode: 'duckOthers' });
    await setIsAudioActiveAsync(true);
    return true;
  } catch {
    return false;
  }
}

function deactivateSession(): void {
  // A failure only leaves other apps ducked until the next clip ends.
  setIsAudioActiveAsync(false).catch(() => {});
}

export function createDeviceAudioPlayer(): AudioPlayer {
  const getFilePlayback = createFilePlayback();
  let stopActivePlayback: (() => void) | undefined;
  let idleTimer: ReturnType<typeof setTimeout> | undefined;

  function runPlayback(startPlayback: StartPlayback): Promise<PlaybackResult> {
    stopActivePlayback?.();
    clearTimeout(idleTimer);
    return new Promise((resolve) => {
      let cleanUp: ReturnType<StartPlayback> | undefined;
      const stop = () => settle('stopped');
      function settle(result: PlaybackResult): void {
        if (stopActivePlayback !== stop) return;
        stopActivePlayback = undefined;
        idleTimer = setTimeout(deactivateSession, SESSION_IDLE_TIMEOUT_MS);
        resolve(result);
        cleanUp?.(result);
      }
      stopActivePlayback = stop;
      activateSession()
        .then((isActive) => {
          if (!isActive) stop();
          else if (stopActivePlayback === stop) cleanUp = startPlayback(settle);
        })
        .catch(() => settle('failed'));
    });
  }

  return {
    playFile: (uri, rate) => runPlayback(getFilePlayback(uri, rate)),
    speakText: (text, rate) => runPlayback(createSpeechPlayback(text, rate)),
    stopPlayback: () => stopActivePlayback?.(),
  };
}
