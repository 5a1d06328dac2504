import { selectAnsweredPrompts } from '@storytelling/client';
import {
  weeklyQuestionsApi,
  type EndpointInput,
  type QuestionSchedule,
} from '@storytelling/domain';
import { router } from 'expo-router';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import Pause from 'lucide-react-native/icons/pause';
import Pencil from 'lucide-react-native/icons/pencil';
import Play from 'lucide-react-native/icons/play';
import Trash from 'lucide-react-native/icons/trash';
import {
  LANGUAGE_NAMES,
  sharedMessages,
  useDescribeError,
  useLocale,
  useMessages,
} from '../../i18n';
import {
  routes,
  useConfirmedAction,
  useEndpointMutation,
  useMemberName,
  useRequireWriteAccess,
  useStory,
  useStoryId,
} from '../../shell';
import {
  Avatar,
  Banner,
  Button,
  Card,
  Column,
  Menu,
  Row,
  Screen,
  spacing,
  Text,
  useGoBack,
  useTheme,
  useToast,
} from '../../ui';
import { useRefetchOnChange } from '../connection';
import { getCityName } from './city-name';
import { messages } from './messages';
import { ScheduleRoute } from './schedule-route';
import { UpcomingQuestions } from './upcoming-questions';
import { useScheduleText } from './use-schedule-text';
import { useCacheSchedule, useSchedules } from './use-schedules';

interface ScheduleProps {
  schedule: QuestionSchedule;
}

function ScheduleMenu({ schedule }: ScheduleProps) {
  const t = useMessages(messages);
  const tShared = useMessages(sharedMessages);
  const params = { storyId: useStoryId(), scheduleId: schedule.id };
  const goBack = useGoBack();
  const { mutateAsync } = useEndpointMutation(weeklyQuestionsApi.deleteSchedule);
  const deleteSchedule = useConfirmedAction(
    () => ({
      title: t('deleteTitle', { name: schedule.recipientName }),
      message: t('deleteMessage'),
      confirmLabel: t('deleteConfirm'),
      isDestructive: true,
      onConfirm: () => mutateAsync({ params }).then(goBack),
    }),
    { hasErrorToast: true },
  );
  return (
    <Menu
      label={tShared('moreOptions')}
      items={[
        { label: t('delete'), icon: Trash, isDestructive: true, onPress: deleteSchedule.run },
      ]}
    />
  );
}

function ScheduleSummary({ schedule }: ScheduleProps) {
  const t = useMessages(messages);
  const { isNarrow } = useTheme();
  const displayLanguage = useLocale().language;
  const { describeStatus, formatWeekday } = useScheduleText();
  const { recipientName, recipientEmail, weekday, timeZone, language } = schedule;
  const senderName = useMemberName(schedule.senderId);
  const isActive = schedule.status === 'active';
  return (
    <>
      <Row gap="md">
        {!isNarrow && <Avatar name={recipientName} size={48} />}
        <Column gap="none" isFlexible>
          <Text variant="title" headingLevel={2}>
            {recipientName}
          </Text>
          <Text variant="caption" color="textMuted">
            {recipientEmail ?? t('sentBy', { name: senderName })}
          </Text>
        </Column>
      </Row>
      <Text>
        {t('summary', {
          weekday: formatWeekday(weekday),
          city: getCityName(timeZone, displayLanguage),
          language: LANGUAGE_NAMES[language],
        })}
      </Text>
      <Banner
        tone={isActive ? 'success' : 'warning'}
        icon={isActive ? CalendarCheck : Pause}
        message={describeStatus(schedule)}
      />
    </>
  );
}

function ScheduleDetail({ schedule }: ScheduleProps) {
  const t = useMessages(messages);
  const editLabel = useMessages(sharedMessages)('edit');
  const storyId = useStoryId();
  const showToast = useToast();
  const describeError = useDescribeError();
  const requireWriteAccess = useRequireWriteAccess();
  useRefetchOnChange(useSchedules().query, useStory(selectAnsweredPrompts));
  const { mutate } = useEndpointMutation(weeklyQuestionsApi.updateSchedule, {
    scope: { id: schedule.id },
    onSuccess: useCacheSchedule(),
    onError: (error) => showToast({ message: describeError(error) }),
  });
  const updateSchedule = (body: EndpointInput<typeof weeklyQuestionsApi.updateSchedule>['body']) =>
    mutate({ params: { storyId, scheduleId: schedule.id }, body });
  const resumeSchedule = () => {
    if (requireWriteAccess()) updateSchedule({ status: 'active' });
  };

  const buttonProps = { variant: 'secondary', isCompact: true, style: { flexGrow: 1 } } as const;
  return (
    <Screen title={t('title')} actions={<ScheduleMenu schedule={schedule} />}>
      <Card style={{ gap: spacing.md }}>
        <ScheduleSummary schedule={schedule} />
        {schedule.status !== 'unsubscribed' && (
          <Row isWrapping>
            {schedule.status === 'active' ? (
              <Button
                {...buttonProps}
                label={t('pause')}
                icon={Pause}
                onPress={() => updateSchedule({ status: 'paused' })}
              />
            ) : (
              <Button
                {...buttonProps}
                label={t('resume')}
                icon={Play}
                variant="primary"
                onPress={resumeSchedule}
              />
            )}
            <Button
              {...buttonProps}
              label={editLabel}
              icon={Pencil}
              onPress={() => router.push(routes.editSchedule(storyId, schedule.id))}
            />
          </Row>
        )}
      </Card>
      <UpcomingQuestions questions={schedule.upcomingQuestions} onChange={updateSchedule} />
    </Screen>
  );
}

export function ScheduleScreen() {
  return <ScheduleRoute Content={ScheduleDetail} />;
}
