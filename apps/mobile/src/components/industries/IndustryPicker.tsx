import SearchX from 'lucide-react-native/icons/search-x';
import { Fragment, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDebounce } from 'use-debounce';

import { searchIndustryGroups } from '../../domain/industrySearch';
import { useIndustriesDownload } from '../../hooks/useCatalogue';
import { useIsKeyboardVisible } from '../../hooks/useIsKeyboardVisible';
import { getIndustryName, useLanguage } from '../../hooks/useLanguage';
import { useAppSelector } from '../../hooks/useStore';
import { selectIndustryGroups } from '../../stores/catalogueSelectors';
import { spacing } from '../../theme';
import {
  Button,
  Checkmark,
  EmptyState,
  ListCard,
  RetryState,
  ScreenFooter,
  ScreenScrollView,
  SearchField,
  SectionLabel,
  Skeleton,
  Text,
} from '../ui';
import { IndustryRow } from './IndustryRow';

const SEARCH_DEBOUNCE_MS = 40;

interface IndustryPickerProps {
  initialIds: string[];
  getConfirmLabel: (selectedCount: number) => string;
  onConfirm: (industryIds: string[]) => void;
  subtitle: string;
  /** Shown with the retry state. */
  failureAction?: ReactNode;
}

export function IndustryPicker({
  initialIds,
  getConfirmLabel,
  onConfirm,
  subtitle,
  failureAction,
}: IndustryPickerProps) {
  const { t } = useTranslation(['industries', 'common']);
  const language = useLanguage();
  const isKeyboardVisible = useIsKeyboardVisible();
  const groups = useAppSelector(selectIndustryGroups);
  const { hasFailed, retryDownload } = useIndustriesDownload();
  const [selectedIds, setSelectedIds] = useState(initialIds);
  const [query, setQuery] = useState('');
  const [debouncedQuery] = useDebounce(query, SEARCH_DEBOUNCE_MS);
  const matchingGroups = searchIndustryGroups(groups, debouncedQuery);

  function toggleIndustry(industryId: string): void {
    setSelectedIds((ids) => (ids.includes(industryId) ? ids.filter((id) => id !== industryId) : [...ids, industryId]));
  }

  return (
    <>
      <View style={styles.search}>
        {!isKeyboardVisible && (
          <Text variant="caption" color="textMuted">
            {subtitle}
          </Text>
        )}
        <SearchField label={t('search')} value={query} onChangeText={setQuery} />
      </View>
      <ScreenScrollView
        scrollEnabled={groups.length > 0 || hasFailed}
        keyboardDismissMode="on-drag"
        contentContainerStyle={styles.content}
      >
        {groups.length === 0 &&
          !hasFailed &&
          [208, 208, 70].map((height, index) => <Skeleton key={index} height={height} />)}
        {groups.length === 0 && hasFailed && (
          <>
            <RetryState title={t('loadFailed')} onRetry={retryDownload} />
            {failureAction}
          </>
        )}
        {groups.length > 0 && matchingGroups.length === 0 && (
          <EmptyState
            icon={SearchX}
            title={t('noMatch', { query: debouncedQuery })}
            action={{ label: t('showAll'), onPress: () => setQuery('') }}
          />
        )}
        {matchingGroups.map(({ group, industries }) => (
          <Fragment key={group.id}>
            <SectionLabel>{getIndustryName(group, language)}</SectionLabel>
            <ListCard>
              {industries.map((industry) => (
                <IndustryRow
                  key={industry.id}
                  industry={industry}
                  role="checkbox"
                  aria-checked={selectedIds.includes(industry.id)}
                  onPress={() => toggleIndustry(industry.id)}
                  trailing={
                    <View style={styles.trailing}>
                      <Text variant="caption" color="textMuted">
                        {t('common:wordCount', { count: industry.wordCount })}
                      </Text>
                      <Checkmark isChecked={selectedIds.includes(industry.id)} />
                    </View>
                  }
                />
              ))}
            </ListCard>
          </Fragment>
        ))}
      </ScreenScrollView>
      <ScreenFooter>
        <Button
          label={selectedIds.length === 0 ? t('chooseOne') : getConfirmLabel(selectedIds.length)}
          isDisabled={selectedIds.length === 0}
          onPress={() => onConfirm(selectedIds)}
        />
      </ScreenFooter>
    </>
  );
}

const styles = StyleSheet.create({
  search: { gap: spacing.md, paddingHorizontal: spacing.gutter, paddingBottom: spacing.sm },
  content: { gap: spacing.sm },
  trailing: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
});
