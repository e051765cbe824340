import { focusManager, onlineManager } from '@tanstack/react-query';
import { useEffect } from 'react';
import { AppState } from 'react-native';

import { useServices } from '../hooks/useServices';
import { useAppDispatch } from '../hooks/useStore';
import { deviceStateChanged } from '../stores/deviceSlice';
import { readClock } from '../stores/deviceThunks';

/** Mirrors the time, connectivity and foreground state into the store and TanStack Query. */
export function useDeviceState(): void {
  const { clock, connectivity } = useServices();
  const dispatch = useAppDispatch();

  useEffect(() => clock.subscribe(() => dispatch(readClock())), [clock, dispatch]);

  useEffect(
    () =>
      connectivity.subscribe((isOnline) => {
        dispatch(deviceStateChanged({ isOnline }));
        onlineManager.setOnline(isOnline);
      }),
    [connectivity, dispatch],
  );

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (appState) => {
      const isForeground = appState === 'active';
      dispatch(readClock());
      dispatch(deviceStateChanged({ isForeground }));
      focusManager.setFocused(isForeground);
    });
    return () => subscription.remove();
  }, [dispatch]);
}
