import type { Word } from '@genba/api-types';

import { buildSearchText, normalizeSearchText } from './search';

const searchTextsByWord = new WeakMap<Word, string>();

function getSearchText(word: Word): string {
  const text = searchTextsByWord.get(word) ?? buildSearchText([word.headword, ...word.forms, ...word.meaningsJa]);
  searchTextsByWord.set(word, text);
  return text;
}

/** Finds words by headword, inflected form or meaning. Headwords that start with the query come first. */
export function searchWords(words: readonly Word[], query: string): readonly Word[] {
  const normalizedQuery = normalizeSearchText(query);
  if (normalizedQuery === '') return words;
  const matches = words.filter((word) => getSearchText(word).includes(normalizedQuery));
  const isPrefixMatch = (word: Word) => getSearchText(word).startsWith(normalizedQuery);
  return [...matches.filter(isPrefixMatch), ...matches.filter((word) => !isPrefixMatch(word))];
}
