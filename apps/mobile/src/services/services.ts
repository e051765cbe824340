import type { Api } from './api/api';
import type { AppleSignIn } from './appleSignIn';
import type { AudioCache } from './audio/audioCache';
import type { AudioPlayer } from './audio/audioPlayer';
import type { Billing } from './billing/billing';
import type { Clock } from './clock';
import type { Connectivity } from './connectivity';
import type { CrashReporter } from './crashReporter';
import type { Reminders } from './reminders';
import type { KeyValueStorage } from './storage/keyValueStorage';
import type { TokenStorage } from './tokenStorage';

/** What the store needs. Nothing behind these interfaces has to be React Native, so it also runs in Node. */
export interface StoreServices {
  api: Api;
  audioCache: AudioCache;
  clock: Clock;
  crashReporter: CrashReporter;
  storage: KeyValueStorage;
  tokenStorage: TokenStorage;
}

/** Everything that an entry point constructs and passes to `App`. */
export interface Services extends StoreServices {
  appleSignIn: AppleSignIn;
  audioPlayer: AudioPlayer;
  billing: Billing;
  connectivity: Connectivity;
  reminders: Reminders;
}
