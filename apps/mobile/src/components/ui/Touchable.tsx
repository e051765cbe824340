import { Pressable, type PressableProps, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { useHaptics } from '../../hooks/useHaptics';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'onPress'> {
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
}

/** A flat control that dims while it is pressed. */
export function Touchable({ onPress, style, ...props }: TouchableProps) {
  const playHaptic = useHaptics();
  return (
    <Pressable
      role="button"
      onPress={() => {
        playHaptic('press');
        onPress();
      }}
      style={({ pressed }) => [style, pressed && styles.pressed, props.disabled && styles.disabled]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({ pressed: { opacity: 0.6 }, disabled: { opacity: 0.4 } });
