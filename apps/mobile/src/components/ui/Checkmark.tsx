import Check from 'lucide-react-native/icons/check';
import { View } from 'react-native';

import { createStylesHook, radii, spacing } from '../../theme';
import { Icon } from './Icon';

/** The indicator of a checkbox or radio row. The row carries the role and the state. */
export function Checkmark({ isChecked }: { isChecked: boolean }) {
  const styles = useStyles();
  return (
    <View style={[styles.circle, isChecked && styles.checked]}>
      {isChecked && <Icon icon={Check} size={14} strokeWidth={3} color="surface" />}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  circle: {
    width: spacing.xl,
    height: spacing.xl,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderColor: colors.unstudied,
    borderRadius: radii.pill,
  },
  checked: { borderColor: colors.brandText, backgroundColor: colors.brandText },
}));
