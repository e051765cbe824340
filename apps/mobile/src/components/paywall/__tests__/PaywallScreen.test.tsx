import industriesFixture from '@genba/dev/fixtureApi/fixtures/industries.json';
import { hotels } from '@genba/dev/fixtureApi/FixtureServer';
import { pressButtonAndSettle } from '@genba/dev/testing/controls';
import { createServer } from '@genba/dev/testing/createDevice';
import { advanceTimers, renderApp } from '@genba/dev/testing/renderApp';
import { addReceiptRoute, failRoute } from '@genba/dev/testing/serverRoutes';
import { fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

const VERIFY_ROUTE = 'POST /entitlements/verify';
const paidUnit = hotels.units.find((unit) => !unit.isFree);
const paidWord = hotels.words.find((word) => word.unitId === paidUnit.id);

async function openPaywall(configureStore = (_store) => {}) {
  const app = await renderApp({ server: addReceiptRoute(createServer()) });
  const { store } = app.services.billing;
  configureStore(store);
  fireEvent.press(screen.getByText(paidUnit.title));
  await advanceTimers(10);
  return { ...app, store };
}

async function expectPaidUnitOpen() {
  await advanceTimers(10);
  expect(screen.getByText(paidWord.meaningsJa[0], { exact: false })).toBeOnTheScreen();
  expect(screen.queryByText('Welcome to Premium', { includeHiddenElements: true })).toBeNull();
}

test('the yearly plan is preselected, with its price and its saving', async () => {
  await openPaywall();
  expect(screen.getByRole('radio', { checked: true })).toHaveTextContent(/Yearly.*Save 38%.*¥483 a month.*¥5,800/);
});

test('the renewal terms are those of the selected plan', async () => {
  await openPaywall();
  fireEvent.press(screen.getByRole('radio', { name: /Monthly/ }));
  expect(screen.getByText('¥780 a month. Renews automatically until you cancel.')).toBeOnTheScreen();
});

test('it counts the words of the whole catalogue', async () => {
  await openPaywall();
  const leafIndustries = industriesFixture.industries.filter(
    ({ id }) => !industriesFixture.industries.some(({ parentId }) => parentId === id),
  );
  const wordCount = leafIndustries.reduce((total, industry) => total + industry.wordCount, 0);
  expect(screen.getByText(`All ${wordCount.toLocaleString('en')} words`, { exact: false })).toBeOnTheScreen();
});

test.each(['Terms of Use', 'Privacy Policy', 'Commercial Disclosure', 'Manage or cancel subscription'])(
  'it links to %s even when the store is unreachable',
  async (name) => {
    await openPaywall((store) => store.setBehavior('unreachable'));
    expect(screen.getByRole('link', { name })).toBeOnTheScreen();
  },
);

test('it never names the other platform’s store', async () => {
  await openPaywall();
  expect(screen.queryAllByText(Platform.OS === 'ios' ? /Google Play/ : /App Store/)).toEqual([]);
});

test('Subscribe is disabled while the plans load', async () => {
  await openPaywall((store) => jest.spyOn(store, 'getProducts').mockReturnValue(new Promise(() => {})));
  expect(screen.getByRole('button', { name: 'Subscribe' })).toBeDisabled();
});

test('Retry loads the plans once the store is reachable', async () => {
  const { store } = await openPaywall((fakeStore) => fakeStore.setBehavior('unreachable'));
  store.setBehavior('succeed');
  await pressButtonAndSettle('Retry');
  expect(screen.getByText('¥5,800')).toBeOnTheScreen();
});

test('buying the selected plan continues to the unit that was tapped', async () => {
  const { store } = await openPaywall();
  fireEvent.press(screen.getByRole('radio', { name: /Monthly/ }));
  await pressButtonAndSettle('Subscribe');
  await expectPaidUnitOpen();
  expect(store.purchases).toMatchObject([{ productId: 'premium.monthly', isFinished: true }]);
});

test('a double tap buys once', async () => {
  const { store } = await openPaywall();
  fireEvent.press(screen.getByRole('button', { name: 'Subscribe' }));
  await pressButtonAndSettle('Subscribe');
  expect(store.purchases).toHaveLength(1);
});

test.each([
  ['cancel', /Purchase cancelled/],
  ['refuse', /didn’t go through/],
  ['pend', /waiting for approval/],
  ['unreachable', /Couldn’t reach/],
])('it stays open with a message when the store’s behaviour is %s', async (behavior, expectedMessage) => {
  const { store } = await openPaywall();
  store.setBehavior(behavior);
  await pressButtonAndSettle('Subscribe');
  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Subscribe' })).toBeEnabled();
});

test('the approval of a pending purchase continues to the unit', async () => {
  const { store } = await openPaywall((fakeStore) => fakeStore.setBehavior('pend'));
  await pressButtonAndSettle('Subscribe');
  store.approvePendingPurchase();
  await advanceTimers(10);
  await expectPaidUnitOpen();
});

test('a purchase that did not reach the server completes on a second tap without a second charge', async () => {
  const { server, store } = await openPaywall();
  server.isReachable = false;
  await pressButtonAndSettle('Subscribe');
  expect(screen.getByText(/won’t be charged twice/)).toBeOnTheScreen();
  server.isReachable = true;
  await pressButtonAndSettle('Subscribe');
  await expectPaidUnitOpen();
  expect(store.purchases).toHaveLength(1);
});

test('it waits for the paid content instead of continuing to a locked unit', async () => {
  const { server } = await openPaywall();
  const restoreContentRoute = failRoute(server, 'GET /content');
  await pressButtonAndSettle('Subscribe');
  expect(screen.getByText(/Your subscription is active, but/)).toBeOnTheScreen();
  restoreContentRoute();
  await pressButtonAndSettle('Retry');
  await expectPaidUnitOpen();
});

test('Restore finds a purchase from another device', async () => {
  await openPaywall((store) => store.addRestorablePurchase());
  await pressButtonAndSettle('Restore');
  await expectPaidUnitOpen();
});

test('Restore says when there is nothing to restore', async () => {
  await openPaywall();
  await pressButtonAndSettle('Restore');
  expect(screen.getByText(/No active subscription was found/)).toBeOnTheScreen();
});

test('Restore says when the subscription belongs to another account', async () => {
  const { server } = await openPaywall((store) => store.addRestorablePurchase());
  failRoute(server, VERIFY_ROUTE, 409, 'subscription_in_use');
  await pressButtonAndSettle('Restore');
  expect(screen.getByText(/belongs to another Genba English account/)).toBeOnTheScreen();
});

test('a restore that the store cancels while offline is shown as a connection failure', async () => {
  const app = await openPaywall((store) => store.setBehavior('cancel'));
  await app.setOnline(false);
  await pressButtonAndSettle('Restore');
  expect(screen.getByText(/Couldn’t reach/)).toBeOnTheScreen();
});

test('Close returns to the previous screen', async () => {
  await openPaywall();
  await pressButtonAndSettle('Close');
  expect(screen.queryByText('Genba English Premium')).toBeNull();
  expect(screen.getByText(paidUnit.title)).toBeOnTheScreen();
});
