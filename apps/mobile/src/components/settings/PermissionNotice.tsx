import { openSettings } from 'expo-linking';
import BellOff from 'lucide-react-native/icons/bell-off';
import { useTranslation } from 'react-i18next';

import { Notice, TextButton, useToast } from '../ui';
import type { Reminder } from './useReminder';

/** Says that the system blocks the reminder, with the action that can unblock it. */
export function PermissionNotice({ reminder }: { reminder: Reminder }) {
  const { t } = useTranslation(['settings', 'common']);
  const showToast = useToast();
  const { isEnabled, permission, enableReminder } = reminder;
  // The setting synced from another device, or Android allows one more prompt after a refusal.
  const needsPrompt = isEnabled && permission === 'undetermined';
  if (permission !== 'denied' && !needsPrompt) return null;

  function openSystemSettings(): void {
    openSettings().catch(() => showToast({ message: t('common:errors.openLink') }));
  }

  return (
    <Notice icon={BellOff} message={t('reminder.denied')}>
      {needsPrompt ? (
        <TextButton variant="captionStrong" label={t('reminder.allow')} onPress={enableReminder} />
      ) : (
        <TextButton
          role="link"
          variant="captionStrong"
          label={t('reminder.openSettings')}
          onPress={openSystemSettings}
        />
      )}
    </Notice>
  );
}
