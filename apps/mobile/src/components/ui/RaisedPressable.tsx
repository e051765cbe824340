import { type ReactNode, useState } from 'react';
import { Animated, Pressable, type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { useHaptics } from '../../hooks/useHaptics';
import { type ColorName, durations, radii, sizes, useColors } from '../../theme';
import type { TouchableProps } from './Touchable';

const tones = {
  accent: { fill: 'accent', border: 'accent', shadow: 'accentShadow' },
  surface: { fill: 'surface', border: 'border', shadow: 'shadow' },
  selected: { fill: 'accentTint', border: 'accentShadow', shadow: 'accentShadow' },
  success: { fill: 'successTint', border: 'success', shadow: 'success' },
  error: { fill: 'errorTint', border: 'error', shadow: 'error' },
  inactive: { fill: 'surfaceVariant', border: 'surfaceVariant', shadow: 'shadow' },
} satisfies Record<string, Record<'fill' | 'border' | 'shadow', ColorName>>;

export type RaisedTone = keyof typeof tones;

interface RaisedPressableProps extends Omit<TouchableProps, 'children'> {
  tone: RaisedTone;
  contentStyle?: StyleProp<ViewStyle>;
  /** Set to false where `onPress` plays its own haptic, as an answer does. */
  hasPressHaptic?: boolean;
  children: ReactNode;
}

/** A control on a solid shadow, onto which it moves while it is pressed. */
export function RaisedPressable({
  tone,
  style,
  contentStyle,
  hasPressHaptic = true,
  onPress,
  children,
  ...props
}: RaisedPressableProps) {
  const colors = useColors();
  const playHaptic = useHaptics();
  const { fill, border, shadow } = tones[tone];
  const [pressOffset] = useState(() => new Animated.Value(0));

  // The native driver moves the control without a render, even while JavaScript is busy with its press.
  function animateOffset(toValue: number): void {
    Animated.timing(pressOffset, { toValue, duration: durations.press, useNativeDriver: true }).start();
  }

  return (
    <Pressable
      role="button"
      onPressIn={() => animateOffset(sizes.buttonShadow)}
      onPressOut={() => animateOffset(0)}
      onPress={() => {
        if (hasPressHaptic) playHaptic('press');
        onPress();
      }}
      style={[styles.container, style]}
      {...props}
    >
      <View style={[styles.shadow, { backgroundColor: colors[shadow] }]} />
      <Animated.View
        style={[
          styles.content,
          contentStyle,
          { backgroundColor: colors[fill], borderColor: colors[border], transform: [{ translateY: pressOffset }] },
        ]}
      >
        {children}
      </Animated.View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  container: { paddingBottom: sizes.buttonShadow, borderRadius: radii.control },
  shadow: { position: 'absolute', top: sizes.buttonShadow, right: 0, bottom: 0, left: 0, borderRadius: radii.control },
  content: { flexGrow: 1, borderWidth: 1, borderRadius: radii.control },
});
