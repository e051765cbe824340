import { minutesInDay, minutesInHour, secondsInMinute } from 'date-fns/constants';

export interface TimeOfDay {
  hour: number;
  minute: number;
}

/** Parses `HH:mm`. */
export function parseTimeOfDay(time: string): TimeOfDay {
  return { hour: Number(time.slice(0, 2)), minute: Number(time.slice(3, 5)) };
}

export function formatTwoDigits(value: number): string {
  return String(value).padStart(2, '0');
}

/** Returns `m:ss`. */
export function formatDuration(durationSec: number): string {
  return `${Math.floor(durationSec / secondsInMinute)}:${formatTwoDigits(durationSec % secondsInMinute)}`;
}

/** Returns `HH:mm`. */
export function formatTimeOfDay({ hour, minute }: TimeOfDay): string {
  return `${formatTwoDigits(hour)}:${formatTwoDigits(minute)}`;
}

/** Wraps around midnight. */
export function addMinutesToTimeOfDay({ hour, minute }: TimeOfDay, minuteCount: number): TimeOfDay {
  const remainder = (hour * minutesInHour + minute + minuteCount) % minutesInDay;
  const totalMinutes = (remainder + minutesInDay) % minutesInDay;
  return { hour: Math.floor(totalMinutes / minutesInHour), minute: totalMinutes % minutesInHour };
}
