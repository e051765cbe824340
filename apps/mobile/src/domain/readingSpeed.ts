import type { StudyEvent } from '@genba/api-types';
import { secondsInMinute } from 'date-fns/constants';

const MIN_COUNTED_READING_SEC = 20;
const MAX_COUNTED_WPM = 1500;

export type UncountedReason = 'tooShort' | 'tooFast';

type Reading = Pick<StudyEvent, 'readingWords' | 'readingSec'>;

/** Returns rounded words per minute. `readingSec` must be positive. */
export function calculateWpm(wordCount: number, readingSec: number): number {
  return Math.round((wordCount * secondsInMinute) / readingSec);
}

/** Returns why a reading does not count towards WPM, or null if it counts. */
export function getUncountedReason(wordCount: number, readingSec: number): UncountedReason | null {
  if (readingSec < MIN_COUNTED_READING_SEC) return 'tooShort';
  return calculateWpm(wordCount, readingSec) > MAX_COUNTED_WPM ? 'tooFast' : null;
}

/** Returns the counted words divided by the counted minutes, or null if no event is a counted reading. */
export function getAverageWpm(events: readonly Reading[]): number | null {
  let totalWordCount = 0;
  let totalSec = 0;
  for (const { readingWords, readingSec } of events) {
    if (readingWords === null || readingSec === null || getUncountedReason(readingWords, readingSec)) continue;
    totalWordCount += readingWords;
    totalSec += readingSec;
  }
  return totalSec > 0 ? calculateWpm(totalWordCount, totalSec) : null;
}

/** Returns null if `event` is not a counted reading. */
export function getEventWpm(event: Reading): number | null {
  return getAverageWpm([event]);
}
