import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Line } from 'react-native-svg';

import { createStylesHook, radii, spacing, useColors } from '../../theme';
import { Text } from '../ui';
import { ChartEntrance } from './ChartEntrance';
import { type ChartLayout, getDayOffset } from './chartLayout';

interface ChartFrameProps {
  layout: ChartLayout;
  selectedIndex: number;
  tooltip: string;
  /** Victory components with `standalone={false}`. */
  children: ReactNode;
}

/** The drawing surface, with the selected day's tooltip above it. The caller supplies the text alternative. */
export function ChartFrame({ layout, selectedIndex, tooltip, children }: ChartFrameProps) {
  const styles = useStyles();
  const colors = useColors();
  const { width, height, padding } = layout;
  const offset = getDayOffset(layout, selectedIndex);
  // This box is centred on the day and touches the nearer edge, so a wider tooltip grows inwards.
  const anchorStyle = {
    alignSelf: offset < width / 2 ? 'flex-start' : 'flex-end',
    minWidth: 2 * Math.min(offset, width - offset),
  } as const;

  return (
    <View aria-hidden style={styles.frame}>
      <View style={[styles.anchor, anchorStyle]}>
        <View style={styles.tooltip}>
          <Text variant="footnoteStrong" color="onBrand" isCentered>
            {tooltip}
          </Text>
        </View>
      </View>
      <View style={styles.plot}>
        <ChartEntrance effect="slideUp">
          <Svg width={width} height={height}>
            <Line
              x1={offset}
              x2={offset}
              y1={0}
              y2={height - padding.bottom}
              stroke={colors.unstudied}
              strokeWidth={1.5}
              strokeDasharray="3 3"
            />
            {children}
          </Svg>
        </ChartEntrance>
      </View>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  frame: { pointerEvents: 'none' },
  anchor: { maxWidth: '100%', alignItems: 'center' },
  tooltip: {
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.control,
    backgroundColor: colors.brand,
  },
  plot: { overflow: 'hidden' },
}));
