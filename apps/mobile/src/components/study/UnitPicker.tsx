import type { Unit, Word } from '@genba/api-types';
import Lock from 'lucide-react-native/icons/lock';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { IndustryContent } from '../../domain/content';
import { countPhases } from '../../domain/phases';
import { toggleUnit } from '../../domain/studyRange';
import type { StudySetup } from '../../domain/studySetup';
import { useFocusedSelector } from '../../hooks/useStore';
import { selectProgressByWordId } from '../../stores/learnerSelectors';
import { sizes, spacing } from '../../theme';
import { Checkmark, Icon, ListCard, ListRow, SectionLabel, Text, TextButton } from '../ui';
import { PhaseBar } from '../words/PhaseBar';
import { PremiumBadge } from '../words/WordBadges';

const COLLAPSED_UNIT_COUNT = 4;
/** Below this width, at the default text size, a row stacks its bar and its word count. */
const MIN_INLINE_WIDTH = 360;
/** The height at the default text size, for skeletons. */
export const UNIT_PICKER_HEIGHT = (COLLAPSED_UNIT_COUNT + 1) * sizes.control;

interface UnitPickerProps {
  content: IndustryContent;
  unitIds: StudySetup['unitIds'];
  onChange: (unitIds: StudySetup['unitIds']) => void;
  onLockedUnitPress: (unit: Unit) => void;
}

export function UnitPicker({ content: { units, words }, unitIds, onChange, onLockedUnitPress }: UnitPickerProps) {
  const { t } = useTranslation('study');
  // A selected unit beyond the collapsed rows would otherwise be hidden.
  const [isExpanded, setIsExpanded] = useState(() =>
    units.slice(COLLAPSED_UNIT_COUNT).some((unit) => unitIds?.includes(unit.id)),
  );
  const visibleUnits = isExpanded ? units : units.slice(0, COLLAPSED_UNIT_COUNT);
  const accessibleUnitIds = units.filter((unit) => !unit.isLocked).map((unit) => unit.id);

  function toggleAllUnits(): void {
    if (accessibleUnitIds.length > COLLAPSED_UNIT_COUNT) setIsExpanded(true);
    onChange(unitIds === null ? [] : null);
  }

  function pressUnit(unit: Unit): void {
    if (unit.isLocked) onLockedUnitPress(unit);
    else onChange(toggleUnit(unitIds, unit.id, accessibleUnitIds));
  }

  return (
    <View>
      <View style={styles.header}>
        <SectionLabel>{t('setup.units')}</SectionLabel>
        <TextButton
          variant="captionStrong"
          label={t(unitIds === null ? 'setup.deselectAllUnits' : 'setup.selectAllUnits')}
          onPress={toggleAllUnits}
        />
      </View>
      <ListCard>
        {visibleUnits.map((unit) => (
          <UnitRow
            key={unit.id}
            unit={unit}
            words={words.filter((word) => word.unitId === unit.id)}
            isSelected={unitIds?.includes(unit.id) ?? true}
            onPress={() => pressUnit(unit)}
          />
        ))}
        {visibleUnits.length < units.length && (
          <TextButton
            variant="captionStrong"
            label={t('setup.allUnits', { count: units.length })}
            onPress={() => setIsExpanded(true)}
          />
        )}
      </ListCard>
    </View>
  );
}

interface UnitRowProps {
  unit: Unit;
  words: Word[];
  isSelected: boolean;
  onPress: () => void;
}

function UnitRow({ unit, words, isSelected, onPress }: UnitRowProps) {
  const { t } = useTranslation(['common', 'words']);
  const progressByWordId = useFocusedSelector(selectProgressByWordId);
  const { width, fontScale } = useWindowDimensions();
  const trailing = (
    <View style={width / fontScale < MIN_INLINE_WIDTH ? styles.stackedTrailing : styles.trailing}>
      {unit.isLocked ? (
        <PremiumBadge hasIcon={false} />
      ) : (
        <PhaseBar counts={countPhases(words, progressByWordId)} style={styles.phaseBar} />
      )}
      <Text variant="caption" color="textMuted">
        {t('wordCount', { count: words.length })}
      </Text>
    </View>
  );
  return unit.isLocked ? (
    <ListRow
      title={unit.title}
      aria-label={t('words:home.lockedUnit', { title: unit.title })}
      leading={
        <View style={styles.lock}>
          <Icon icon={Lock} size={18} color="textMuted" />
        </View>
      }
      trailing={trailing}
      onPress={onPress}
    />
  ) : (
    <ListRow
      title={unit.title}
      role="checkbox"
      aria-checked={isSelected}
      leading={<Checkmark isChecked={isSelected} />}
      trailing={trailing}
      onPress={onPress}
    />
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  lock: { width: spacing.xl, alignItems: 'center' },
  trailing: {
    maxWidth: '48%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: spacing.sm,
  },
  stackedTrailing: { alignItems: 'flex-end', gap: spacing.xs / 2 },
  phaseBar: { width: 64, height: spacing.sm },
});
