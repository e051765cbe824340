import { pressButtonAndSettle } from '@genba/dev/testing/controls';
import { createServer } from '@genba/dev/testing/createDevice';
import { renderApp } from '@genba/dev/testing/renderApp';
import { addReceiptRoute } from '@genba/dev/testing/serverRoutes';
import { fireEvent, screen } from '@testing-library/react-native';
import { openURL } from 'expo-linking';
import { Platform } from 'react-native';

jest.mock('expo-linking', () => ({ openURL: jest.fn(async () => {}) }));
// The section replaces the tabs, inside the app's real providers and navigator.
jest.mock('../../../core/navigation/MainTabs', () => ({
  MainTabs: jest.requireActual('../SubscriptionSection').SubscriptionSection,
}));

function renderSection(premiumUntil = null) {
  return renderApp({ server: addReceiptRoute(createServer({ premiumUntil })) });
}

test('a subscriber sees the expiry date and no upgrade', async () => {
  await renderSection('2028-01-10T12:00:00.000Z');
  expect(screen.getByText('Active until 10 January 2028')).toBeOnTheScreen();
  expect(screen.queryByText('Upgrade to Premium')).toBeNull();
});

test('a lapsed subscriber sees when premium ended, and can upgrade', async () => {
  await renderSection('2026-12-10T12:00:00.000Z');
  expect(screen.getByText('Premium ended on 10 December 2026')).toBeOnTheScreen();
  expect(screen.getByText('Upgrade to Premium')).toBeOnTheScreen();
});

test('the manage link opens this platform’s store', async () => {
  await renderSection('2028-01-10T12:00:00.000Z');
  fireEvent.press(screen.getByRole('link', { name: 'Manage or cancel subscription' }));
  const expectedHost = { ios: 'apps.apple.com', android: 'play.google.com' }[Platform.OS];
  expect(openURL).toHaveBeenCalledWith(expect.stringContaining(expectedHost));
});

test('an upgrade returns to the section, without the outcome of an earlier restore', async () => {
  await renderSection();
  await pressButtonAndSettle('Restore Purchases');
  expect(screen.getByText(/No active subscription/)).toBeOnTheScreen();
  await pressButtonAndSettle('Upgrade to Premium');
  await pressButtonAndSettle('Subscribe');
  expect(screen.getByText(/^Active until/)).toBeOnTheScreen();
  expect(screen.queryByText(/No active subscription/)).toBeNull();
});

test('Restore Purchases confirms a restored subscription', async () => {
  const { services } = await renderSection();
  services.billing.store.addRestorablePurchase();
  await pressButtonAndSettle('Restore Purchases');
  expect(screen.getByText('Your purchase has been restored.')).toBeOnTheScreen();
  expect(screen.getByText(/^Active until/)).toBeOnTheScreen();
});

test('cancelling the store’s sign-in prompt shows no message', async () => {
  const { services } = await renderSection();
  services.billing.store.setBehavior('cancel');
  await pressButtonAndSettle('Restore Purchases');
  expect(screen.queryByText(/cancelled|Couldn’t reach|No active subscription/)).toBeNull();
});
