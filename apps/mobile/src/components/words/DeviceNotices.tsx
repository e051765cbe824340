import CloudOff from 'lucide-react-native/icons/cloud-off';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import { useTranslation } from 'react-i18next';

import { useAppSelector } from '../../hooks/useStore';
import { selectIsOnline } from '../../stores/deviceSlice';
import { Notice } from '../ui';

export function OfflineNotice() {
  const { t } = useTranslation();
  return useAppSelector(selectIsOnline) ? null : <Notice icon={CloudOff} message={t('notices.offline')} />;
}

export function StorageFailureNotice() {
  const { t } = useTranslation();
  const hasFailure = useAppSelector((state) => state.device.hasStorageFailure);
  return hasFailure ? <Notice isError icon={HardDrive} message={t('notices.storageFailure')} /> : null;
}
