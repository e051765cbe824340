import type { DictionaryEntry, DictionaryResponse, DictionaryTerm, Word } from '@genba/api-types';

import { isSentenceEnd } from './clauses';
import { findTerms, type TermIndex } from './terms';
import { isInRange, type Token, type TokenRange } from './tokenizer';

const SUMMARY_DEFINITION_COUNT = 2;
const CAPITALIZED_WORD_PATTERN = /^(?!I\b)[A-Z][^A-Z]*$/;

/** What a tap on a token looks up. The range covers the whole term. */
export interface Lookup extends TokenRange {
  /** Sent to the dictionary. */
  query: string;
  /** The sheet's title and the bookmark's text, by which `findText` finds the word again. */
  text: string;
  term: Word | null;
}

export function buildLookup(tokens: readonly Token[], index: number, termIndex: TermIndex): Lookup {
  const { word = '', lookupForm = '' } = tokens[index] ?? {};
  const match = findTerms(tokens, termIndex).find((range) => isInRange(index, range));
  if (match) {
    const { firstIndex, lastIndex, word: term } = match;
    // A single token is sent as written, so that the dictionary also answers for its other lemmas.
    const query = firstIndex === lastIndex ? lookupForm : term.headword;
    return { firstIndex, lastIndex, query, text: term.headword, term };
  }
  const hasSentenceCase = isSentenceEnd(tokens, index - 1) && CAPITALIZED_WORD_PATTERN.test(word);
  const text = hasSentenceCase ? word.toLowerCase() : word;
  return { firstIndex: index, lastIndex: index, query: lookupForm, text, term: null };
}

/** In display order. */
export interface Senses {
  /** Terms of the article's industry and of the learner's. A locked one may have no meanings. */
  industryTerms: DictionaryTerm[];
  entries: DictionaryEntry[];
  otherTerms: DictionaryTerm[];
}

/** Combines the term on the device with the dictionary's `response`, once there is one. */
export function collectSenses(
  deviceTerm: Word | null,
  response: Pick<DictionaryResponse, 'terms' | 'entries'> | undefined,
  industryIds: readonly string[],
): Senses {
  const terms = [...(response?.terms ?? [])];
  if (deviceTerm && !terms.some(({ wordId }) => wordId === deviceTerm.id)) {
    terms.unshift({ ...deviceTerm, wordId: deviceTerm.id });
  }
  return {
    industryTerms: terms.filter(({ industryId }) => industryIds.includes(industryId)),
    entries: response?.entries ?? [],
    otherTerms: terms.filter(({ industryId }) => !industryIds.includes(industryId)),
  };
}

/** Returns the first sense in one line, or null when there is none. */
export function summarizeSenses({ industryTerms, entries, otherTerms }: Senses): string | null {
  const meaningLists = [
    ...industryTerms.map(({ meaningsJa }) => meaningsJa),
    ...entries.map(({ definitions }) => definitions.slice(0, SUMMARY_DEFINITION_COUNT)),
    ...otherTerms.map(({ meaningsJa }) => meaningsJa),
  ];
  return meaningLists.find((meanings) => meanings.length > 0)?.join('、') ?? null;
}
