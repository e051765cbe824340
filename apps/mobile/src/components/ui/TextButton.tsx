import { StyleSheet } from 'react-native';

import { type ColorName, sizes, spacing, type TextVariant } from '../../theme';
import { Icon, type IconComponent } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

interface TextButtonProps extends Omit<TouchableProps, 'children'> {
  label: string;
  icon?: IconComponent;
  color?: ColorName;
  variant?: TextVariant;
}

export function TextButton({
  label,
  icon,
  color = 'accentText',
  variant = 'bodyStrong',
  style,
  ...props
}: TextButtonProps) {
  return (
    <Touchable style={[styles.button, style]} {...props}>
      {icon && <Icon icon={icon} size={16} color={color} />}
      <Text variant={variant} color={color} isCentered style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
  },
  label: { flexShrink: 1 },
});
