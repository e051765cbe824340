import { App } from '@genba/mobile/App';
import { saveState } from '@genba/mobile/stores/deviceThunks';
import { preferencesChanged } from '@genba/mobile/stores/preferencesSlice';
import { act, render } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { fakeAppleSignIn } from '../FakeAppleSignIn';
import { FakeBilling } from '../FakeBilling';
import { FakeReminders } from '../FakeReminders';
import { createDevice, createServer } from './createDevice';
import { createStoreServices } from './storeServices';

/**
 * Launches the whole app in English, with fake timers, against the fixture API.
 * `configureServices` runs before the first render.
 */
export async function renderApp({
  server = createServer(),
  isSignedIn = true,
  preferences = {},
  configureServices = (_services) => {},
} = {}) {
  const connectivityListeners = new Set();
  const storeServices = isSignedIn
    ? await prepareSignedInServices(server, preferences)
    : createStoreServices(server.adapter);
  const services = {
    ...storeServices,
    appleSignIn: { ...fakeAppleSignIn },
    audioPlayer: {
      playFile: jest.fn(async () => 'finished'),
      speakText: jest.fn(async () => 'finished'),
      stopPlayback: jest.fn(),
    },
    billing: new FakeBilling(storeServices.api, storeServices.clock),
    connectivity: {
      subscribe(listener) {
        connectivityListeners.add(listener);
        listener(server.isReachable);
        return () => connectivityListeners.delete(listener);
      },
    },
    reminders: new FakeReminders(),
  };
  configureServices(services);

  const appStateListeners = new Set();
  jest.spyOn(AppState, 'addEventListener').mockImplementation((_event, listener) => {
    appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  });

  let view = render(<App services={services} />);
  await advanceTimers(0);

  return {
    server,
    services,
    async setOnline(isOnline) {
      server.isReachable = isOnline;
      await act(async () => connectivityListeners.forEach((listener) => listener(isOnline)));
      await advanceTimers(0);
    },
    async setAppState(appState) {
      await act(async () => appStateListeners.forEach((listener) => listener(appState)));
      await advanceTimers(0);
    },
    async tapReminder() {
      await act(async () => services.reminders.fireOpen());
      await advanceTimers(0);
    },
    /** Moves the injected clock, without running timers. */
    advanceClock: (durationMs) => act(async () => services.clock.advanceTime(durationMs)),
    /** Starts the app again on the same storage. */
    async relaunchApp() {
      view.unmount();
      await advanceTimers(0);
      view = render(<App services={services} />);
      await advanceTimers(0);
    },
  };
}

/** Runs the fake timers, and the promises that they start, for `durationMs`. */
export function advanceTimers(durationMs) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

async function prepareSignedInServices(server, preferences) {
  const { services, store } = await createDevice(server);
  store.dispatch(preferencesChanged(preferences));
  await store.dispatch(saveState());
  return services;
}
