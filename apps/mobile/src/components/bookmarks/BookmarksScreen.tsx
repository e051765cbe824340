import type { Bookmark } from '@genba/api-types';
import { useNavigation } from '@react-navigation/native';
import BookmarkIcon from 'lucide-react-native/icons/bookmark';
import Search from 'lucide-react-native/icons/search';
import SearchX from 'lucide-react-native/icons/search-x';
import X from 'lucide-react-native/icons/x';
import { useCallback, useDeferredValue, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { BOOKMARK_FILTERS, type BookmarkFilter, filterBookmarks } from '../../domain/bookmarkFilter';
import { useAppDispatch, useFocusedSelector } from '../../hooks/useStore';
import { selectBookmarks } from '../../stores/learnerSelectors';
import { deleteBookmark, updateBookmark } from '../../stores/learnerThunks';
import { spacing } from '../../theme';
import {
  EmptyState,
  IconButton,
  Screen,
  ScreenScrollView,
  SearchField,
  SegmentedControl,
  TabHeader,
  useToast,
} from '../ui';
import { StorageFailureNotice } from '../words/DeviceNotices';
import { BookmarkList } from './BookmarkList';
import { NoteSheet } from './NoteSheet';

export function BookmarksScreen() {
  const { t } = useTranslation(['bookmarks', 'common']);
  const navigation = useNavigation();
  const deleteWithUndo = useDeleteWithUndo();
  const bookmarks = useFocusedSelector(selectBookmarks);
  const [filter, setFilter] = useState<BookmarkFilter>('all');
  /** Null while the search field is hidden. */
  const [query, setQuery] = useState<string | null>(null);
  const [editedBookmark, setEditedBookmark] = useState<Bookmark | null>(null);
  const deferredQuery = useDeferredValue(query ?? '');
  const deferredFilter = useDeferredValue(filter);
  const visibleBookmarks = useMemo(
    () => filterBookmarks(bookmarks, deferredFilter, deferredQuery),
    [bookmarks, deferredFilter, deferredQuery],
  );
  const hasBookmarks = bookmarks.length > 0;

  function showAllBookmarks(): void {
    setFilter('all');
    setQuery(null);
  }

  return (
    <GestureHandlerRootView>
      <Screen>
        <TabHeader title={t('common:tabs.Bookmarks')}>
          {hasBookmarks && (
            <IconButton
              icon={query === null ? Search : X}
              label={t(query === null ? 'search' : 'closeSearch')}
              onPress={() => setQuery(query === null ? '' : null)}
            />
          )}
        </TabHeader>
        {hasBookmarks && (
          <View style={styles.controls}>
            <StorageFailureNotice />
            {query !== null && <SearchField label={t('search')} value={query} onChangeText={setQuery} autoFocus />}
            <SegmentedControl
              label={t('filterLabel')}
              options={BOOKMARK_FILTERS.map((value) => ({ value, label: t(`filters.${value}`) }))}
              value={filter}
              onChange={setFilter}
            />
          </View>
        )}
        {visibleBookmarks.length > 0 ? (
          <BookmarkList
            key={deferredFilter}
            bookmarks={visibleBookmarks}
            onEditNote={setEditedBookmark}
            onDelete={deleteWithUndo}
          />
        ) : (
          <ScreenScrollView>
            {hasBookmarks ? (
              <EmptyState
                icon={SearchX}
                title={t('noMatch')}
                action={{ label: t('showAll'), onPress: showAllBookmarks }}
              />
            ) : (
              <EmptyState
                icon={BookmarkIcon}
                title={t('empty.title')}
                message={t('empty.message')}
                action={{ label: t('empty.action'), onPress: () => navigation.navigate('Main', { screen: 'Reading' }) }}
              />
            )}
          </ScreenScrollView>
        )}
        {editedBookmark && (
          <NoteSheet bookmark={editedBookmark} onDelete={deleteWithUndo} onClose={() => setEditedBookmark(null)} />
        )}
      </Screen>
    </GestureHandlerRootView>
  );
}

function useDeleteWithUndo(): (bookmark: Bookmark) => void {
  const { t } = useTranslation(['bookmarks', 'common']);
  const dispatch = useAppDispatch();
  const showToast = useToast();
  return useCallback(
    ({ id }) => {
      dispatch(deleteBookmark(id));
      showToast({
        message: t('deleted'),
        actions: [
          { label: t('common:actions.undo'), onPress: () => dispatch(updateBookmark(id, { deletedAt: null })) },
        ],
      });
    },
    [dispatch, showToast, t],
  );
}

const styles = StyleSheet.create({
  controls: { gap: spacing.sm, paddingHorizontal: spacing.gutter, paddingBottom: spacing.md },
});
