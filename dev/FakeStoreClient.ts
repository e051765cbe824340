import type {
  StoreClient,
  StoreProduct,
  StorePurchaseResult,
  StoreTransaction,
} from '@genba/mobile/services/billing/storeClient';
import type { Clock } from '@genba/mobile/services/clock';
import { addMonths } from 'date-fns/addMonths';
import { randomUUID } from 'expo-crypto';

export const STORE_BEHAVIORS = ['succeed', 'refuse', 'cancel', 'pend', 'unreachable'] as const;
export type StoreBehavior = (typeof STORE_BEHAVIORS)[number];

const PRODUCTS: StoreProduct[] = [
  { productId: 'premium.yearly', displayPrice: '¥5,800', amount: 5800, currencyCode: 'JPY' },
  { productId: 'premium.monthly', displayPrice: '¥780', amount: 780, currencyCode: 'JPY' },
];

interface Purchase {
  id: string;
  productId: string;
  expiresAt: Date;
  isFinished: boolean;
  /** False for a purchase from another device, which only a restore finds. */
  isOnDevice: boolean;
}

/** An in-memory store account. Its receipts are the JSON that the dev server accepts. */
export class FakeStoreClient implements StoreClient {
  behavior: StoreBehavior = 'succeed';
  purchases: Purchase[] = [];
  private pendingProductId: string | null = null;
  private readonly listeners = new Set<(transaction: StoreTransaction) => void>();

  constructor(private readonly clock: Clock) {}

  async getProducts(productIds: string[]): Promise<StoreProduct[]> {
    this.assertReachable();
    return PRODUCTS.filter(({ productId }) => productIds.includes(productId));
  }

  async purchaseProduct(productId: string): Promise<StorePurchaseResult> {
    this.assertReachable();
    if (this.behavior === 'refuse') return { status: 'refused' };
    if (this.behavior === 'cancel') return { status: 'cancelled' };
    if (this.behavior === 'pend') {
      this.pendingProductId = productId;
      return { status: 'pending' };
    }
    return { status: 'purchased', transaction: this.addPurchase(productId) };
  }

  async getTransactions(): Promise<StoreTransaction[]> {
    this.assertReachable();
    return this.purchases
      .filter((purchase) => purchase.isOnDevice && (!purchase.isFinished || this.isActive(purchase)))
      .map((purchase) => this.toTransaction(purchase));
  }

  async syncTransactions(): Promise<boolean> {
    this.assertReachable();
    if (this.behavior === 'cancel') return false;
    for (const purchase of this.purchases) purchase.isOnDevice = true;
    return true;
  }

  async finishTransaction(transactionId: string): Promise<void> {
    const purchase = this.purchases.find(({ id }) => id === transactionId);
    if (purchase) purchase.isFinished = true;
  }

  addListener(_eventName: 'onTransaction', listener: (transaction: StoreTransaction) => void) {
    this.listeners.add(listener);
    return { remove: () => void this.listeners.delete(listener) };
  }

  setBehavior(behavior: StoreBehavior): void {
    this.behavior = behavior;
  }

  /** Completes the pending purchase, if any, as a parent's approval does. */
  approvePendingPurchase(): void {
    if (!this.pendingProductId) return;
    const transaction = this.addPurchase(this.pendingProductId);
    this.pendingProductId = null;
    this.listeners.forEach((listener) => listener(transaction));
  }

  addRestorablePurchase(): void {
    this.addPurchase('premium.yearly', { isFinished: true, isOnDevice: false });
  }

  clearPurchases(): void {
    this.purchases = [];
    this.pendingProductId = null;
  }

  private addPurchase(productId: string, flags = { isFinished: false, isOnDevice: true }): StoreTransaction {
    const expiresAt = addMonths(this.clock.getTime(), productId === 'premium.yearly' ? 12 : 1);
    const purchase = { id: randomUUID(), productId, expiresAt, ...flags };
    this.purchases.push(purchase);
    return this.toTransaction(purchase);
  }

  private toTransaction(purchase: Purchase): StoreTransaction {
    const { id, productId, expiresAt } = purchase;
    const receipt = JSON.stringify({ transactionId: id, productId, expiresAt });
    return { id, productId, receipt, isActive: this.isActive(purchase) };
  }

  private isActive({ expiresAt }: Purchase): boolean {
    return expiresAt.getTime() > this.clock.getTime();
  }

  private assertReachable(): void {
    if (this.behavior === 'unreachable') throw new Error('The fake store is unreachable: behavior=unreachable');
  }
}
