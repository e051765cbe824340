import type { Word } from '@genba/api-types';
import Bookmark from 'lucide-react-native/icons/bookmark';
import { useTranslation } from 'react-i18next';

import type { BookmarkDraft } from '../../domain/bookmarks';
import { useBookmark } from '../../hooks/useBookmark';
import { useAppSelector } from '../../hooks/useStore';
import { selectWordSourceTitle } from '../../stores/catalogueSelectors';
import { IconButton, type IconButtonTone } from '../ui';

export function BookmarkButton({ draft, tone = 'neutral' }: { draft: BookmarkDraft; tone?: IconButtonTone }) {
  const { t } = useTranslation();
  const { isBookmarked, toggleBookmark } = useBookmark(draft);
  return (
    <IconButton
      icon={Bookmark}
      label={t(isBookmarked ? 'actions.removeBookmark' : 'actions.bookmark')}
      tone={isBookmarked && tone === 'neutral' ? 'accent' : tone}
      isFilled={isBookmarked}
      onPress={toggleBookmark}
    />
  );
}

export function WordBookmarkButton({ word }: { word: Word }) {
  const sourceTitle = useAppSelector((state) => selectWordSourceTitle(state, word));
  const { id: sourceId, headword: text, industryId } = word;
  return (
    <BookmarkButton
      draft={{
        kind: 'word',
        text,
        meaning: word.meaningsJa.join('、'),
        sourceType: 'word',
        sourceId,
        sourceTitle,
        industryId,
      }}
    />
  );
}
