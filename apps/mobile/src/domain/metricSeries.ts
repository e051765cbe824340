import type { PeriodStats } from './dailyStats';

/** In display order. */
export const METRICS = ['wordsStudied', 'avgWpm', 'studySec', 'memorisedCount'] as const;

export type Metric = (typeof METRICS)[number];

export interface DayValue {
  date: string;
  /** Null is a gap, not 0. */
  value: number | null;
}

export interface MetricSeries {
  days: DayValue[];
  /** The period's total, or its average for WPM. */
  summary: number | null;
}

/** `x` is a day index and `y` is that day's value. */
export interface ChartPoint {
  x: number;
  y: number;
}

/** Returns daily values, or running totals for a cumulative metric other than WPM. */
export function buildMetricSeries({ period, days, avgWpm }: PeriodStats, metric: Metric): MetricSeries {
  if (metric === 'avgWpm') return { days: days.map((day) => ({ date: day.date, value: day.avgWpm })), summary: avgWpm };
  let total = 0;
  const dayValues = days.map((day) => {
    total += day[metric];
    return { date: day.date, value: period === 'cumulative' ? total : day[metric] };
  });
  return { days: dayValues, summary: total };
}

/** Returns a point for each day that has a value. */
export function listChartPoints(days: readonly DayValue[]): ChartPoint[] {
  return days.flatMap(({ value }, dayIndex) => (value === null ? [] : [{ x: dayIndex, y: value }]));
}

/** Returns at most `maxPointCount` (2 or more) evenly spaced points, the first and the last included. */
export function downsamplePoints(points: readonly ChartPoint[], maxPointCount: number): ChartPoint[] {
  const lastIndex = points.length - 1;
  const stride = Math.max(1, Math.ceil(lastIndex / (maxPointCount - 1)));
  return points.filter((_point, index) => index % stride === 0 || index === lastIndex);
}

/** Returns the point whose `x` is nearest to `dayIndex`, which may be fractional. */
export function findNearestPoint(points: readonly ChartPoint[], dayIndex: number): ChartPoint | undefined {
  let nearestPoint: ChartPoint | undefined;
  for (const point of points) {
    if (!nearestPoint || Math.abs(point.x - dayIndex) < Math.abs(nearestPoint.x - dayIndex)) nearestPoint = point;
  }
  return nearestPoint;
}
