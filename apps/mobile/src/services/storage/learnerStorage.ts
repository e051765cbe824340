import * as v from 'valibot';

import { EMPTY_LEARNER_DATA, type LearnerData } from '../../domain/learnerData';
import { buildTables, COLLECTIONS, type LearnerRow, mergeRows, type RowsById } from '../../domain/learnerRows';
import {
  type CorruptValueError,
  type KeyValueStorage,
  readValues,
  removeKeys,
  type StoredEntry,
  type StoredValues,
  writeValues,
} from './keyValueStorage';
import { cursorSchema, profileSchema, rowSchemas, settingsPatchSchema } from './learnerSchemas';
import { getBucketName, getQueuePrefix, getUserPrefix } from './storageKeys';

function getKeys(userId: string) {
  const synced = `${getUserPrefix(userId)}learner/`;
  const queue = getQueuePrefix(userId);
  return { synced, queue, profile: `${synced}profile`, cursor: `${synced}cursor`, queuedSettings: `${queue}settings` };
}

function parseBuckets<Row>(values: StoredValues, prefix: string, rowSchema: v.GenericSchema<unknown, Row>): Row[] {
  return values.parseValues(prefix, v.array(rowSchema)).flat();
}

/** Corrupt values are removed together with the cursor, so that the next sync pulls everything again. */
export async function readLearnerData(
  storage: KeyValueStorage,
  userId: string,
): Promise<{ data: LearnerData; errors: CorruptValueError[] }> {
  const keys = getKeys(userId);
  const values = await readValues(storage, [keys.synced, keys.queue]);
  const data: LearnerData = {
    ...EMPTY_LEARNER_DATA,
    ...values.parseValue(keys.profile, profileSchema),
    synced: buildTables((name) =>
      mergeRows(name, {}, parseBuckets(values, `${keys.synced}${name}/`, rowSchemas[name])),
    ),
    queued: buildTables((name) => mergeRows(name, {}, values.parseValues(`${keys.queue}${name}/`, rowSchemas[name]))),
    queuedSettings: values.parseValue(keys.queuedSettings, settingsPatchSchema) ?? {},
    cursor: values.parseValue(keys.cursor, cursorSchema) ?? 0,
  };
  const { errors } = values;
  if (errors.length === 0) return { data, errors };

  await removeKeys(storage, [keys.cursor]);
  await removeKeys(
    storage,
    errors.map((error) => error.key),
  );
  return { data: { ...data, cursor: 0 }, errors };
}

/**
 * Writes what differs between `previous`, which the storage holds, and `next`. The order keeps an
 * interrupted write safe: rows, then the cursor that covers them, then their removal from the queue.
 */
export async function writeLearnerChanges(
  storage: KeyValueStorage,
  userId: string,
  previous: LearnerData,
  next: LearnerData,
): Promise<void> {
  const keys = getKeys(userId);
  const rowEntries: StoredEntry[] = [];
  const acknowledgedKeys: string[] = [];
  for (const name of COLLECTIONS) {
    for (const id of listChangedIds(previous.queued[name], next.queued[name])) {
      rowEntries.push([`${keys.queue}${name}/${id}`, next.queued[name][id]]);
    }
    for (const id of listChangedIds(next.queued[name], previous.queued[name])) {
      if (!(id in next.queued[name])) acknowledgedKeys.push(`${keys.queue}${name}/${id}`);
    }
    for (const [bucketName, rows] of groupChangedBuckets(previous.synced[name], next.synced[name])) {
      rowEntries.push([`${keys.synced}${name}/${bucketName}`, rows]);
    }
  }

  const { syncedSettings, premiumUntil, hasCompletedFirstPull, queuedSettings } = next;
  const hasProfileChanged =
    syncedSettings !== previous.syncedSettings ||
    premiumUntil !== previous.premiumUntil ||
    hasCompletedFirstPull !== previous.hasCompletedFirstPull;

  await writeValues(storage, rowEntries);
  if (hasProfileChanged)
    await writeValues(storage, [[keys.profile, { syncedSettings, premiumUntil, hasCompletedFirstPull }]]);
  if (queuedSettings !== previous.queuedSettings) await writeValues(storage, [[keys.queuedSettings, queuedSettings]]);
  if (next.cursor !== previous.cursor) await writeValues(storage, [[keys.cursor, next.cursor]]);
  await removeKeys(storage, acknowledgedKeys);
}

/** Returns the ids of the rows in `next` that `previous` lacks or holds in another version. */
function listChangedIds(previous: RowsById<LearnerRow>, next: RowsById<LearnerRow>): string[] {
  return previous === next ? [] : Object.keys(next).filter((id) => next[id] !== previous[id]);
}

function groupChangedBuckets(previous: RowsById<LearnerRow>, next: RowsById<LearnerRow>): Map<string, LearnerRow[]> {
  const buckets = new Map<string, LearnerRow[]>(listChangedIds(previous, next).map((id) => [getBucketName(id), []]));
  if (buckets.size > 0) {
    for (const [id, row] of Object.entries(next)) buckets.get(getBucketName(id))?.push(row);
  }
  return buckets;
}
