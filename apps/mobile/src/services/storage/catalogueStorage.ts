import type { Industry } from '@genba/api-types';

import { type ContentItems, type IndustryContent, sortContentItems } from '../../domain/content';
import { contentBucketSchema, contentManifestSchema, industriesSchema } from './catalogueSchemas';
import { type CorruptValueError, type KeyValueStorage, readValues, writeValues } from './keyValueStorage';
import { BUCKET_NAMES, getBucketName, getUserPrefix } from './storageKeys';

export interface Catalogue {
  /** The whole tree, groups included. It is empty until the first download. */
  industries: Industry[];
  contentByIndustryId: Readonly<Record<string, IndustryContent | undefined>>;
}

function getKeys(userId: string) {
  const prefix = `${getUserPrefix(userId)}catalogue/`;
  return { prefix, industries: `${prefix}industries`, manifests: `${prefix}manifests/`, buckets: `${prefix}content/` };
}

/** An industry with a missing or corrupt value is left out, so that it is downloaded again in full. */
export async function readCatalogue(
  storage: KeyValueStorage,
  userId: string,
): Promise<{ catalogue: Catalogue; errors: CorruptValueError[] }> {
  const keys = getKeys(userId);
  const values = await readValues(storage, [keys.prefix]);
  const contentByIndustryId: Record<string, IndustryContent> = {};
  for (const { industryId, since, isPremium } of values.parseValues(keys.manifests, contentManifestSchema)) {
    const buckets = values.parseValues(`${keys.buckets}${industryId}/`, contentBucketSchema);
    if (buckets.length === BUCKET_NAMES.length) {
      // Immer does not descend into a frozen object, which saves a walk over every word at launch.
      contentByIndustryId[industryId] = Object.freeze({ ...joinBuckets(buckets), since, isPremium });
    }
  }
  const industries = values.parseValue(keys.industries, industriesSchema) ?? [];
  return { catalogue: { industries, contentByIndustryId }, errors: values.errors };
}

/** A manifest is written after its buckets, so an interrupted write leaves the older `since`. */
export async function writeCatalogueChanges(
  storage: KeyValueStorage,
  userId: string,
  previous: Catalogue,
  next: Catalogue,
): Promise<void> {
  const keys = getKeys(userId);
  if (next.industries !== previous.industries) await writeValues(storage, [[keys.industries, next.industries]]);

  for (const [industryId, content] of Object.entries(next.contentByIndustryId)) {
    if (!content || content === previous.contentByIndustryId[industryId]) continue;
    await writeValues(
      storage,
      BUCKET_NAMES.map((name) => [`${keys.buckets}${industryId}/${name}`, extractBucket(content, name)]),
    );
    await writeValues(storage, [
      [`${keys.manifests}${industryId}`, { industryId, since: content.since, isPremium: content.isPremium }],
    ]);
  }
}

function extractBucket(items: ContentItems, bucketName: string): ContentItems {
  const isInBucket = (item: { id: string }) => getBucketName(item.id) === bucketName;
  return {
    units: items.units.filter(isInBucket),
    words: items.words.filter(isInBucket),
    dialogues: items.dialogues.filter(isInBucket),
    articles: items.articles.filter(isInBucket),
  };
}

function joinBuckets(buckets: ContentItems[]): ContentItems {
  return sortContentItems({
    units: buckets.flatMap((bucket) => bucket.units),
    words: buckets.flatMap((bucket) => bucket.words),
    dialogues: buckets.flatMap((bucket) => bucket.dialogues),
    articles: buckets.flatMap((bucket) => bucket.articles),
  });
}
