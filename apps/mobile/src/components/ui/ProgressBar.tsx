import { View } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';

import { createStylesHook, durations, radii } from '../../theme';

interface ProgressBarProps {
  /** From 0 to 1. */
  fraction: number;
  label: string;
  /** How long the bar takes to reach a new `fraction`. */
  durationMs?: number;
}

/** Fills the remaining width of its row. */
export function ProgressBar({ fraction, label, durationMs = durations.enter }: ProgressBarProps) {
  const styles = useStyles();
  const isMotionReduced = useReducedMotion();
  const percent = Math.round(fraction * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <Animated.View
        style={[
          styles.fill,
          {
            transform: [{ translateX: `${percent - 100}%` }],
            transitionProperty: 'transform',
            transitionTimingFunction: 'linear',
            transitionDuration: isMotionReduced ? 0 : durationMs,
          },
        ]}
      />
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  track: { flex: 1, height: 10, overflow: 'hidden', borderRadius: radii.pill, backgroundColor: colors.surfaceVariant },
  fill: { flex: 1, borderRadius: radii.pill, backgroundColor: colors.accent },
}));
