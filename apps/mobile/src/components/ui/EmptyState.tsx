import CloudDownload from 'lucide-react-native/icons/cloud-download';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MAX_CONTROL_FONT_SCALE, spacing } from '../../theme';
import { Button } from './Button';
import type { IconComponent } from './Icon';
import { IconTile } from './IconTile';
import { Text } from './Text';

interface EmptyStateProps {
  icon: IconComponent;
  title: string;
  message?: string;
  action?: { label: string; icon?: IconComponent; onPress: () => void };
}

export function EmptyState({ icon, title, message, action }: EmptyStateProps) {
  return (
    <View style={styles.container}>
      <IconTile icon={icon} />
      <View style={styles.texts}>
        <Text variant="subheading" maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE} isCentered>
          {title}
        </Text>
        {message ? (
          <Text variant="caption" color="textMuted" isCentered>
            {message}
          </Text>
        ) : null}
      </View>
      {action && <Button variant="secondary" isCompact {...action} />}
    </View>
  );
}

/** The state of data that is not on the device and could not be downloaded. */
export function RetryState({ title, onRetry }: { title: string; onRetry: () => void }) {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon={CloudDownload}
      title={title}
      message={t('errors.checkConnection')}
      action={{ label: t('actions.retry'), icon: RotateCw, onPress: onRetry }}
    />
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
    paddingHorizontal: spacing.gutter,
  },
  texts: { gap: spacing.xs },
});
