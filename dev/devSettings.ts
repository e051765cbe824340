import AsyncStorage from '@react-native-async-storage/async-storage';

const STORAGE_KEY = 'dev/settings';

/** What the dev entry point remembers across reloads. Browser tests preset it. */
export interface DevSettings {
  /** Defaults to port 8000 of the machine that serves the bundle. */
  apiUrl?: string;
  clockOffsetMs?: number;
  /** What layouts read as the system font scale. A browser always reports 1. */
  fontScale?: number;
  isPanelHidden?: boolean;
}

export async function readDevSettings(): Promise<DevSettings> {
  return JSON.parse((await AsyncStorage.getItem(STORAGE_KEY)) ?? '{}');
}

export function updateDevSettings(changes: DevSettings): Promise<void> {
  return AsyncStorage.mergeItem(STORAGE_KEY, JSON.stringify(changes));
}
