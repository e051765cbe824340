import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';

import type { PlanId } from '../../domain/plans';
import { useServices } from '../../hooks/useServices';
import { spacing } from '../../theme';
import { LegalLinks } from '../auth/LegalLinks';
import {
  Button,
  Card,
  Divider,
  RetryState,
  ScreenFooter,
  ScreenScrollView,
  StackHeader,
  Text,
  TextButton,
} from '../ui';
import { OutcomeNotice } from './OutcomeNotice';
import { PlanPicker, PlanPickerSkeleton } from './PlanPicker';
import { PremiumHero } from './PremiumHero';
import { SubscriptionTerms } from './SubscriptionTerms';
import { useBillingActions } from './useBillingActions';
import { useStoreTitle } from './useStoreTitle';

const LEGAL_PAGES = ['terms', 'privacy', 'commercial-transactions'] as const;
/** Below this window height, divided by the font scale, the hero shrinks and the legal links scroll. */
const COMPACT_HEIGHT = 700;

export function PremiumOffer() {
  const { t } = useTranslation('paywall');
  const { billing } = useServices();
  const store = useStoreTitle();
  const { height, fontScale } = useWindowDimensions();
  const { activeAction, outcome, purchasePlan, restorePurchases } = useBillingActions();
  const [selectedPlanId, setSelectedPlanId] = useState<PlanId>();
  // Prices follow the store account's country, so they are never cached between visits.
  const plansQuery = useQuery({ queryKey: ['plans'], queryFn: () => billing.getPlans(), gcTime: 0 });

  const plans = plansQuery.data;
  const selectedPlan = plans?.find(({ id }) => id === selectedPlanId) ?? plans?.[0];
  const hasFailed = !plans && plansQuery.isError && !plansQuery.isFetching;
  const isCompact = height / fontScale < COMPACT_HEIGHT;

  return (
    <>
      <StackHeader leadingAction="close">
        <TextButton
          label={t(activeAction === 'restore' ? 'restoring' : 'restore')}
          disabled={activeAction !== null}
          onPress={restorePurchases}
          style={styles.restore}
        />
      </StackHeader>
      <ScreenScrollView>
        <PremiumHero isCompact={isCompact} />
        {!plans && !hasFailed && <PlanPickerSkeleton />}
        {hasFailed && (
          <Card>
            <RetryState title={t('plans.loadFailed', { store })} onRetry={() => void plansQuery.refetch()} />
          </Card>
        )}
        {plans && (
          <PlanPicker
            plans={plans}
            selectedPlanId={selectedPlan?.id}
            isDisabled={activeAction !== null}
            onSelect={setSelectedPlanId}
          />
        )}
        <SubscriptionTerms />
        {isCompact && <LegalLinks pages={LEGAL_PAGES} />}
      </ScreenScrollView>
      <Divider />
      <ScreenFooter>
        {outcome && <OutcomeNotice outcome={outcome} />}
        <Button
          label={t('subscribe')}
          isDisabled={!selectedPlan || activeAction === 'restore'}
          isLoading={activeAction === 'purchase'}
          onPress={() => selectedPlan && purchasePlan(selectedPlan.id)}
        />
        <Text variant="footnote" color="textMuted" isCentered>
          {selectedPlan
            ? t(`renewal.${selectedPlan.period}`, { price: selectedPlan.displayPrice })
            : t('renewal.withoutPlan')}
        </Text>
        {!isCompact && <LegalLinks pages={LEGAL_PAGES} />}
      </ScreenFooter>
    </>
  );
}

const styles = StyleSheet.create({ restore: { flexShrink: 1, marginRight: -spacing.sm } });
