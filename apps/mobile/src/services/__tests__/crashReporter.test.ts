import { recordError } from '@react-native-firebase/crashlytics';

import { createCrashlyticsReporter } from '../crashReporter';

jest.mock('@react-native-firebase/crashlytics', () => ({ getCrashlytics: () => 'instance', recordError: jest.fn() }));

test('an error reaches Crashlytics', () => {
  const error = new Error('Sync failed');
  createCrashlyticsReporter().recordError(error);
  expect(recordError).toHaveBeenLastCalledWith('instance', error);
});

test('a thrown value that is not an error is sent without its content', () => {
  createCrashlyticsReporter().recordError('a private note');
  expect(recordError).toHaveBeenLastCalledWith('instance', new Error('Thrown value is not an Error: type=string'));
});
