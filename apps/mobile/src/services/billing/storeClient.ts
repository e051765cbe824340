import type { Price } from '../../domain/plans';

export interface StoreProduct extends Price {
  productId: string;
}

export interface StoreTransaction {
  id: string;
  productId: string;
  /** Apple's signed transaction or Google's purchase token. */
  receipt: string;
  /** Whether the store counts it as a current subscription. */
  isActive: boolean;
}

export type StorePurchaseResult =
  { status: 'purchased'; transaction: StoreTransaction } | { status: 'pending' | 'cancelled' | 'refused' };

/** The contract of the native module in modules/store-billing. A method rejects when the store is unreachable. */
export interface StoreClient {
  /** Omits ids that the store does not sell. */
  getProducts(productIds: string[]): Promise<StoreProduct[]>;
  purchaseProduct(productId: string, accountId: string): Promise<StorePurchaseResult>;
  /** Returns the paid transactions that are current or unfinished. */
  getTransactions(): Promise<StoreTransaction[]>;
  /** Refreshes the device's transactions from the store. Resolves to false when the user cancels its sign-in. */
  syncTransactions(): Promise<boolean>;
  finishTransaction(transactionId: string): Promise<void>;
  /** Reports approvals, renewals, refunds and purchases made outside the app. */
  addListener(eventName: 'onTransaction', listener: (transaction: StoreTransaction) => void): { remove(): void };
}
