import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { formatLocalTime } from '../../domain/time';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { selectIsOnline } from '../../stores/deviceSlice';
import { selectQueuedChangeCount } from '../../stores/learnerSelectors';
import { requestSync } from '../../stores/syncThunks';
import { useColors } from '../../theme';
import { Icon, type IconComponent, ListRow } from '../ui';
import { RowIcon } from './SettingsRows';

function useSyncStatus(): { icon: IconComponent; text: string } {
  const { t } = useTranslation('settings');
  const { isSyncing, hasFailed, lastSyncedAt } = useAppSelector((state) => state.sync);
  const isOnline = useAppSelector(selectIsOnline);
  const utcOffsetMinutes = useAppSelector((state) => state.device.utcOffsetMinutes);
  const unsentCount = useAppSelector(selectQueuedChangeCount);
  const unsentText = t('sync.unsent', { count: unsentCount });
  const appendUnsentText = (text: string) => (unsentCount > 0 ? `${text} · ${unsentText}` : text);

  if (!isOnline) return { icon: CloudOff, text: appendUnsentText(t('sync.offline')) };
  if (isSyncing) return { icon: CloudUpload, text: t('sync.syncing') };
  if (hasFailed) return { icon: CloudAlert, text: appendUnsentText(t('sync.failed')) };
  if (unsentCount > 0) return { icon: CloudUpload, text: unsentText };
  if (lastSyncedAt === null) return { icon: CloudCheck, text: t('sync.synced') };
  return { icon: CloudCheck, text: t('sync.syncedAt', { time: formatLocalTime(lastSyncedAt, utcOffsetMinutes) }) };
}

export function SyncRow() {
  const { t } = useTranslation('settings');
  const colors = useColors();
  const dispatch = useAppDispatch();
  const isSyncing = useAppSelector((state) => state.sync.isSyncing);
  const { icon, text } = useSyncStatus();
  return (
    <ListRow
      title={t('sync.title')}
      subtitle={text}
      aria-busy={isSyncing}
      leading={<RowIcon icon={icon} />}
      trailing={
        isSyncing ? (
          <ActivityIndicator aria-hidden color={colors.textMuted} />
        ) : (
          <Icon icon={RotateCw} size={18} color="textMuted" />
        )
      }
      onPress={() => dispatch(requestSync())}
    />
  );
}
