export type PlanPeriod = 'year' | 'month';

/** The subscription products of both stores, in display order. */
export const PLAN_PRODUCTS = [
  { id: 'premium.yearly', period: 'year' },
  { id: 'premium.monthly', period: 'month' },
] as const satisfies { id: string; period: PlanPeriod }[];

export type PlanId = (typeof PLAN_PRODUCTS)[number]['id'];

export interface Price {
  /** The store's own formatting of `amount`, such as `¥5,800`. */
  displayPrice: string;
  /** In the currency's major unit. */
  amount: number;
  /** An ISO 4217 code. */
  currencyCode: string;
}

export interface Plan extends Price {
  id: PlanId;
  period: PlanPeriod;
}

const MONTH_COUNTS: Record<PlanPeriod, number> = { year: 12, month: 1 };

export function getMonthlyAmount({ amount, period }: Plan): number {
  return amount / MONTH_COUNTS[period];
}

/** How much less `plan` costs per month than the dearest of `plans`. It rounds down, so it never overstates. */
export function getSavingPercent(plan: Plan, plans: readonly Plan[]): number {
  const highestAmount = Math.max(...plans.map(getMonthlyAmount));
  return Math.floor((100 * (highestAmount - getMonthlyAmount(plan))) / highestAmount);
}
