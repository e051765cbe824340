import { memo, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { PeriodStats } from '../../domain/dailyStats';
import { buildMetricSeries, type Metric } from '../../domain/metricSeries';
import { spacing } from '../../theme';
import { Card, Text } from '../ui';
import { PLOT_HEIGHT } from './chartLayout';
import { CumulativeChart } from './CumulativeChart';
import { useMetricFormat } from './useMetricFormat';
import { WeekChart } from './WeekChart';

/** The height at the default text size, for skeletons. */
export const METRIC_CARD_HEIGHT = 222;
/** The screen's gutter, the card's padding and its border. Computing the width saves a layout pass. */
const CHART_INSET = spacing.gutter + spacing.lg + 1;

export const MetricCard = memo(function MetricCard({ metric, stats }: { metric: Metric; stats: PeriodStats }) {
  const { t } = useTranslation('stats');
  const { getValueParts, formatValue } = useMetricFormat(metric);
  const width = useWindowDimensions().width - 2 * CHART_INSET;
  const { days, summary } = useMemo(() => buildMetricSeries(stats, metric), [stats, metric]);
  const title = t(`metrics.${metric}`);
  const summaryLabel = t(metric === 'avgWpm' ? 'chart.average' : 'chart.total');
  const Chart = stats.period === 'week' ? WeekChart : CumulativeChart;

  return (
    <Card role="group" aria-label={title} style={styles.card}>
      <View
        accessible
        role="heading"
        aria-label={summary === null ? undefined : `${title}, ${summaryLabel} ${formatValue(summary)}`}
        style={styles.header}
      >
        <Text variant="bodyStrong">{title}</Text>
        {summary !== null && (
          <View style={styles.summary}>
            <Text variant="footnote" color="textMuted">
              {summaryLabel}
            </Text>
            {getValueParts(summary).map(({ number, unit }) => (
              <View key={unit} style={styles.summary}>
                <Text variant="serifHeading">{number}</Text>
                <Text variant="caption" color="textMuted">
                  {unit}
                </Text>
              </View>
            ))}
          </View>
        )}
      </View>
      {summary === null ? (
        <View style={styles.empty}>
          <Text variant="caption" color="textMuted" isCentered>
            {t(`chart.noReadings.${stats.period}`)}
          </Text>
        </View>
      ) : (
        <Chart metric={metric} days={days} width={width} />
      )}
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  summary: { flexDirection: 'row', alignItems: 'baseline', gap: spacing.xs },
  empty: { minHeight: PLOT_HEIGHT, justifyContent: 'center' },
});
