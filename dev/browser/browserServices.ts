import type { AudioCache } from '@genba/mobile/services/audio/audioCache';
import type { Connectivity } from '@genba/mobile/services/connectivity';
import type { TokenStorage } from '@genba/mobile/services/tokenStorage';

import type { DevSettings } from '../devSettings';
import { emulatePhoneWindow } from './windowMetrics';

const TOKEN_KEY = 'dev/sessionToken';

const tokenStorage: TokenStorage = {
  readToken: async () => localStorage.getItem(TOKEN_KEY),
  writeToken: async (token) => localStorage.setItem(TOKEN_KEY, token),
  deleteToken: async () => localStorage.removeItem(TOKEN_KEY),
};

const connectivity: Connectivity = {
  subscribe(listener) {
    const notifyListener = () => listener(navigator.onLine);
    const controller = new AbortController();
    addEventListener('online', notifyListener, { signal: controller.signal });
    addEventListener('offline', notifyListener, { signal: controller.signal });
    notifyListener();
    return () => controller.abort();
  },
};

/** Holds clips in memory until the page reloads. */
function createAudioCache(): AudioCache {
  const objectUrlsByUrl = new Map<string, string>();
  return {
    hasClip: (url) => objectUrlsByUrl.has(url),
    async loadClip(url) {
      const cachedUrl = objectUrlsByUrl.get(url);
      if (cachedUrl) return cachedUrl;
      const response = await fetch(url);
      if (!response.ok) throw new Error(`Audio download failed: status=${response.status}`);
      const objectUrl = URL.createObjectURL(await response.blob());
      objectUrlsByUrl.set(url, objectUrl);
      return objectUrl;
    },
    clearClips: () => objectUrlsByUrl.clear(),
  };
}

/** expo-audio's web player does not handle the rejection of an interrupted or blocked `play()`. */
function ignorePlaybackRejections(): void {
  addEventListener(
    'unhandledrejection',
    (event) => {
      if (!(event.reason instanceof DOMException) || !event.reason.message.includes('play()')) return;
      event.preventDefault();
      event.stopImmediatePropagation();
    },
    { capture: true },
  );
}

/** Stand-ins for the native modules that a browser lacks. */
export function createBrowserServices(settings: DevSettings) {
  emulatePhoneWindow(settings.fontScale);
  ignorePlaybackRejections();
  return { audioCache: createAudioCache(), connectivity, tokenStorage };
}
