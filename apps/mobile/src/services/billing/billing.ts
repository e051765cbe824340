export interface Billing {
  getEntitlement(): Promise<string | null>;
}
