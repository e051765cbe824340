import type { Unit, Word } from '@genba/api-types';
import { useIsFocused, useNavigation } from '@react-navigation/native';
import SearchX from 'lucide-react-native/icons/search-x';
import { useCallback, useDeferredValue, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';

import { searchWords } from '../../domain/wordSearch';
import { useAppSelector } from '../../hooks/useStore';
import { selectExcludedWordIds } from '../../stores/learnerSelectors';
import { spacing } from '../../theme';
import { EmptyState, SearchField, StackHeader, TextButton } from '../ui';
import { WordDetailSheet } from './WordDetailSheet';
import { type WordFilter, WordListFilters } from './WordListFilters';
import { SelectionFooter, UnitFooter } from './WordListFooters';
import { WordRows } from './WordRows';

interface WordListProps {
  title: string;
  words: readonly Word[];
  units: readonly Unit[];
  initialUnitId?: string;
  initialWordId?: string;
  isSearchFocused?: boolean;
}

export function WordList({ title, words, units, initialUnitId, initialWordId, isSearchFocused }: WordListProps) {
  const { t } = useTranslation(['words', 'common']);
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const excludedIds = useAppSelector(selectExcludedWordIds);
  const [query, setQuery] = useState('');
  const [filter, setFilter] = useState<WordFilter>(initialUnitId ?? 'all');
  const [openWordId, setOpenWordId] = useState(initialWordId);
  const [selectedIds, setSelectedIds] = useState<ReadonlySet<string> | null>(null);
  const deferredQuery = useDeferredValue(query);
  const deferredFilter = useDeferredValue(filter);
  const isSelecting = selectedIds !== null;
  const unit = units.find(({ id }) => id === filter);
  const openWord = words.find((word) => word.id === openWordId && !word.isLocked);
  const knownWords = useMemo(() => words.filter((word) => excludedIds.has(word.id)), [words, excludedIds]);
  const visibleWords = useMemo(() => {
    const unitWords = deferredFilter === 'all' ? words : words.filter((word) => word.unitId === deferredFilter);
    return searchWords(deferredFilter === 'known' ? knownWords : unitWords, deferredQuery);
  }, [deferredFilter, deferredQuery, knownWords, words]);

  const handleWordPress = useCallback(
    (word: Word) => {
      Keyboard.dismiss();
      if (isSelecting) {
        setSelectedIds((ids) => ids && toggleMember(ids, word.id));
        return;
      }
      // A locked word's sheet opens as soon as a purchase unlocks it.
      setOpenWordId(word.id);
      if (word.isLocked) navigation.navigate('Paywall', {});
    },
    [isSelecting, navigation],
  );

  function showAllWords(): void {
    setQuery('');
    setFilter('all');
  }

  return (
    <>
      <StackHeader title={title}>
        <TextButton
          label={t(isSelecting ? 'common:actions.cancel' : 'list.select')}
          onPress={() => setSelectedIds(isSelecting ? null : new Set())}
        />
      </StackHeader>
      <View style={styles.search}>
        <SearchField label={t('list.search')} value={query} onChangeText={setQuery} autoFocus={isSearchFocused} />
      </View>
      <WordListFilters units={units} knownCount={knownWords.length} filter={filter} onChange={setFilter} />
      {visibleWords.length === 0 ? (
        <EmptyState
          icon={SearchX}
          title={t('list.noMatch')}
          action={{ label: t('list.showAll'), onPress: showAllWords }}
        />
      ) : (
        <WordRows key={deferredFilter} words={visibleWords} selectedIds={selectedIds} onWordPress={handleWordPress} />
      )}
      {selectedIds && (
        <SelectionFooter
          selectedIds={selectedIds}
          selectableIds={visibleWords.filter((word) => !word.isLocked).map((word) => word.id)}
          onChange={setSelectedIds}
        />
      )}
      {unit && !isSelecting && <UnitFooter unit={unit} />}
      {openWord && isFocused && <WordDetailSheet word={openWord} onClose={() => setOpenWordId(undefined)} />}
    </>
  );
}

function toggleMember(ids: ReadonlySet<string>, id: string): ReadonlySet<string> {
  const toggledIds = new Set(ids);
  if (!toggledIds.delete(id)) toggledIds.add(id);
  return toggledIds;
}

const styles = StyleSheet.create({ search: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.xs } });
