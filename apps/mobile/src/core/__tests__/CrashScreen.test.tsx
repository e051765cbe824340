import { renderApp } from '@genba/dev/testing/renderApp';
import { fireEvent, screen } from '@testing-library/react-native';

import * as streak from '../../domain/streak';

jest.mock('../../domain/streak', () => ({ countStreakDays: jest.fn() }));

const renderError = new Error('Render failed');

beforeEach(() => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  streak.countStreakDays.mockImplementation(() => {
    throw renderError;
  });
});

test('a render error is reported', async () => {
  const { services } = await renderApp();
  expect(services.crashReporter.recordedErrors).toContain(renderError);
});

test('the crash screen leads back to Home', async () => {
  await renderApp();
  streak.countStreakDays.mockReturnValue(0);
  fireEvent.press(screen.getByRole('button', { name: 'Back to Home' }));
  expect(await screen.findByRole('button', { name: 'Study Hotels' })).toBeOnTheScreen();
});
