import type { QuestionSchedule } from '@storytelling/domain';
import { useLocalSearchParams } from 'expo-router';
import type { ComponentType } from 'react';
import { useMessages } from '../../i18n';
import { ForbiddenScreen, ItemRemovedScreen } from '../../shell';
import { ErrorState, LoadingState, Screen } from '../../ui';
import { messages } from './messages';
import { useSchedules } from './use-schedules';

/** Renders `Content` for the route's `scheduleId`, or the reason why it cannot. */
export function ScheduleRoute({
  Content,
}: {
  Content: ComponentType<{ schedule: QuestionSchedule }>;
}) {
  const t = useMessages(messages);
  const { scheduleId } = useLocalSearchParams<{ scheduleId: string }>();
  const { canManage, query } = useSchedules();
  const schedule = query.data?.schedules.find(({ id }) => id === scheduleId);
  if (!canManage) return <ForbiddenScreen />;
  if (schedule) return <Content schedule={schedule} />;
  if (query.isSuccess && !query.isFetching) return <ItemRemovedScreen />;
  return (
    <Screen title={t('title')}>
      {query.isError ? (
        <ErrorState error={query.error} onRetry={query.refetch} />
      ) : (
        <LoadingState />
      )}
    </Screen>
  );
}
