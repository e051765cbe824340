import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { listChartPoints } from '../../domain/metricSeries';
import { MAX_COMPACT_FONT_SCALE } from '../../theme';
import { Text, Touchable } from '../ui';
import { ChartFrame } from './ChartFrame';
import { buildChartLayout, type ChartProps } from './chartLayout';
import { BarSeries, LineSeries, MarkerSeries } from './chartSeries';
import { useMetricFormat } from './useMetricFormat';

/** Seven days as bars, or as a line for WPM. Each day is a labelled button, which is also the text alternative. */
export function WeekChart(props: ChartProps) {
  const { metric, days, width } = props;
  const { t } = useTranslation('stats');
  const { formatValue, formatDate } = useMetricFormat(metric);
  const [tappedDate, setTappedDate] = useState<string | null>(null);
  const points = listChartPoints(days);
  const layout = buildChartLayout(props, points, width / days.length / 2);

  const tappedIndex = days.findIndex(({ date }) => date === tappedDate);
  const latestActiveIndex = points.filter(({ y }) => y > 0).at(-1)?.x ?? days.length - 1;
  const selectedIndex = tappedIndex >= 0 ? tappedIndex : latestActiveIndex;
  const selectedDay = days[selectedIndex];
  if (!selectedDay) return null;

  return (
    <View>
      <ChartFrame
        layout={layout}
        selectedIndex={selectedIndex}
        tooltip={`${formatDate(selectedDay.date, 'short')} · ${formatValue(selectedDay.value)}`}
      >
        {metric === 'avgWpm' ? (
          <>
            {/* The dotted line shows through only across days without a reading. */}
            <LineSeries isDashed layout={layout} points={points} />
            <LineSeries layout={layout} points={days.map(({ value }, index) => ({ x: index, y: value }))} />
            <MarkerSeries layout={layout} points={points} selectedIndex={selectedIndex} />
          </>
        ) : (
          <BarSeries layout={layout} points={points} selectedIndex={selectedIndex} />
        )}
      </ChartFrame>
      <View aria-hidden style={styles.row}>
        {days.map(({ date }, index) => (
          <Text
            key={date}
            variant={index === selectedIndex ? 'footnoteStrong' : 'footnote'}
            color={index === selectedIndex ? 'text' : 'textMuted'}
            isCentered
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
            style={styles.column}
          >
            {formatDate(date, 'weekday')}
          </Text>
        ))}
      </View>
      <View style={[StyleSheet.absoluteFill, styles.row]}>
        {days.map(({ date, value }) => (
          <Touchable
            key={date}
            aria-label={t('chart.dayLabel', { date: formatDate(date, 'spoken'), value: formatValue(value) })}
            onPress={() => setTappedDate(date)}
            style={styles.column}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row' }, column: { flex: 1 } });
