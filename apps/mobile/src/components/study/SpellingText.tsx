import type { SpellingSegment } from '../../domain/spelling';
import { createStylesHook } from '../../theme';
import { Text, type TextProps } from '../ui';

/** A spelling with its differing letters highlighted and underlined. */
export function SpellingText({ segments, ...props }: TextProps & { segments: SpellingSegment[] }) {
  const styles = useStyles();
  return (
    <Text accessibilityLanguage="en" {...props}>
      {segments.map(({ text, isDifferent }, index) =>
        isDifferent ? (
          <Text key={index} variant={props.variant} color="onAccent" style={styles.difference}>
            {text}
          </Text>
        ) : (
          text
        ),
      )}
    </Text>
  );
}

const useStyles = createStylesHook((colors) => ({
  difference: { backgroundColor: colors.accent, textDecorationLine: 'underline' },
}));
