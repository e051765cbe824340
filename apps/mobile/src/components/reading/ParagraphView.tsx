import { memo, useDeferredValue } from 'react';
import { Text } from 'react-native';

import { countTokens } from '../../domain/tokenizer';
import { MAX_FONT_SCALE } from '../../theme';
import { TokenRow, type TokenRowProps } from './TokenRow';
import type { ReaderStyles } from './useReaderStyles';

/** Text without tap targets. */
export function PlainParagraph({ text, styles }: { text: string; styles: ReaderStyles }) {
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      textBreakStrategy="simple"
      style={[styles.text, styles.plainParagraph]}
    >
      {/* A token never breaks at its hyphen, and U+2060 WORD JOINER keeps this text from doing so. */}
      {text.replaceAll('-', '-\u2060')}
    </Text>
  );
}

/** Shows a new or recycled paragraph as plain text first, and renders its tokens in the background. */
export const ParagraphView = memo(function ParagraphView(props: TokenRowProps) {
  const { paragraph, styles } = props;
  const paintedParagraph = useDeferredValue<typeof paragraph | null>(paragraph, null);
  const hasTokens = paintedParagraph === paragraph && countTokens(paragraph.text) > 0;
  return hasTokens ? <TokenRow {...props} /> : <PlainParagraph text={paragraph.text} styles={styles} />;
});
