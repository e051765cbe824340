import type { Word } from '@genba/api-types';

import { getPhase, type ProgressByWordId } from './phases';
import { type RandomSource, shuffleItems } from './random';
import type { StudySetup } from './studySetup';
import { MIN_TIMESTAMP } from './time';

/** Keeps the `words` in the units and phases of `setup`, whether or not they are due. */
export function filterRange(
  words: readonly Word[],
  { unitIds, phases }: Pick<StudySetup, 'unitIds' | 'phases'>,
  progressByWordId: ProgressByWordId,
): Word[] {
  return words.filter(
    (word) => (unitIds?.includes(word.unitId) ?? true) && phases.includes(getPhase(progressByWordId[word.id])),
  );
}

export function sortLeastRecentlyAnswered(words: readonly Word[], progressByWordId: ProgressByWordId): Word[] {
  return words
    .map((word) => ({ word, answerTime: Date.parse(progressByWordId[word.id]?.updatedAt ?? MIN_TIMESTAMP) }))
    .sort((left, right) => left.answerTime - right.answerTime)
    .map(({ word }) => word);
}

/** `words` must be in list order, which also breaks ties. */
export function orderWords(
  words: readonly Word[],
  order: StudySetup['order'],
  progressByWordId: ProgressByWordId,
  random: RandomSource,
): Word[] {
  const filterPhases = (...phases: StudySetup['phases']) =>
    filterRange(words, { unitIds: null, phases }, progressByWordId);
  const getWrongCount = (word: Word) => progressByWordId[word.id]?.wrongCount ?? 0;
  const spelledWords = sortLeastRecentlyAnswered(filterPhases('spelled'), progressByWordId);

  switch (order) {
    case 'list':
      return [...filterPhases('unstudied', 'studying', 'memorised'), ...spelledWords];
    case 'random':
      return [
        ...shuffleItems(filterPhases('studying', 'memorised'), random),
        ...shuffleItems(filterPhases('unstudied'), random),
        ...spelledWords,
      ];
    case 'weakest':
      return [...words].sort((left, right) => getWrongCount(right) - getWrongCount(left));
  }
}

/** Returns `unitIds` with `unitId` added or removed, or null when that selects every accessible unit. */
export function toggleUnit(
  unitIds: StudySetup['unitIds'],
  unitId: string,
  accessibleUnitIds: readonly string[],
): StudySetup['unitIds'] {
  const wasSelected = (id: string) => unitIds?.includes(id) ?? true;
  const selectedIds = accessibleUnitIds.filter((id) => (id === unitId ? !wasSelected(id) : wasSelected(id)));
  return selectedIds.length === accessibleUnitIds.length ? null : selectedIds;
}
