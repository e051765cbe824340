import type { ChartPoint, DayValue, Metric } from '../../domain/metricSeries';

export const PLOT_HEIGHT = 104;
/** Keeps a marker on the first, last, highest or lowest point inside the plot. */
export const MARKER_INSET = 7;
/** The space above the highest WPM and below the lowest. */
const WPM_MARGIN = 15;

export interface ChartProps {
  metric: Metric;
  days: readonly DayValue[];
  width: number;
}

/** The geometry that a chart's Victory components and its overlays share, under Victory's prop names. */
export interface ChartLayout {
  width: number;
  height: number;
  padding: { top: number; bottom: number; left: number; right: number };
  domain: { x: [number, number]; y: [number, number] };
}

/** `horizontalInset` is the distance from each side of the plot to the first and the last day. */
export function buildChartLayout(
  { metric, days, width }: ChartProps,
  points: readonly ChartPoint[],
  horizontalInset: number,
): ChartLayout {
  const maxValue = points.reduce((max, point) => Math.max(max, point.y), 1);
  const minValue = points.reduce((min, point) => Math.min(min, point.y), maxValue);
  return {
    width,
    height: PLOT_HEIGHT,
    padding: { top: MARKER_INSET, bottom: MARKER_INSET, left: horizontalInset, right: horizontalInset },
    domain: {
      x: [0, days.length - 1],
      y: metric === 'avgWpm' ? [minValue - WPM_MARGIN, maxValue + WPM_MARGIN] : [0, maxValue],
    },
  };
}

function getDayWidth({ width, padding, domain }: ChartLayout): number {
  return (width - padding.left - padding.right) / domain.x[1];
}

export function getDayOffset(layout: ChartLayout, dayIndex: number): number {
  return layout.padding.left + dayIndex * getDayWidth(layout);
}

/** The inverse of `getDayOffset`. The result is fractional and unbounded. */
export function getDayIndex(layout: ChartLayout, offset: number): number {
  return (offset - layout.padding.left) / getDayWidth(layout);
}
