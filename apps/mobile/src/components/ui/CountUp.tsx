import { useEffect, useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import { durations } from '../../theme';
import { Text, type TextProps } from './Text';

const FRAME_COUNT = 20;

interface CountUpProps extends Omit<TextProps, 'children'> {
  value: number;
  formatValue?: (value: number) => string;
}

/** A number that counts up from 0 when it mounts. */
export function CountUp({ value, formatValue = String, ...props }: CountUpProps) {
  const isMotionReduced = useReducedMotion();
  const [frameIndex, setFrameIndex] = useState(isMotionReduced ? FRAME_COUNT : 0);

  useEffect(() => {
    if (frameIndex === FRAME_COUNT) return;
    const timer = setTimeout(() => setFrameIndex(frameIndex + 1), durations.emphasis / FRAME_COUNT);
    return () => clearTimeout(timer);
  }, [frameIndex]);

  const easedFraction = 1 - (1 - frameIndex / FRAME_COUNT) ** 3;
  return (
    <Text accessibilityLabel={formatValue(value)} {...props}>
      {formatValue(Math.round(value * easedFraction))}
    </Text>
  );
}
