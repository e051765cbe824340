import { FakeReminders } from '@genba/dev/FakeReminders';
import { pressButton } from '@genba/dev/testing/controls';
import { createDevice, createServer } from '@genba/dev/testing/createDevice';
import { advanceTimers } from '@genba/dev/testing/renderApp';
import { render, screen } from '@testing-library/react-native';
import { Provider as StoreProvider } from 'react-redux';

import { AppearanceProvider } from '../../../core/AppearanceProvider';
import { ServicesContext } from '../../../hooks/useServices';
import { ToastProvider } from '../../ui';
import { ReminderOffer } from '../ReminderOffer';

const TITLE = 'Make it a daily habit';

async function renderOffer({ settings = {}, ...reminderFields } = {}) {
  const { services, store } = await createDevice(createServer({ settings }));
  const reminders = Object.assign(new FakeReminders(), reminderFields);
  const wrapper = ({ children }) => (
    <ServicesContext value={{ ...services, reminders }}>
      <StoreProvider store={store}>
        <AppearanceProvider>
          <ToastProvider>{children}</ToastProvider>
        </AppearanceProvider>
      </StoreProvider>
    </ServicesContext>
  );
  render(<ReminderOffer />, { wrapper });
  await advanceTimers(0);
  return reminders;
}

test('accepting schedules the reminder', async () => {
  const reminders = await renderOffer();
  await pressButton('Remind me at 20:00');
  expect(reminders.scheduledReminder.time).toBe('20:00');
});

test('accepting shows a confirmation with the time', async () => {
  await renderOffer();
  await pressButton('Remind me at 20:00');
  expect(screen.getByText(/remind you every day at 20:00/)).toBeOnTheScreen();
});

test('refusing the system prompt shows the notice', async () => {
  await renderOffer({ promptResult: 'denied' });
  await pressButton('Remind me at 20:00');
  expect(screen.getByText('Notifications are off in system settings')).toBeOnTheScreen();
});

test('declining hides the offer without a system prompt', async () => {
  const reminders = await renderOffer();
  await pressButton('Not now');
  expect(screen.queryByText(TITLE)).toBeNull();
  expect(reminders.calls).toEqual([]);
});

test('the offer appears once', async () => {
  await renderOffer();
  expect(screen.getByText(TITLE)).toBeOnTheScreen();
  screen.rerender(<ReminderOffer key="next session" />);
  expect(screen.queryByText(TITLE)).toBeNull();
});

test('a working reminder is not offered', async () => {
  await renderOffer({ settings: { reminderEnabled: true }, permission: 'granted' });
  expect(screen.queryByText(TITLE)).toBeNull();
});

test('a reminder from another device is offered while this one lacks the permission', async () => {
  await renderOffer({ settings: { reminderEnabled: true } });
  expect(screen.getByText(TITLE)).toBeOnTheScreen();
});
