import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';

/** Timestamps have the fixed form `2027-01-10T01:02:03.456Z`, so they compare as strings. */
export function formatTimestamp(time: number): string {
  return new Date(time).toISOString();
}

export const MIN_TIMESTAMP = formatTimestamp(0);

/** Returns the `updatedAt` of a local write. It exceeds the previous one even if the clock is behind. */
export function getNextUpdatedAt(previousUpdatedAt: string | undefined, now: number): string {
  return formatTimestamp(Math.max(now, Date.parse(previousUpdatedAt ?? MIN_TIMESTAMP) + 1));
}

/** Returns the `YYYY-MM-DD` date at `time` in a zone that is `utcOffsetMinutes` ahead of UTC. */
export function getLocalDate(time: number, utcOffsetMinutes: number): string {
  return formatTimestamp(time + utcOffsetMinutes * millisecondsInMinute).slice(0, 10);
}

export function addDaysToLocalDate(localDate: string, dayCount: number): string {
  return getLocalDate(Date.parse(localDate) + dayCount * millisecondsInDay, 0);
}

export function getDayDifference(laterDate: string, earlierDate: string): number {
  return (Date.parse(laterDate) - Date.parse(earlierDate)) / millisecondsInDay;
}

/** Returns the 24-hour time of day, such as `7:40`. */
export function formatLocalTime(time: number, utcOffsetMinutes: number): string {
  const hoursAndMinutes = formatTimestamp(time + utcOffsetMinutes * millisecondsInMinute).slice(11, 16);
  return hoursAndMinutes.replace(/^0/, '');
}

/** Orders timestamps from earliest to latest. The app and the server write one format, so none needs parsing. */
export function compareTimestamps(left: string, right: string): number {
  if (left === right) return 0;
  return left < right ? -1 : 1;
}
