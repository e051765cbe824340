import { diffArrays } from 'diff';

export interface SpellingSegment {
  text: string;
  isDifferent: boolean;
}

export interface SpellingComparison {
  /** The headword, with the letters that the response lacks marked. */
  expectedSegments: SpellingSegment[];
  /** The normalised response, with the letters that the headword lacks marked. */
  typedSegments: SpellingSegment[];
  /** The kind of mistake, when it concerns a single letter. */
  nearMiss: 'missingLetter' | 'extraLetter' | 'wrongLetter' | null;
}

const SINGLE_QUOTE_PATTERN = /[‘’‚‛′´`]/g;
const DOUBLE_QUOTE_PATTERN = /[“”„‟″]/g;
/** Includes the long vowel mark, which the hyphen key of a Japanese keyboard types. */
const DASH_PATTERN = /[\u2010-\u2015\u2212\u30fc]/g;
const ACCENT_PATTERN = /[\u0300-\u036f]/g;
const INVISIBLE_PATTERN = /[\u00ad\u200b-\u200f\u2060\ufeff]/g;

function foldCharacters(text: string): string {
  // Quotes come first, because NFKD decomposes U+00B4 into a space and an accent.
  return text
    .replace(SINGLE_QUOTE_PATTERN, "'")
    .replace(DOUBLE_QUOTE_PATTERN, '"')
    .normalize('NFKD')
    .toLowerCase()
    .replace(ACCENT_PATTERN, '')
    .replace(INVISIBLE_PATTERN, '')
    .replace(DASH_PATTERN, '-');
}

/** Trims, lower-cases, and folds what a keyboard can change without the learner's intent. */
export function normalizeSpelling(text: string): string {
  return foldCharacters(text).replace(/\s+/g, ' ').trim();
}

export function isSpellingCorrect(response: string, headword: string): boolean {
  return normalizeSpelling(response) === normalizeSpelling(headword);
}

export function compareSpelling(response: string, headword: string): SpellingComparison {
  const typedLetters = [...normalizeSpelling(response)];
  const changes = diffArrays(typedLetters, [...headword], {
    comparator: (left, right) => foldCharacters(left) === foldCharacters(right),
  });
  const expectedSegments = changes
    .filter((change) => !change.removed)
    .map((change) => ({ text: change.value.join(''), isDifferent: change.added }));
  const typedSegments = changes
    .filter((change) => !change.added)
    .map((change) => ({ text: foldCharacters(change.value.join('')), isDifferent: change.removed }));
  return { expectedSegments, typedSegments, nearMiss: classifyNearMiss(expectedSegments, typedSegments) };
}

function classifyNearMiss(expected: SpellingSegment[], typed: SpellingSegment[]): SpellingComparison['nearMiss'] {
  const countDifferentLetters = (segments: SpellingSegment[]) =>
    segments.reduce((sum, { text, isDifferent }) => sum + (isDifferent ? text.length : 0), 0);
  const findDifferenceIndex = (segments: SpellingSegment[]) => segments.findIndex(({ isDifferent }) => isDifferent);
  const missingCount = countDifferentLetters(expected);
  const extraCount = countDifferentLetters(typed);
  if (missingCount === 1 && extraCount === 0) return 'missingLetter';
  if (missingCount === 0 && extraCount === 1) return 'extraLetter';
  const isSubstitution = findDifferenceIndex(expected) === findDifferenceIndex(typed);
  return missingCount === 1 && extraCount === 1 && isSubstitution ? 'wrongLetter' : null;
}

/** The hint of a question without audio. `check-in` gives the mask `c____-__` and 7 letters. */
export function buildSpellingHint(headword: string): { firstLetter: string; mask: string; letterCount: number } {
  const letterPattern = /[a-z0-9]/g;
  const text = normalizeSpelling(headword);
  const firstLetter = headword.charAt(0);
  return {
    firstLetter,
    mask: firstLetter + text.slice(1).replace(letterPattern, '_'),
    letterCount: text.match(letterPattern)?.length ?? 0,
  };
}
