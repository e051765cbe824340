import type { LearnerData } from '../domain/learnerData';
import { type Catalogue, writeCatalogueChanges } from '../services/storage/catalogueStorage';
import type { Preferences } from '../services/storage/deviceSchemas';
import { type KeyValueStorage, writeValues } from '../services/storage/keyValueStorage';
import { writeLearnerChanges } from '../services/storage/learnerStorage';
import { createSnapshotWriter } from '../services/storage/snapshotWriter';
import { PREFERENCES_KEY } from '../services/storage/storageKeys';
import type { RootState } from './rootReducer';

type WriteState = (state: RootState) => Promise<boolean>;

export type Persistence = ReturnType<typeof createPersistence>;

/** Writes the state to storage. A part is written only after it has been read, so defaults never replace stored data. */
export function createPersistence(storage: KeyValueStorage) {
  let preferenceWriters: WriteState[] = [];
  let accountWriters: WriteState[] = [];

  return {
    trackPreferences(stored: Preferences): void {
      const writer = createSnapshotWriter(stored, (_previous, next) => writeValues(storage, [[PREFERENCES_KEY, next]]));
      preferenceWriters = [(state) => writer.writeSnapshot(state.preferences)];
    },

    /** The parts have separate writers, so that a content write that fails never holds back an answer. */
    trackAccount(userId: string, storedLearner: LearnerData, storedCatalogue: Catalogue): void {
      const learnerWriter = createSnapshotWriter(storedLearner, (previous, next) =>
        writeLearnerChanges(storage, userId, previous, next),
      );
      const catalogueWriter = createSnapshotWriter(storedCatalogue, (previous, next) =>
        writeCatalogueChanges(storage, userId, previous, next),
      );
      accountWriters = [
        (state) => learnerWriter.writeSnapshot(state.learner),
        (state) => catalogueWriter.writeSnapshot(state.catalogue),
      ];
    },

    untrackAccount(): void {
      accountWriters = [];
    },

    /** Resolves to whether the storage holds `state`. */
    async writeState(state: RootState): Promise<boolean> {
      const results = await Promise.all([...accountWriters, ...preferenceWriters].map((write) => write(state)));
      return results.every(Boolean);
    },
  };
}
