import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { CATALOGUE_QUERY_KEY } from '../hooks/useCatalogue';
import { useServices } from '../hooks/useServices';
import { useAppDispatch, useAppSelector } from '../hooks/useStore';
import { subscribeToLiveEvents } from '../services/liveUpdates';
import { requestSync } from '../stores/syncThunks';

/** While the app is online and in front, fetches whatever the server reports as changed. */
export function useLiveUpdates(): void {
  const { api } = useServices();
  const dispatch = useAppDispatch();
  const queryClient = useQueryClient();
  const canConnect = useAppSelector(({ device }) => device.isOnline && device.isForeground);

  useEffect(() => {
    const token = api.getToken();
    if (!canConnect || !token) return;
    // Events are not replayed, so `ready` fetches everything that could have changed before it.
    return subscribeToLiveEvents(api.resolveUrl('/live'), token, (event) => {
      if (event === 'ready' || event === 'content') {
        void queryClient.invalidateQueries({ queryKey: CATALOGUE_QUERY_KEY });
      }
      // A sync also returns `premiumUntil`, or the 401 that ends the session. The device's own writes
      // cause one `learner` event and no loop, because a sync without changes publishes no event.
      if (event !== 'content') void dispatch(requestSync());
    });
  }, [api, canConnect, dispatch, queryClient]);
}
