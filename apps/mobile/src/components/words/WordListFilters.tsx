import type { Unit } from '@genba/api-types';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Lock from 'lucide-react-native/icons/lock';
import { memo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type LayoutChangeEvent, ScrollView, StyleSheet } from 'react-native';

import { spacing } from '../../theme';
import { Chip } from '../ui';

/** `all`, `known` or a unit's id. */
export type WordFilter = 'all' | 'known' | (string & {});

interface WordListFiltersProps {
  units: readonly Unit[];
  knownCount: number;
  filter: WordFilter;
  onChange: (filter: WordFilter) => void;
}

export const WordListFilters = memo(function WordListFilters({
  units,
  knownCount,
  filter,
  onChange,
}: WordListFiltersProps) {
  const { t } = useTranslation('words');
  const scrollRef = useRef<ScrollView>(null);
  const [initialFilter] = useState(filter);
  const hasKnownFilter = knownCount > 0 || filter === 'known';
  const options = [
    { value: 'all', label: t('list.allUnits'), icon: undefined },
    ...units.map((unit) => ({ value: unit.id, label: unit.title, icon: unit.isLocked ? Lock : undefined })),
    ...(hasKnownFilter ? [{ value: 'known', label: t('list.knownFilter', { count: knownCount }), icon: EyeOff }] : []),
  ];

  function revealChip({ nativeEvent }: LayoutChangeEvent): void {
    scrollRef.current?.scrollTo({ x: nativeEvent.layout.x - 3 * spacing.xxl, animated: false });
  }

  if (options.length === 1) return null;
  return (
    <ScrollView
      ref={scrollRef}
      horizontal
      role="radiogroup"
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.scroller}
      contentContainerStyle={styles.chips}
    >
      {options.map(({ value, label, icon }) => (
        <Chip
          key={value}
          role="radio"
          label={label}
          icon={icon}
          isSelected={value === filter}
          onPress={() => onChange(value)}
          onLayout={value === initialFilter ? revealChip : undefined}
        />
      ))}
    </ScrollView>
  );
});

const styles = StyleSheet.create({
  scroller: { flexGrow: 0, flexShrink: 0 },
  chips: { gap: spacing.sm, paddingHorizontal: spacing.gutter },
});
