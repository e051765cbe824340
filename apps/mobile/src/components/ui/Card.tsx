import { Children, Fragment, type ReactNode } from 'react';
import { type StyleProp, View, type ViewProps, type ViewStyle } from 'react-native';

import { createStylesHook, radii, spacing } from '../../theme';
import { Touchable, type TouchableProps } from './Touchable';

export function Card({ style, ...props }: ViewProps) {
  const styles = useStyles();
  return <View style={[styles.card, style]} {...props} />;
}

export function TouchableCard({ style, ...props }: TouchableProps) {
  const styles = useStyles();
  return <Touchable style={[styles.card, style]} {...props} />;
}

/** A card of rows with a divider between them. */
export function ListCard({ children, style }: { children: ReactNode; style?: StyleProp<ViewStyle> }) {
  const styles = useStyles();
  return (
    <Card style={[styles.list, style]}>
      {Children.map(Children.toArray(children), (child, index) => (
        <Fragment>
          {index > 0 && <Divider />}
          {child}
        </Fragment>
      ))}
    </Card>
  );
}

export function Divider() {
  const styles = useStyles();
  return <View style={styles.divider} />;
}

const useStyles = createStylesHook((colors) => ({
  card: {
    padding: spacing.lg,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
  },
  list: { paddingVertical: 0 },
  divider: { height: 1, backgroundColor: colors.border },
}));
