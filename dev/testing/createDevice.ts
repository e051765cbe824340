import { restoreSession, startSession } from '@genba/mobile/stores/accountThunks';
import { refreshIndustries, refreshIndustryContent } from '@genba/mobile/stores/catalogueThunks';
import { saveState } from '@genba/mobile/stores/deviceThunks';
import { createAppStore } from '@genba/mobile/stores/store';
import { requestSync } from '@genba/mobile/stores/syncThunks';

import { FixtureServer, hotels } from '../fixtureApi/FixtureServer';
import { createStoreServices } from './storeServices';

/** A server whose learner has chosen Hotels and has done today's Daily Quiz. */
export function createServer({ settings = {}, rows = {}, premiumUntil = null } = {}) {
  const server = new FixtureServer();
  server.settings = {
    ...server.settings,
    timezone: 'Asia/Tokyo',
    selectedIndustryIds: [hotels.industryId],
    dailyQuizLastDate: '2027-01-10',
    ...settings,
  };
  server.premiumUntil = premiumUntil;
  server.storeRows(rows);
  return server;
}

/** Starts a store on what `services` hold, as a launch does. */
export async function launchStore(services) {
  const store = createAppStore(services);
  await store.dispatch(restoreSession());
  return store;
}

/** A signed-in device that has synced and has downloaded Hotels. */
export async function createDevice(server = createServer()) {
  const services = createStoreServices(server.adapter);
  const store = await launchStore(services);
  await store.dispatch(startSession(server.createAuthResponse()));
  await store.dispatch(requestSync());
  await store.dispatch(refreshIndustries());
  await store.dispatch(refreshIndustryContent(hotels.industryId));
  await store.dispatch(saveState());
  return { server, services, store };
}
