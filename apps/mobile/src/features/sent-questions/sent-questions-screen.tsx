import { canAddContent } from '@storytelling/domain';
import { useMessages } from '../../i18n';
import { ForbiddenScreen, useStory } from '../../shell';
import { EmptyState, Screen } from '../../ui';
import { askMessages, LinkList, useLinks } from '../ask';
import { OfflineNote } from '../connection';
import { ScheduleList, useSchedules } from '../weekly-questions';

function SentQuestions() {
  const t = useMessages(askMessages);
  const subjectName = useStory((view) => view.story.subjectName);
  const linkCount = useLinks().data?.links.length;
  const { canManage, query } = useSchedules();
  const isEmpty = linkCount === 0 && (!canManage || query.data?.schedules.length === 0);
  return (
    <Screen title={t('sentQuestions')} subtitle={subjectName}>
      <OfflineNote message={t('sentQuestionsOffline')} />
      <ScheduleList />
      <LinkList />
      {isEmpty && (
        <EmptyState
          illustration="conversation"
          title={t('noQuestionsTitle')}
          message={t('noQuestionsMessage')}
        />
      )}
    </Screen>
  );
}

export function SentQuestionsScreen() {
  return useStory((view) => canAddContent(view.actor)) ? <SentQuestions /> : <ForbiddenScreen />;
}
