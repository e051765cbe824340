import type { Word } from '@genba/api-types';

import type { IndustryContent } from './content';
import { getPhase, type ProgressByWordId } from './phases';

/** Lists the audio to have offline, most urgent first: started words, the next unit, then dialogues. */
export function listPrefetchUrls(
  contents: readonly IndustryContent[],
  studyWords: readonly Word[],
  progressByWordId: ProgressByWordId,
): string[] {
  const isUnstudied = (word: Word) => getPhase(progressByWordId[word.id]) === 'unstudied';
  const unstudiedWords = studyWords.filter(isUnstudied);
  const nextUnitIdByIndustryId = new Map<string, string>();
  for (const { industryId, unitId } of unstudiedWords) {
    if (!nextUnitIdByIndustryId.has(industryId)) nextUnitIdByIndustryId.set(industryId, unitId);
  }
  const words = [
    ...studyWords.filter((word) => !isUnstudied(word)),
    ...unstudiedWords.filter((word) => nextUnitIdByIndustryId.get(word.industryId) === word.unitId),
  ];
  const lines = contents.flatMap(({ dialogues }) => dialogues.flatMap((dialogue) => dialogue.lines));
  return [
    ...words.map((word) => word.audioUrl),
    ...words.map((word) => word.exampleAudioUrl),
    ...lines.map((line) => line.audioUrl),
  ].filter((url) => url !== null);
}
