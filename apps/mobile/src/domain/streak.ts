import { addDaysToLocalDate } from './time';

/** Counts the consecutive local days with study. A streak that reached yesterday still stands today. */
export function countStreakDays(events: readonly { localDate: string }[], today: string): number {
  const studyDates = new Set(events.map((event) => event.localDate));
  let date = studyDates.has(today) ? today : addDaysToLocalDate(today, -1);
  let dayCount = 0;
  while (studyDates.has(date)) {
    dayCount += 1;
    date = addDaysToLocalDate(date, -1);
  }
  return dayCount;
}
