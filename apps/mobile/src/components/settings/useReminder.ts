import { useCallback, useEffect, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '../../hooks/useServices';
import { useAppDispatch, useAppSelector, useAppStore } from '../../hooks/useStore';
import type { ReminderPermission, ReminderText } from '../../services/reminders';
import { selectAccount } from '../../stores/accountSlice';
import { selectIsForeground } from '../../stores/deviceSlice';
import { selectSettings } from '../../stores/learnerSelectors';
import { updateSettings } from '../../stores/learnerThunks';

/** Updates run one at a time, so that a slow `schedule` cannot finish after a later `cancel`. */
let lastScheduleUpdate = Promise.resolve();

function useReminderText(): ReminderText {
  const { t } = useTranslation('settings');
  return useMemo(() => t('notification', { returnObjects: true }), [t]);
}

/** Returns a function that schedules or cancels the reminder according to the store. It changes with the language. */
export function useUpdateReminderSchedule(): () => void {
  const { reminders, crashReporter } = useServices();
  const store = useAppStore();
  const text = useReminderText();

  return useCallback(() => {
    async function applySettings(): Promise<void> {
      const state = store.getState();
      const { reminderEnabled, reminderTime } = selectSettings(state);
      if (!selectAccount(state) || !reminderEnabled) await reminders.cancel();
      else if ((await reminders.getPermission()) === 'granted') await reminders.schedule(reminderTime, text);
    }
    lastScheduleUpdate = lastScheduleUpdate.then(applySettings).catch((error) => crashReporter.recordError(error));
  }, [crashReporter, reminders, store, text]);
}

/** The reminder's synced settings and this device's permission, which is null while it is being read or requested. */
export function useReminder() {
  const { reminders, crashReporter } = useServices();
  const dispatch = useAppDispatch();
  const text = useReminderText();
  const updateSchedule = useUpdateReminderSchedule();
  const isEnabled = useAppSelector((state) => selectSettings(state).reminderEnabled);
  const time = useAppSelector((state) => selectSettings(state).reminderTime);
  const isForeground = useAppSelector(selectIsForeground);
  const [permission, setPermission] = useState<ReminderPermission | null>(null);

  useEffect(() => {
    if (isForeground) reminders.getPermission().then(setPermission, (error) => crashReporter.recordError(error));
  }, [crashReporter, isForeground, reminders]);

  /** The setting stays on after a refusal, so the reminder starts as soon as system settings allow it. */
  async function enableReminder(): Promise<void> {
    if (permission === 'undetermined') setPermission(null);
    dispatch(updateSettings({ reminderEnabled: true }));
    try {
      setPermission(await reminders.requestPermission(text));
      updateSchedule();
    } catch (error) {
      crashReporter.recordError(error);
      setPermission('undetermined');
    }
  }

  return {
    isEnabled,
    time,
    permission,
    enableReminder,
    disableReminder: () => dispatch(updateSettings({ reminderEnabled: false })),
    setTime: (reminderTime: string) => dispatch(updateSettings({ reminderTime })),
  };
}

export type Reminder = ReturnType<typeof useReminder>;
