import type { Bookmark } from '@genba/api-types';
import { CommonActions, useNavigation } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { useCallback, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { PaywallDestination } from '../../core/navigation/routes';
import { getSourceStatus } from '../../domain/bookmarkSources';
import { getContentQueryOptions } from '../../hooks/useCatalogue';
import { useAppStore } from '../../hooks/useStore';
import { selectIndustryContent } from '../../stores/catalogueSelectors';
import { useToast } from '../ui';

interface SourceOpener {
  /** The id of the bookmark whose industry is being downloaded. */
  pendingId: string | null;
  openSource: (bookmark: Bookmark) => Promise<void>;
}

/** Opens a bookmark's source at its text. A source that the device lacks is downloaded first. */
export function useOpenSource(): SourceOpener {
  const { t } = useTranslation('bookmarks');
  const navigation = useNavigation();
  const queryClient = useQueryClient();
  const store = useAppStore();
  const showToast = useToast();
  const [pendingId, setPendingId] = useState<string | null>(null);
  const requestCount = useRef(0);

  const openSource = useCallback(
    async (bookmark: Bookmark) => {
      const { industryId, sourceType, sourceId, text: highlightText } = bookmark;
      const requestNumber = ++requestCount.current;
      setPendingId(null);
      if (industryId === null) return showToast({ message: t('source.removedMessage') });
      const readStatus = () => getSourceStatus(bookmark, selectIndustryContent(store.getState(), industryId));

      if (readStatus() === 'notDownloaded' || readStatus() === 'removed') {
        setPendingId(bookmark.id);
        const { premiumUntil } = store.getState().learner;
        await queryClient.prefetchQuery(getContentQueryOptions(store.dispatch, industryId, premiumUntil));
        if (requestNumber !== requestCount.current) return;
        setPendingId(null);
        if (!navigation.isFocused()) return;
      }

      const status = readStatus();
      if (status === 'removed') return showToast({ message: t('source.removedMessage') });
      if (status === 'notDownloaded') return showToast({ message: t('source.downloadFailed') });
      if (sourceType === 'article') {
        return navigation.navigate('Reader', { industryId, articleId: sourceId, highlightText });
      }
      const destination: PaywallDestination =
        sourceType === 'dialogue'
          ? { name: 'Dialogue', params: { industryId, dialogueId: sourceId, highlightText } }
          : { name: 'WordList', params: { industryId, wordId: sourceId } };
      if (status === 'locked') navigation.navigate('Paywall', { destination });
      else navigation.dispatch(CommonActions.navigate(destination.name, destination.params));
    },
    [navigation, queryClient, showToast, store, t],
  );

  return { pendingId, openSource };
}
