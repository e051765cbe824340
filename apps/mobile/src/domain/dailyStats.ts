import type { StudyEvent } from '@genba/api-types';
import { daysInWeek, millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';

import type { ProgressByWordId } from './phases';
import { getAverageWpm } from './readingSpeed';
import { addDaysToLocalDate, formatTimestamp, getDayDifference, getLocalDate } from './time';

/** `week` is the last 7 local days. `cumulative` is the whole history, and at least those 7 days. */
export type Period = 'week' | 'cumulative';

export interface StudyHistory {
  events: readonly StudyEvent[];
  /** One timestamp per memorised or spelled word. */
  memorisedTimestamps: readonly string[];
  today: string;
  utcOffsetMinutes: number;
}

export interface DailyStat {
  date: string;
  wordsStudied: number;
  studySec: number;
  /** Null on a day without a counted reading. */
  avgWpm: number | null;
  /** The words that were memorised on this day. */
  memorisedCount: number;
}

export interface PeriodStats {
  period: Period;
  /** One entry per local day, oldest first, ending today. */
  days: DailyStat[];
  avgWpm: number | null;
}

/** Returns when each of `words` that is memorised or spelled was memorised. */
export function listMemorisedTimestamps(
  words: readonly { id: string }[],
  progressByWordId: ProgressByWordId,
): string[] {
  const timestamps: string[] = [];
  for (const { id } of words) {
    const progress = progressByWordId[id];
    if (progress?.phase === 'memorised' || progress?.phase === 'spelled') {
      timestamps.push(progress.memorisedAt ?? progress.updatedAt);
    }
  }
  return timestamps;
}

export function buildPeriodStats(history: StudyHistory, period: Period): PeriodStats {
  const { today } = history;
  const firstDate = getFirstDate(history, period);
  const events = history.events.filter(({ localDate }) => localDate >= firstDate && localDate <= today);
  const eventsByDate = groupEventsByDate(events);
  const days = countMemorisedPerDay(history, firstDate).map((memorisedCount, dayIndex): DailyStat => {
    const date = addDaysToLocalDate(firstDate, dayIndex);
    const dayEvents = eventsByDate.get(date) ?? [];
    return {
      date,
      wordsStudied: dayEvents.reduce((sum, event) => sum + event.wordsStudied, 0),
      studySec: dayEvents.reduce((sum, event) => sum + event.durationSec, 0),
      avgWpm: getAverageWpm(dayEvents),
      memorisedCount,
    };
  });
  return { period, days, avgWpm: getAverageWpm(events) };
}

function getFirstDate({ events, memorisedTimestamps, today, utcOffsetMinutes }: StudyHistory, period: Period): string {
  const weekStartDate = addDaysToLocalDate(today, 1 - daysInWeek);
  if (period === 'week') return weekStartDate;
  const dates = events.map((event) => event.localDate);
  if (memorisedTimestamps.length > 0) {
    dates.push(getLocalDate(Date.parse(memorisedTimestamps.reduce(getEarlier)), utcOffsetMinutes));
  }
  return dates.reduce(getEarlier, weekStartDate);
}

function getEarlier(left: string, right: string): string {
  return left < right ? left : right;
}

function groupEventsByDate(events: readonly StudyEvent[]): Map<string, StudyEvent[]> {
  const eventsByDate = new Map<string, StudyEvent[]>();
  for (const event of events) {
    const dayEvents = eventsByDate.get(event.localDate);
    if (dayEvents) dayEvents.push(event);
    else eventsByDate.set(event.localDate, [event]);
  }
  return eventsByDate;
}

/** A timestamp after today counts today, so that the cumulative total equals the phase ring's. */
function countMemorisedPerDay({ memorisedTimestamps, today, utcOffsetMinutes }: StudyHistory, firstDate: string) {
  const todayIndex = getDayDifference(today, firstDate);
  const startTime = Date.parse(firstDate) - utcOffsetMinutes * millisecondsInMinute;
  const startTimestamp = formatTimestamp(startTime);
  const counts = new Array<number>(todayIndex + 1).fill(0);
  for (const timestamp of memorisedTimestamps) {
    if (timestamp < startTimestamp) continue;
    const dayIndex = Math.min(todayIndex, Math.floor((Date.parse(timestamp) - startTime) / millisecondsInDay));
    counts[dayIndex] = (counts[dayIndex] ?? 0) + 1;
  }
  return counts;
}
