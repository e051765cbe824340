import { type AudioPlayer as NativePlayer, createAudioPlayer } from 'expo-audio';

import type { StartPlayback } from './playback';

const POLL_INTERVAL_MS = 500;
const START_TIMEOUT_MS = 5000;
const STALL_TIMEOUT_MS = 1500;

/**
 * Calls `onStall` when the playback position stops advancing. expo-audio has no event for a call,
 * an alarm or unplugged headphones: it only pauses the player. Returns the function that ends the watch.
 */
function watchForStall(player: NativePlayer, onStall: () => void): () => void {
  let lastPosition = 0;
  let stalledMs = 0;
  const timer = setInterval(() => {
    const position = player.currentTime;
    stalledMs = position === lastPosition ? stalledMs + POLL_INTERVAL_MS : 0;
    lastPosition = position;
    if (stalledMs >= (position > 0 ? STALL_TIMEOUT_MS : START_TIMEOUT_MS)) onStall();
  }, POLL_INTERVAL_MS);
  return () => clearInterval(timer);
}

/** Plays files through one native player, because Android stalls after about 40 unreleased ones. */
export function createFilePlayback(): (uri: string, rate: number) => StartPlayback {
  let sharedPlayer: NativePlayer | undefined;

  return (uri, rate) => (settle) => {
    // By default iOS deactivates the session 100 ms after a pause, which stops a clip that is still loading.
    const player = (sharedPlayer ??= createAudioPlayer(null, { keepAudioSessionActive: true }));
    player.replace({ uri });
    // An interruption halves the volume, and expo-audio does not always restore it.
    player.volume = 1;
    player.setPlaybackRate(rate, 'high');
    player.play();
    const subscription = player.addListener('playbackStatusUpdate', (status) => {
      if (status.error) settle('failed');
      else if (status.didJustFinish) settle('finished');
    });
    const stopWatching = watchForStall(player, () => settle('stopped'));

    return (result) => {
      stopWatching();
      subscription.remove();
      const isReusable = result === 'finished' || player.playing;
      player.pause();
      if (isReusable) return;
      // expo-audio resumes a player that the system paused, even after `pause()`, unless it is removed.
      sharedPlayer = undefined;
      player.remove();
      player.release();
    };
  };
}
