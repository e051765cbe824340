import { FixtureError, FixtureServer } from '@genba/dev/fixtureApi/FixtureServer';
import { failRoute } from '@genba/dev/testing/serverRoutes';
import { requireNativeModule } from 'expo';
import { Platform } from 'react-native';

import { createApi } from '../../api/api';
import { createStoreBilling } from '../storeBilling';

jest.mock('expo', () => ({ requireNativeModule: jest.fn() }));

const VERIFY_ROUTE = 'POST /entitlements/verify';
const PREMIUM_UNTIL = '2028-01-10T03:00:00.000Z';
const VERIFIED = { status: 'verified', premiumUntil: PREMIUM_UNTIL };
const TRANSACTION = { id: '1001', productId: 'premium.yearly', receipt: 'signed-1001', isActive: true };
const EXPIRED_TRANSACTION = { id: '1000', productId: 'premium.yearly', receipt: 'signed-1000', isActive: false };

function createBilling({ transactions = [], products = [] } = {}) {
  const nativeModule = {
    getProducts: jest.fn(async () => products),
    purchaseProduct: jest.fn(async () => ({ status: 'purchased', transaction: TRANSACTION })),
    getTransactions: jest.fn(async () => transactions),
    syncTransactions: jest.fn(async () => true),
    finishTransaction: jest.fn(async () => {}),
    addListener: jest.fn(() => ({ remove: jest.fn() })),
  };
  requireNativeModule.mockImplementation((name) => ({ StoreBilling: nativeModule })[name]);
  const server = new FixtureServer();
  server.handlers[VERIFY_ROUTE] = () => ({ premiumUntil: PREMIUM_UNTIL });
  const api = createApi('http://localhost', server.adapter);
  api.setSession({ token: 'first-session', onUnauthorized: jest.fn() });
  return { api, server, nativeModule, billing: createStoreBilling(api) };
}

describe('getPlans', () => {
  const price = { displayPrice: '$4.99', amount: 4.99, currencyCode: 'USD' };

  test('returns the store’s prices, yearly first', async () => {
    const products = ['premium.monthly', 'premium.yearly'].map((productId) => ({ productId, ...price }));
    expect(await createBilling({ products }).billing.getPlans()).toEqual([
      { id: 'premium.yearly', period: 'year', ...price },
      { id: 'premium.monthly', period: 'month', ...price },
    ]);
  });

  test('rejects when the store returns no product', async () => {
    await expect(createBilling().billing.getPlans()).rejects.toThrow('no product');
  });
});

describe('purchase', () => {
  test('gives the store the account id', async () => {
    const { billing, nativeModule } = createBilling();
    await billing.purchase('premium.yearly', 'account-id');
    expect(nativeModule.purchaseProduct).toHaveBeenCalledWith('premium.yearly', 'account-id');
  });

  test('has the server verify the receipt', async () => {
    const { billing, server } = createBilling();
    expect(await billing.purchase('premium.yearly', 'account-id')).toEqual(VERIFIED);
    const store = { ios: 'apple', android: 'google' }[Platform.OS];
    expect(server.requests[0].body).toEqual({ store, productId: 'premium.yearly', receipt: 'signed-1001' });
  });

  test('finishes the transaction only after the server has answered', async () => {
    const { billing, nativeModule, server } = createBilling();
    let sendResponse;
    server.handlers[VERIFY_ROUTE] = () => new Promise((resolve) => (sendResponse = resolve));
    const purchase = billing.purchase('premium.yearly', 'account-id');
    await jest.advanceTimersByTimeAsync(0);
    expect(nativeModule.finishTransaction).not.toHaveBeenCalled();
    sendResponse({ premiumUntil: PREMIUM_UNTIL });
    await purchase;
    expect(nativeModule.finishTransaction).toHaveBeenCalledWith('1001');
  });

  test.each(['pending', 'cancelled', 'refused'])('sends no request when the store answers %s', async (status) => {
    const { billing, nativeModule, server } = createBilling();
    nativeModule.purchaseProduct.mockResolvedValue({ status });
    expect(await billing.purchase('premium.yearly', 'account-id')).toEqual({ status });
    expect(server.requests).toEqual([]);
  });

  test.each([
    [503, 'store_unavailable', 'verificationDeferred'],
    [429, 'rate_limited', 'verificationDeferred'],
    [400, 'invalid_receipt', 'invalidReceipt'],
  ])('leaves the transaction unfinished after %s %s', async (httpStatus, code, status) => {
    const { billing, nativeModule, server } = createBilling();
    failRoute(server, VERIFY_ROUTE, httpStatus, code);
    expect(await billing.purchase('premium.yearly', 'account-id')).toEqual({ status });
    expect(nativeModule.finishTransaction).not.toHaveBeenCalled();
  });

  test('finishes a transaction that the server recorded for another account', async () => {
    const { billing, nativeModule, server } = createBilling();
    failRoute(server, VERIFY_ROUTE, 409, 'subscription_in_use');
    expect(await billing.purchase('premium.yearly', 'account-id')).toEqual({ status: 'otherAccount' });
    expect(nativeModule.finishTransaction).toHaveBeenCalledWith('1001');
  });

  test('verifies an active subscription instead of buying a second one', async () => {
    const { billing, nativeModule } = createBilling({ transactions: [TRANSACTION] });
    expect(await billing.purchase('premium.monthly', 'account-id')).toEqual(VERIFIED);
    expect(nativeModule.purchaseProduct).not.toHaveBeenCalled();
  });

  test('is not blocked by an expired, unfinished transaction', async () => {
    const { billing, nativeModule } = createBilling({ transactions: [EXPIRED_TRANSACTION] });
    await billing.purchase('premium.yearly', 'account-id');
    expect(nativeModule.purchaseProduct).toHaveBeenCalled();
  });

  test('reports a native rejection as an unreachable store', async () => {
    const { billing, nativeModule } = createBilling();
    nativeModule.purchaseProduct.mockRejectedValue(new Error('responseCode=12'));
    expect(await billing.purchase('premium.yearly', 'account-id')).toEqual({ status: 'storeUnreachable' });
  });
});

describe('getEntitlement', () => {
  test('finishes every unfinished transaction', async () => {
    const { billing, nativeModule } = createBilling({ transactions: [TRANSACTION, EXPIRED_TRANSACTION] });
    expect(await billing.getEntitlement()).toEqual(VERIFIED);
    expect(nativeModule.finishTransaction.mock.calls).toEqual([['1001'], ['1000']]);
  });

  test('does not show the store’s sign-in prompt', async () => {
    const { billing, nativeModule } = createBilling({ transactions: [TRANSACTION] });
    await billing.getEntitlement();
    expect(nativeModule.syncTransactions).not.toHaveBeenCalled();
  });

  test('keeps a success when a later receipt is invalid', async () => {
    const { billing, server } = createBilling({ transactions: [TRANSACTION, EXPIRED_TRANSACTION] });
    server.handlers[VERIFY_ROUTE] = ({ body }) => {
      if (body.receipt === EXPIRED_TRANSACTION.receipt) throw new FixtureError(400, 'invalid_receipt');
      return { premiumUntil: PREMIUM_UNTIL };
    };
    expect(await billing.getEntitlement()).toEqual(VERIFIED);
  });

  test('sends a transaction once per session', async () => {
    const { api, billing, server } = createBilling({ transactions: [TRANSACTION] });
    await billing.getEntitlement();
    await billing.getEntitlement();
    expect(server.requests).toHaveLength(1);
    api.setSession({ token: 'second-session', onUnauthorized: jest.fn() });
    await billing.getEntitlement();
    expect(server.requests).toHaveLength(2);
  });

  test('retries a transaction that did not reach the server', async () => {
    const { billing, server } = createBilling({ transactions: [TRANSACTION] });
    server.isReachable = false;
    expect(await billing.getEntitlement()).toEqual({ status: 'verificationDeferred' });
    server.isReachable = true;
    expect(await billing.getEntitlement()).toEqual(VERIFIED);
  });

  test('retries a transaction that the store failed to finish', async () => {
    const { billing, nativeModule } = createBilling({ transactions: [TRANSACTION] });
    nativeModule.finishTransaction.mockRejectedValueOnce(new Error('finish failed'));
    expect(await billing.getEntitlement()).toEqual(VERIFIED);
    await billing.getEntitlement();
    expect(nativeModule.finishTransaction).toHaveBeenCalledTimes(2);
  });
});

describe('restore', () => {
  test('verifies a transaction that was already checked', async () => {
    const { billing } = createBilling({ transactions: [TRANSACTION] });
    await billing.getEntitlement();
    expect(await billing.restore()).toEqual(VERIFIED);
  });

  test('reports a cancelled sign-in prompt', async () => {
    const { billing, nativeModule } = createBilling({ transactions: [TRANSACTION] });
    nativeModule.syncTransactions.mockResolvedValue(false);
    expect(await billing.restore()).toEqual({ status: 'cancelled' });
  });
});

test('an update to a checked transaction, such as a refund, goes to the server', async () => {
  const { billing, nativeModule, server } = createBilling({ transactions: [TRANSACTION] });
  const listener = jest.fn();
  billing.subscribe(listener);
  await billing.getEntitlement();
  server.handlers[VERIFY_ROUTE] = () => ({ premiumUntil: null });
  const [, emitTransaction] = nativeModule.addListener.mock.calls[0];
  emitTransaction({ ...TRANSACTION, isActive: false });
  await jest.advanceTimersByTimeAsync(0);
  expect(listener).toHaveBeenCalledWith({ status: 'verified', premiumUntil: null });
});
