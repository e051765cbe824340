import { memo, useMemo, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Paragraph, TextSelection } from '../../domain/paragraphs';
import { findTerms, type TermIndex } from '../../domain/terms';
import { isInRange, splitTokens, type TokenRange } from '../../domain/tokenizer';
import { Text } from '../ui';
import type { TokenCursor } from './TokenCursor';
import { getReaderTextStyle, type RangePosition, SPACE_WIDTH_RATIO, type TokenHandlers, TokenView } from './TokenView';

/** A tap, a long press, or the screen-reader action that stands for each. */
export type TextGesture = 'press' | 'longPress' | 'lookUpAction' | 'bookmarkAction';

const SCREEN_READER_ACTIONS = ['lookUpAction', 'bookmarkAction'] as const;

interface ParagraphViewProps {
  paragraph: Paragraph;
  paragraphIndex: number;
  fontSize: number;
  termIndex: TermIndex;
  cursor: TokenCursor;
  selectedRange: TokenRange | null;
  scrollTargetIndex: number | null;
  onGesture: (gesture: TextGesture, selection: TextSelection) => void;
  onRevealLine: (paragraphIndex: number, lineTop: number) => void;
}

function getRangePosition(index: number, range: TokenRange | null): RangePosition {
  if (!isInRange(index, range)) return null;
  return index === range?.lastIndex ? 'last' : 'inner';
}

/** Text without tap targets. The right padding stands for the space that ends each token, so lines break alike. */
export function PlainParagraph({ text, fontSize }: { text: string; fontSize: number }) {
  return (
    <View style={{ paddingRight: SPACE_WIDTH_RATIO * fontSize, paddingBottom: fontSize }}>
      <Text variant="serifBody" textBreakStrategy="simple" style={getReaderTextStyle(fontSize)}>
        {text}
      </Text>
    </View>
  );
}

/** A wrapping row of tokens, which a screen reader reads as one element. */
export const ParagraphView = memo(function ParagraphView({
  paragraph,
  paragraphIndex,
  fontSize,
  termIndex,
  cursor,
  selectedRange,
  scrollTargetIndex,
  onGesture,
  onRevealLine,
}: ParagraphViewProps) {
  const { t } = useTranslation('reading');
  const viewRef = useRef<View>(null);
  const tokens = useMemo(() => splitTokens(paragraph.text), [paragraph.text]);
  const terms = useMemo(() => findTerms(tokens, termIndex), [termIndex, tokens]);
  const handlers = useMemo<TokenHandlers>(
    () => ({
      onPress: (index) => onGesture('press', { paragraphIndex, tokens, firstIndex: index, lastIndex: index }),
      onLongPress: (index) => onGesture('longPress', { paragraphIndex, tokens, firstIndex: index, lastIndex: index }),
      onReveal(tokenView) {
        if (viewRef.current) tokenView.measureLayout(viewRef.current, (_x, y) => onRevealLine(paragraphIndex, y));
      },
    }),
    [onGesture, onRevealLine, paragraphIndex, tokens],
  );

  if (tokens.length === 0) return <PlainParagraph text={paragraph.text} fontSize={fontSize} />;
  return (
    <View
      ref={viewRef}
      accessible
      role="group"
      aria-label={paragraph.text}
      accessibilityLanguage="en"
      accessibilityActions={SCREEN_READER_ACTIONS.map((name) => ({ name, label: t(`reader.${name}`) }))}
      onAccessibilityAction={({ nativeEvent }) => {
        const action = SCREEN_READER_ACTIONS.find((name) => name === nativeEvent.actionName);
        if (action) onGesture(action, { paragraphIndex, tokens, firstIndex: 0, lastIndex: 0 });
      }}
      style={[styles.paragraph, { paddingBottom: fontSize }]}
    >
      {tokens.map((token, index) => (
        <TokenView
          key={index}
          token={token}
          index={index}
          articleIndex={paragraph.firstTokenIndex + index}
          fontSize={fontSize}
          termPosition={getRangePosition(index, terms.find((term) => isInRange(index, term)) ?? null)}
          selectionPosition={getRangePosition(index, selectedRange)}
          isScrollTarget={index === scrollTargetIndex}
          cursor={cursor}
          handlers={handlers}
        />
      ))}
    </View>
  );
});

const styles = StyleSheet.create({ paragraph: { flexDirection: 'row', flexWrap: 'wrap' } });
