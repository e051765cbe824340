import { pressButton, pressControl } from '@genba/dev/testing/controls';
import { advanceTimers } from '@genba/dev/testing/renderApp';
import { fireEvent, screen } from '@testing-library/react-native';
import { openURL } from 'expo-linking';

import { openSettingsScreen } from './settingsHelpers';

jest.mock('expo-linking', () => ({ openURL: jest.fn(async () => {}) }));

async function openWithUnsentChange() {
  const app = await openSettingsScreen();
  await app.setOnline(false);
  await pressControl('switch', 'Daily reminder');
  return app;
}

async function signOutWithConfirmation() {
  await pressButton('Sign out');
  // The confirmation's button has the same name as the row, and follows it.
  fireEvent.press(screen.getAllByRole('button', { name: 'Sign out' }).at(-1));
  await advanceTimers(0);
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
  await pressButton(/Sync now/);
  expect(screen.getByText('Couldn’t sync')).toBeOnTheScreen();
});

test('signing out returns to Welcome', async () => {
  await openSettingsScreen();
  await signOutWithConfirmation();
  expect(screen.getByLabelText('Password')).toBeOnTheScreen();
});

test('signing out cancels the reminder', async () => {
  const { services } = await openSettingsScreen();
  await pressControl('switch', 'Daily reminder');
  await signOutWithConfirmation();
  expect(services.reminders.scheduledReminder).toBeNull();
});

test('the sign-out confirmation mentions unsent changes', async () => {
  await openWithUnsentChange();
  await pressButton('Sign out');
  expect(screen.getByText(/1 change hasn’t been sent yet/)).toBeOnTheScreen();
});

test('the deletion confirmation says that the subscription continues', async () => {
  await openSettingsScreen();
  await pressButton('Delete account');
  expect(screen.getByText(/subscription continues/)).toBeOnTheScreen();
});

test('the deletion confirmation links to the store’s subscriptions', async () => {
  await openSettingsScreen();
  await pressButton('Delete account');
  await pressControl('link', 'Manage subscription');
  expect(openURL).toHaveBeenCalledWith(expect.stringContaining('/account/subscriptions'));
});

test('cancelling the deletion sends no request', async () => {
  const { server } = await openSettingsScreen();
  await pressButton('Delete account');
  await pressButton('Cancel');
  expect(server.requests.map((request) => request.route)).not.toContain('DELETE /account');
});

test('a confirmed deletion returns to Welcome', async () => {
  await openSettingsScreen();
  await pressButton('Delete account');
  await pressButton('Delete permanently');
  expect(screen.getByText('Your account has been deleted.')).toBeOnTheScreen();
});

test('an offline deletion fails with a message and erases nothing', async () => {
  const { services } = await openWithUnsentChange();
  const storedKeys = await services.storage.getAllKeys();
  await pressButton('Delete account');
  await pressButton('Delete permanently');
  expect(screen.getByText(/Your account was not deleted. Couldn’t connect/)).toBeOnTheScreen();
  expect(await services.storage.getAllKeys()).toEqual(storedKeys);
});
