import type { Dialogue } from '@genba/api-types';
import { useNavigation, useScrollToTop } from '@react-navigation/native';
import { createSelector } from '@reduxjs/toolkit';
import type { FlashListRef } from '@shopify/flash-list';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { type DownloadStatus, useIndustriesDownload, useIndustryContent } from '../../hooks/useCatalogue';
import { useFocusedSelector } from '../../hooks/useStore';
import { selectStudyEvents } from '../../stores/learnerSelectors';
import { spacing } from '../../theme';
import { IndustryFilter, useIndustryFilter } from '../industries/IndustryFilter';
import { ListPlaceholder } from '../industries/ListPlaceholder';
import { EmptyState, Screen, TabHeader, VirtualList } from '../ui';
import { DIALOGUE_CARD_HEIGHT, DialogueCard } from './DialogueCard';

const selectPractisedDialogueIds = createSelector(
  [selectStudyEvents],
  (events) => new Set(events.filter((event) => event.kind === 'dialogue').map((event) => event.sourceId)),
);

export function DialogueListScreen() {
  const { t } = useTranslation();
  const [industryId, setIndustryId] = useIndustryFilter();
  const industriesDownload = useIndustriesDownload();
  return (
    <Screen>
      <TabHeader title={t('tabs.Conversation')} />
      {industryId ? (
        <>
          <IndustryFilter industryId={industryId} onChange={setIndustryId} />
          <DialogueList key={industryId} industryId={industryId} />
        </>
      ) : (
        <DialogueListPlaceholder {...industriesDownload} />
      )}
    </Screen>
  );
}

function DialogueList({ industryId }: { industryId: string }) {
  const { t } = useTranslation('dialogues');
  const navigation = useNavigation();
  const { content, ...download } = useIndustryContent(industryId);
  const practisedIds = useFocusedSelector(selectPractisedDialogueIds);
  const listRef = useRef<FlashListRef<Dialogue>>(null);
  useScrollToTop(listRef);

  if (!content) return <DialogueListPlaceholder {...download} />;
  if (content.dialogues.length === 0) {
    return (
      <EmptyState
        icon={MessagesSquare}
        title={t('list.empty')}
        action={{ label: t('list.chooseIndustries'), onPress: () => navigation.navigate('IndustryPicker') }}
      />
    );
  }
  return (
    <VirtualList
      ref={listRef}
      data={content.dialogues}
      keyExtractor={(dialogue) => dialogue.id}
      contentContainerStyle={styles.list}
      renderItem={({ item, index }) => (
        <View style={styles.item}>
          <DialogueCard dialogue={item} sceneNumber={index + 1} isPractised={practisedIds.has(item.id)} />
        </View>
      )}
    />
  );
}

function DialogueListPlaceholder(download: DownloadStatus) {
  const { t } = useTranslation('dialogues');
  return <ListPlaceholder {...download} failureTitle={t('list.loadFailed')} itemHeight={DIALOGUE_CARD_HEIGHT} />;
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: spacing.gutter, paddingVertical: spacing.xs },
  item: { paddingBottom: spacing.md },
});
