import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import { FirstSyncScreen } from '../components/auth/FirstSyncScreen';
import { useHasPainted } from '../hooks/useHasPainted';
import { useAppSelector } from '../hooks/useStore';
import { RootNavigator } from './navigation/RootNavigator';
import { useAudioPrefetch } from './useAudioPrefetch';
import { useCatalogueRefresh } from './useCatalogueRefresh';
import { useEntitlementRefresh } from './useEntitlementRefresh';
import { useLiveUpdates } from './useLiveUpdates';
import { useSyncTriggers } from './useSyncTriggers';

function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: {
        // An offline request fails instead of pausing, so that screens reach their retry state.
        networkMode: 'always',
        retry: false,
        staleTime: 30_000,
        refetchOnReconnect: 'always',
      },
    },
  });
}

/** Mounted once per account, so no cached response outlives its sign-in. */
export function SignedInApp() {
  const [queryClient] = useState(createQueryClient);
  const hasCompletedFirstPull = useAppSelector((state) => state.learner.hasCompletedFirstPull);
  useEffect(() => () => queryClient.clear(), [queryClient]);
  return (
    <QueryClientProvider client={queryClient}>
      <DeferredBackgroundTasks />
      {hasCompletedFirstPull ? <RootNavigator /> : <FirstSyncScreen />}
    </QueryClientProvider>
  );
}

function DeferredBackgroundTasks() {
  return useHasPainted() && <BackgroundTasks />;
}

/** A component of its own, so that these subscriptions never re-render a screen. */
function BackgroundTasks() {
  useSyncTriggers();
  useCatalogueRefresh();
  useAudioPrefetch();
  useEntitlementRefresh();
  useLiveUpdates();
  return null;
}
