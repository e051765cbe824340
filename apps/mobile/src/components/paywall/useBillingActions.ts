import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef, useState } from 'react';

import type { PlanId } from '../../domain/plans';
import { useServices } from '../../hooks/useServices';
import { useAppDispatch, useAppStore } from '../../hooks/useStore';
import type { BillingResult } from '../../services/billing/billing';
import { selectIsOnline } from '../../stores/deviceSlice';
import { type EntitlementOutcome, updateEntitlement } from '../../stores/entitlementThunks';

type BillingAction = 'purchase' | 'restore';

/** Runs one purchase or restore at a time, and keeps the outcome of the last. */
export function useBillingActions() {
  const { billing } = useServices();
  const dispatch = useAppDispatch();
  const store = useAppStore();
  const [activeAction, setActiveAction] = useState<BillingAction | null>(null);
  const [outcome, setOutcome] = useState<EntitlementOutcome | null>(null);
  // A second tap can arrive before the render that disables the buttons.
  const isRunning = useRef(false);

  // An outcome can be out of date after a visit to another screen, such as the Paywall.
  useFocusEffect(useCallback(() => () => setOutcome(null), []));

  async function runAction(action: BillingAction, requestResult: (accountId: string) => Promise<BillingResult>) {
    if (isRunning.current) return;
    isRunning.current = true;
    setActiveAction(action);
    setOutcome(null);
    const nextOutcome = await dispatch(updateEntitlement(requestResult));
    if (action === 'restore' && nextOutcome === 'cancelled') {
      // Closing the store's sign-in prompt needs no message, but StoreKit also reports being offline this way.
      setOutcome(selectIsOnline(store.getState()) ? null : 'storeUnreachable');
    } else {
      setOutcome(nextOutcome);
    }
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
