import { router } from 'expo-router';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import Pause from 'lucide-react-native/icons/pause';
import { sharedMessages, useMessages } from '../../i18n';
import { routes, useOpenEditor, useStoryId } from '../../shell';
import { Banner, IconCircle, ListGroup, ListRow, LoadingRow, useTheme } from '../../ui';
import { useIsOnline } from '../connection';
import { messages } from './messages';
import { useScheduleText } from './use-schedule-text';
import { useSchedules } from './use-schedules';

export function ScheduleList() {
  const t = useMessages(messages);
  const retryLabel = useMessages(sharedMessages)('retry');
  const { describeStatus } = useScheduleText();
  const { isNarrow } = useTheme();
  const storyId = useStoryId();
  const openEditor = useOpenEditor();
  const isOnline = useIsOnline();
  const { canManage, query } = useSchedules();
  if (!canManage) return null;
  return (
    <>
      <ListGroup title={t('title')}>
        {query.data?.schedules.map((schedule) => (
          <ListRow
            key={schedule.id}
            leading={
              !isNarrow &&
              (schedule.status === 'active' ? (
                <IconCircle icon={CalendarCheck} tone="success" size={44} />
              ) : (
                <IconCircle icon={Pause} tone="warning" size={44} />
              ))
            }
            title={schedule.recipientName}
            description={describeStatus(schedule)}
            onPress={() => router.push(routes.schedule(storyId, schedule.id))}
          />
        ))}
        {isOnline && query.isLoading && <LoadingRow />}
        <ListRow
          leading={!isNarrow && <IconCircle icon={CalendarPlus} size={44} />}
          title={t('create')}
          description={t('createHint')}
          onPress={() => openEditor(routes.newSchedule(storyId))}
        />
      </ListGroup>
      {isOnline && query.isLoadingError && (
        <Banner
          message={t('listFailed')}
          action={{ label: retryLabel, onPress: () => void query.refetch() }}
        />
      )}
    </>
  );
}
