import type { Article } from '@genba/api-types';
import { useNavigation, useScrollToTop } from '@react-navigation/native';
import type { FlashListRef } from '@shopify/flash-list';
import Newspaper from 'lucide-react-native/icons/newspaper';
import { useMemo, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { sortArticles } from '../../domain/readingList';
import { type DownloadStatus, useIndustriesDownload, useIndustryContent } from '../../hooks/useCatalogue';
import { useFocusedSelector } from '../../hooks/useStore';
import { spacing } from '../../theme';
import { IndustryFilter, useIndustryFilter } from '../industries/IndustryFilter';
import { ListPlaceholder } from '../industries/ListPlaceholder';
import { EmptyState, Screen, TabHeader, VirtualList } from '../ui';
import { ARTICLE_CARD_HEIGHT, ArticleCard } from './ArticleCard';
import { selectLastWpms } from './readingSelectors';

export function ReadingListScreen() {
  const { t } = useTranslation();
  const [industryId, setIndustryId] = useIndustryFilter();
  const industriesDownload = useIndustriesDownload();
  return (
    <Screen>
      <TabHeader title={t('tabs.Reading')} />
      {industryId ? (
        <>
          <IndustryFilter industryId={industryId} onChange={setIndustryId} />
          <ArticleList key={industryId} industryId={industryId} />
        </>
      ) : (
        <PendingDownload {...industriesDownload} />
      )}
    </Screen>
  );
}

function ArticleList({ industryId }: { industryId: string }) {
  const { t } = useTranslation('reading');
  const navigation = useNavigation();
  const { content, ...download } = useIndustryContent(industryId);
  const lastWpms = useFocusedSelector(selectLastWpms);
  const articles = useMemo(() => content && sortArticles(content.articles, lastWpms), [content, lastWpms]);
  const listRef = useRef<FlashListRef<Article>>(null);
  useScrollToTop(listRef);

  if (!articles) return <PendingDownload {...download} />;
  if (articles.length === 0) {
    return (
      <EmptyState
        icon={Newspaper}
        title={t('list.emptyTitle')}
        message={t('list.emptyMessage')}
        action={{ label: t('list.checkAgain'), onPress: download.retryDownload }}
      />
    );
  }
  return (
    <VirtualList
      ref={listRef}
      data={articles}
      keyExtractor={(article) => article.id}
      contentContainerStyle={styles.list}
      renderItem={({ item }) => (
        <View style={styles.item}>
          <ArticleCard
            article={item}
            onPress={() => navigation.navigate('Reader', { industryId, articleId: item.id })}
          />
        </View>
      )}
    />
  );
}

function PendingDownload(download: DownloadStatus) {
  const { t } = useTranslation('reading');
  return <ListPlaceholder {...download} failureTitle={t('list.loadFailed')} itemHeight={ARTICLE_CARD_HEIGHT} />;
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: spacing.gutter, paddingTop: spacing.sm, paddingBottom: spacing.xs },
  item: { paddingBottom: spacing.md },
});
