import { View } from 'react-native';

import { createStylesHook, MAX_COMPACT_FONT_SCALE, radii, sizes, spacing } from '../../theme';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface SegmentedControlProps<Value> {
  /** The accessible name of the group. */
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string | number>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>) {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={styles.target}
          >
            <View style={[styles.segment, isSelected && styles.selected]}>
              <Text
                variant="captionStrong"
                color={isSelected ? 'text' : 'textMuted'}
                isCentered
                maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
              >
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  track: {
    flexDirection: 'row',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.control,
    backgroundColor: colors.surfaceVariant,
  },
  target: { flex: 1, minHeight: sizes.touchTarget, paddingVertical: spacing.xs },
  segment: { flexGrow: 1, justifyContent: 'center', padding: spacing.xs, borderRadius: radii.control - spacing.xs },
  selected: { backgroundColor: colors.surfaceRaised, boxShadow: `0 1px 3px ${colors.elevation}` },
}));
