import { useEffect } from 'react';

import { useUpdateReminderSchedule } from '../components/settings/useReminder';
import { useAppSelector } from '../hooks/useStore';
import { selectIsForeground } from '../stores/deviceSlice';
import { selectSettings } from '../stores/learnerSelectors';

/**
 * Keeps the device's reminder equal to the synced settings and the language, and cancels it on sign-out.
 * Android does not move an alarm to a new time zone, and the permission can change in the background, so it also
 * reschedules when the UTC offset or the foreground state changes.
 */
export function useReminderSchedule(): void {
  const updateSchedule = useUpdateReminderSchedule();
  const accountStatus = useAppSelector((state) => state.account.status);
  const isEnabled = useAppSelector((state) => selectSettings(state).reminderEnabled);
  const time = useAppSelector((state) => selectSettings(state).reminderTime);
  const utcOffsetMinutes = useAppSelector((state) => state.device.utcOffsetMinutes);
  const isForeground = useAppSelector(selectIsForeground);

  useEffect(() => {
    // Until storage has been read, the store holds defaults, which must not cancel the reminder.
    if (accountStatus === 'signedIn' || accountStatus === 'signedOut') updateSchedule();
  }, [accountStatus, isEnabled, isForeground, time, updateSchedule, utcOffsetMinutes]);
}
