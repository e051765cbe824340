import type { Plan, PlanId } from '../../domain/plans';

export type BillingStatus =
  /** The store waits for a parent's approval or a deferred payment. */
  | 'pending'
  | 'cancelled'
  /** The store declined the payment, or purchases are restricted on the device. */
  | 'refused'
  | 'storeUnreachable'
  /** The store holds no subscription for the device's store account. */
  | 'noSubscription'
  /** The store holds a transaction that the server could not check yet. It stays unfinished. */
  | 'verificationDeferred'
  | 'invalidReceipt'
  /** The subscription unlocks another account. */
  | 'otherAccount';

/** `premiumUntil` is the server's value for the account, and can be null or past after a refund or expiry. */
export type BillingResult = { status: 'verified'; premiumUntil: string | null } | { status: BillingStatus };

/** Only `getPlans` rejects. The other methods report every failure as a status. */
export interface Billing {
  getPlans(): Promise<Plan[]>;
  /** The store attaches `accountId` to the transaction, which tells the server whose renewals these are. */
  purchase(planId: PlanId, accountId: string): Promise<BillingResult>;
  /** It can ask for the store's password, so call it only from a button. */
  restore(): Promise<BillingResult>;
  /** Verifies the store's unfinished and current transactions that the server has not yet seen in this session. */
  getEntitlement(): Promise<BillingResult>;
  /** Verifies transactions that arrive outside `purchase`, and returns the unsubscribe function. */
  subscribe(listener: (result: BillingResult) => void): () => void;
}
