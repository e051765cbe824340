import type { Bookmark } from '@genba/api-types';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Trash from 'lucide-react-native/icons/trash-2';
import { memo, useEffect, useLayoutEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

import { createStylesHook, MAX_COMPACT_FONT_SCALE, radii, sizes, spacing } from '../../theme';
import { Icon, IconButton, Text, Touchable, TouchableCard } from '../ui';
import { BookmarkSource } from './BookmarkSource';

const DELETE_BUTTON_WIDTH = 80;

interface BookmarkRowProps {
  bookmark: Bookmark;
  isPending: boolean;
  /** The row is being dragged, or shows its Delete button. */
  isSwiped: boolean;
  onSwipeChange: (bookmarkId: string, isSwiped: boolean) => void;
  onOpen: (bookmark: Bookmark) => void;
  onEditNote: (bookmark: Bookmark) => void;
  onDelete: (bookmark: Bookmark) => void;
}

export const BookmarkRow = memo(function BookmarkRow({
  bookmark,
  isPending,
  isSwiped,
  onSwipeChange,
  onOpen,
  onEditNote,
  onDelete,
}: BookmarkRowProps) {
  const { t } = useTranslation('bookmarks');
  const styles = useStyles();
  const swipeableRef = useRef<SwipeableMethods>(null);
  const { id, text, meaning, note } = bookmark;

  // FlashList recycles this component for other bookmarks, which must not inherit the swipe offset.
  useLayoutEffect(() => swipeableRef.current?.reset(), [id]);

  useEffect(() => {
    const swipeable = swipeableRef.current;
    if (isSwiped) return () => swipeable?.close();
  }, [isSwiped]);

  const renderDeleteButton = () => (
    <View style={styles.actions}>
      {isSwiped && (
        <Touchable onPress={() => onDelete(bookmark)} style={styles.deleteButton}>
          <Icon icon={Trash} color="surface" />
          <Text variant="captionStrong" color="surface" maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
            {t('delete')}
          </Text>
        </Touchable>
      )}
    </View>
  );

  return (
    <Swipeable
      ref={swipeableRef}
      overshootFriction={8}
      renderRightActions={renderDeleteButton}
      onSwipeableOpenStartDrag={() => onSwipeChange(id, true)}
      onSwipeableClose={() => onSwipeChange(id, false)}
      childrenContainerStyle={styles.row}
    >
      <TouchableCard
        testID="bookmark-row"
        aria-busy={isPending}
        accessibilityHint={t('openHint')}
        accessibilityActions={[{ name: 'delete', label: t('delete') }]}
        onAccessibilityAction={({ nativeEvent }) => nativeEvent.actionName === 'delete' && onDelete(bookmark)}
        onPress={() => (isSwiped ? onSwipeChange(id, false) : onOpen(bookmark))}
        style={styles.card}
      >
        <Text
          variant="serifSubheading"
          accessibilityLanguage="en"
          maxFontSizeMultiplier={1.6}
          numberOfLines={6}
          style={styles.text}
        >
          {text}
        </Text>
        {meaning ? (
          <Text variant="caption" numberOfLines={4}>
            {meaning}
          </Text>
        ) : null}
        {note ? (
          <View style={styles.note}>
            <Text variant="caption" numberOfLines={3}>
              {note}
            </Text>
          </View>
        ) : null}
        <BookmarkSource bookmark={bookmark} isPending={isPending} />
      </TouchableCard>
      <IconButton
        icon={NotebookPen}
        tone="plain"
        label={t(note ? 'note.edit' : 'note.add', { text })}
        onPress={() => onEditNote(bookmark)}
        style={styles.noteButton}
      />
    </Swipeable>
  );
});

const useStyles = createStylesHook((colors) => ({
  row: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.md },
  card: { gap: spacing.xs / 2 },
  text: { marginRight: sizes.touchTarget - spacing.sm },
  note: {
    marginTop: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.small,
    backgroundColor: colors.accentTint,
  },
  noteButton: { position: 'absolute', top: spacing.sm, right: spacing.gutter + spacing.xs },
  // The button extends into the card's gutter, which leaves `spacing.md` between them.
  actions: { width: DELETE_BUTTON_WIDTH + spacing.md, marginBottom: spacing.md },
  deleteButton: {
    flex: 1,
    width: DELETE_BUTTON_WIDTH,
    marginLeft: spacing.md - spacing.gutter,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs / 2,
    borderRadius: radii.card,
    backgroundColor: colors.error,
  },
}));
