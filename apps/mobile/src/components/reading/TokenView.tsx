import { memo } from 'react';
import { Text, View } from 'react-native';
import Svg, { Line } from 'react-native-svg';

import type { Token } from '../../domain/tokenizer';
import { MAX_FONT_SCALE, useColors } from '../../theme';
import type { ReaderStyles } from './useReaderStyles';

const UNDERLINE_WIDTH = 2;

/** Where a token is within a marked range. */
export type RangePosition = 'only' | 'first' | 'inner' | 'last' | null;

export type TokenElement = View | Text;

interface TokenViewProps {
  token: Token;
  index: number;
  styles: ReaderStyles;
  termPosition: RangePosition;
  selectionPosition: RangePosition;
  isCurrent: boolean;
  /** Receives the view that is the target of a touch on this token. */
  onMount: (index: number, element: TokenElement | null) => void;
}

function isRangeStart(position: RangePosition): boolean {
  return position === 'only' || position === 'first';
}

function isRangeEnd(position: RangePosition): boolean {
  return position === 'only' || position === 'last';
}

function getHighlightTestId(isCurrent: boolean, selectionPosition: RangePosition): string | undefined {
  if (isCurrent) return 'pacemaker-highlight';
  return selectionPosition ? 'selection-highlight' : undefined;
}

/** One word with its punctuation. A screen holds hundreds, so it has no hooks, and is one view unless it is a term. */
export const TokenView = memo(function TokenView({
  token,
  index,
  styles,
  termPosition,
  selectionPosition,
  isCurrent,
  onMount,
}: TokenViewProps) {
  const prefix = token.prefix.trimStart();
  const suffix = token.suffix.trimEnd();
  const textProps = { maxFontSizeMultiplier: MAX_FONT_SCALE, style: [styles.text, isCurrent && styles.currentText] };
  const targetProps = {
    ref: (element: TokenElement | null) => onMount(index, element),
    testID: getHighlightTestId(isCurrent, selectionPosition),
  };
  const targetStyle = [
    styles.token,
    /[—–]$/.test(token.suffix) && styles.unspacedToken,
    selectionPosition && styles.selected,
    isCurrent && styles.current,
    (isCurrent || isRangeStart(selectionPosition)) && styles.highlightStart,
    (isCurrent || isRangeEnd(selectionPosition)) && styles.highlightEnd,
  ];

  if (!termPosition) {
    return (
      <Text {...textProps} {...targetProps} style={[textProps.style, targetStyle]}>
        {prefix + token.word + suffix}
      </Text>
    );
  }
  return (
    <View {...targetProps} collapsable={false} style={[targetStyle, styles.termToken]}>
      {prefix !== '' && <Text {...textProps}>{prefix}</Text>}
      <View testID="term" style={styles.term}>
        <Text {...textProps}>{token.word}</Text>
        <View style={[styles.underline, !isRangeEnd(termPosition) && styles.joinedUnderline]}>
          <DottedLine />
        </View>
      </View>
      {suffix !== '' && <Text {...textProps}>{suffix}</Text>}
    </View>
  );
});

/** Drawn, because Android has no dotted or coloured text decoration. */
const DottedLine = memo(function DottedLine() {
  const colors = useColors();
  return (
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
  );
});
