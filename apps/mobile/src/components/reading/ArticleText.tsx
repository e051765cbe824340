import type { Article } from '@genba/api-types';
import { FlashList } from '@shopify/flash-list';
import { memo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Paragraph, TextSelection } from '../../domain/paragraphs';
import type { TermIndex } from '../../domain/terms';
import { useHasPainted } from '../../hooks/useHasPainted';
import { useAppSelector } from '../../hooks/useStore';
import { spacing } from '../../theme';
import { ArticleHeading } from './ArticleHeading';
import { ParagraphView, PlainParagraph } from './ParagraphView';
import type { TokenCursor } from './TokenCursor';
import type { TextGesture } from './TokenRow';
import { type ParagraphListRef, useArticleScroll } from './useArticleScroll';
import { useReaderStyles } from './useReaderStyles';

/** More tokens than the tallest phone shows at the smallest text size. */
const FIRST_SCREEN_TOKEN_COUNT = 250;

interface ArticleTextProps {
  listRef: ParagraphListRef;
  article: Article;
  paragraphs: readonly Paragraph[];
  termIndex: TermIndex;
  cursor: TokenCursor;
  selection: TextSelection | null;
  /** Scrolled into view once the first screenful has rendered. */
  initialSelection: TextSelection | null;
  onGesture: (gesture: TextGesture, selection: TextSelection) => void;
}

/** The article as a recycling list, which mounts only the paragraphs on and near the screen. */
export const ArticleText = memo(function ArticleText({
  listRef,
  article,
  paragraphs,
  termIndex,
  cursor,
  selection,
  initialSelection,
  onGesture,
}: ArticleTextProps) {
  const readerStyles = useReaderStyles(useAppSelector((state) => state.preferences.readerFontSize));
  const { revealParagraph, revealLine, setIsDragging } = useArticleScroll(listRef, paragraphs, cursor);
  const [scrollTarget, setScrollTarget] = useState<TextSelection | null>(null);
  const isInteractive = useHasPainted();

  async function revealInitialSelection(): Promise<void> {
    if (!initialSelection) return;
    await revealParagraph(initialSelection.paragraphIndex);
    setScrollTarget(initialSelection);
  }

  // The first frame is plain text, so the screen opens without waiting for the list to measure itself.
  if (!isInteractive) {
    return (
      <View style={[styles.content, styles.firstScreen]}>
        <ArticleHeading article={article} />
        {paragraphs
          .filter(({ firstTokenIndex }) => firstTokenIndex < FIRST_SCREEN_TOKEN_COUNT)
          .map(({ text }, index) => (
            <PlainParagraph key={index} text={text} styles={readerStyles} />
          ))}
      </View>
    );
  }
  return (
    <FlashList
      ref={listRef}
      data={paragraphs}
      tabIndex={0}
      contentContainerStyle={styles.content}
      ListHeaderComponent={<ArticleHeading article={article} />}
      onLoad={() => void revealInitialSelection()}
      onScrollBeginDrag={() => setIsDragging(true)}
      onScrollEndDrag={() => setIsDragging(false)}
      renderItem={({ item, index }) => (
        <ParagraphView
          paragraph={item}
          paragraphIndex={index}
          styles={readerStyles}
          termIndex={termIndex}
          cursor={cursor}
          selectedRange={selection?.paragraphIndex === index ? selection : null}
          scrollTargetIndex={scrollTarget?.paragraphIndex === index ? scrollTarget.firstIndex : null}
          onGesture={onGesture}
          onRevealLine={revealLine}
        />
      )}
    />
  );
});

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.xxl },
  firstScreen: { flex: 1, overflow: 'hidden' },
});
