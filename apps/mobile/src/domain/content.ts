import type { Article, ContentResponse, Dialogue, Unit, Word } from '@genba/api-types';

export interface ContentItems {
  /** In list order. */
  units: Unit[];
  /** In list order: by unit, then within the unit. */
  words: Word[];
  dialogues: Dialogue[];
  articles: Article[];
}

/** One industry's downloaded content. */
export interface IndustryContent extends ContentItems {
  /** The `since` of the next request. */
  since: string;
  /** Whether the server included the paid fields. */
  isPremium: boolean;
}

function compareSortOrder(left: { sortOrder: number }, right: { sortOrder: number }): number {
  return left.sortOrder - right.sortOrder;
}

/** Puts the items in list order and drops words whose unit is absent. */
export function sortContentItems(items: ContentItems): ContentItems {
  const units = [...items.units].sort(compareSortOrder);
  const wordsByUnitId = new Map<string, Word[]>(units.map((unit) => [unit.id, []]));
  for (const word of items.words) wordsByUnitId.get(word.unitId)?.push(word);
  return {
    units,
    words: [...wordsByUnitId.values()].flatMap((words) => words.sort(compareSortOrder)),
    dialogues: [...items.dialogues].sort(compareSortOrder),
    articles: [...items.articles].sort((left, right) => left.level - right.level),
  };
}

/** Applies a response to the `stored` content, and returns `stored` itself when nothing changed. */
export function applyContentChanges(stored: IndustryContent | undefined, response: ContentResponse): IndustryContent {
  const { units, words, dialogues, articles, tombstones } = response;
  const hasChanges = [units, words, dialogues, articles, tombstones].some((items) => items.length > 0);
  if (stored && !hasChanges) return stored;

  const removedIds = new Set(tombstones.map((tombstone) => tombstone.id));
  function mergeItems<Item extends { id: string }>(storedItems: Item[] = [], changedItems: Item[]): Item[] {
    const changedIds = new Set(changedItems.map((item) => item.id));
    return [...storedItems.filter(({ id }) => !removedIds.has(id) && !changedIds.has(id)), ...changedItems];
  }

  return {
    ...sortContentItems({
      units: mergeItems(stored?.units, units),
      words: mergeItems(stored?.words, words),
      dialogues: mergeItems(stored?.dialogues, dialogues),
      articles: mergeItems(stored?.articles, articles),
    }),
    since: response.nextSince,
    isPremium: response.isPremium,
  };
}

/** Returns `content` as the server sends it to a free account, for a subscription that lapses offline. */
export function lockPaidContent(content: IndustryContent): IndustryContent {
  const freeUnitIds = new Set(content.units.filter((unit) => unit.isFree).map((unit) => unit.id));
  const lockedWordFields = {
    isLocked: true,
    meaningsJa: [],
    exampleEn: null,
    exampleJa: null,
    audioUrl: null,
    exampleAudioUrl: null,
  };
  return {
    ...content,
    isPremium: false,
    units: content.units.map((unit) => ({ ...unit, isLocked: !unit.isFree })),
    words: content.words.map((word) => (freeUnitIds.has(word.unitId) ? word : { ...word, ...lockedWordFields })),
    dialogues: content.dialogues.map((dialogue) =>
      dialogue.isFree ? dialogue : { ...dialogue, isLocked: true, lines: [] },
    ),
  };
}
