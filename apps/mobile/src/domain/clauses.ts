import { joinTokens, type Token, type TokenRange } from './tokenizer';

/** A shorter run between punctuation marks, such as `First,`, joins its neighbour in the sentence. */
const MIN_CLAUSE_TOKEN_COUNT = 3;
/** Titles, initials and dotted abbreviations, whose full stop does not end a sentence. */
const ABBREVIATION_PATTERN = /^(?:Mrs?|Ms|Dr|Prof|St|Mt|vs|(?:[A-Za-z]\.)+[A-Za-z]|[A-Z])$/;
const CLAUSE_END_PATTERN = /[,;:—)]|\s–/;
const CLAUSE_START_PATTERN = /\(/;
const OUTER_PUNCTUATION_PATTERN = /^[\s"'“‘([—–]+|[\s"'”’)\],;:.!?…—–]+$/g;

export function isSentenceEnd(tokens: readonly Token[], index: number): boolean {
  const token = tokens[index];
  const nextToken = tokens[index + 1];
  if (!token || !nextToken) return true;
  if (!/[.!?]/.test(token.suffix) || /^[a-z]/.test(nextToken.word)) return false;
  return !(token.suffix.startsWith('.') && ABBREVIATION_PATTERN.test(token.word));
}

export function isClauseEnd(tokens: readonly Token[], index: number): boolean {
  return (
    isSentenceEnd(tokens, index) ||
    CLAUSE_END_PATTERN.test(tokens[index]?.suffix ?? '') ||
    CLAUSE_START_PATTERN.test(tokens[index + 1]?.prefix ?? '')
  );
}

function expandToClauseEnds(tokens: readonly Token[], { firstIndex, lastIndex }: TokenRange): TokenRange {
  while (!isClauseEnd(tokens, firstIndex - 1)) firstIndex -= 1;
  while (!isClauseEnd(tokens, lastIndex)) lastIndex += 1;
  return { firstIndex, lastIndex };
}

/** Returns the clause around the token at `index`. It never crosses the end of a sentence. */
export function findClause(tokens: readonly Token[], index: number): TokenRange {
  const clause = expandToClauseEnds(tokens, { firstIndex: index, lastIndex: index });
  const { firstIndex, lastIndex } = clause;
  if (lastIndex - firstIndex + 1 >= MIN_CLAUSE_TOKEN_COUNT) return clause;
  if (!isSentenceEnd(tokens, lastIndex)) return expandToClauseEnds(tokens, { firstIndex, lastIndex: lastIndex + 1 });
  if (!isSentenceEnd(tokens, firstIndex - 1))
    return expandToClauseEnds(tokens, { firstIndex: firstIndex - 1, lastIndex });
  return clause;
}

/** Returns the text of `range` as written, without the quotes and punctuation around it. */
export function getPhraseText(tokens: readonly Token[], { firstIndex, lastIndex }: TokenRange): string {
  return joinTokens(tokens.slice(firstIndex, lastIndex + 1)).replace(OUTER_PUNCTUATION_PATTERN, '');
}
