import type { Dialogue } from '@genba/api-types';
import { useNavigation, useScrollToTop } from '@react-navigation/native';
import { createSelector } from '@reduxjs/toolkit';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';

import { useIndustryContent } from '../../hooks/useCatalogue';
import { useAppSelector, useFocusedSelector } from '../../hooks/useStore';
import { selectSelectedIndustries } from '../../stores/catalogueSelectors';
import { selectSettings, selectStudyEvents } from '../../stores/learnerSelectors';
import type { RootState } from '../../stores/store';
import { spacing } from '../../theme';
import { IndustryFilter } from '../industries/IndustryFilter';
import { EmptyState, RetryState, Screen, ScreenScrollView, Skeleton, TabHeader } from '../ui';
import { OfflineNotice } from '../words/DeviceNotices';
import { DIALOGUE_CARD_HEIGHT, DialogueCard } from './DialogueCard';

const selectPractisedDialogueIds = createSelector(
  [selectStudyEvents],
  (events) => new Set(events.filter((event) => event.kind === 'dialogue').map((event) => event.sourceId)),
);

/** Before the industry tree is downloaded, only the settings name the learner's industries. */
function selectDefaultIndustryId(state: RootState): string | undefined {
  return selectSelectedIndustries(state)[0]?.id ?? selectSettings(state).selectedIndustryIds[0];
}

export function DialogueListScreen() {
  const { t } = useTranslation();
  const defaultIndustryId = useAppSelector(selectDefaultIndustryId);
  const [chosenIndustryId, setChosenIndustryId] = useState<string>();
  const industryId = chosenIndustryId ?? defaultIndustryId;
  return (
    <Screen>
      <TabHeader title={t('tabs.Conversation')} />
      {industryId && (
        <>
          <IndustryFilter industryId={industryId} onChange={setChosenIndustryId} />
          <DialogueList key={industryId} industryId={industryId} />
        </>
      )}
    </Screen>
  );
}

function DialogueList({ industryId }: { industryId: string }) {
  const { t } = useTranslation('dialogues');
  const navigation = useNavigation();
  const { content, hasFailed, retryDownload } = useIndustryContent(industryId);
  const practisedIds = useFocusedSelector(selectPractisedDialogueIds);
  const listRef = useRef<FlatList<Dialogue>>(null);
  useScrollToTop(listRef);

  if (!content) {
    return (
      <ScreenScrollView>
        {hasFailed ? (
          <RetryState title={t('list.loadFailed')} onRetry={retryDownload} />
        ) : (
          [0, 1, 2].map((index) => <Skeleton key={index} height={DIALOGUE_CARD_HEIGHT} />)
        )}
      </ScreenScrollView>
    );
  }
  return (
    <FlatList
      ref={listRef}
      data={content.dialogues}
      extraData={practisedIds}
      initialNumToRender={5}
      contentContainerStyle={styles.list}
      renderItem={({ item, index }) => (
        <DialogueCard dialogue={item} sceneNumber={index + 1} isPractised={practisedIds.has(item.id)} />
      )}
      ListFooterComponent={<OfflineNotice />}
      ListEmptyComponent={
        <EmptyState
          icon={MessagesSquare}
          title={t('list.empty')}
          action={{ label: t('list.chooseIndustries'), onPress: () => navigation.navigate('IndustryPicker') }}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 1, gap: spacing.md, paddingHorizontal: spacing.gutter, paddingTop: spacing.xs },
});
