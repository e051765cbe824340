import { isSentenceEnd } from './clauses';
import { findTerms, type TermIndex } from './terms';
import { countTokens, joinLookupForms, joinTokens, splitTokens, type Token, type TokenRange } from './tokenizer';

/** The Reader mounts whole paragraphs, so a longer one is divided to keep scrolling smooth. */
export const MAX_PARAGRAPH_TOKEN_COUNT = 200;

export interface Paragraph {
  text: string;
  /** The index, within the article, of the paragraph's first token. */
  firstTokenIndex: number;
}

/** A range of one paragraph's `tokens`. */
export interface TextSelection extends TokenRange {
  paragraphIndex: number;
  tokens: readonly Token[];
}

/** Divides `text` at the first sentence end after half the maximum length, or else at the maximum. */
function divideLongParagraph(text: string): string[] {
  const tokens = splitTokens(text);
  const parts: string[] = [];
  let firstIndex = 0;
  for (let index = 0; index < tokens.length; index += 1) {
    const tokenCount = index - firstIndex + 1;
    const isBoundary = tokenCount >= MAX_PARAGRAPH_TOKEN_COUNT / 2 && isSentenceEnd(tokens, index);
    if (isBoundary || tokenCount === MAX_PARAGRAPH_TOKEN_COUNT || index === tokens.length - 1) {
      parts.push(joinTokens(tokens.slice(firstIndex, index + 1)).trim());
      firstIndex = index + 1;
    }
  }
  return parts;
}

/** Splits `body` at line breaks. It only counts tokens: the Reader builds them for the paragraphs on screen. */
export function splitParagraphs(body: string): { paragraphs: Paragraph[]; tokenCount: number } {
  const paragraphs: Paragraph[] = [];
  let tokenCount = 0;
  function appendParagraph(text: string, paragraphTokenCount: number): void {
    paragraphs.push({ text, firstTokenIndex: tokenCount });
    tokenCount += paragraphTokenCount;
  }

  for (const line of body.split('\n')) {
    const text = line.trim();
    const lineTokenCount = countTokens(text);
    if (lineTokenCount > MAX_PARAGRAPH_TOKEN_COUNT) {
      divideLongParagraph(text).forEach((part) => appendParagraph(part, countTokens(part)));
    } else if (text !== '') {
      appendParagraph(text, lineTokenCount);
    }
  }
  return { paragraphs, tokenCount };
}

/** Returns the index of the paragraph that holds the article's token at `tokenIndex`. */
export function findParagraphIndex(paragraphs: readonly Paragraph[], tokenIndex: number): number {
  const nextIndex = paragraphs.findIndex(({ firstTokenIndex }) => firstTokenIndex > tokenIndex);
  return (nextIndex === -1 ? paragraphs.length : nextIndex) - 1;
}

function findTokenSequence(tokens: readonly Token[], sequence: readonly Token[]): TokenRange | null {
  const firstIndex = tokens.findIndex((_token, index) =>
    sequence.every(({ lookupForm }, offset) => tokens[index + offset]?.lookupForm === lookupForm),
  );
  return firstIndex === -1 ? null : { firstIndex, lastIndex: firstIndex + sequence.length - 1 };
}

/** Finds the first occurrence of a bookmark's `text`, ignoring case and punctuation. A term matches in any form. */
export function findText(paragraphs: readonly Paragraph[], text: string, termIndex: TermIndex): TextSelection | null {
  const sequence = splitTokens(text);
  if (sequence.length === 0) return null;
  const term = termIndex.wordsByForm.get(joinLookupForms(sequence));
  for (const [paragraphIndex, paragraph] of paragraphs.entries()) {
    const tokens = splitTokens(paragraph.text);
    const range =
      findTokenSequence(tokens, sequence) ?? (term && findTerms(tokens, termIndex).find(({ word }) => word === term));
    if (range) return { paragraphIndex, tokens, firstIndex: range.firstIndex, lastIndex: range.lastIndex };
  }
  return null;
}
