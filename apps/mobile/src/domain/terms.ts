import type { Word } from '@genba/api-types';

import { isClauseEnd } from './clauses';
import { type Token, type TokenRange } from './tokenizer';

export interface TermIndex {
  wordsByForm: ReadonlyMap<string, Word>;
  /** The token count of the longest multi-word form that starts with a given token. */
  maxLengthsByFirstToken: ReadonlyMap<string, number>;
}

export interface TermMatch extends TokenRange {
  word: Word;
}

/** Where two of `words` share a form, the earlier one wins. */
export function buildTermIndex(words: readonly Word[]): TermIndex {
  const wordsByForm = new Map<string, Word>();
  const maxLengthsByFirstToken = new Map<string, number>();
  for (const word of words) {
    for (const form of word.forms) {
      if (!wordsByForm.has(form)) wordsByForm.set(form, word);
      if (!form.includes(' ')) continue;
      const [firstToken = '', ...otherTokens] = form.split(' ');
      const maxLength = Math.max(maxLengthsByFirstToken.get(firstToken) ?? 0, otherTokens.length + 1);
      maxLengthsByFirstToken.set(firstToken, maxLength);
    }
  }
  return { wordsByForm, maxLengthsByFirstToken };
}

function matchTermAt(tokens: readonly Token[], firstIndex: number, termIndex: TermIndex): TermMatch | null {
  const maxLength = termIndex.maxLengthsByFirstToken.get(tokens[firstIndex]?.lookupForm ?? '') ?? 1;
  let match: TermMatch | null = null;
  let form = '';
  for (let lastIndex = firstIndex; lastIndex < Math.min(tokens.length, firstIndex + maxLength); lastIndex += 1) {
    if (lastIndex > firstIndex && isClauseEnd(tokens, lastIndex - 1)) break;
    form += (lastIndex > firstIndex ? ' ' : '') + tokens[lastIndex]?.lookupForm;
    const word =
      termIndex.wordsByForm.get(form) ?? (form.endsWith("'s") && termIndex.wordsByForm.get(form.slice(0, -2)));
    if (word) match = { firstIndex, lastIndex, word };
  }
  return match;
}

/** Finds the terms from left to right, longest first. A term may be possessive, and never spans two clauses. */
export function findTerms(tokens: readonly Token[], termIndex: TermIndex): TermMatch[] {
  const matches: TermMatch[] = [];
  let index = 0;
  while (index < tokens.length) {
    const match = matchTermAt(tokens, index, termIndex);
    if (match) matches.push(match);
    index = (match?.lastIndex ?? index) + 1;
  }
  return matches;
}
