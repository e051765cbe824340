import type { Article, StudyEvent } from '@genba/api-types';

import { getEventWpm } from './readingSpeed';
import { findTerms, type TermIndex } from './terms';
import { compareTimestamps } from './time';
import { splitTokens } from './tokenizer';

/** The speed assumed for a learner who has no counted reading yet. */
const DEFAULT_WPM = 150;

/** Has a key for each finished article. The value is its last counted WPM, or null when none counted. */
export type LastWpmByArticleId = ReadonlyMap<string, number | null>;

export function getLastWpmByArticleId(events: readonly StudyEvent[]): LastWpmByArticleId {
  const finishedEvents = events
    .filter((event) => event.kind === 'reading' && event.readingSec !== null)
    .sort((left, right) => compareTimestamps(left.startedAt, right.startedAt));
  const lastWpms = new Map<string, number | null>();
  for (const event of finishedEvents) {
    if (event.sourceId) lastWpms.set(event.sourceId, getEventWpm(event) ?? lastWpms.get(event.sourceId) ?? null);
  }
  return lastWpms;
}

/** Unread articles first, then by level, then newest first. */
export function sortArticles(articles: readonly Article[], lastWpms: LastWpmByArticleId): Article[] {
  return [...articles].sort(
    (left, right) =>
      Number(lastWpms.has(left.id)) - Number(lastWpms.has(right.id)) ||
      left.level - right.level ||
      compareTimestamps(right.publishedAt, left.publishedAt),
  );
}

export function estimateReadingMinutes(wordCount: number, averageWpm: number | null): number {
  return Math.max(1, Math.round(wordCount / (averageWpm || DEFAULT_WPM)));
}

/** Returns the distinct ids of the terms that `article` contains. */
export function listArticleWordIds(article: Article, termIndex: TermIndex): string[] {
  return [...new Set(findTerms(splitTokens(article.body), termIndex).map(({ word }) => word.id))];
}
