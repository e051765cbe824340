import { screen } from '@testing-library/react-native';
import { openURL } from 'expo-linking';

import { openSettingsScreen, pressControl } from './settingsHelpers';

jest.mock('expo-linking', () => ({ openURL: jest.fn(async () => {}) }));

async function openWithUnsentChange() {
  const app = await openSettingsScreen();
  await app.setOnline(false);
  await pressControl('switch', 'Daily reminder');
  return app;
}

test('the account’s e-mail address is shown', async () => {
  await openSettingsScreen();
  expect(screen.getByText('learner@example.com')).toBeOnTheScreen();
});

test('the sync status counts unsent changes until they are sent', async () => {
  const { setOnline } = await openWithUnsentChange();
  expect(screen.getByText('Offline · 1 change not sent yet')).toBeOnTheScreen();
  await setOnline(true);
  expect(screen.getByText('Up to date as of 12:00')).toBeOnTheScreen();
});

test('a failed manual sync is shown', async () => {
  const { server } = await openSettingsScreen();
  server.isReachable = false;
  await pressControl('button', /Sync now/);
  expect(screen.getByText('Couldn’t sync')).toBeOnTheScreen();
});

test('signing out returns to Welcome and cancels the reminder', async () => {
  const { services } = await openSettingsScreen();
  await pressControl('switch', 'Daily reminder');
  await pressControl('button', 'Sign out');
  await pressControl('button', 'Sign out');
  expect(screen.getByLabelText('Password')).toBeOnTheScreen();
  expect(services.reminders.scheduledReminder).toBeNull();
});

test('the sign-out confirmation mentions unsent changes', async () => {
  await openWithUnsentChange();
  await pressControl('button', 'Sign out');
  expect(screen.getByText(/1 change hasn’t been sent yet/)).toBeOnTheScreen();
});

test('the deletion confirmation says that the subscription continues, and links to it', async () => {
  await openSettingsScreen();
  await pressControl('button', 'Delete account');
  expect(screen.getByText(/subscription continues/)).toBeOnTheScreen();
  await pressControl('link', 'Manage subscription');
  expect(openURL).toHaveBeenCalledWith(expect.stringContaining('/account/subscriptions'));
});

test('cancelling the deletion sends no request', async () => {
  const { server } = await openSettingsScreen();
  await pressControl('button', 'Delete account');
  await pressControl('button', 'Cancel');
  expect(server.requests.map((request) => request.route)).not.toContain('DELETE /account');
});

test('a confirmed deletion returns to Welcome', async () => {
  await openSettingsScreen();
  await pressControl('button', 'Delete account');
  await pressControl('button', 'Delete permanently');
  expect(screen.getByText('Your account has been deleted.')).toBeOnTheScreen();
});

test('an offline deletion fails with a message and erases nothing', async () => {
  const { services } = await openWithUnsentChange();
  const storedKeys = await services.storage.getAllKeys();
  await pressControl('button', 'Delete account');
  await pressControl('button', 'Delete permanently');
  expect(screen.getByText(/Your account was not deleted. Couldn’t connect/)).toBeOnTheScreen();
  expect(await services.storage.getAllKeys()).toEqual(storedKeys);
});
