import type { Reminders } from '@genba/mobile/services/reminders';

export class FakeReminders implements Reminders {
  async cancel(): Promise<void> {}
}
