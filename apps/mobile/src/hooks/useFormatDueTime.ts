import { millisecondsInMinute } from 'date-fns/constants';
import { useTranslation } from 'react-i18next';

import { formatLocalTime, getDayDifference, getLocalDate } from '../domain/time';
import { selectToday } from '../stores/deviceSlice';
import { useAppSelector } from './useStore';

/** Returns a function that describes when a waiting word is due, such as "tomorrow at 7:40". */
export function useFormatDueTime(): (dueTime: number) => string {
  const { t } = useTranslation();
  const today = useAppSelector(selectToday);
  const utcOffsetMinutes = useAppSelector((state) => state.device.utcOffsetMinutes);
  return (dueTime) => {
    // Rounding up keeps the statement true: the word is due at the minute that is shown.
    const shownTime = Math.ceil(dueTime / millisecondsInMinute) * millisecondsInMinute;
    const dayCount = getDayDifference(getLocalDate(shownTime, utcOffsetMinutes), today);
    const day = (['today', 'tomorrow'] as const)[dayCount] ?? 'dayAfterTomorrow';
    return t(`dueTime.${day}`, { time: formatLocalTime(shownTime, utcOffsetMinutes) });
  };
}
