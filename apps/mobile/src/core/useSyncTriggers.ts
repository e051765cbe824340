import { useEffect } from 'react';

import { useServices } from '../hooks/useServices';
import { useAppDispatch, useAppSelector, useAppStore } from '../hooks/useStore';
import { selectIsForeground, selectIsOnline } from '../stores/deviceSlice';
import { selectQueuedChangeCount, selectSettings } from '../stores/learnerSelectors';
import { settingsChanged } from '../stores/learnerSlice';
import { requestSync } from '../stores/syncThunks';

/** Syncs on launch, foreground and reconnect, and on leaving the app with unsent writes. */
export function useSyncTriggers(): void {
  const { clock } = useServices();
  const dispatch = useAppDispatch();
  const store = useAppStore();
  const isOnline = useAppSelector(selectIsOnline);
  const isForeground = useAppSelector(selectIsForeground);

  useEffect(() => {
    const timezone = clock.getTimeZone();
    if (isForeground && timezone !== selectSettings(store.getState()).timezone) dispatch(settingsChanged({ timezone }));
  }, [clock, dispatch, isForeground, store]);

  useEffect(() => {
    if (isOnline && (isForeground || selectQueuedChangeCount(store.getState()) > 0)) void dispatch(requestSync());
  }, [dispatch, isForeground, isOnline, store]);
}
