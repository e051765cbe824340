import type { FlashListRef } from '@shopify/flash-list';
import { type RefObject, useCallback, useEffect, useRef } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import { getRevealOffset, REVEAL_FRACTION } from '../../domain/pacemaker';
import { findParagraphIndex, type Paragraph } from '../../domain/paragraphs';
import type { TokenCursor } from './TokenCursor';

export type ParagraphListRef = RefObject<FlashListRef<Paragraph> | null>;

/** Returns the token at which the pacemaker starts after the learner scrolled away from `cursor`, if they did. */
export function findStartTokenIndex(
  list: FlashListRef<Paragraph>,
  paragraphs: readonly Paragraph[],
  cursor: TokenCursor,
): number | undefined {
  const { startIndex, endIndex } = list.computeVisibleIndices();
  const paragraphIndex = findParagraphIndex(paragraphs, cursor.getIndex() ?? 0);
  const isCursorVisible = paragraphIndex >= startIndex && paragraphIndex <= endIndex;
  return isCursorVisible ? undefined : paragraphs[startIndex]?.firstTokenIndex;
}

/** Scrolls text into view in two steps: its paragraph, which mounts the tokens, then the line that a token reports. */
export function useArticleScroll(listRef: ParagraphListRef, paragraphs: readonly Paragraph[], cursor: TokenCursor) {
  const isMotionReduced = useReducedMotion();
  const isDraggingRef = useRef(false);
  const isJumpingRef = useRef(false);
  // One line per request: a marked token that mounts again as the learner scrolls must not move the list.
  const isLineRequestedRef = useRef(false);

  const revealParagraph = useCallback(
    async (index: number): Promise<void> => {
      const list = listRef.current;
      if (!list || isDraggingRef.current || isJumpingRef.current) return;
      const { startIndex, endIndex } = list.computeVisibleIndices();
      if (index < startIndex || index > endIndex) {
        isJumpingRef.current = true;
        await list.scrollToIndex({ index, viewOffset: -REVEAL_FRACTION * list.getWindowSize().height });
        isJumpingRef.current = false;
      }
      isLineRequestedRef.current = true;
    },
    [listRef],
  );

  const revealLine = useCallback(
    (paragraphIndex: number, lineTop: number): void => {
      const list = listRef.current;
      const layout = list?.getLayout(paragraphIndex);
      if (!list || !layout || !isLineRequestedRef.current) return;
      isLineRequestedRef.current = false;
      const viewport = { offset: list.getAbsoluteLastScrollOffset(), height: list.getWindowSize().height };
      const offset = getRevealOffset(list.getFirstItemOffset() + layout.y + lineTop, viewport);
      if (offset !== null) list.scrollToOffset({ offset, animated: !isMotionReduced });
    },
    [isMotionReduced, listRef],
  );

  useEffect(
    () =>
      cursor.subscribe(() => {
        const tokenIndex = cursor.getIndex();
        if (tokenIndex !== null) void revealParagraph(findParagraphIndex(paragraphs, tokenIndex));
      }),
    [cursor, paragraphs, revealParagraph],
  );

  return {
    revealParagraph,
    revealLine,
    /** Automatic scrolling waits while the learner's finger moves the list. */
    setIsDragging(isDragging: boolean): void {
      isDraggingRef.current = isDragging;
      isLineRequestedRef.current = false;
    },
  };
}
