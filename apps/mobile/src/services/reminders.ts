export interface Reminders {
  cancel(): Promise<void>;
}

export function createNotificationReminders(): Reminders {
  return { cancel: async () => {} };
}
