import type { Word } from '@genba/api-types';
import { memo } from 'react';

import { spacing } from '../../theme';
import { useBottomPadding, VirtualList } from '../ui';
import { WordRow } from './WordRow';

interface WordRowsProps {
  words: readonly Word[];
  /** Null outside selection mode. */
  selectedIds: ReadonlySet<string> | null;
  onWordPress: (word: Word) => void;
}

/** Memoised, so that a keystroke or an opening sheet does not render the list. */
export const WordRows = memo(function WordRows({ words, selectedIds, onWordPress }: WordRowsProps) {
  const paddingBottom = useBottomPadding();
  return (
    <VirtualList
      data={words}
      extraData={selectedIds}
      keyExtractor={(word) => word.id}
      contentContainerStyle={{ paddingHorizontal: spacing.gutter, paddingTop: spacing.xs, paddingBottom }}
      renderItem={({ item, index }) => (
        <WordRow
          word={item}
          isFirst={index === 0}
          isLast={index === words.length - 1}
          isSelected={selectedIds?.has(item.id)}
          onPress={onWordPress}
        />
      )}
    />
  );
});
