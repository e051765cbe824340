import { StackActions } from '@react-navigation/native';

import type { StackScreenProps } from '../../core/navigation/routes';
import { useAppSelector } from '../../hooks/useStore';
import { selectIsPremium } from '../../stores/learnerSelectors';
import { Screen } from '../ui';
import { PremiumOffer } from './PremiumOffer';
import { UnlockProgress } from './UnlockProgress';

/** It follows the entitlement, not the purchase, so a late approval or another device's purchase also ends it. */
export function PaywallScreen({ navigation, route }: StackScreenProps<'Paywall'>) {
  const { destination } = route.params;
  const isPremium = useAppSelector(selectIsPremium);

  function leavePaywall(): void {
    // `popTo` returns to the destination if it is already open, and otherwise replaces this screen with it.
    if (destination) navigation.dispatch(StackActions.popTo(destination.name, destination.params));
    else navigation.goBack();
  }

  return (
    <Screen>
      {isPremium ? (
        <UnlockProgress industryId={destination?.params.industryId} onUnlocked={leavePaywall} />
      ) : (
        <PremiumOffer />
      )}
    </Screen>
  );
}
