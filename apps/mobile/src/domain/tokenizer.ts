/**
 * The token rule behind word counts, pacemaker steps and tap targets. The server implements the
 * same rule; `test-cases/tokens.json` tests both implementations.
 */

/** Captures a token's opening punctuation, then the span from its first letter or digit to its last. */
const TOKEN_PATTERN = /([^\s—–\p{L}\p{N}]*)([\p{L}\p{N}](?:[^\s—–]*[\p{L}\p{N}])?)/gu;

/** Concatenating `prefix`, `word` and `suffix` of every token restores the text. */
export interface Token {
  prefix: string;
  /** From the first letter or digit to the last, as written. */
  word: string;
  /** Everything up to the next token: punctuation, dashes and whitespace. */
  suffix: string;
  /** `word` in lower case with straight apostrophes, as in a catalogue word's `forms`. */
  lookupForm: string;
}

/** Token indexes, both inclusive. */
export interface TokenRange {
  firstIndex: number;
  lastIndex: number;
}

export function splitTokens(text: string): Token[] {
  const matches = [...text.matchAll(TOKEN_PATTERN)];
  return matches.map((match, index) => {
    const [matchedText, prefix = '', word = ''] = match;
    return {
      prefix: index === 0 ? text.slice(0, match.index) + prefix : prefix,
      word,
      suffix: text.slice(match.index + matchedText.length, matches[index + 1]?.index),
      lookupForm: word.toLowerCase().replace(/[‘’]/g, "'"),
    };
  });
}

export function countTokens(text: string): number {
  return text.match(TOKEN_PATTERN)?.length ?? 0;
}

export function joinTokens(tokens: readonly Token[]): string {
  return tokens.map(({ prefix, word, suffix }) => prefix + word + suffix).join('');
}

export function joinLookupForms(tokens: readonly Token[]): string {
  return tokens.map((token) => token.lookupForm).join(' ');
}

export function isInRange(index: number, range: TokenRange | null): boolean {
  return range !== null && index >= range.firstIndex && index <= range.lastIndex;
}
