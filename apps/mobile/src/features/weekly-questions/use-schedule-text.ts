import { isTimeZone, MAX_UNANSWERED_QUESTIONS, type QuestionSchedule } from '@storytelling/domain';
import { useLocale, useMessages } from '../../i18n';
import { messages } from './messages';

export function useScheduleText() {
  const t = useMessages(messages);
  const { locale } = useLocale();
  return {
    // 1 January 2023 was a Sunday.
    formatWeekday: (weekday: number) =>
      new Date(2023, 0, 1 + weekday, 12).toLocaleDateString(locale, { weekday: 'long' }),
    formatCurrentTime: (timeZone: string) =>
      isTimeZone(timeZone)
        ? new Date().toLocaleTimeString(locale, { timeZone, hour: 'numeric', minute: '2-digit' })
        : '…',
    describeStatus: ({ status, nextSendAt, timeZone }: QuestionSchedule) => {
      if (status !== 'active') return t(`status.${status}`, { limit: MAX_UNANSWERED_QUESTIONS });
      const date = new Date(nextSendAt).toLocaleDateString(locale, {
        // An old device can lack a zone that the server knows.
        timeZone: isTimeZone(timeZone) ? timeZone : undefined,
        weekday: 'long',
        day: 'numeric',
        month: 'long',
      });
      return t('next', { date });
    },
  };
}
