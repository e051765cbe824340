import type { Article } from '@genba/api-types';
import { useCallback, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { deriveBookmarkId } from '../../domain/bookmarks';
import { findClause, getPhraseText } from '../../domain/clauses';
import { buildLookup } from '../../domain/lookups';
import type { TextSelection } from '../../domain/paragraphs';
import type { TermIndex } from '../../domain/terms';
import { useHaptics } from '../../hooks/useHaptics';
import { useAppStore } from '../../hooks/useStore';
import { selectIsBookmarked } from '../../stores/learnerSelectors';
import { deleteBookmark, saveBookmark } from '../../stores/learnerThunks';
import { useToast } from '../ui';
import { buildArticleBookmarkDraft } from './articleBookmarks';
import type { TextGesture } from './TokenRow';

type OpenSheet =
  | { name: 'dictionary' | 'wordPicker'; selection: TextSelection }
  /** Saving the adjusted phrase deletes `replacedBookmarkId`. */
  | { name: 'phrase'; selection: TextSelection; replacedBookmarkId: string | null };

/** What the learner does with the text: the highlighted selection, the open sheet and the words looked up. */
export function useTextInteraction(article: Article, termIndex: TermIndex, initialSelection: TextSelection | null) {
  const { t } = useTranslation(['reading', 'common']);
  const store = useAppStore();
  const showToast = useToast();
  const playHaptic = useHaptics();
  const [selection, setSelection] = useState(initialSelection);
  const [openSheet, setOpenSheet] = useState<OpenSheet | null>(null);
  const [lookedUpSelections, setLookedUpSelections] = useState<TextSelection[]>([]);

  // The toast's actions belong to this screen.
  useEffect(() => () => showToast(null), [showToast]);

  const bookmarkPhrase = useCallback(
    (phrase: TextSelection, replacedBookmarkId: string | null = null): void => {
      if (replacedBookmarkId) store.dispatch(deleteBookmark(replacedBookmarkId));
      const text = getPhraseText(phrase.tokens, phrase);
      const draft = buildArticleBookmarkDraft(article, { kind: 'phrase', text, meaning: null });
      // Undo and Adjust remove only a bookmark that this gesture created.
      const isNew = !selectIsBookmarked(store.getState(), deriveBookmarkId(draft));
      const createdId = isNew ? store.dispatch(saveBookmark(draft)) : null;
      const undoAction = createdId && {
        label: t('common:actions.undo'),
        onPress() {
          store.dispatch(deleteBookmark(createdId));
          setSelection(null);
        },
      };
      const adjustAction = {
        label: t('phrase.adjust'),
        onPress: () => setOpenSheet({ name: 'phrase', selection: phrase, replacedBookmarkId: createdId }),
      };
      setOpenSheet(null);
      setSelection(phrase);
      playHaptic('success');
      showToast({
        message: t(isNew ? 'phrase.saved' : 'phrase.alreadySaved'),
        actions: undoAction ? [undoAction, adjustAction] : [adjustAction],
      });
    },
    [article, playHaptic, showToast, store, t],
  );

  const handleGesture = useCallback(
    (gesture: TextGesture, target: TextSelection): void => {
      const { tokens, firstIndex: index } = target;
      const clause = { ...target, ...findClause(tokens, index) };
      switch (gesture) {
        case 'press': {
          const { firstIndex, lastIndex } = buildLookup(tokens, index, termIndex);
          setSelection({ ...target, firstIndex, lastIndex });
          setLookedUpSelections((selections) => [...selections, target]);
          return setOpenSheet({ name: 'dictionary', selection: target });
        }
        case 'longPress':
          return bookmarkPhrase(clause);
        case 'lookUpAction':
          return setOpenSheet({ name: 'wordPicker', selection: target });
        case 'bookmarkAction':
          return setOpenSheet({ name: 'phrase', selection: clause, replacedBookmarkId: null });
      }
    },
    [bookmarkPhrase, termIndex],
  );

  // Built at render time, so a term that a purchase unlocks is current.
  const getLookup = ({ tokens, firstIndex }: TextSelection) => buildLookup(tokens, firstIndex, termIndex);

  return {
    selection,
    openSheet,
    handleGesture,
    bookmarkPhrase,
    getLookup,
    /** Each word once, in the order of its first look-up. */
    listLookups: () => [...new Map(lookedUpSelections.map(getLookup).map((lookup) => [lookup.text, lookup])).values()],
    closeSheet(): void {
      if (openSheet?.name === 'dictionary') setSelection(null);
      setOpenSheet(null);
    },
  };
}
