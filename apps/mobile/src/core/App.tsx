import { useFonts } from 'expo-font';
import { hideAsync as hideSplashScreen, preventAutoHideAsync as holdSplashScreen } from 'expo-splash-screen';
import { type ReactNode, useEffect, useState } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider as StoreProvider } from 'react-redux';

import { ToastProvider } from '../components/ui';
import { ServicesContext, useServices } from '../hooks/useServices';
import { useAppDispatch, useAppSelector } from '../hooks/useStore';
import type { Services } from '../services/services';
import { restoreSession } from '../stores/accountThunks';
import { createAppStore } from '../stores/store';
import { fontAssets } from '../theme/fontAssets';
import { AppearanceProvider } from './AppearanceProvider';
import { CrashScreen, StorageFailureScreen } from './FailureScreens';
import { SignedOutNavigator } from './navigation/SignedOutNavigator';
import { SignedInApp } from './SignedInApp';
import { useDeviceState } from './useDeviceState';
import { useReminderSchedule } from './useReminderSchedule';

void holdSplashScreen();

interface AppProps {
  services: Services;
  /** Rendered above every screen, inside the app's providers. */
  overlay?: ReactNode;
}

/** It has no gesture root, so that a launch does not load that library: each screen with a gesture has its own. */
export function App({ services, overlay }: AppProps) {
  const [store] = useState(() => createAppStore(services));
  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <ServicesContext value={services}>
        <StoreProvider store={store}>
          <AppearanceProvider>
            <ToastProvider>
              <AppContent />
              {overlay}
            </ToastProvider>
          </AppearanceProvider>
        </StoreProvider>
      </ServicesContext>
    </SafeAreaProvider>
  );
}

function AppContent() {
  const { crashReporter } = useServices();
  const dispatch = useAppDispatch();
  const session = useAppSelector((state) => state.account);
  const [areFontsLoaded, fontError] = useFonts(fontAssets);
  const isReady = session.status !== 'loading' && (areFontsLoaded || fontError !== null);
  useDeviceState();
  useReminderSchedule();

  useEffect(() => {
    void dispatch(restoreSession());
  }, [dispatch]);

  useEffect(() => {
    if (isReady) void hideSplashScreen();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <ErrorBoundary FallbackComponent={CrashScreen} onError={(error) => crashReporter.recordError(error)}>
      {session.status === 'storageFailed' && <StorageFailureScreen onRetry={() => dispatch(restoreSession())} />}
      {session.status === 'signedOut' && <SignedOutNavigator />}
      {session.status === 'signedIn' && <SignedInApp key={session.account.id} />}
    </ErrorBoundary>
  );
}
