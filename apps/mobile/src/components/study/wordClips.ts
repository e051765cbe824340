import type { Word } from '@genba/api-types';

import type { Clip } from '../../hooks/useAudio';

export function getHeadwordClip(word: Word): Clip {
  return { url: word.audioUrl, text: word.headword };
}

/** The clip that follows an answer: the example, or the headword of a word without one. */
export function getFeedbackClip(word: Word): Clip {
  return word.exampleEn ? { url: word.exampleAudioUrl, text: word.exampleEn } : getHeadwordClip(word);
}
