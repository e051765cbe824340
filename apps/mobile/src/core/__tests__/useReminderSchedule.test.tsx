import { createServer } from '@genba/dev/testing/createDevice';
import { advanceTimers, renderApp } from '@genba/dev/testing/renderApp';
import { failRoute } from '@genba/dev/testing/serverRoutes';

async function renderWithReminder({
  permission = 'granted',
  configureReminders = (_reminders) => {},
  ...options
} = {}) {
  const app = await renderApp({
    server: createServer({ settings: { reminderEnabled: true, reminderTime: '07:30' } }),
    configureServices({ reminders }) {
      reminders.setPermission(permission);
      configureReminders(reminders);
    },
    ...options,
  });
  return { ...app, reminders: app.services.reminders };
}

async function returnToForeground({ setAppState }) {
  await setAppState('background');
  await setAppState('active');
}

test('a launch schedules the stored reminder without cancelling it first', async () => {
  const { reminders } = await renderWithReminder();
  expect(reminders.calls).toEqual([{ method: 'schedule', time: '07:30' }]);
});

test('the notification is in the interface language', async () => {
  const { reminders } = await renderWithReminder({ preferences: { language: 'ja' } });
  expect(reminders.scheduledReminder.text.title).toBe('今日の英語の時間です');
});

test('a time that another device chose is scheduled', async () => {
  const app = await renderWithReminder();
  app.server.settings = { ...app.server.settings, reminderTime: '21:15' };
  await returnToForeground(app);
  expect(app.reminders.scheduledReminder.time).toBe('21:15');
});

test('a change of UTC offset reschedules', async () => {
  const { services, reminders, advanceClock } = await renderWithReminder();
  reminders.scheduledReminder = null;
  jest.spyOn(services.clock, 'getUtcOffsetMinutes').mockReturnValue(480);
  await advanceClock(60_000);
  expect(reminders.scheduledReminder.time).toBe('07:30');
});

test('a synced reminder does not show the system prompt', async () => {
  const { reminders } = await renderWithReminder({ permission: 'undetermined' });
  expect(reminders.calls).toEqual([]);
});

test('a permission that was granted in system settings schedules on return', async () => {
  const app = await renderWithReminder({ permission: 'denied' });
  app.reminders.setPermission('granted');
  await returnToForeground(app);
  expect(app.reminders.scheduledReminder.time).toBe('07:30');
});

test('the end of the session cancels, even while a schedule call is in flight', async () => {
  const app = await renderWithReminder();
  jest
    .spyOn(app.reminders, 'getPermission')
    .mockImplementationOnce(() => new Promise((resolve) => setTimeout(resolve, 1000, 'granted')));
  failRoute(app.server, 'POST /sync', 401, 'unauthorized');
  await returnToForeground(app);
  await advanceTimers(1000);
  expect(app.reminders.scheduledReminder).toBeNull();
});

test('a failure to schedule is reported', async () => {
  const error = new Error('Scheduling failed');
  const { services } = await renderWithReminder({
    configureReminders: (reminders) => jest.spyOn(reminders, 'schedule').mockRejectedValue(error),
  });
  expect(services.crashReporter.recordedErrors).toContain(error);
});
