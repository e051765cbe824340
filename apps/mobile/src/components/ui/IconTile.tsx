import { View } from 'react-native';

import { createStylesHook, radii, sizes } from '../../theme';
import { Icon, type IconComponent } from './Icon';

export function IconTile({ icon }: { icon: IconComponent }) {
  const styles = useStyles();
  return (
    <View style={styles.tile}>
      <Icon icon={icon} size={22} color="brandText" />
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  tile: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
    backgroundColor: colors.brandTint,
  },
}));
