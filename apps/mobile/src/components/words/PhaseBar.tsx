import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { type PhaseCounts, PHASES } from '../../domain/phases';
import { radii, useColors } from '../../theme';

/** The phases as proportional segments, the most advanced first. Text beside it must give the numbers. */
export function PhaseBar({ counts, style }: { counts: PhaseCounts; style?: StyleProp<ViewStyle> }) {
  const colors = useColors();
  return (
    <View aria-hidden style={[styles.bar, style]}>
      {[...PHASES]
        .reverse()
        .map(
          (phase) =>
            counts[phase] > 0 && (
              <View key={phase} style={[styles.segment, { flexGrow: counts[phase], backgroundColor: colors[phase] }]} />
            ),
        )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { height: 10, flexDirection: 'row', gap: 2, overflow: 'hidden', borderRadius: radii.pill },
  segment: { minWidth: 4 },
});
