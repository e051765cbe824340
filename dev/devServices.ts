import { createApi } from '@genba/mobile/services/api/api';
import { createDeviceAudioPlayer } from '@genba/mobile/services/audio/audioPlayer';
import { createFileAudioCache } from '@genba/mobile/services/audio/fileAudioCache';
import { systemClock } from '@genba/mobile/services/clock';
import { createDeviceConnectivity } from '@genba/mobile/services/connectivity';
import type { Services } from '@genba/mobile/services/services';
import { secureTokenStorage } from '@genba/mobile/services/tokenStorage';
import AsyncStorage from '@react-native-async-storage/async-storage';
import Constants from 'expo-constants';
import { Platform } from 'react-native';

import { AdjustableClock } from './AdjustableClock';
import { createBrowserServices } from './browser/browserServices';
import { type DevSettings, updateDevSettings } from './devSettings';
import { fakeAppleSignIn } from './FakeAppleSignIn';
import { FakeBilling } from './FakeBilling';
import { FakeReminders } from './FakeReminders';

const API_PORT = 8000;

export type DevServices = ReturnType<typeof createDevServices>;

function getDefaultApiUrl(): string {
  const host = Platform.OS === 'web' ? location.hostname : Constants.expoConfig?.hostUri?.split(':')[0];
  return `http://${host}:${API_PORT}`;
}

function createPhoneServices() {
  return {
    audioCache: createFileAudioCache(),
    connectivity: createDeviceConnectivity(),
    tokenStorage: secureTokenStorage,
  };
}

export function createDevServices(settings: DevSettings) {
  const api = createApi(settings.apiUrl ?? getDefaultApiUrl());
  const clock = new AdjustableClock(systemClock, settings.clockOffsetMs);
  clock.subscribe(() => void updateDevSettings({ clockOffsetMs: clock.offsetMs }));
  return {
    ...(Platform.OS === 'web' ? createBrowserServices(settings) : createPhoneServices()),
    api,
    appleSignIn: fakeAppleSignIn,
    audioPlayer: createDeviceAudioPlayer(),
    billing: new FakeBilling(api, clock),
    clock,
    crashReporter: { recordError: (error: unknown) => console.warn('Crash report:', error) },
    reminders: new FakeReminders(),
    storage: AsyncStorage,
  } satisfies Services;
}
