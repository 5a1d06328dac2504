import {
  DAY_MS,
  formatPartialDate,
  HOUR_MS,
  MINUTE_MS,
  type PartialDate,
} from '@storytelling/domain';
import { useMemo } from 'react';
import { defineMessages, type Translate } from './define-messages';
import { useLocale, useMessages } from './locale';

const MAX_RELATIVE_TIME_MS = 7 * DAY_MS;

const messages = defineMessages('format', {
  en: {
    justNow: 'just now',
    minutesAgo_one: '{{count}} minute ago',
    minutesAgo_other: '{{count}} minutes ago',
    hoursAgo_one: '{{count}} hour ago',
    hoursAgo_other: '{{count}} hours ago',
    daysAgo_one: '{{count}} day ago',
    daysAgo_other: '{{count}} days ago',
    onDate: 'on {{date}}',
    minutes_one: '{{count}} minute',
    minutes_other: '{{count}} minutes',
    seconds_one: '{{count}} second',
    seconds_other: '{{count}} seconds',
  },
  es: {
    justNow: 'hace un momento',
    minutesAgo_one: 'hace {{count}} minuto',
    minutesAgo_other: 'hace {{count}} minutos',
    hoursAgo_one: 'hace {{count}} hora',
    hoursAgo_other: 'hace {{count}} horas',
    daysAgo_one: 'hace {{count}} día',
    daysAgo_other: 'hace {{count}} días',
    onDate: 'el {{date}}',
    minutes_one: '{{count}} minuto',
    minutes_other: '{{count}} minutos',
    seconds_one: '{{count}} segundo',
    seconds_other: '{{count}} segundos',
  },
});

function createFormatters(t: Translate<typeof messages>, locale: string) {
  const formatTimestamp = (timestamp: string) =>
    new Date(timestamp).toLocaleDateString(locale, {
      day: 'numeric',
      month: 'long',
      year: 'numeric',
    });
  return {
    /** The day of an instant in the device's time zone: "January 3, 2027". */
    formatTimestamp,
    /** A calendar date at its precision: "June 1968", "1970s". */
    formatDate: (partialDate: PartialDate) => formatPartialDate(partialDate, locale),
    /** "2 hours ago", and after a week "on January 3, 2027". */
    formatRelativeTime: (timestamp: string) => {
      const elapsedMs = Date.now() - Date.parse(timestamp);
      const countUnits = (unitMs: number) => ({ count: Math.floor(elapsedMs / unitMs) });
      if (elapsedMs < MINUTE_MS) return t('justNow');
      if (elapsedMs < HOUR_MS) return t('minutesAgo', countUnits(MINUTE_MS));
      if (elapsedMs < DAY_MS) return t('hoursAgo', countUnits(HOUR_MS));
      if (elapsedMs < MAX_RELATIVE_TIME_MS) return t('daysAgo', countUnits(DAY_MS));
      return t('onDate', { date: formatTimestamp(timestamp) });
    },
    /** For screen readers: "4 minutes 12 seconds". */
    formatSpokenDuration: (durationSec: number) => {
      const minuteCount = Math.floor(durationSec / 60);
      const seconds = t('seconds', { count: Math.floor(durationSec % 60) });
      return minuteCount > 0 ? `${t('minutes', { count: minuteCount })} ${seconds}` : seconds;
    },
  };
}

export function useFormat() {
  const t = useMessages(messages);
  const { locale } = useLocale();
  return useMemo(() => createFormatters(t, locale), [t, locale]);
}
