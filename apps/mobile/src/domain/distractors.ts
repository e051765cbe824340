import type { Word } from '@genba/api-types';

import { type RandomSource, shuffleItems } from './random';

const DISTRACTOR_COUNT = 3;

/** The text that stands for `word` in a four-choice question: its first meaning. */
export function getChoiceText(word: Word): string {
  return word.meaningsJa[0] ?? '';
}

function overlapsAnyMeaning(choice: string, meanings: readonly string[]): boolean {
  return meanings.some((meaning) => meaning.includes(choice) || choice.includes(meaning));
}

/**
 * Returns whether two words can appear in one question. A locked word has no meanings, so it never can.
 * The server implements the same rule; `test-cases/distractors.json` tests both.
 */
export function isUsableDistractor(wordMeanings: readonly string[], candidateMeanings: readonly string[]): boolean {
  const [wordChoice] = wordMeanings;
  const [candidateChoice] = candidateMeanings;
  if (wordChoice === undefined || candidateChoice === undefined) return false;
  return !(
    overlapsAnyMeaning(wordChoice, candidateMeanings) ||
    overlapsAnyMeaning(candidateChoice, wordMeanings) ||
    wordMeanings.some((meaning) => candidateMeanings.includes(meaning))
  );
}

/** Returns `word` and the first three mutually usable `candidates`, or null if there are fewer. */
function findChoiceWords(word: Word, candidates: readonly Word[]): Word[] | null {
  const choiceWords = [word];
  for (const candidate of candidates) {
    if (choiceWords.every(({ meaningsJa }) => isUsableDistractor(meaningsJa, candidate.meaningsJa))) {
      choiceWords.push(candidate);
      if (choiceWords.length > DISTRACTOR_COUNT) return choiceWords;
    }
  }
  return null;
}

const hasDistractorsByWordByIndustry = new WeakMap<readonly Word[], Map<Word, boolean>>();

/** Memoised per `industryWords` array, because every change of a range asks it for each word again. */
export function hasEnoughDistractors(word: Word, industryWords: readonly Word[]): boolean {
  const hasDistractorsByWord = hasDistractorsByWordByIndustry.get(industryWords) ?? new Map<Word, boolean>();
  hasDistractorsByWordByIndustry.set(industryWords, hasDistractorsByWord);
  const hasDistractors = hasDistractorsByWord.get(word) ?? findChoiceWords(word, industryWords) !== null;
  hasDistractorsByWord.set(word, hasDistractors);
  return hasDistractors;
}

/** Returns four choices in random order. The result is never null if `hasEnoughDistractors` is true. */
export function buildChoices(word: Word, industryWords: readonly Word[], random: RandomSource): string[] | null {
  const shuffledWords = shuffleItems(industryWords, random);
  const preferredCandidates = [
    ...shuffledWords.filter(({ id }) => word.distractorIds.includes(id)),
    ...shuffledWords.filter(({ partOfSpeech }) => partOfSpeech === word.partOfSpeech),
    ...shuffledWords,
  ];
  // In a small industry, a preferred candidate can overlap the ones that would complete the question.
  const choiceWords = findChoiceWords(word, preferredCandidates) ?? findChoiceWords(word, industryWords);
  return choiceWords && shuffleItems(choiceWords.map(getChoiceText), random);
}
