import type { Unit } from '@genba/api-types';
import Lock from 'lucide-react-native/icons/lock';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { useHasPainted } from '../../hooks/useHasPainted';
import { spacing } from '../../theme';
import { Chip } from '../ui';

/** About as many as fit the card's width. */
const FIRST_FRAME_CHIP_COUNT = 4;

interface UnitChipsProps {
  units: readonly Unit[];
  onUnitPress: (unit: Unit) => void;
}

/** The scrolling row of units in an industry's card. */
export const UnitChips = memo(function UnitChips({ units, onUnitPress }: UnitChipsProps) {
  const { t } = useTranslation('words');
  const mountedUnits = useHasPainted() ? units : units.slice(0, FIRST_FRAME_CHIP_COUNT);
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.unitScroller}
      contentContainerStyle={styles.units}
    >
      {mountedUnits.map((unit) => (
        <Chip
          key={unit.id}
          label={unit.title}
          aria-label={unit.isLocked ? t('home.lockedUnit', { title: unit.title }) : unit.title}
          icon={unit.isLocked ? Lock : undefined}
          onPress={() => onUnitPress(unit)}
        />
      ))}
    </ScrollView>
  );
});

const styles = StyleSheet.create({
  unitScroller: { marginHorizontal: -spacing.lg, marginTop: -spacing.xs },
  units: { gap: spacing.sm, paddingHorizontal: spacing.lg },
});
