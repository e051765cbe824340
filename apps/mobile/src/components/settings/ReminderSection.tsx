import Bell from 'lucide-react-native/icons/bell';
import Clock from 'lucide-react-native/icons/clock';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ListCard, SectionLabel } from '../ui';
import { PermissionNotice } from './PermissionNotice';
import { NavigationRow, SwitchRow } from './SettingsRows';
import { TimePickerSheet } from './TimePickerSheet';
import { useReminder } from './useReminder';

export function ReminderSection() {
  const { t } = useTranslation('settings');
  const reminder = useReminder();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  return (
    <>
      <SectionLabel>{t('sections.reminder')}</SectionLabel>
      <ListCard>
        <SwitchRow
          icon={Bell}
          title={t('reminder.enabled')}
          subtitle={t('reminder.description')}
          isOn={reminder.isEnabled}
          onChange={(isOn) => (isOn ? reminder.enableReminder() : reminder.disableReminder())}
        />
        {reminder.isEnabled && (
          <NavigationRow
            icon={Clock}
            title={t('reminder.time')}
            value={reminder.time}
            onPress={() => setIsPickerOpen(true)}
          />
        )}
      </ListCard>
      <PermissionNotice reminder={reminder} />
      {isPickerOpen && (
        <TimePickerSheet initialTime={reminder.time} onSave={reminder.setTime} onClose={() => setIsPickerOpen(false)} />
      )}
    </>
  );
}
