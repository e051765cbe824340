import { ActivityIndicator, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { type ColorName, MAX_CONTROL_FONT_SCALE, sizes, spacing, useColors } from '../../theme';
import { Icon, type IconComponent } from './Icon';
import { RaisedPressable, type RaisedTone } from './RaisedPressable';
import { Text } from './Text';

const variants = {
  primary: { tone: 'accent', color: 'onAccent' },
  secondary: { tone: 'surface', color: 'text' },
  destructive: { tone: 'error', color: 'error' },
  disabled: { tone: 'inactive', color: 'textMuted' },
} satisfies Record<string, { tone: RaisedTone; color: ColorName }>;

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: 'primary' | 'secondary' | 'destructive';
  icon?: IconComponent;
  isCompact?: boolean;
  isDisabled?: boolean;
  isLoading?: boolean;
  /** The accessible name, where `label` alone is ambiguous. */
  accessibleName?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isCompact,
  isDisabled,
  isLoading,
  accessibleName = label,
  style,
}: ButtonProps) {
  const colors = useColors();
  const { tone, color } = variants[isDisabled ? 'disabled' : variant];
  return (
    <RaisedPressable
      tone={tone}
      onPress={onPress}
      disabled={isDisabled || isLoading}
      aria-label={accessibleName}
      aria-busy={isLoading}
      style={style}
      contentStyle={[styles.content, isCompact && styles.compact]}
    >
      {isLoading && <ActivityIndicator aria-hidden color={colors[color]} />}
      {icon && !isLoading && <Icon icon={icon} size={18} color={color} />}
      <Text
        variant={isCompact ? 'bodyStrong' : 'subheading'}
        color={color}
        isCentered
        maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
        style={styles.label}
      >
        {label}
      </Text>
    </RaisedPressable>
  );
}

const styles = StyleSheet.create({
  content: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  compact: { minHeight: sizes.touchTarget },
  label: { flexShrink: 1 },
});
