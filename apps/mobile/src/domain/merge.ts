import type { WordProgress } from '@genba/api-types';

import { PHASES } from './phases';

/** The server implements the same order; `test-cases/progress-merge.json` tests both. */
function getMergeKey(row: WordProgress): (number | string)[] {
  return [
    PHASES.indexOf(row.phase),
    row.updatedAt,
    row.step2Correct,
    row.step1Streak,
    row.wrongCount,
    row.lastStep2At ?? '',
    row.memorisedAt ?? '',
  ];
}

/** Returns the row with the higher phase, then the newer `updatedAt`, then a fixed tie-break. */
export function mergeProgress(left: WordProgress, right: WordProgress): WordProgress {
  const leftKey = getMergeKey(left);
  const rightKey = getMergeKey(right);
  const index = leftKey.findIndex((value, keyIndex) => value !== rightKey[keyIndex]);
  return index !== -1 && rightKey[index]! > leftKey[index]! ? right : left;
}

/** Returns the newer bookmark or event. `incoming` wins a tie, so devices adopt the server's row. */
export function mergeByUpdatedAt<Row extends { updatedAt: string }>(stored: Row, incoming: Row): Row {
  return incoming.updatedAt >= stored.updatedAt ? incoming : stored;
}
