import type { Bookmark } from '@genba/api-types';
import { useScrollToTop } from '@react-navigation/native';
import type { FlashListRef } from '@shopify/flash-list';
import { memo, useCallback, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '../../theme';
import { VirtualList } from '../ui';
import { BookmarkRow } from './BookmarkRow';
import { useOpenSource } from './useOpenSource';

interface BookmarkListProps {
  bookmarks: readonly Bookmark[];
  onEditNote: (bookmark: Bookmark) => void;
  onDelete: (bookmark: Bookmark) => void;
}

/** At most one row shows its Delete button. */
export const BookmarkList = memo(function BookmarkList({ bookmarks, onEditNote, onDelete }: BookmarkListProps) {
  const { pendingId, openSource } = useOpenSource();
  const [swipedId, setSwipedId] = useState<string | null>(null);
  const listRef = useRef<FlashListRef<Bookmark>>(null);
  useScrollToTop(listRef);

  const handleSwipeChange = useCallback((bookmarkId: string, isSwiped: boolean) => {
    if (isSwiped) setSwipedId(bookmarkId);
    else setSwipedId((currentId) => (currentId === bookmarkId ? null : currentId));
  }, []);

  const handleDelete = useCallback(
    (bookmark: Bookmark) => {
      setSwipedId(null);
      onDelete(bookmark);
    },
    [onDelete],
  );

  return (
    <VirtualList
      ref={listRef}
      data={bookmarks}
      keyExtractor={(bookmark) => bookmark.id}
      onScrollBeginDrag={() => setSwipedId(null)}
      contentContainerStyle={styles.list}
      renderItem={({ item }) => (
        <BookmarkRow
          bookmark={item}
          isPending={item.id === pendingId}
          isSwiped={item.id === swipedId}
          onSwipeChange={handleSwipeChange}
          onOpen={openSource}
          onEditNote={onEditNote}
          onDelete={handleDelete}
        />
      )}
    />
  );
});

const styles = StyleSheet.create({ list: { paddingBottom: spacing.xs } });
