import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MAX_COMPACT_FONT_SCALE, sizes, spacing } from '../../theme';
import { IconButton } from './IconButton';
import { Text } from './Text';

interface HeaderProps {
  title?: string;
  /** Controls at the trailing edge. */
  children?: ReactNode;
}

/** The header of a tab. */
export function TabHeader({ title, children }: HeaderProps) {
  return (
    <View style={styles.header}>
      <Text role="heading" variant="title" style={styles.title}>
        {title}
      </Text>
      {children}
    </View>
  );
}

interface StackHeaderProps extends HeaderProps {
  leadingAction?: 'back' | 'close';
  /** Replaces the default action, which pops the screen. */
  onLeadingPress?: () => void;
}

/** The header of a pushed screen. Without a title, `children` lay out in the remaining width. */
export function StackHeader({ title, leadingAction = 'back', onLeadingPress, children }: StackHeaderProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <View style={styles.header}>
      <IconButton
        icon={leadingAction === 'back' ? ChevronLeft : X}
        label={t(`actions.${leadingAction}`)}
        onPress={onLeadingPress ?? (() => navigation.goBack())}
      />
      {title ? (
        <Text
          role="heading"
          variant="heading"
          numberOfLines={2}
          maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
          style={styles.title}
        >
          {title}
        </Text>
      ) : null}
      {children}
    </View>
  );
}

export function SectionLabel({ children }: { children: string }) {
  return (
    <Text role="heading" variant="footnoteStrong" color="accentText" style={styles.sectionLabel}>
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: sizes.touchTarget + 2 * spacing.sm,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.md,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.sm,
  },
  title: { flex: 1 },
  sectionLabel: { marginTop: spacing.xs, letterSpacing: 0.8, textTransform: 'uppercase' },
});
