import { View } from 'react-native';

import { createStylesHook, radii, sizes, spacing } from '../../theme';
import { Icon, type IconComponent } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

interface ChipProps extends Omit<TouchableProps, 'children' | 'style'> {
  label: string;
  icon?: IconComponent;
  trailingIcon?: IconComponent;
  /** Makes the chip a checkbox, or a radio button together with `role="radio"`. */
  isSelected?: boolean;
}

/** The pill is smaller than its touch target, so wrapped rows of chips need no row gap. */
export function Chip({ label, icon, trailingIcon, isSelected, ...props }: ChipProps) {
  const styles = useStyles();
  const color = isSelected ? 'onBrand' : 'textMuted';
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'checkbox'}
      aria-checked={isSelected}
      style={styles.target}
      {...props}
    >
      <View style={[styles.pill, isSelected && styles.selected]}>
        {icon && <Icon icon={icon} size={14} color={color} />}
        <Text variant="captionStrong" color={color} numberOfLines={1} style={styles.label}>
          {label}
        </Text>
        {trailingIcon && <Icon icon={trailingIcon} size={14} color={color} />}
      </View>
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  target: { minHeight: sizes.touchTarget, maxWidth: '100%', justifyContent: 'center', paddingVertical: spacing.xs },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.pill,
    backgroundColor: colors.surfaceVariant,
  },
  selected: { backgroundColor: colors.brand },
  label: { flexShrink: 1 },
}));
