import HardDrive from 'lucide-react-native/icons/hard-drive';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';

import { EmptyState, Screen } from '../components/ui';

export function CrashScreen({ resetErrorBoundary }: FallbackProps) {
  const { t } = useTranslation();
  return (
    <Screen>
      <EmptyState
        icon={TriangleAlert}
        title={t('errors.crashTitle')}
        message={t('errors.crashMessage')}
        action={{ label: t('errors.crashAction'), onPress: () => resetErrorBoundary() }}
      />
    </Screen>
  );
}

export function StorageFailureScreen({ onRetry }: { onRetry: () => void }) {
  const { t } = useTranslation();
  return (
    <Screen>
      <EmptyState
        icon={HardDrive}
        title={t('errors.storageReadTitle')}
        message={t('errors.storageReadMessage')}
        action={{ label: t('actions.retry'), onPress: onRetry }}
      />
    </Screen>
  );
}
