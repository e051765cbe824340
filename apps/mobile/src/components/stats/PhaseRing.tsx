import { memo, useDeferredValue } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg from 'react-native-svg';
import { VictoryPie } from 'victory-native';

import { type PhaseCounts, PHASES } from '../../domain/phases';
import { sumPhases } from '../../domain/phaseShares';
import { useColors } from '../../theme';
import { Text } from '../ui';
import { ChartEntrance } from './ChartEntrance';
import { formatNumber } from './useMetricFormat';

/** The diameter at the default text size. */
export const RING_SIZE = 124;
const RING_THICKNESS = 15;
const MAX_RING_SCALE = 1.6;
const SLICE_GAP_DEGREES = 1.5;
/** The smallest share that is drawn, so that one word of thousands stays visible. */
const MIN_SLICE_FRACTION = 0.012;

/** The phases around the number of memorised and spelled words. The slices render in the background. */
export function PhaseRing({ counts }: { counts: PhaseCounts }) {
  const { t } = useTranslation('stats');
  const sliceCounts = useDeferredValue<PhaseCounts | null>(counts, null);
  const size = RING_SIZE * Math.min(Math.max(useWindowDimensions().fontScale, 1), MAX_RING_SCALE);
  const memorisedCount = counts.memorised + counts.spelled;

  return (
    <View
      accessible
      role="img"
      aria-label={t('ring.label', { count: memorisedCount })}
      style={[styles.ring, { width: size, height: size }]}
    >
      {sliceCounts && <PhaseSlices counts={sliceCounts} size={size} />}
      <Text variant="serifTitle">{formatNumber(memorisedCount)}</Text>
      <Text variant="footnote" color="textMuted">
        {t('ring.memorised')}
      </Text>
    </View>
  );
}

/** Clockwise from the most advanced phase. */
const PhaseSlices = memo(function PhaseSlices({ counts, size }: { counts: PhaseCounts; size: number }) {
  const colors = useColors();
  const phases = [...PHASES].reverse().filter((phase) => counts[phase] > 0);
  const minSliceValue = sumPhases(counts) * MIN_SLICE_FRACTION;
  return (
    <ChartEntrance effect="pop" style={StyleSheet.absoluteFill}>
      <Svg aria-hidden width={size} height={size}>
        <VictoryPie
          standalone={false}
          width={size}
          height={size}
          padding={0}
          innerRadius={size / 2 - RING_THICKNESS}
          padAngle={phases.length > 1 ? SLICE_GAP_DEGREES : 0}
          data={phases.map((phase) => ({ x: phase, y: Math.max(counts[phase], minSliceValue) }))}
          colorScale={phases.map((phase) => colors[phase])}
          labels={() => null}
          style={{ data: { stroke: 'none' } }}
        />
      </Svg>
    </ChartEntrance>
  );
});

const styles = StyleSheet.create({ ring: { alignItems: 'center', justifyContent: 'center' } });
