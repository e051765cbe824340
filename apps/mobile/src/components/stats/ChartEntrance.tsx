import type { ComponentProps } from 'react';

import { durations } from '../../theme';
import { Entrance } from '../ui';
import { useHasBeenFocused } from './useHasBeenFocused';

/** A preloaded chart's animation waits until its screen opens. */
export function ChartEntrance(props: ComponentProps<typeof Entrance>) {
  return <Entrance durationMs={durations.emphasis} isDisabled={!useHasBeenFocused()} {...props} />;
}
