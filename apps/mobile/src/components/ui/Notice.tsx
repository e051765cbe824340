import type { ReactNode } from 'react';
import { Platform, View } from 'react-native';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import { createStylesHook, radii, spacing } from '../../theme';
import { Icon, type IconComponent } from './Icon';
import { Text } from './Text';

interface NoticeProps {
  icon: IconComponent;
  message: string;
  isError?: boolean;
  /** An action below the message. */
  children?: ReactNode;
}

export function Notice({ icon, message, isError, children }: NoticeProps) {
  const styles = useStyles();
  const color = isError ? 'error' : 'text';
  // iOS has no live regions.
  useAnnouncement(Platform.OS === 'ios' ? message : undefined);
  return (
    <View role={isError ? 'alert' : 'status'} aria-live="polite" style={[styles.notice, isError && styles.error]}>
      <View style={styles.row}>
        <Icon icon={icon} size={18} color={color} />
        <Text variant="caption" color={color} style={styles.message}>
          {message}
        </Text>
      </View>
      {children}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  notice: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.control,
    backgroundColor: colors.surfaceVariant,
  },
  error: { backgroundColor: colors.errorTint },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  message: { flex: 1 },
}));
