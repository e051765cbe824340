import { memo } from 'react';
import { G } from 'react-native-svg';
import { VictoryArea, VictoryBar, VictoryLine, VictoryScatter } from 'victory-native';

import type { ChartPoint } from '../../domain/metricSeries';
import { radii, useColors } from '../../theme';
import type { ChartLayout } from './chartLayout';

const MAX_BAR_WIDTH = 34;
const BAR_WIDTH_FRACTION = 0.7;
/** The height of a day's bar at 0, and at a value too small to see, as fractions of the tallest bar. */
const ZERO_BAR_FRACTION = 0.03;
const MIN_BAR_FRACTION = 0.08;
const LINE_STYLE = { strokeWidth: 2.5, strokeLinecap: 'round', strokeLinejoin: 'round' } as const;

interface SeriesProps {
  layout: ChartLayout;
  points: ChartPoint[];
}

export function BarSeries({ layout, points, selectedIndex }: SeriesProps & { selectedIndex: number }) {
  const colors = useColors();
  const maxValue = layout.domain.y[1];
  const bars = points.map(({ x, y }) => ({
    x,
    y: Math.max(y, maxValue * (y === 0 ? ZERO_BAR_FRACTION : MIN_BAR_FRACTION)),
  }));
  const plotHeight = layout.height - layout.padding.top - layout.padding.bottom;
  const getRadius = ({ datum }: { datum?: ChartPoint }) =>
    Math.min(radii.small, (((datum?.y ?? 0) / maxValue) * plotHeight) / 2);
  return (
    <VictoryBar
      {...layout}
      standalone={false}
      data={bars}
      barWidth={Math.min(MAX_BAR_WIDTH, (layout.width / points.length) * BAR_WIDTH_FRACTION)}
      cornerRadius={{ top: getRadius, bottom: getRadius }}
      style={{ data: { fill: ({ datum }) => (datum.x === selectedIndex ? colors.accent : colors.unstudied) } }}
    />
  );
}

/** A point whose `y` is null breaks the line. */
export const LineSeries = memo(function LineSeries({
  layout,
  points,
  isDashed,
}: {
  layout: ChartLayout;
  points: { x: number; y: number | null }[];
  isDashed?: boolean;
}) {
  const colors = useColors();
  const dashStyle = isDashed && { stroke: colors.unstudied, strokeWidth: 2, strokeDasharray: '1 5' };
  return (
    <VictoryLine
      {...layout}
      standalone={false}
      data={points}
      groupComponent={<G />}
      style={{ data: { ...LINE_STYLE, stroke: colors.brandText, ...dashStyle } }}
    />
  );
});

export const AreaSeries = memo(function AreaSeries({ layout, points }: SeriesProps) {
  const colors = useColors();
  return (
    <VictoryArea
      {...layout}
      standalone={false}
      data={points}
      groupComponent={<G />}
      style={{ data: { ...LINE_STYLE, stroke: colors.brandText, fill: colors.brandText, fillOpacity: 0.12 } }}
    />
  );
});

export function MarkerSeries({ layout, points, selectedIndex }: SeriesProps & { selectedIndex: number }) {
  const colors = useColors();
  return (
    <VictoryScatter
      {...layout}
      standalone={false}
      data={points}
      size={({ datum }) => (datum.x === selectedIndex ? 6 : 4.5)}
      style={{
        data: {
          fill: ({ datum }) => (datum.x === selectedIndex ? colors.accent : colors.brandText),
          stroke: colors.surface,
          strokeWidth: 2,
        },
      }}
    />
  );
}
