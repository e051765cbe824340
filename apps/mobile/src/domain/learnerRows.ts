import type { Bookmark, StudyEvent, WordProgress } from '@genba/api-types';

import { mergeByUpdatedAt, mergeProgress } from './merge';

export interface RowTypes {
  progress: WordProgress;
  bookmarks: Bookmark;
  events: StudyEvent;
}

export type Collection = keyof RowTypes;
export type LearnerRow = RowTypes[Collection];
export type RowsById<Row> = Readonly<Record<string, Row>>;
export type RowTables = { [Name in Collection]: RowsById<RowTypes[Name]> };
export type RowLists = { [Name in Collection]: RowTypes[Name][] };

export const COLLECTIONS = ['progress', 'bookmarks', 'events'] as const satisfies Collection[];

const mergeFunctions: { [Name in Collection]: (stored: RowTypes[Name], incoming: RowTypes[Name]) => RowTypes[Name] } = {
  progress: mergeProgress,
  bookmarks: mergeByUpdatedAt,
  events: mergeByUpdatedAt,
};

function getRowId(row: LearnerRow): string {
  return 'wordId' in row ? row.wordId : row.id;
}

export function buildTables(buildTable: <Name extends Collection>(name: Name) => RowsById<RowTypes[Name]>): RowTables {
  return { progress: buildTable('progress'), bookmarks: buildTable('bookmarks'), events: buildTable('events') };
}

export function mergeRow<Name extends Collection>(
  name: Name,
  stored: RowTypes[Name] | undefined,
  incoming: RowTypes[Name] | undefined,
): RowTypes[Name] | undefined {
  return stored && incoming ? mergeFunctions[name](stored, incoming) : (incoming ?? stored);
}

/** Returns `table` with `rows` merged in, or the same object when `rows` is empty. */
export function mergeRows<Name extends Collection>(
  name: Name,
  table: RowsById<RowTypes[Name]>,
  rows: readonly RowTypes[Name][],
): RowsById<RowTypes[Name]> {
  if (rows.length === 0) return table;
  const merged = { ...table };
  for (const row of rows) {
    const id = getRowId(row);
    merged[id] = mergeRow(name, merged[id], row) ?? row;
  }
  // Immer does not descend into a frozen object, so the store never walks the rows.
  return Object.freeze(merged);
}

/**
 * Returns `synced` with the acknowledged `sentRows` merged in. A synced row wins a tie, because the
 * server keeps its stored row then, and does not send again a row that this device has pulled.
 */
export function mergeSentRows<Name extends Collection>(
  name: Name,
  synced: RowsById<RowTypes[Name]>,
  sentRows: readonly RowTypes[Name][],
): RowsById<RowTypes[Name]> {
  return mergeRows(
    name,
    synced,
    sentRows.filter((row) => mergeRow(name, row, synced[getRowId(row)]) === row),
  );
}
