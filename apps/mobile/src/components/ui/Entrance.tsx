import type { ViewProps } from 'react-native';
import Animated, { cubicBezier, useReducedMotion } from 'react-native-reanimated';

import { durations, spacing } from '../../theme';

const keyframes = {
  fade: { from: { opacity: 0 } },
  rise: { from: { opacity: 0, transform: [{ translateY: spacing.lg }] } },
  advance: { from: { opacity: 0, transform: [{ translateX: spacing.xxl }] } },
  slideUp: { from: { transform: [{ translateY: '100%' as const }] } },
  pop: { from: { opacity: 0, transform: [{ scale: 0.6 }] }, '65%': { opacity: 1, transform: [{ scale: 1.08 }] } },
};

const decelerate = cubicBezier(0.2, 0.9, 0.3, 1);

interface EntranceProps extends ViewProps {
  effect?: keyof typeof keyframes;
  delayMs?: number;
  durationMs?: number;
  /** Shows the children in their final state. The animation starts when this becomes false. */
  isDisabled?: boolean;
}

/** Animates its children in when it mounts, unless the system reduces motion. */
export function Entrance({
  effect = 'rise',
  delayMs = 0,
  durationMs = durations.enter,
  isDisabled = false,
  style,
  ...props
}: EntranceProps) {
  const isAnimated = !useReducedMotion() && !isDisabled;
  return (
    <Animated.View
      style={[
        style,
        isAnimated && {
          animationName: keyframes[effect],
          animationDelay: delayMs,
          animationDuration: durationMs,
          animationFillMode: 'backwards',
          animationTimingFunction: decelerate,
        },
      ]}
      {...props}
    />
  );
}
