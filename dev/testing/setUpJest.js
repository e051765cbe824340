import { afterEach, beforeEach } from '@jest/globals';

jest.mock('react-native-worklets', () => require('react-native-worklets/lib/module/mock'));
jest.mock('react-native-safe-area-context', () => require('react-native-safe-area-context/jest/mock').default);
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () => require('@react-native-community/netinfo/jest/netinfo-mock'));
jest.mock('expo-crypto', () => ({
  ...jest.requireActual('expo-crypto'),
  randomUUID: require('node:crypto').randomUUID,
}));
jest.mock('expo-font', () => ({ useFonts: () => [true, null] }));
jest.mock('expo-localization', () => ({
  useLocales: () => [{ languageCode: 'en' }],
  getCalendars: () => [{ timeZone: 'Asia/Tokyo' }],
}));
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 2000 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 2000 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 70 }),
}));

/** A socket that never connects, so that no test opens a real one. */
globalThis.WebSocket = class {
  send() {}
  close() {}
  addEventListener() {}
  removeEventListener() {}
};

require('fast-check').configureGlobal({ seed: 20270110, numRuns: 200 });

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

// The native renderer gives the views of a hidden Activity `display: none`, and the test renderer does not.
jest.mock('react', () => {
  const React = jest.requireActual('react');
  function Activity({ mode, children }) {
    const style = { display: mode === 'hidden' ? 'none' : 'contents' };
    return React.createElement('View', { style }, React.createElement(React.Activity, { mode }, children));
  }
  return { ...React, Activity };
});
