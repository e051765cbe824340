import * as Notifications from 'expo-notifications';

import { parseTimeOfDay } from '../domain/timeOfDay';

/** `undetermined` means that the system prompt can still be shown; `denied` that only system settings can grant it. */
export type ReminderPermission = 'granted' | 'denied' | 'undetermined';

export interface ReminderText {
  title: string;
  body: string;
  /** The name under which Android's system settings list the reminder. */
  channelName: string;
}

export interface Reminders {
  getPermission(): Promise<ReminderPermission>;
  /** Shows the system prompt if it can still be shown. */
  requestPermission(text: ReminderText): Promise<ReminderPermission>;
  /** Replaces the daily reminder. `time` is `HH:mm` in the device's current time zone. */
  schedule(time: string, text: ReminderText): Promise<void>;
  cancel(): Promise<void>;
  /**
   * Calls `handler` once for each tap on the reminder, and returns the unsubscribe function. A tap that no handler has
   * received, such as the one that launched the app, is delivered synchronously.
   */
  onOpen(handler: () => void): () => void;
}

const REMINDER_ID = 'daily-reminder';
const CHANNEL_ID = 'daily-reminder';

/** Does nothing on iOS. On Android it also renames an existing channel. */
async function createChannel(name: string): Promise<void> {
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name,
    importance: Notifications.AndroidImportance.DEFAULT,
  });
}

async function getPermission(): Promise<ReminderPermission> {
  const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
  // `status` is unusable here: Android 13 reports `denied` before the first prompt.
  if (!granted) return canAskAgain ? 'undetermined' : 'denied';
  const channel = await Notifications.getNotificationChannelAsync(CHANNEL_ID);
  return channel?.importance === Notifications.AndroidImportance.NONE ? 'denied' : 'granted';
}

async function requestPermission({ channelName }: ReminderText): Promise<ReminderPermission> {
  // Android 13 shows the prompt only once a channel exists.
  await createChannel(channelName);
  await Notifications.requestPermissionsAsync();
  return getPermission();
}

async function schedule(time: string, { title, body, channelName }: ReminderText): Promise<void> {
  await createChannel(channelName);
  await Notifications.scheduleNotificationAsync({
    // Both platforms replace a pending request that has the same identifier.
    identifier: REMINDER_ID,
    content: { title, body, sound: true },
    trigger: { type: Notifications.SchedulableTriggerInputTypes.DAILY, ...parseTimeOfDay(time), channelId: CHANNEL_ID },
  });
}

async function cancel(): Promise<void> {
  await Notifications.cancelScheduledNotificationAsync(REMINDER_ID);
  await Notifications.dismissNotificationAsync(REMINDER_ID);
}

export function createNotificationReminders(): Reminders {
  // A launch can report its tap both as the last response and to the listener. Repeats differ only in their date.
  let handledNotificationDate: number | null = null;

  function onOpen(handler: () => void): () => void {
    function handleResponse({ notification }: Notifications.NotificationResponse): void {
      if (notification.request.identifier !== REMINDER_ID) return;
      Notifications.clearLastNotificationResponse();
      if (notification.date === handledNotificationDate) return;
      handledNotificationDate = notification.date;
      handler();
    }

    const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
    const lastResponse = Notifications.getLastNotificationResponse();
    if (lastResponse) handleResponse(lastResponse);
    return () => subscription.remove();
  }

  return { getPermission, requestPermission, schedule, cancel, onOpen };
}
