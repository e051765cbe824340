import type { Word, WordProgress } from '@genba/api-types';

import { buildChoices, getChoiceText, hasEnoughDistractors } from './distractors';
import { createProgress, getStep, isDue, type Step } from './phases';
import type { RandomSource } from './random';
import { isSpellingCorrect } from './spelling';

export interface Question {
  /** A snapshot, so that a content update never changes the question on screen. */
  word: Word;
  /** The word's progress before the answer. */
  progress: WordProgress;
  step: Step;
  /** Four meanings, or none in Step 3. */
  choices: string[];
}

/** Returns whether the question of the word's current step can be built, without building it. */
export function canBuildQuestion(
  word: Word,
  progress: WordProgress | undefined,
  industryWords: readonly Word[],
): boolean {
  return getStep(progress) === 3 || hasEnoughDistractors(word, industryWords);
}

/** Returns null when the word is not due or lacks distractors. */
export function buildQuestion(
  word: Word,
  progress: WordProgress | undefined,
  industryWords: readonly Word[],
  now: number,
  random: RandomSource,
): Question | null {
  if (!isDue(progress, now)) return null;
  const step = getStep(progress);
  const choices = step === 3 ? [] : buildChoices(word, industryWords, random);
  return choices && { word, progress: progress ?? createProgress(word.id), step, choices };
}

/** `response` is the chosen meaning, the typed word, or null for "I don't know". */
export function isResponseCorrect({ word, step }: Question, response: string | null): boolean {
  if (response === null) return false;
  return step === 3 ? isSpellingCorrect(response, word.headword) : response === getChoiceText(word);
}
