import type { FakeBilling } from '../FakeBilling';

export function BillingControls(_props: { billing: FakeBilling }) {
  return null;
}
