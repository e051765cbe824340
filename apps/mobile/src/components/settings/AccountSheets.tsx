import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import Crown from 'lucide-react-native/icons/crown';
import ExternalLink from 'lucide-react-native/icons/external-link';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useOpenUrl } from '../../hooks/useOpenUrl';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { getErrorMessageKey } from '../../i18n/errorMessages';
import { MANAGE_SUBSCRIPTION_URL } from '../../services/billing/storeName';
import { deleteAccount, signOut } from '../../stores/accountThunks';
import { selectQueuedChangeCount } from '../../stores/learnerSelectors';
import { ConfirmSheet, Notice, TextButton } from '../ui';

/** On success both sheets unmount together with the signed-in screens. */
interface AccountSheetProps {
  onCancel: () => void;
}

export function SignOutSheet({ onCancel }: AccountSheetProps) {
  const { t } = useTranslation(['settings', 'common']);
  const dispatch = useAppDispatch();
  const unsentCount = useAppSelector(selectQueuedChangeCount);
  const [isSigningOut, setIsSigningOut] = useState(false);

  function confirmSignOut(): void {
    setIsSigningOut(true);
    void dispatch(signOut());
  }

  return (
    <ConfirmSheet
      title={t('signOut.title')}
      message={t('signOut.message')}
      confirmLabel={t('common:actions.signOut')}
      isLoading={isSigningOut}
      onConfirm={confirmSignOut}
      onCancel={onCancel}
    >
      {unsentCount > 0 && <Notice icon={CloudUpload} message={t('signOut.unsent', { count: unsentCount })} />}
    </ConfirmSheet>
  );
}

export function DeleteAccountSheet({ onCancel }: AccountSheetProps) {
  const { t } = useTranslation(['settings', 'common']);
  const dispatch = useAppDispatch();
  const openUrl = useOpenUrl();
  const [isDeleting, setIsDeleting] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  async function confirmDeletion(): Promise<void> {
    setIsDeleting(true);
    setErrorMessage(null);
    try {
      await dispatch(deleteAccount());
    } catch (error) {
      setErrorMessage(t('deleteAccount.failed', { reason: t(getErrorMessageKey(error)) }));
      setIsDeleting(false);
    }
  }

  return (
    <ConfirmSheet
      title={t('deleteAccount.title')}
      message={t('deleteAccount.message')}
      confirmLabel={t('deleteAccount.confirm')}
      isDestructive
      isLoading={isDeleting}
      onConfirm={confirmDeletion}
      onCancel={onCancel}
    >
      {errorMessage ? <Notice isError icon={CircleAlert} message={errorMessage} /> : null}
      <Notice icon={Crown} message={t('deleteAccount.subscription')}>
        <TextButton
          role="link"
          variant="captionStrong"
          icon={ExternalLink}
          label={t('deleteAccount.manage')}
          onPress={() => openUrl(MANAGE_SUBSCRIPTION_URL)}
        />
      </Notice>
    </ConfirmSheet>
  );
}
