import type { FakeReminders } from '../FakeReminders';

export function ReminderControls(_props: { reminders: FakeReminders; onDone: () => void }) {
  return null;
}
