import * as Speech from 'expo-speech';
import { Platform } from 'react-native';

import type { StartPlayback } from './playback';

const BASE_TIMEOUT_MS = 5000;
/** About twice the time that a voice needs at rate 1. */
const TIMEOUT_MS_PER_CHARACTER = 140;

/** expo-speech passes the value to Android's `Locale(language)`, which takes no region. */
const LANGUAGE = Platform.OS === 'android' ? 'en' : 'en-US';

export function createSpeechPlayback(text: string, rate: number): StartPlayback {
  return (settle) => {
    let hasEnded = false;
    Speech.speak(text, {
      language: LANGUAGE,
      rate,
      // Android queues an utterance while its engine starts, and `stop()` does not clear that queue.
      onStart: () => void (hasEnded && Speech.stop()),
      onDone: () => settle('finished'),
      onStopped: () => settle('stopped'),
      onError: () => settle('failed'),
    });
    // expo-speech does not forward the pause of an interrupted utterance on iOS.
    const timer = setTimeout(
      () => settle('stopped'),
      BASE_TIMEOUT_MS + (text.length * TIMEOUT_MS_PER_CHARACTER) / rate,
    );

    return () => {
      hasEnded = true;
      clearTimeout(timer);
      void Speech.stop();
    };
  };
}
