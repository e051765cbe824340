import { memo, useEffect, useRef, useSyncExternalStore } from 'react';
import { Pressable, View } from 'react-native';
import Svg, { Line } from 'react-native-svg';

import type { Token } from '../../domain/tokenizer';
import { createStylesHook, spacing, useColors } from '../../theme';
import { Text } from '../ui';
import type { TokenCursor } from './TokenCursor';

const LONG_PRESS_DELAY_MS = 400;
const LINE_HEIGHT_RATIO = 1.7;
export const SPACE_WIDTH_RATIO = 0.23;
const HIGHLIGHT_OUTSET = 2;
const UNDERLINE_WIDTH = 2;

/** Where a token is within a marked range. The mark of an `inner` token extends to the next token. */
export type RangePosition = 'inner' | 'last' | null;

export interface TokenHandlers {
  onPress: (index: number) => void;
  onLongPress: (index: number) => void;
  /** Called with the token's view when it must be scrolled into view. */
  onReveal: (view: View) => void;
}

interface TokenViewProps {
  token: Token;
  /** Within the paragraph. */
  index: number;
  /** Within the article. */
  articleIndex: number;
  fontSize: number;
  termPosition: RangePosition;
  selectionPosition: RangePosition;
  isScrollTarget: boolean;
  cursor: TokenCursor;
  handlers: TokenHandlers;
}

/** A text view drops ordinary spaces at its edges. */
function preserveSpaces(text: string): string {
  return text.replace(/\s+/g, '\u00A0');
}

export function getReaderTextStyle(fontSize: number) {
  return { fontSize, lineHeight: Math.round(fontSize * LINE_HEIGHT_RATIO), flexShrink: 1, userSelect: 'none' } as const;
}

/** One tap target. Its highlight and underline are positioned absolutely, so they never reflow the text. */
export const TokenView = memo(function TokenView({
  token,
  index,
  articleIndex,
  fontSize,
  termPosition,
  selectionPosition,
  isScrollTarget,
  cursor,
  handlers,
}: TokenViewProps) {
  const styles = useStyles();
  const viewRef = useRef<View>(null);
  const isCurrent = useSyncExternalStore(cursor.subscribe, () => cursor.getIndex() === articleIndex);

  useEffect(() => {
    if ((isCurrent || isScrollTarget) && viewRef.current) handlers.onReveal(viewRef.current);
  }, [handlers, isCurrent, isScrollTarget]);

  const prefix = preserveSpaces(token.prefix);
  const suffix = preserveSpaces(token.suffix);
  const highlightRight = (/\s$/.test(suffix) ? SPACE_WIDTH_RATIO * fontSize : 0) - HIGHLIGHT_OUTSET;
  const renderText = (text: string) =>
    text !== '' && (
      <Text variant="serifBody" color={isCurrent ? 'onAccent' : 'text'} style={getReaderTextStyle(fontSize)}>
        {text}
      </Text>
    );

  return (
    <Pressable
      ref={viewRef}
      accessible={false}
      focusable={false}
      tabIndex={-1}
      delayLongPress={LONG_PRESS_DELAY_MS}
      onPress={() => handlers.onPress(index)}
      onLongPress={() => handlers.onLongPress(index)}
      style={styles.token}
    >
      {selectionPosition && (
        <View
          testID="selection-highlight"
          style={[styles.highlight, selectionPosition === 'last' && { right: highlightRight }]}
        />
      )}
      {isCurrent && (
        <View testID="pacemaker-highlight" style={[styles.highlight, styles.current, { right: highlightRight }]} />
      )}
      {termPosition ? (
        <>
          {renderText(prefix)}
          <View testID="term" style={styles.term}>
            {renderText(termPosition === 'inner' ? token.word + suffix : token.word)}
            <Underline />
          </View>
          {termPosition === 'last' && renderText(suffix)}
        </>
      ) : (
        renderText(prefix + token.word + suffix)
      )}
    </Pressable>
  );
});

/** Drawn, because a dotted text decoration differs between platforms and cannot be offset. */
function Underline() {
  const styles = useStyles();
  const colors = useColors();
  return (
    <View style={styles.underline}>
      <Svg aria-hidden width="100%" height={UNDERLINE_WIDTH}>
        <Line
          x1={1}
          x2="100%"
          y1={1}
          y2={1}
          stroke={colors.accentShadow}
          strokeWidth={UNDERLINE_WIDTH}
          strokeLinecap="round"
          strokeDasharray={[0.1, 2 * UNDERLINE_WIDTH]}
        />
      </Svg>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  token: { flexDirection: 'row', maxWidth: '100%' },
  term: { flexShrink: 1 },
  underline: { position: 'absolute', left: 0, right: 0, bottom: '9%', pointerEvents: 'none' },
  highlight: {
    position: 'absolute',
    top: '8%',
    bottom: '6%',
    left: -HIGHLIGHT_OUTSET,
    right: -HIGHLIGHT_OUTSET,
    borderRadius: spacing.xs,
    backgroundColor: colors.brandTint,
  },
  current: { backgroundColor: colors.accent },
}));
