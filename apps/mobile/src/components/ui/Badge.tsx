import { StyleSheet, View } from 'react-native';

import { type ColorName, radii, spacing, useColors } from '../../theme';
import { Icon, type IconComponent } from './Icon';
import { Text } from './Text';

const tones = {
  neutral: { fill: 'surfaceVariant', color: 'textMuted' },
  accent: { fill: 'accentTint', color: 'accentText' },
  success: { fill: 'successTint', color: 'success' },
  brand: { fill: 'brand', color: 'onBrand' },
} satisfies Record<string, Record<'fill' | 'color', ColorName>>;

interface BadgeProps {
  label: string;
  tone?: keyof typeof tones;
  icon?: IconComponent;
  dotColor?: ColorName;
}

export function Badge({ label, tone = 'neutral', icon, dotColor }: BadgeProps) {
  const colors = useColors();
  const { fill, color } = tones[tone];
  return (
    <View style={[styles.badge, { backgroundColor: colors[fill] }]}>
      {icon && <Icon icon={icon} size={12} color={color} />}
      {dotColor && <Dot color={dotColor} />}
      <Text variant="footnoteStrong" color={color}>
        {label}
      </Text>
    </View>
  );
}

export function Dot({ color }: { color: ColorName }) {
  const colors = useColors();
  return <View style={[styles.dot, { backgroundColor: colors[color] }]} />;
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs / 2,
    borderRadius: radii.pill,
  },
  dot: { width: spacing.sm, height: spacing.sm, borderRadius: radii.pill },
});
