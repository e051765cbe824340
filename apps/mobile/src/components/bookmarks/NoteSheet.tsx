import type { Bookmark } from '@genba/api-types';
import Trash from 'lucide-react-native/icons/trash-2';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDebouncedCallback } from 'use-debounce';

import { MAX_BOOKMARK_TEXT_LENGTH } from '../../domain/bookmarks';
import { useCloseOnBlur } from '../../hooks/useCloseOnBlur';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { selectIsForeground } from '../../stores/deviceSlice';
import { updateBookmark } from '../../stores/learnerThunks';
import { sizes, spacing } from '../../theme';
import { Button, IconButton, Sheet, Text, TextField } from '../ui';

const AUTOSAVE_DELAY_MS = 1000;

interface NoteSheetProps {
  bookmark: Bookmark;
  onDelete: (bookmark: Bookmark) => void;
  onClose: () => void;
}

/** Saves the note while it is typed, on every way of closing, and when the app leaves the foreground. */
export function NoteSheet({ bookmark, onDelete, onClose }: NoteSheetProps) {
  const { t } = useTranslation(['bookmarks', 'common']);
  const dispatch = useAppDispatch();
  const isForeground = useAppSelector(selectIsForeground);
  const [note, setNote] = useState(bookmark.note ?? '');
  useCloseOnBlur(onClose);
  // `deletedAt: null` keeps the typed text when another device deletes the bookmark meanwhile.
  const saveNote = useDebouncedCallback(
    (text: string) => dispatch(updateBookmark(bookmark.id, { note: text.trim() || null, deletedAt: null })),
    AUTOSAVE_DELAY_MS,
  );

  // The cleanup runs on unmount and whenever `isForeground` changes.
  useEffect(() => () => void saveNote.flush(), [isForeground, saveNote]);

  function handleChangeText(text: string): void {
    setNote(text);
    saveNote(text);
  }

  function handleDelete(): void {
    saveNote.flush();
    onDelete(bookmark);
    onClose();
  }

  return (
    <Sheet
      label={t('note.title')}
      onClose={onClose}
      footer={
        <View style={styles.actions}>
          <IconButton icon={Trash} label={t('deleteBookmark')} size={sizes.control} onPress={handleDelete} />
          <Button label={t('common:actions.done')} onPress={onClose} style={styles.doneButton} />
        </View>
      }
    >
      <Text role="heading" variant="serifSubheading" accessibilityLanguage="en" numberOfLines={2}>
        {bookmark.text}
      </Text>
      <TextField
        label={t('note.title')}
        placeholder={t('note.placeholder')}
        hint={t('note.hint', { length: note.length, maxLength: MAX_BOOKMARK_TEXT_LENGTH })}
        value={note}
        onChangeText={handleChangeText}
        maxLength={MAX_BOOKMARK_TEXT_LENGTH}
        multiline
        autoFocus
        textAlignVertical="top"
        style={styles.input}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  input: { minHeight: 2 * sizes.control, maxHeight: 3 * sizes.control, paddingRight: spacing.md },
  actions: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  doneButton: { flex: 1 },
});
