import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getMonthlyAmount, getSavingPercent, type Plan, PLAN_PRODUCTS, type PlanId } from '../../domain/plans';
import { radii, sizes, spacing } from '../../theme';
import { Badge, Checkmark, RaisedPressable, Skeleton, Text } from '../ui';

const PLAN_HEIGHT = 72;
/** On a narrow screen this moves every plan's price to its own line, not only the longest. */
const MIN_DESCRIPTION_WIDTH = 150;

interface PlanPickerProps {
  plans: Plan[];
  selectedPlanId: PlanId | undefined;
  isDisabled: boolean;
  onSelect: (planId: PlanId) => void;
}

export function PlanPicker({ plans, selectedPlanId, isDisabled, onSelect }: PlanPickerProps) {
  const { t } = useTranslation('paywall');
  return (
    <View role="radiogroup" aria-label={t('plans.label')} style={styles.list}>
      {plans.map((plan) => {
        const isSelected = plan.id === selectedPlanId;
        const savingPercent = getSavingPercent(plan, plans);
        return (
          <RaisedPressable
            key={plan.id}
            role="radio"
            aria-checked={isSelected}
            tone={isSelected ? 'selected' : 'surface'}
            disabled={isDisabled}
            onPress={() => onSelect(plan.id)}
            contentStyle={styles.plan}
          >
            <Checkmark isChecked={isSelected} />
            <View style={styles.details}>
              <View style={styles.description}>
                <View style={styles.titleRow}>
                  <Text variant="subheading">{t(`plans.${plan.period}.title`)}</Text>
                  {savingPercent > 0 && <Badge tone="brand" label={t('plans.saving', { percent: savingPercent })} />}
                </View>
                <Text variant="footnoteStrong" color="textMuted">
                  {t(`plans.${plan.period}.note`, { monthlyPrice: formatMonthlyPrice(plan) })}
                </Text>
              </View>
              {/* The billed amount must be the most prominent price. */}
              <View style={styles.price}>
                <Text variant="serifHeading">{plan.displayPrice}</Text>
                <Text variant="captionStrong">{t(`plans.${plan.period}.unit`)}</Text>
              </View>
            </View>
          </RaisedPressable>
        );
      })}
    </View>
  );
}

export function PlanPickerSkeleton() {
  return PLAN_PRODUCTS.map(({ id }) => (
    <Skeleton key={id} height={PLAN_HEIGHT + sizes.buttonShadow} radius={radii.control} />
  ));
}

/** The `en` locale writes the half-width yen sign that the stores use, where `ja` writes a full-width one. */
function formatMonthlyPrice(plan: Plan): string {
  return getMonthlyAmount(plan).toLocaleString('en', { style: 'currency', currency: plan.currencyCode });
}

const styles = StyleSheet.create({
  list: { gap: spacing.md },
  plan: {
    minHeight: PLAN_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
  },
  details: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  description: { flexShrink: 1, minWidth: MIN_DESCRIPTION_WIDTH },
  titleRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
  price: { flexDirection: 'row', flexWrap: 'wrap', flexShrink: 1, alignItems: 'baseline', columnGap: spacing.xs },
});
