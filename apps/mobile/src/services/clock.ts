import { getCalendars } from 'expo-localization';

export interface Clock {
  /** Milliseconds since the epoch. */
  getTime(): number;
  /** Milliseconds for measuring durations. Setting the device's time does not change it. */
  getMonotonicTime(): number;
  /** Positive east of UTC. */
  getUtcOffsetMinutes(): number;
  /** An IANA name such as `Asia/Tokyo`. */
  getTimeZone(): string;
  /** Calls `listener` at least once a minute, and returns the unsubscribe function. */
  subscribe(listener: () => void): () => void;
}

const TICK_INTERVAL_MS = 60_000;

export const systemClock: Clock = {
  getTime: () => Date.now(),
  getMonotonicTime: () => performance.now(),
  getUtcOffsetMinutes: () => -new Date().getTimezoneOffset(),
  getTimeZone: () => getCalendars()[0].timeZone ?? 'UTC',
  subscribe(listener) {
    const timer = setInterval(listener, TICK_INTERVAL_MS);
    return () => clearInterval(timer);
  },
};
