import type { Phase, WordProgress } from '@genba/api-types';
import { millisecondsInHour } from 'date-fns/constants';

import { formatTimestamp, getNextUpdatedAt, MIN_TIMESTAMP } from './time';

/** In ascending order. */
export const PHASES = ['unstudied', 'studying', 'memorised', 'spelled'] as const satisfies Phase[];

/** The number of correct answers that completes Step 1, and likewise Step 2. */
export const REQUIRED_CORRECT_COUNT = 3;
export const STEP_2_INTERVAL_MS = 20 * millisecondsInHour;

export type Step = 1 | 2 | 3;
export type PhaseCounts = Record<Phase, number>;
/** A word without an entry is unstudied. */
export type ProgressByWordId = Readonly<Record<string, WordProgress | undefined>>;

export function createProgress(wordId: string): WordProgress {
  return {
    wordId,
    phase: 'unstudied',
    step1Streak: 0,
    step2Correct: 0,
    lastStep2At: null,
    wrongCount: 0,
    memorisedAt: null,
    updatedAt: MIN_TIMESTAMP,
  };
}

export function getPhase(progress: WordProgress | undefined): Phase {
  return progress?.phase ?? 'unstudied';
}

export function getStep(progress: WordProgress | undefined): Step {
  if (!progress) return 1;
  if (progress.phase === 'memorised' || progress.phase === 'spelled') return 3;
  return progress.step1Streak >= REQUIRED_CORRECT_COUNT ? 2 : 1;
}

/** Returns when a word that waits for its next Step 2 question is due, or null if it is due now. */
export function getDueTime(progress: WordProgress | undefined, now: number): number | null {
  if (!progress?.lastStep2At || getStep(progress) !== 2) return null;
  const lastStep2Time = Date.parse(progress.lastStep2At);
  const isFromWrongClock = lastStep2Time > now + STEP_2_INTERVAL_MS;
  const dueTime = lastStep2Time + STEP_2_INTERVAL_MS;
  return isFromWrongClock || dueTime <= now ? null : dueTime;
}

export function isDue(progress: WordProgress | undefined, now: number): boolean {
  return getDueTime(progress, now) === null;
}

export function applyAnswer(progress: WordProgress, isCorrect: boolean, now: number): WordProgress {
  return {
    ...progress,
    phase: progress.phase === 'unstudied' ? 'studying' : progress.phase,
    ...(isCorrect ? getCorrectAnswerChanges(progress, now) : getWrongAnswerChanges(progress)),
    updatedAt: getNextUpdatedAt(progress.updatedAt, now),
  };
}

function getCorrectAnswerChanges(progress: WordProgress, now: number): Partial<WordProgress> {
  const step = getStep(progress);
  if (step === 1) return { step1Streak: progress.step1Streak + 1 };
  if (step === 3) return { phase: 'spelled' };
  // Another device can answer the word after this device has queued its question.
  if (!isDue(progress, now)) return {};

  const answeredAt = formatTimestamp(now);
  const changes = { step2Correct: progress.step2Correct + 1, lastStep2At: answeredAt };
  return changes.step2Correct < REQUIRED_CORRECT_COUNT
    ? changes
    : { ...changes, phase: 'memorised', memorisedAt: answeredAt };
}

function getWrongAnswerChanges(progress: WordProgress): Partial<WordProgress> {
  const wrongCount = progress.wrongCount + 1;
  if (getStep(progress) === 3) return { wrongCount };
  return { wrongCount, step1Streak: 0, step2Correct: 0, lastStep2At: null };
}

export function countPhases(words: readonly { id: string }[], progressByWordId: ProgressByWordId): PhaseCounts {
  const counts: PhaseCounts = { unstudied: 0, studying: 0, memorised: 0, spelled: 0 };
  for (const word of words) counts[getPhase(progressByWordId[word.id])] += 1;
  return counts;
}

/** Returns the earliest time at which one of the waiting `words` is due, or null if none waits. */
export function getNextDueTime(
  words: readonly { id: string }[],
  progressByWordId: ProgressByWordId,
  now: number,
): number | null {
  const dueTimes = words
    .map((word) => getDueTime(progressByWordId[word.id], now))
    .filter((dueTime) => dueTime !== null);
  return dueTimes.length > 0 ? Math.min(...dueTimes) : null;
}

/** Returns how many of the correct answers that its current step requires the word has. */
export function getStepCorrectCount(progress: WordProgress | undefined): number {
  return (getStep(progress) === 1 ? progress?.step1Streak : progress?.step2Correct) ?? 0;
}
