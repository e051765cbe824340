import AsyncStorage from '@react-native-async-storage/async-storage';
import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { createElement } from 'react';

import { App } from './src/core/App';
import { createApi } from './src/services/api/api';
import { nativeAppleSignIn } from './src/services/appleSignIn';
import { createDeviceAudioPlayer } from './src/services/audio/audioPlayer';
import { createFileAudioCache } from './src/services/audio/fileAudioCache';
import { createStoreBilling } from './src/services/billing/storeBilling';
import { systemClock } from './src/services/clock';
import { createDeviceConnectivity } from './src/services/connectivity';
import { consoleCrashReporter, createCrashlyticsReporter } from './src/services/crashReporter';
import { createNotificationReminders } from './src/services/reminders';
import type { Services } from './src/services/services';
import { secureTokenStorage } from './src/services/tokenStorage';

const { apiUrl, hasFirebase } = Constants.expoConfig?.extra as { apiUrl: string; hasFirebase: boolean };
const api = createApi(apiUrl);

const services: Services = {
  api,
  appleSignIn: nativeAppleSignIn,
  audioCache: createFileAudioCache(),
  audioPlayer: createDeviceAudioPlayer(),
  billing: createStoreBilling(api),
  clock: systemClock,
  connectivity: createDeviceConnectivity(),
  crashReporter: hasFirebase ? createCrashlyticsReporter() : consoleCrashReporter,
  reminders: createNotificationReminders(),
  storage: AsyncStorage,
  tokenStorage: secureTokenStorage,
};

registerRootComponent(() => createElement(App, { services }));
