const WORD_CHARACTER_PATTERN = /[a-z0-9]/;

/** Returns the range of the longest of the lower-case `forms` that `sentence` contains as whole words. */
export function findFormRange(sentence: string, forms: readonly string[]): { start: number; end: number } | null {
  const text = sentence.toLowerCase().replace(/’/g, "'");
  for (const form of [...forms].sort((left, right) => right.length - left.length)) {
    for (let start = text.indexOf(form); form !== '' && start !== -1; start = text.indexOf(form, start + 1)) {
      const end = start + form.length;
      if (!WORD_CHARACTER_PATTERN.test(text.charAt(start - 1) + text.charAt(end))) return { start, end };
    }
  }
  return null;
}
