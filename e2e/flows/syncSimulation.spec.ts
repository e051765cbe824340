import { expect, test } from '@playwright/test';

import { createLearner } from '../support/learners';
import { simulateDevices } from '../support/syncSimulation';

const SEED_COUNT = Number(process.env.SIMULATION_SEED_COUNT ?? 5);
const WORD_COUNT = 5;

const indexRows = (rows, idField) => Object.fromEntries(rows.map((row) => [row[idField], row]));

let wordIds;

async function getWordIds() {
  wordIds ??= (await createLearner()).content.words.slice(0, WORD_COUNT).map((word) => word.id);
  return wordIds;
}

for (let seed = 1; seed <= SEED_COUNT; seed += 1) {
  test(`three unreliable devices lose nothing, seed ${seed}`, async () => {
    const outcome = await simulateDevices(seed, await getWordIds());
    const { progress, bookmarks, events, settings } = outcome.serverData;

    await test.step('every device converges on the data of the server', () => {
      for (const { synced, queued, syncedSettings, queuedSettings } of outcome.deviceData) {
        expect(synced).toEqual({
          progress: indexRows(progress, 'wordId'),
          bookmarks: indexRows(bookmarks, 'id'),
          events: indexRows(events, 'id'),
        });
        expect(syncedSettings).toEqual(settings);
        expect({ ...queued.progress, ...queued.bookmarks, ...queued.events, ...queuedSettings }).toEqual({});
      }
    });

    await test.step('no phase drops', () => {
      expect(outcome.phaseDrops).toEqual([]);
      expect(outcome.finalRanks).toEqual(outcome.highestRanks);
    });

    await test.step('no event is lost or doubled', () => {
      expect(events.map(({ id, durationSec }) => [id, durationSec]).sort()).toEqual(
        Object.entries(outcome.durationsByEventId).sort(),
      );
    });

    await test.step('exactly the deleted bookmarks are absent', () => {
      const absentIds = [...outcome.uniqueBookmarkIds].filter((id) => !outcome.isBookmarkLive(id));
      expect(new Set(absentIds)).toEqual(outcome.deletedBookmarkIds);
    });
  });
}
