import { hotels } from '@genba/dev/fixtureApi/FixtureServer';
import { createServer } from '@genba/dev/testing/createDevice';
import { advanceTimers, renderApp } from '@genba/dev/testing/renderApp';
import { addReceiptRoute } from '@genba/dev/testing/serverRoutes';
import { fireEvent, screen } from '@testing-library/react-native';

const PREMIUM_UNTIL = '2028-01-10T03:00:00.000Z';

async function expectPaidUnitToOpen() {
  await advanceTimers(10);
  fireEvent.press(screen.getByText(hotels.units.find((unit) => !unit.isFree).title));
  expect(screen.getByRole('button', { name: 'Study this unit' })).toBeOnTheScreen();
}

test.each([
  ['launch', (app) => app.relaunchApp()],
  ['foreground', (app) => app.setAppState('background').then(() => app.setAppState('active'))],
  ['reconnect', (app) => app.setOnline(false).then(() => app.setOnline(true))],
  ['a clock tick', (app) => app.advanceClock(60_000)],
])('an unfinished transaction is verified and finished on %s', async (_name, triggerRefresh) => {
  const app = await renderApp({ server: addReceiptRoute(createServer()) });
  const { store } = app.services.billing;
  await store.purchaseProduct('premium.yearly');
  await triggerRefresh(app);
  await expectPaidUnitToOpen();
  expect(store.purchases).toMatchObject([{ isFinished: true }]);
});

test('a subscription from another device stays when this device’s store has none', async () => {
  await renderApp({ server: createServer({ premiumUntil: PREMIUM_UNTIL }) });
  await expectPaidUnitToOpen();
});

test('the last known premiumUntil stays when the store is unreachable', async () => {
  await renderApp({
    server: createServer({ premiumUntil: PREMIUM_UNTIL }),
    configureServices: ({ billing }) => billing.store.setBehavior('unreachable'),
  });
  await expectPaidUnitToOpen();
});

test('the last known premiumUntil stays when the server is unreachable', async () => {
  const app = await renderApp({ server: createServer({ premiumUntil: PREMIUM_UNTIL }) });
  await app.services.billing.store.purchaseProduct('premium.yearly');
  app.server.isReachable = false;
  await app.advanceClock(60_000);
  await expectPaidUnitToOpen();
});
