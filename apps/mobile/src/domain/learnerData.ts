import type { SyncResponse, UserSettings, UserSettingsPatch } from '@genba/api-types';

import {
  buildTables,
  COLLECTIONS,
  mergeRows,
  mergeSentRows,
  type RowLists,
  type RowsById,
  type RowTables,
} from './learnerRows';

/**
 * A learner's data in two layers. The learner sees `queued` merged over `synced`, and a local
 * write changes only `queued`, so its cost does not depend on the size of the history.
 */
export interface LearnerData {
  /** Rows that the server has answered for. */
  synced: RowTables;
  /** The sync queue: local writes that the server has not acknowledged. */
  queued: RowTables;
  syncedSettings: UserSettings;
  queuedSettings: UserSettingsPatch;
  premiumUntil: string | null;
  /** The server revision up to which `synced` is complete. */
  cursor: number;
  hasCompletedFirstPull: boolean;
}

export interface SyncBatch extends RowLists {
  cursor: number;
  settings: UserSettingsPatch;
}

/** Per collection. The server accepts 500. */
const MAX_BATCH_ROW_COUNT = 200;

export const EMPTY_LEARNER_DATA: LearnerData = {
  synced: buildTables(() => ({})),
  queued: buildTables(() => ({})),
  syncedSettings: {
    timezone: 'UTC',
    dailyQuizLastDate: null,
    reminderEnabled: false,
    reminderTime: '20:00',
    selectedIndustryIds: [],
    excludedWordIds: [],
  },
  queuedSettings: {},
  premiumUntil: null,
  cursor: 0,
  hasCompletedFirstPull: false,
};

export function queueRows(data: LearnerData, rows: Partial<RowLists>): LearnerData {
  return { ...data, queued: buildTables((name) => mergeRows(name, data.queued[name], rows[name] ?? [])) };
}

export function countQueuedChanges(data: LearnerData): number {
  const rowCount = COLLECTIONS.reduce((sum, name) => sum + Object.keys(data.queued[name]).length, 0);
  return rowCount + Object.keys(data.queuedSettings).length;
}

export function buildSyncBatch({ cursor, queued, queuedSettings }: LearnerData): SyncBatch {
  return {
    cursor,
    progress: Object.values(queued.progress).slice(0, MAX_BATCH_ROW_COUNT),
    bookmarks: Object.values(queued.bookmarks).slice(0, MAX_BATCH_ROW_COUNT),
    events: Object.values(queued.events).slice(0, MAX_BATCH_ROW_COUNT),
    settings: queuedSettings,
  };
}

/**
 * Moves the rows of `batch` out of the queue, rejected ones too, and merges the server's rows.
 * A row or setting that changed while the request was in flight stays queued.
 */
export function applySyncResponse(data: LearnerData, batch: SyncBatch, response: SyncResponse): LearnerData {
  const sent: RowLists = batch;
  const received: RowLists = response;
  const acknowledged: LearnerData = {
    ...data,
    synced: buildTables((name) => mergeRows(name, mergeSentRows(name, data.synced[name], sent[name]), received[name])),
    queued: buildTables((name) => removeSentRows(data.queued[name], sent[name])),
    syncedSettings: response.settings ?? data.syncedSettings,
    queuedSettings: removeSentSettings(data.queuedSettings, batch.settings),
    cursor: response.cursor,
    hasCompletedFirstPull: data.hasCompletedFirstPull || !response.hasMore,
  };
  if (!response.isCursorAhead) return acknowledged;

  // The server was restored from a backup, so it may lack anything that this device holds.
  return {
    ...acknowledged,
    queued: buildTables((name) => mergeRows(name, data.synced[name], Object.values(data.queued[name]))),
    queuedSettings: { ...data.syncedSettings, ...data.queuedSettings },
  };
}

function removeSentRows<Row>(table: RowsById<Row>, sentRows: readonly Row[]): RowsById<Row> {
  if (sentRows.length === 0) return table;
  const sentRowSet = new Set(sentRows);
  return Object.fromEntries(Object.entries(table).filter(([, row]) => !sentRowSet.has(row)));
}

function removeSentSettings(queued: UserSettingsPatch, sent: UserSettingsPatch): UserSettingsPatch {
  if (Object.keys(sent).length === 0) return queued;
  const sentValues = new Map(Object.entries(sent));
  return Object.fromEntries(Object.entries(queued).filter(([field, value]) => value !== sentValues.get(field)));
}
