import { pressButton, pressControl } from '@genba/dev/testing/controls';
import { createServer } from '@genba/dev/testing/createDevice';
import { screen } from '@testing-library/react-native';
import { openSettings } from 'expo-linking';

import { openSettingsScreen } from './settingsHelpers';

jest.mock('expo-linking', () => ({ openSettings: jest.fn(async () => {}) }));

const DENIED_NOTICE = 'Notifications are off in system settings';

function openWithReminder(permission) {
  return openSettingsScreen({
    server: createServer({ settings: { reminderEnabled: true } }),
    configureServices: ({ reminders }) => reminders.setPermission(permission),
  });
}

test('turning the reminder on asks for permission and schedules it', async () => {
  const { services } = await openSettingsScreen();
  await pressControl('switch', 'Daily reminder');
  expect(services.reminders.permission).toBe('granted');
  expect(services.reminders.scheduledReminder.time).toBe('20:00');
});

test('turning the reminder off cancels it', async () => {
  const { services } = await openWithReminder('granted');
  await pressControl('switch', 'Daily reminder');
  expect(services.reminders.scheduledReminder).toBeNull();
});

describe('a time chosen to the minute', () => {
  async function chooseTime() {
    const app = await openWithReminder('granted');
    await pressButton('Time: 20:00');
    await pressControl('radio', 'Hour: 7');
    await pressControl('radio', 'Minute: 45');
    await pressButton('One minute earlier');
    await pressButton('Save');
    return app;
  }

  test('is scheduled', async () => {
    const { services } = await chooseTime();
    expect(services.reminders.scheduledReminder.time).toBe('07:44');
  });

  test('is synced', async () => {
    const { server } = await chooseTime();
    expect(server.settings.reminderTime).toBe('07:44');
  });
});

test('closing the picker keeps the time', async () => {
  await openWithReminder('granted');
  await pressButton('Time: 20:00');
  await pressControl('radio', 'Hour: 7');
  await pressButton('Close');
  expect(screen.getByRole('button', { name: 'Time: 20:00' })).toBeOnTheScreen();
});

test('refusing the prompt shows the notice', async () => {
  await openSettingsScreen({ configureServices: ({ reminders }) => (reminders.promptResult = 'denied') });
  await pressControl('switch', 'Daily reminder');
  expect(screen.getByText(DENIED_NOTICE)).toBeOnTheScreen();
});

test('the notice links to system settings', async () => {
  await openWithReminder('denied');
  await pressControl('link', 'Open system settings');
  expect(openSettings).toHaveBeenCalled();
});

test('the notice disappears on return from system settings', async () => {
  const { services, setAppState } = await openWithReminder('denied');
  await setAppState('background');
  services.reminders.setPermission('granted');
  await setAppState('active');
  expect(screen.queryByText(DENIED_NOTICE)).toBeNull();
});

test('a reminder from another device is scheduled once notifications are allowed', async () => {
  const { services } = await openWithReminder('undetermined');
  await pressButton('Allow notifications');
  expect(services.reminders.scheduledReminder.time).toBe('20:00');
});
