export interface SnapshotWriter<Snapshot> {
  /** Stores `snapshot` after the writes before it, and resolves to whether the storage now holds it. */
  writeSnapshot(snapshot: Snapshot): Promise<boolean>;
}

/**
 * Keeps the storage in step with an immutable value, one write at a time. Snapshots of the same
 * tick share a write, and after a failure the next write includes the changes that were not stored.
 */
export function createSnapshotWriter<Snapshot>(
  storedSnapshot: Snapshot,
  writeChanges: (previous: Snapshot, next: Snapshot) => Promise<void>,
): SnapshotWriter<Snapshot> {
  let stored = storedSnapshot;
  let latest = storedSnapshot;
  let lastWrite = Promise.resolve(true);

  async function writeLatest(): Promise<boolean> {
    const next = latest;
    try {
      if (next !== stored) await writeChanges(stored, next);
      stored = next;
      return true;
    } catch {
      return false;
    }
  }

  return {
    writeSnapshot(snapshot) {
      latest = snapshot;
      lastWrite = lastWrite.then(writeLatest);
      return lastWrite;
    },
  };
}
