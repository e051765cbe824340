import * as Notifications from 'expo-notifications';

import { createNotificationReminders } from '../reminders';

jest.mock('expo-notifications', () => ({
  ...jest.requireActual('expo-notifications/build/Notifications.types'),
  ...jest.requireActual('expo-notifications/build/NotificationChannelManager.types'),
  addNotificationResponseReceivedListener: jest.fn(),
  cancelScheduledNotificationAsync: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  dismissNotificationAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getNotificationChannelAsync: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
}));

const TEXT = { title: 'Title', body: 'Body', channelName: 'Channel' };

let listeners;
let lastResponse;

beforeEach(() => {
  Object.values(Notifications).forEach((value) => value.mockReset?.());
  listeners = new Set();
  lastResponse = null;
  Notifications.addNotificationResponseReceivedListener.mockImplementation((listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  });
  Notifications.getLastNotificationResponse.mockImplementation(() => lastResponse);
  Notifications.clearLastNotificationResponse.mockImplementation(() => (lastResponse = null));
  Notifications.getPermissionsAsync.mockResolvedValue({ granted: true, canAskAgain: true });
});

function tapNotification(date, identifier = 'daily-reminder') {
  const response = { notification: { date, request: { identifier } } };
  lastResponse = response;
  listeners.forEach((listener) => listener(response));
}

function subscribeHandler(reminders = createNotificationReminders()) {
  const handler = jest.fn();
  return { handler, unsubscribe: reminders.onOpen(handler) };
}

const listRequests = () => Notifications.scheduleNotificationAsync.mock.calls.map(([request]) => request);

describe('permission', () => {
  test.each([
    [{ granted: true, canAskAgain: true }, 'granted'],
    [{ granted: false, canAskAgain: true, status: 'denied' }, 'undetermined'],
    [{ granted: false, canAskAgain: false }, 'denied'],
  ])('%j is %s', async (response, expectedPermission) => {
    Notifications.getPermissionsAsync.mockResolvedValue(response);
    expect(await createNotificationReminders().getPermission()).toBe(expectedPermission);
  });

  test('a blocked Android channel is denied', async () => {
    Notifications.getNotificationChannelAsync.mockResolvedValue({ importance: Notifications.AndroidImportance.NONE });
    expect(await createNotificationReminders().getPermission()).toBe('denied');
  });

  test('the channel exists before the prompt', async () => {
    await createNotificationReminders().requestPermission(TEXT);
    expect(Notifications.setNotificationChannelAsync.mock.invocationCallOrder[0]).toBeLessThan(
      Notifications.requestPermissionsAsync.mock.invocationCallOrder[0],
    );
  });
});

describe('scheduling', () => {
  test('the trigger is daily, at the given time, on the created channel', async () => {
    await createNotificationReminders().schedule('07:05', TEXT);
    const [channelId] = Notifications.setNotificationChannelAsync.mock.calls[0];
    expect(listRequests()).toMatchObject([
      { content: { title: 'Title', body: 'Body' }, trigger: { type: 'daily', hour: 7, minute: 5, channelId } },
    ]);
  });

  test('a new time replaces the request, by using its identifier', async () => {
    const reminders = createNotificationReminders();
    await reminders.schedule('07:05', TEXT);
    await reminders.schedule('21:30', TEXT);
    expect(listRequests().map((request) => request.identifier)).toEqual(['daily-reminder', 'daily-reminder']);
  });

  test('cancel removes the request and a delivered notification', async () => {
    await createNotificationReminders().cancel();
    expect(Notifications.cancelScheduledNotificationAsync).toHaveBeenCalledWith('daily-reminder');
    expect(Notifications.dismissNotificationAsync).toHaveBeenCalledWith('daily-reminder');
  });
});

describe('onOpen', () => {
  test('the tap that launched the app is delivered synchronously', () => {
    tapNotification(1);
    expect(subscribeHandler().handler).toHaveBeenCalledTimes(1);
  });

  test('a launch tap that the listener also reports is delivered once', () => {
    tapNotification(1);
    const { handler } = subscribeHandler();
    tapNotification(1);
    expect(handler).toHaveBeenCalledTimes(1);
  });

  test('a delivered tap is not delivered again after a reload', () => {
    tapNotification(1);
    subscribeHandler().unsubscribe();
    expect(subscribeHandler().handler).not.toHaveBeenCalled();
  });

  test('the tap on each day’s notification is delivered', () => {
    const { handler } = subscribeHandler();
    tapNotification(1);
    tapNotification(2);
    expect(handler).toHaveBeenCalledTimes(2);
  });

  test('another notification is ignored', () => {
    const { handler } = subscribeHandler();
    tapNotification(1, 'other');
    expect(handler).not.toHaveBeenCalled();
  });

  test('an unsubscribed handler is not called', () => {
    const { handler, unsubscribe } = subscribeHandler();
    unsubscribe();
    tapNotification(1);
    expect(handler).not.toHaveBeenCalled();
  });
});
