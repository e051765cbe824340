import type { ReminderPermission, Reminders, ReminderText } from '@genba/mobile/services/reminders';

export type ReminderCall =
  { method: 'requestPermission' } | { method: 'schedule'; time: string } | { method: 'cancel' };

/** Records calls instead of showing notifications. */
export class FakeReminders implements Reminders {
  readonly calls: ReminderCall[] = [];
  permission: ReminderPermission = 'undetermined';
  /** What the learner chooses in the system prompt. */
  promptResult: ReminderPermission = 'granted';
  scheduledReminder: { time: string; text: ReminderText } | null = null;

  private readonly openHandlers = new Set<() => void>();
  private hasUndeliveredOpen = false;

  async getPermission(): Promise<ReminderPermission> {
    return this.permission;
  }

  async requestPermission(): Promise<ReminderPermission> {
    this.calls.push({ method: 'requestPermission' });
    if (this.permission === 'undetermined') this.permission = this.promptResult;
    return this.permission;
  }

  async schedule(time: string, text: ReminderText): Promise<void> {
    this.calls.push({ method: 'schedule', time });
    this.scheduledReminder = { time, text };
  }

  async cancel(): Promise<void> {
    this.calls.push({ method: 'cancel' });
    this.scheduledReminder = null;
  }

  onOpen(handler: () => void): () => void {
    this.openHandlers.add(handler);
    if (this.hasUndeliveredOpen) this.fireOpen();
    return () => this.openHandlers.delete(handler);
  }

  /** Simulates a change in system settings. */
  setPermission(permission: ReminderPermission): void {
    this.permission = permission;
  }

  /** Simulates a tap on the reminder. Without a handler the tap is kept for the next one, as on a cold start. */
  fireOpen(): void {
    this.hasUndeliveredOpen = this.openHandlers.size === 0;
    this.openHandlers.forEach((handler) => handler());
  }
}
