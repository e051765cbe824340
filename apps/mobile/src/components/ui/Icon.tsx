import type { LucideIcon } from 'lucide-react-native';
import { memo } from 'react';

import { type ColorName, useColors } from '../../theme';

export type IconComponent = LucideIcon;

interface IconProps {
  icon: IconComponent;
  size?: number;
  color?: ColorName;
  isFilled?: boolean;
  strokeWidth?: number;
}

/** A decorative icon: the surrounding control carries the accessible name. */
export const Icon = memo(function Icon({ icon: Glyph, size = 20, color = 'text', isFilled, strokeWidth }: IconProps) {
  const colorValue = useColors()[color];
  return (
    <Glyph
      aria-hidden
      size={size}
      color={colorValue}
      fill={isFilled ? colorValue : 'none'}
      strokeWidth={strokeWidth}
      style={{ flexShrink: 0 }}
    />
  );
});
