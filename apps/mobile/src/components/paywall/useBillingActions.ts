import { useRef, useState } from 'react';

import type { PlanId } from '../../domain/plans';
import { useServices } from '../../hooks/useServices';
import { useAppDispatch } from '../../hooks/useStore';
import type { BillingResult } from '../../services/billing/billing';
import { type EntitlementOutcome, updateEntitlement } from '../../stores/entitlementThunks';

type BillingAction = 'purchase' | 'restore';

/** Runs one purchase or restore at a time, and keeps the outcome of the last. */
export function useBillingActions() {
  const { billing } = useServices();
  const dispatch = useAppDispatch();
  const [activeAction, setActiveAction] = useState<BillingAction | null>(null);
  const [outcome, setOutcome] = useState<EntitlementOutcome | null>(null);
  // A second tap can arrive before the render that disables the buttons.
  const isRunning = useRef(false);

  async function runAction(action: BillingAction, requestResult: (accountId: string) => Promise<BillingResult>) {
    if (isRunning.current) return;
    isRunning.current = true;
    setActiveAction(action);
    setOutcome(null);
    const nextOutcome = await dispatch(updateEntitlement(requestResult));
    // Closing the store's sign-in prompt needs no message.
    setOutcome(action === 'restore' && nextOutcome === 'cancelled' ? null : nextOutcome);
    setActiveAction(null);
    isRunning.current = false;
  }

  return {
    activeAction,
    outcome,
    purchasePlan: (planId: PlanId) => void runAction('purchase', (accountId) => billing.purchase(planId, accountId)),
    restorePurchases: () => void runAction('restore', () => billing.restore()),
  };
}
