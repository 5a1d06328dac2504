import { canAddContent } from '@storytelling/domain';
import { useMessages } from '../../i18n';
import { ForbiddenScreen, useStory } from '../../shell';
import { Screen } from '../../ui';
import { askMessages, LinkList } from '../ask';
import { OfflineNote } from '../connection';
import { ScheduleList } from '../weekly-questions';

export function SentQuestionsScreen() {
  const t = useMessages(askMessages);
  const subjectName = useStory((view) => view.story.subjectName);
  const canAsk = useStory((view) => canAddContent(view.actor));
  if (!canAsk) return <ForbiddenScreen />;
  return (
    <Screen title={t('sentQuestions')} subtitle={subjectName}>
      <OfflineNote message={t('sentQuestionsOffline')} />
      <ScheduleList />
      <LinkList />
    </Screen>
  );
}
