import { millisecondsInMinute } from 'date-fns/constants';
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

function getTimeZone(): string {
  return getCalendars()[0].timeZone ?? 'UTC';
}

const LAUNCH_TIME_ZONE = getTimeZone();

/** Throws a RangeError when Intl does not know `timeZone`. */
function calculateUtcOffsetMinutes(timeZone: string, time: number): number {
  const text = new Intl.DateTimeFormat('en-US', {
    timeZone,
    year: 'numeric',
    month: 'numeric',
    day: 'numeric',
    hour: 'numeric',
    minute: 'numeric',
    hour12: false,
  }).format(time);
  const [month = 1, day = 1, year = 0, hour = 0, minute = 0] = text.match(/\d+/g)?.map(Number) ?? [];
  // `hour12: false` can write midnight as hour 24 of the same date.
  const localTime = Date.UTC(year, month - 1, day, hour % 24, minute);
  return localTime / millisecondsInMinute - Math.floor(time / millisecondsInMinute);
}

/** Hermes caches the time zone until the process ends, so `Date` is right only in the zone of the launch. */
function getUtcOffsetMinutes(): number {
  const timeZone = getTimeZone();
  const launchZoneOffsetMinutes = -new Date().getTimezoneOffset();
  if (timeZone === LAUNCH_TIME_ZONE) return launchZoneOffsetMinutes;
  try {
    return calculateUtcOffsetMinutes(timeZone, Date.now());
  } catch {
    return launchZoneOffsetMinutes;
  }
}

export const systemClock: Clock = {
  getTime: () => Date.now(),
  getMonotonicTime: () => performance.now(),
  getUtcOffsetMinutes,
  getTimeZone,
  subscribe(listener) {
    const timer = setInterval(listener, TICK_INTERVAL_MS);
    return () => clearInterval(timer);
  },
};
