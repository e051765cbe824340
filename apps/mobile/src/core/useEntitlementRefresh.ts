import { useEffect } from 'react';

import { useServices } from '../hooks/useServices';
import { useAppDispatch, useAppSelector } from '../hooks/useStore';
import { updateEntitlement } from '../stores/entitlementThunks';

/**
 * Sends the store's transactions to the server: on launch, foreground and reconnect, when one arrives, and on
 * each clock tick, which retries a deferred verification. A check that finds nothing new sends no request.
 */
export function useEntitlementRefresh(): void {
  const { billing, clock } = useServices();
  const dispatch = useAppDispatch();
  const canVerify = useAppSelector(({ device }) => device.isOnline && device.isForeground);

  useEffect(() => {
    if (!canVerify) return;
    const refreshEntitlement = () => void dispatch(updateEntitlement(() => billing.getEntitlement()));
    refreshEntitlement();
    return clock.subscribe(refreshEntitlement);
  }, [billing, canVerify, clock, dispatch]);

  useEffect(() => {
    let isSubscribed = true;
    const unsubscribe = billing.subscribe((result) => {
      // A verification can end after sign-out, and its result must not reach the next account.
      if (isSubscribed) void dispatch(updateEntitlement(async () => result));
    });
    return () => {
      isSubscribed = false;
      unsubscribe();
    };
  }, [billing, dispatch]);
}
