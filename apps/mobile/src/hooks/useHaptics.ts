import { useCallback } from 'react';

import { type HapticKind, triggerHaptic } from '../services/haptics';
import { useAppStore } from './useStore';

/** Returns a function that plays a haptic unless the learner has turned haptics off. */
export function useHaptics(): (kind: HapticKind) => void {
  const store = useAppStore();
  return useCallback(
    (kind) => {
      if (store.getState().preferences.areHapticsEnabled) triggerHaptic(kind);
    },
    [store],
  );
}
