import { StyleSheet } from 'react-native';

import { type ColorName, radii, sizes, useColors } from '../../theme';
import { Icon, type IconComponent } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

const tones = {
  neutral: { fill: 'surfaceVariant', color: 'text' },
  accent: { fill: 'accentTint', color: 'accentText' },
  plain: { fill: null, color: 'textMuted' },
} satisfies Record<string, { fill: ColorName | null; color: ColorName }>;

export type IconButtonTone = keyof typeof tones;

interface IconButtonProps extends Omit<TouchableProps, 'children'> {
  icon: IconComponent;
  label: string;
  tone?: IconButtonTone;
  isFilled?: boolean;
  size?: number;
}

export function IconButton({
  icon,
  label,
  tone = 'neutral',
  isFilled,
  size = sizes.touchTarget,
  style,
  ...props
}: IconButtonProps) {
  const colors = useColors();
  const { fill, color } = tones[tone];
  return (
    <Touchable
      aria-label={label}
      style={[styles.button, { width: size, height: size }, fill && { backgroundColor: colors[fill] }, style]}
      {...props}
    >
      <Icon icon={icon} color={color} isFilled={isFilled} size={Math.round(size * 0.46)} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
});
