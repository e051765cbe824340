import { recordError } from '@react-native-firebase/crashlytics';

import { createCrashlyticsReporter } from '../crashReporter';

jest.mock('@react-native-firebase/crashlytics', () => ({ getCrashlytics: () => 'instance', recordError: jest.fn() }));

const enablePromiseRejectionTracker = jest.fn();
globalThis.HermesInternal = { enablePromiseRejectionTracker };

test('an error reaches Crashlytics', () => {
  const error = new Error('Sync failed');
  createCrashlyticsReporter().recordError(error);
  expect(recordError).toHaveBeenLastCalledWith('instance', error);
});

test('a thrown value that is not an error is sent without its content', () => {
  createCrashlyticsReporter().recordError('a private note');
  expect(recordError).toHaveBeenLastCalledWith('instance', new Error('Thrown value is not an Error: type=string'));
});

test('a rejection that Hermes finds unhandled reaches Crashlytics', () => {
  createCrashlyticsReporter();
  const error = new Error('Playback failed');
  enablePromiseRejectionTracker.mock.lastCall[0].onUnhandled(1, error);
  expect(recordError).toHaveBeenLastCalledWith('instance', error);
});
