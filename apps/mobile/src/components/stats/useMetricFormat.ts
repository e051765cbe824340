import { minutesInHour, secondsInMinute } from 'date-fns/constants';
import { format } from 'date-fns/format';
import { enUS } from 'date-fns/locale/en-US';
import { ja } from 'date-fns/locale/ja';
import { parseISO } from 'date-fns/parseISO';
import { useTranslation } from 'react-i18next';

import type { Metric } from '../../domain/metricSeries';
import { useLanguage } from '../../hooks/useLanguage';

const dateLocales = { en: enUS, ja };

interface Quantity {
  count: number;
  unit: 'words' | 'wpm' | 'hours' | 'minutes' | 'seconds';
}

export function formatNumber(value: number): string {
  return String(value).replace(/\B(?=(\d{3})+$)/g, ',');
}

function splitDuration(durationSec: number): Quantity[] {
  if (durationSec > 0 && durationSec < secondsInMinute) return [{ count: durationSec, unit: 'seconds' }];
  const totalMinutes = Math.round(durationSec / secondsInMinute);
  const hours: Quantity = { count: Math.floor(totalMinutes / minutesInHour), unit: 'hours' };
  const minutes: Quantity = { count: totalMinutes % minutesInHour, unit: 'minutes' };
  if (hours.count === 0) return [minutes];
  return minutes.count === 0 ? [hours] : [hours, minutes];
}

/** Returns the formatters of `metric`'s values and dates in the interface language. */
export function useMetricFormat(metric: Metric) {
  const { t } = useTranslation('stats');
  const locale = dateLocales[useLanguage()];

  /** A duration can have two parts, such as `1 h` and `20 min`. */
  function getValueParts(value: number): { number: string; unit: string }[] {
    const quantities: Quantity[] =
      metric === 'studySec' ? splitDuration(value) : [{ count: value, unit: metric === 'avgWpm' ? 'wpm' : 'words' }];
    return quantities.map(({ count, unit }) => ({ number: formatNumber(count), unit: t(`units.${unit}`, { count }) }));
  }

  function formatValue(value: number | null): string {
    if (value === null) return t('chart.noReading');
    return getValueParts(value)
      .map((part) => t('chart.quantity', part))
      .join(' ');
  }

  function formatDate(date: string, pattern: 'weekday' | 'short' | 'withYear' | 'spoken'): string {
    return format(parseISO(date), t(`datePatterns.${pattern}`), { locale });
  }

  return { getValueParts, formatValue, formatDate };
}
