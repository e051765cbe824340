import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { type ColorName, sizes, spacing, type TextVariant } from '../../theme';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

interface ListRowProps extends Partial<Omit<TouchableProps, 'children' | 'style'>> {
  title: string;
  titleVariant?: TextVariant;
  titleColor?: ColorName;
  subtitle?: string;
  subtitleVariant?: TextVariant;
  leading?: ReactNode;
  trailing?: ReactNode;
}

/** A row of a `ListCard`. It is a control when it has `onPress`. */
export function ListRow({
  title,
  titleVariant = 'bodyStrong',
  titleColor,
  subtitle,
  subtitleVariant = 'caption',
  leading,
  trailing,
  onPress,
  ...props
}: ListRowProps) {
  const content = (
    <>
      {leading}
      <View style={styles.texts}>
        <Text variant={titleVariant} color={titleColor}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant={subtitleVariant} color="textMuted">
            {subtitle}
          </Text>
        ) : null}
      </View>
      {trailing}
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable onPress={onPress} style={styles.row} {...props}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
  },
  texts: { flex: 1 },
});
