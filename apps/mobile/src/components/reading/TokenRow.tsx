import { useCallback, useEffect, useMemo, useRef, useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';
import { type GestureResponderEvent, Pressable, type View } from 'react-native';

import type { Paragraph, TextSelection } from '../../domain/paragraphs';
import { findTerms, type TermIndex } from '../../domain/terms';
import { isInRange, splitTokens, type TokenRange } from '../../domain/tokenizer';
import type { TokenCursor } from './TokenCursor';
import { type RangePosition, type TokenElement, TokenView } from './TokenView';
import type { ReaderStyles } from './useReaderStyles';

/** A tap, a long press, or the screen-reader action that stands for each. */
export type TextGesture = 'press' | 'longPress' | 'lookUpAction' | 'bookmarkAction';

const SCREEN_READER_ACTIONS = ['lookUpAction', 'bookmarkAction'] as const;
const LONG_PRESS_DELAY_MS = 400;

export interface TokenRowProps {
  paragraph: Paragraph;
  paragraphIndex: number;
  styles: ReaderStyles;
  termIndex: TermIndex;
  cursor: TokenCursor;
  selectedRange: TokenRange | null;
  scrollTargetIndex: number | null;
  onGesture: (gesture: TextGesture, selection: TextSelection) => void;
  onRevealLine: (paragraphIndex: number, lineTop: number) => void;
}

function getRangePosition(index: number, range: TokenRange | null): RangePosition {
  if (!range || !isInRange(index, range)) return null;
  if (index === range.firstIndex) return index === range.lastIndex ? 'only' : 'first';
  return index === range.lastIndex ? 'last' : 'inner';
}

/** A paragraph as a wrapping row of tokens. It is one pressable, and one element for a screen reader. */
export function TokenRow({
  paragraph,
  paragraphIndex,
  styles,
  termIndex,
  cursor,
  selectedRange,
  scrollTargetIndex,
  onGesture,
  onRevealLine,
}: TokenRowProps) {
  const { t } = useTranslation('reading');
  const rowRef = useRef<View>(null);
  const tokenElementsRef = useRef<(TokenElement | null)[]>([]);
  const tokens = useMemo(() => splitTokens(paragraph.text), [paragraph.text]);
  const terms = useMemo(() => findTerms(tokens, termIndex), [termIndex, tokens]);
  const currentIndex = useSyncExternalStore(cursor.subscribe, () =>
    cursor.getRelativeIndex(paragraph.firstTokenIndex, tokens.length),
  );
  const revealedIndex = currentIndex ?? scrollTargetIndex;

  const setTokenElement = useCallback((index: number, element: TokenElement | null): void => {
    tokenElementsRef.current[index] = element;
  }, []);

  useEffect(() => {
    if (revealedIndex === null || !rowRef.current) return;
    tokenElementsRef.current[revealedIndex]?.measureLayout(rowRef.current, (_x, y) => onRevealLine(paragraphIndex, y));
  }, [onRevealLine, paragraphIndex, revealedIndex]);

  function reportGesture(gesture: TextGesture, index: number): void {
    onGesture(gesture, { paragraphIndex, tokens, firstIndex: index, lastIndex: index });
  }

  function reportTouch(gesture: TextGesture, { target }: GestureResponderEvent): void {
    const index = tokenElementsRef.current.findIndex((element) => element === target);
    if (index !== -1) reportGesture(gesture, index);
  }

  return (
    <Pressable
      ref={rowRef}
      role="group"
      tabIndex={-1}
      android_disableSound
      aria-label={paragraph.text}
      accessibilityLanguage="en"
      accessibilityActions={SCREEN_READER_ACTIONS.map((name) => ({ name, label: t(`reader.${name}`) }))}
      onAccessibilityAction={({ nativeEvent }) => {
        const action = SCREEN_READER_ACTIONS.find((name) => name === nativeEvent.actionName);
        if (action) reportGesture(action, 0);
      }}
      delayLongPress={LONG_PRESS_DELAY_MS}
      onPress={(event) => reportTouch('press', event)}
      onLongPress={(event) => reportTouch('longPress', event)}
      style={styles.paragraph}
    >
      {tokens.map((token, index) => (
        <TokenView
          key={index}
          token={token}
          index={index}
          styles={styles}
          termPosition={getRangePosition(index, terms.find((term) => isInRange(index, term)) ?? null)}
          selectionPosition={getRangePosition(index, selectedRange)}
          isCurrent={index === currentIndex}
          onMount={setTokenElement}
        />
      ))}
    </Pressable>
  );
}
