import type { Unit, Word } from '@genba/api-types';

import type { ProgressByWordId } from './phases';
import { filterRange, sortLeastRecentlyAnswered } from './studyRange';
import { addDaysToLocalDate } from './time';

const DAILY_QUIZ_SIZE = 5;

/** A `lastDate` of tomorrow comes from a time zone further east, so that quiz counts as today's. */
export function isDailyQuizDue(lastDate: string | null, today: string): boolean {
  return lastDate !== today && lastDate !== addDaysToLocalDate(today, 1);
}

/** Picks from `dueWords`: studying words, least recently answered first, then unstudied free words in list order. */
export function pickDailyQuizWords(
  dueWords: readonly Word[],
  units: readonly Unit[],
  progressByWordId: ProgressByWordId,
): Word[] {
  const freeUnitIds = units.filter((unit) => unit.isFree).map((unit) => unit.id);
  const studyingWords = filterRange(dueWords, { unitIds: null, phases: ['studying'] }, progressByWordId);
  const newWords = filterRange(dueWords, { unitIds: freeUnitIds, phases: ['unstudied'] }, progressByWordId);
  return [...sortLeastRecentlyAnswered(studyingWords, progressByWordId), ...newWords].slice(0, DAILY_QUIZ_SIZE);
}
