import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { type ChartPoint, downsamplePoints, findNearestPoint, listChartPoints } from '../../domain/metricSeries';
import { spacing } from '../../theme';
import { IconButton, Text } from '../ui';
import { ChartFrame } from './ChartFrame';
import { buildChartLayout, type ChartProps, getDayIndex, MARKER_INSET } from './chartLayout';
import { AreaSeries, LineSeries, MarkerSeries } from './chartSeries';
import { useMetricFormat } from './useMetricFormat';

/** Bounds the drawing cost. Selection still reaches every day. */
const MAX_DRAWN_POINT_COUNT = 90;
/** A horizontal drag of this distance selects days; a vertical one scrolls the screen. */
const DRAG_THRESHOLD = 8;

/** The whole history as a line. A tap or a drag selects the nearest day, and two buttons step from day to day. */
export function CumulativeChart({ metric, days, width }: ChartProps) {
  const { t } = useTranslation('stats');
  const { formatValue, formatDate } = useMetricFormat(metric);
  const [requestedIndex, setRequestedIndex] = useState(days.length - 1);
  const { points, drawnPoints, layout } = useMemo(() => {
    const allPoints = listChartPoints(days);
    return {
      points: allPoints,
      drawnPoints: downsamplePoints(allPoints, MAX_DRAWN_POINT_COUNT),
      layout: buildChartLayout({ metric, days, width }, allPoints, MARKER_INSET),
    };
  }, [metric, days, width]);

  const selectedPoint = findNearestPoint(points, requestedIndex);
  if (!selectedPoint) return null;
  const selectedPointIndex = points.indexOf(selectedPoint);

  function formatDay(dayIndex: number): string {
    const day = days[dayIndex];
    return day ? formatDate(day.date, 'withYear') : '';
  }

  function describePoint({ x, y }: ChartPoint): string {
    return `${formatDay(x)} · ${formatValue(y)}`;
  }

  function buildStepProps(point: ChartPoint | undefined) {
    return {
      disabled: !point,
      onPress() {
        if (!point) return;
        setRequestedIndex(point.x);
        AccessibilityInfo.announceForAccessibility(describePoint(point));
      },
    };
  }

  const selectDayAt = ({ x }: { x: number }) => setRequestedIndex(Math.round(getDayIndex(layout, x)));
  const gesture = Gesture.Race(
    Gesture.Pan()
      .runOnJS(true)
      .activeOffsetX([-DRAG_THRESHOLD, DRAG_THRESHOLD])
      .failOffsetY([-DRAG_THRESHOLD, DRAG_THRESHOLD])
      .onUpdate(selectDayAt),
    Gesture.Tap().runOnJS(true).maxDistance(DRAG_THRESHOLD).onEnd(selectDayAt),
  );
  const Series = metric === 'avgWpm' ? LineSeries : AreaSeries;

  return (
    <View>
      <GestureDetector gesture={gesture} touchAction="pan-y">
        <View accessible collapsable={false} role="img" aria-label={describePoint(selectedPoint)}>
          <ChartFrame layout={layout} selectedIndex={selectedPoint.x} tooltip={describePoint(selectedPoint)}>
            <Series layout={layout} points={drawnPoints} />
            <MarkerSeries layout={layout} points={[selectedPoint]} selectedIndex={selectedPoint.x} />
          </ChartFrame>
        </View>
      </GestureDetector>
      <View style={styles.footer}>
        <Text variant="footnote" color="textMuted" style={styles.firstDate}>
          {formatDay(0)}
        </Text>
        <IconButton
          tone="plain"
          icon={ChevronLeft}
          label={t('chart.previousDay')}
          {...buildStepProps(points[selectedPointIndex - 1])}
        />
        <IconButton
          tone="plain"
          icon={ChevronRight}
          label={t('chart.nextDay')}
          {...buildStepProps(points[selectedPointIndex + 1])}
        />
        <Text variant="footnote" color="textMuted" style={styles.lastDate}>
          {t('chart.today')}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { flexDirection: 'row', alignItems: 'center', marginBottom: -spacing.md },
  firstDate: { flex: 1 },
  lastDate: { flex: 1, textAlign: 'right' },
});
