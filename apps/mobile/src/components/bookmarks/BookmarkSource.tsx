import type { Bookmark } from '@genba/api-types';
import { useQuery } from '@tanstack/react-query';
import BookOpen from 'lucide-react-native/icons/book-open';
import Layers from 'lucide-react-native/icons/layers';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { getSourceStatus } from '../../domain/bookmarkSources';
import { getContentQueryOptions } from '../../hooks/useCatalogue';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { selectIndustryContent } from '../../stores/catalogueSelectors';
import { spacing, useColors } from '../../theme';
import { Badge, Icon, Text } from '../ui';
import { PremiumBadge } from '../words/WordBadges';

const ICON_SIZE = 14;
const iconsBySourceType = { article: BookOpen, dialogue: MessagesSquare, word: Layers };

/** Names the source of a bookmark, and says when it is locked or removed. */
export function BookmarkSource({ bookmark, isPending }: { bookmark: Bookmark; isPending: boolean }) {
  const { t } = useTranslation(['bookmarks', 'common']);
  const colors = useColors();
  const dispatch = useAppDispatch();
  const industryId = bookmark.industryId ?? '';
  const content = useAppSelector((state) => selectIndustryContent(state, industryId));
  const premiumUntil = useAppSelector((state) => state.learner.premiumUntil);
  const status = useMemo(() => getSourceStatus(bookmark, content), [bookmark, content]);
  // The stored content can be older than a source that another device bookmarked.
  const { isLoading } = useQuery({
    ...getContentQueryOptions(dispatch, industryId, premiumUntil),
    enabled: status === 'removed' && content !== undefined,
  });

  return (
    <View style={styles.row}>
      {isPending ? (
        <ActivityIndicator aria-label={t('common:loading')} color={colors.textMuted} style={styles.spinner} />
      ) : (
        <Icon icon={iconsBySourceType[bookmark.sourceType]} size={ICON_SIZE} color="textMuted" />
      )}
      <Text variant="footnote" color="textMuted" numberOfLines={1} style={styles.title}>
        {bookmark.sourceTitle}
      </Text>
      {status === 'locked' && <PremiumBadge />}
      {status === 'removed' && !isLoading && <Badge label={t('source.removed')} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, marginTop: spacing.xs },
  spinner: { width: ICON_SIZE, height: ICON_SIZE, transform: [{ scale: 0.7 }] },
  title: { flexShrink: 1 },
});
