import { useTranslation } from 'react-i18next';
import type { DimensionValue } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';

import { radii, useColors } from '../../theme';

const pulse = {
  animationName: { to: { opacity: 0.45 } },
  animationDuration: 800,
  animationDirection: 'alternate',
  animationIterationCount: 'infinite',
} as const;

interface SkeletonProps {
  height: number;
  width?: DimensionValue;
  radius?: number;
}

/** Stands in for content that is loading. Give it the final size of that content. */
export function Skeleton({ height, width = '100%', radius = radii.card }: SkeletonProps) {
  const { t } = useTranslation();
  const colors = useColors();
  const isMotionReduced = useReducedMotion();
  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('loading')}
      style={[
        { height, width, borderRadius: radius, backgroundColor: colors.surfaceVariant },
        !isMotionReduced && pulse,
      ]}
    />
  );
}
