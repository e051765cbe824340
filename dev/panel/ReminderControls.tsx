import type { ReminderPermission } from '@genba/mobile/services/reminders';
import { Button, SectionLabel, SegmentedControl, Text } from '@genba/mobile/ui';
import { useState } from 'react';

import type { FakeReminders } from '../FakeReminders';

const PERMISSION_OPTIONS = [
  { value: 'undetermined', label: 'Not asked' },
  { value: 'granted', label: 'Granted' },
  { value: 'denied', label: 'Denied' },
] as const;

export function ReminderControls({ reminders, onDone }: { reminders: FakeReminders; onDone: () => void }) {
  const [permission, setPermission] = useState(reminders.permission);
  const { scheduledReminder } = reminders;

  function changePermission(newPermission: ReminderPermission): void {
    reminders.setPermission(newPermission);
    setPermission(newPermission);
  }

  function tapReminder(): void {
    onDone();
    reminders.fireOpen();
  }

  return (
    <>
      <SectionLabel>Reminder</SectionLabel>
      <Text>{scheduledReminder ? `Scheduled daily at ${scheduledReminder.time}` : 'Nothing is scheduled'}</Text>
      <SegmentedControl
        label="Notification permission"
        options={PERMISSION_OPTIONS}
        value={permission}
        onChange={changePermission}
      />
      <Text variant="caption" color="textMuted">
        The app reads the permission when Settings opens and on return to the foreground.
      </Text>
      <Button variant="secondary" isCompact label="Tap the reminder" onPress={tapReminder} />
    </>
  );
}
