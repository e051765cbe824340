import { createApi } from '@genba/mobile/services/api/api';
import type { Clock } from '@genba/mobile/services/clock';
import type { AxiosAdapter } from 'axios';

import { AdjustableClock } from '../AdjustableClock';
import { MemoryStorage } from './MemoryStorage';

/** 12:00 on 10 January in Tokyo. */
export const START_TIME = Date.parse('2027-01-10T03:00:00.000Z');

const frozenClock: Clock = {
  getTime: () => START_TIME,
  getMonotonicTime: () => 0,
  getUtcOffsetMinutes: () => 9 * 60,
  getTimeZone: () => 'Asia/Tokyo',
  subscribe: () => () => {},
};

/** One device's in-memory `StoreServices`. Its time moves only through `clock.advanceTime`. */
export function createStoreServices(adapter: AxiosAdapter, baseUrl = 'http://localhost') {
  let token: string | null = null;
  const cachedUrls = new Set<string>();
  const recordedErrors: unknown[] = [];
  return {
    api: createApi(baseUrl, adapter),
    audioCache: {
      hasClip: (url: string) => cachedUrls.has(url),
      async loadClip(url: string) {
        cachedUrls.add(url);
        return url;
      },
      clearClips: () => cachedUrls.clear(),
    },
    clock: new AdjustableClock(frozenClock),
    crashReporter: { recordedErrors, recordError: (error: unknown) => void recordedErrors.push(error) },
    storage: new MemoryStorage(),
    tokenStorage: {
      readToken: async () => token,
      writeToken: async (newToken: string) => void (token = newToken),
      deleteToken: async () => void (token = null),
    },
  };
}
