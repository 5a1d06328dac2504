import { canEditAllContent, weeklyQuestionsApi, type QuestionSchedule } from '@storytelling/domain';
import { useQueryClient } from '@tanstack/react-query';
import { getEndpointQueryKey, useEndpointQuery, useStory, useStoryId } from '../../shell';

export function useSchedules() {
  const input = { params: { storyId: useStoryId() } };
  const canManage = useStory((view) => canEditAllContent(view.actor));
  return {
    canManage,
    query: useEndpointQuery(weeklyQuestionsApi.listSchedules, input, { enabled: canManage }),
  };
}

/** Returns a function that shows a saved schedule before the list has been fetched again. */
export function useCacheSchedule(): (schedule: QuestionSchedule) => void {
  const queryClient = useQueryClient();
  const queryKey = getEndpointQueryKey(weeklyQuestionsApi.listSchedules, {
    params: { storyId: useStoryId() },
  });
  return (schedule) =>
    queryClient.setQueryData<{ schedules: QuestionSchedule[] }>(queryKey, (data) => ({
      schedules: [...(data?.schedules.filter(({ id }) => id !== schedule.id) ?? []), schedule],
    }));
}
