const KATAKANA_PATTERN = /[ァ-ヶ]/g;
const KATAKANA_TO_HIRAGANA_OFFSET = 'ぁ'.charCodeAt(0) - 'ァ'.charCodeAt(0);

/** Folds letter case, character width and katakana, so that `ﾎﾃﾙ`, `ホテル` and `ほてる` are equal. */
export function normalizeSearchText(text: string): string {
  return text
    .normalize('NFKC')
    .trim()
    .toLowerCase()
    .replace(KATAKANA_PATTERN, (letter) => String.fromCharCode(letter.charCodeAt(0) + KATAKANA_TO_HIRAGANA_OFFSET));
}

/** Builds the text that a normalised query is matched against with `includes`. */
export function buildSearchText(fields: readonly string[]): string {
  return normalizeSearchText(fields.join('\n'));
}
