import type { VerifyReceiptRequest } from '@genba/api-types';

import { type Plan, PLAN_PRODUCTS, type PlanId } from '../../domain/plans';
import type { Api } from '../api/api';
import { getErrorCode } from '../api/apiError';
import type { Billing, BillingResult } from './billing';
import type { StoreClient, StoreTransaction } from './storeClient';

/** Sends a store's transactions to the server, and finishes each only after the server has recorded it. */
export class VerifiedBilling implements Billing {
  /** The transactions that the server has answered for, which keeps foreground checks within its rate limit. */
  private readonly checkedTransactionKeys = new Set<string>();

  constructor(
    private readonly api: Api,
    private readonly storeName: VerifyReceiptRequest['store'],
    private readonly client: StoreClient,
  ) {}

  async getPlans(): Promise<Plan[]> {
    const products = await this.client.getProducts(PLAN_PRODUCTS.map(({ id }) => id));
    const plans = PLAN_PRODUCTS.flatMap((plan) =>
      products
        .filter(({ productId }) => productId === plan.id)
        .map(({ displayPrice, amount, currencyCode }) => ({ ...plan, displayPrice, amount, currencyCode })),
    );
    if (plans.length === 0) throw new Error(`The store has no product of PLAN_PRODUCTS: store=${this.storeName}`);
    return plans;
  }

  purchase(planId: PlanId, accountId: string): Promise<BillingResult> {
    return catchStoreFailure(async () => {
      // Google Play would sell the other plan as a second subscription, and charge for both.
      const activeTransactions = (await this.client.getTransactions()).filter(({ isActive }) => isActive);
      if (activeTransactions.length > 0) return this.verifyTransactions(activeTransactions);

      const result = await this.client.purchaseProduct(planId, accountId);
      return result.status === 'purchased' ? this.verifyTransaction(result.transaction) : { status: result.status };
    });
  }

  restore(): Promise<BillingResult> {
    return catchStoreFailure(async () => {
      if (!(await this.client.syncTransactions())) return { status: 'cancelled' };
      return this.verifyTransactions(await this.client.getTransactions());
    });
  }

  getEntitlement(): Promise<BillingResult> {
    return catchStoreFailure(async () => {
      const transactions = await this.client.getTransactions();
      return this.verifyTransactions(
        transactions.filter((transaction) => !this.checkedTransactionKeys.has(this.getTransactionKey(transaction))),
      );
    });
  }

  subscribe(listener: (result: BillingResult) => void): () => void {
    const subscription = this.client.addListener('onTransaction', (transaction) => {
      void this.verifyTransaction(transaction).then(listener);
    });
    return () => subscription.remove();
  }

  /** Returns a deferral if there is one, so that the caller retries, and otherwise prefers the last success. */
  private async verifyTransactions(transactions: StoreTransaction[]): Promise<BillingResult> {
    let combinedResult: BillingResult = { status: 'noSubscription' };
    for (const transaction of transactions) {
      const result = await this.verifyTransaction(transaction);
      if (result.status === 'verificationDeferred') return result;
      if (result.status === 'verified' || combinedResult.status !== 'verified') combinedResult = result;
    }
    return combinedResult;
  }

  private async verifyTransaction(transaction: StoreTransaction): Promise<BillingResult> {
    const key = this.getTransactionKey(transaction);
    const result = await this.sendReceipt(transaction);
    if (result.status !== 'verificationDeferred') this.checkedTransactionKeys.add(key);
    // The server also records a transaction that belongs to another account.
    if (result.status === 'verified' || result.status === 'otherAccount') {
      await this.client.finishTransaction(transaction.id).catch(() => this.checkedTransactionKeys.delete(key));
    }
    return result;
  }

  private async sendReceipt({ productId, receipt }: StoreTransaction): Promise<BillingResult> {
    try {
      const { premiumUntil } = await this.api.verifyReceipt({ store: this.storeName, productId, receipt });
      return { status: 'verified', premiumUntil };
    } catch (error) {
      const code = getErrorCode(error);
      if (code === 'subscription_in_use') return { status: 'otherAccount' };
      return { status: code === 'invalid_receipt' ? 'invalidReceipt' : 'verificationDeferred' };
    }
  }

  /** The key includes the session token, so every sign-in checks the transaction again. */
  private getTransactionKey({ id }: StoreTransaction): string {
    return `${this.api.getToken()}/${id}`;
  }
}

function catchStoreFailure(operation: () => Promise<BillingResult>): Promise<BillingResult> {
  return operation().catch(() => ({ status: 'storeUnreachable' }));
}
