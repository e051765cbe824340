import type { BillingResult, BillingStatus } from '../services/billing/billing';
import { selectAccount } from './accountSlice';
import { readClock } from './deviceThunks';
import { selectIsPremium } from './learnerSelectors';
import { premiumUntilChanged } from './learnerSlice';
import type { AppThunk } from './store';

export type EntitlementOutcome = 'unlocked' | BillingStatus;

/** Stores the `premiumUntil` of a verified result. Every other result keeps the last known value. */
export function updateEntitlement(
  requestResult: (accountId: string) => Promise<BillingResult>,
): AppThunk<Promise<EntitlementOutcome>> {
  return async (dispatch, getState, { crashReporter }) => {
    const account = selectAccount(getState());
    if (!account) return 'cancelled';
    const result = await requestResult(account.id);
    if (selectAccount(getState()) !== account) return 'cancelled';

    if (result.status === 'invalidReceipt') crashReporter.recordError(new Error('The server refused a store receipt'));
    if (result.status !== 'verified') return result.status;
    dispatch(readClock());
    dispatch(premiumUntilChanged(result.premiumUntil));
    return selectIsPremium(getState()) ? 'unlocked' : 'noSubscription';
  };
}
