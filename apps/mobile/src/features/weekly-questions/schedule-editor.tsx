import { ApiError } from '@storytelling/client';
import {
  canEditAllContent,
  languageSchema,
  weeklyQuestionsApi,
  type QuestionSchedule,
} from '@storytelling/domain';
import { z } from 'zod';
import { sharedMessages, useLocale, useMessages } from '../../i18n';
import {
  ForbiddenScreen,
  routes,
  useAction,
  useDraft,
  useEndpointMutation,
  useLeaveGuard,
  useStory,
} from '../../shell';
import { ChoiceGroup, EditorScreen, SaveAttemptContext, Text } from '../../ui';
import { EmailField, LanguageField, NameField } from '../ask';
import { OnlineButton } from '../connection';
import { capitalizeText } from '../memories';
import { messages } from './messages';
import { ScheduleRoute } from './schedule-route';
import { TimeZoneField } from './time-zone-field';
import { useScheduleText } from './use-schedule-text';
import { useCacheSchedule } from './use-schedules';

const WEEKDAYS = [1, 2, 3, 4, 5, 6, 0];

const formSchema = z.object({
  isForRelative: z.boolean(),
  recipientName: z.string(),
  recipientEmail: z.string(),
  weekday: z.number(),
  timeZone: z.string(),
  language: languageSchema,
});

function useScheduleForm(schedule?: QuestionSchedule) {
  const { id: storyId, subjectName } = useStory((view) => view.story);
  const { language } = useLocale();
  const initialForm = {
    isForRelative: schedule?.isForRelative ?? false,
    recipientName: schedule?.recipientName ?? subjectName,
    recipientEmail: '',
    weekday: schedule?.weekday ?? 0,
    timeZone: schedule?.timeZone ?? new Intl.DateTimeFormat().resolvedOptions().timeZone,
    language: schedule?.language ?? language,
  };
  const draft = useDraft(`schedule:${storyId}:${schedule?.id ?? 'new'}`, formSchema.partial(), {});
  const changes = draft.value;
  const form = { ...initialForm, ...changes };
  const leaveEditor = useLeaveGuard(draft);
  const onSuccess = useCacheSchedule();
  const createSchedule = useEndpointMutation(weeklyQuestionsApi.createSchedule, { onSuccess });
  const updateSchedule = useEndpointMutation(weeklyQuestionsApi.updateSchedule, { onSuccess });

  const save = useAction(async () => {
    if (schedule) {
      const body = weeklyQuestionsApi.updateSchedule.body.safeParse(changes).data;
      if (!body) return;
      await updateSchedule.mutateAsync({ params: { storyId, scheduleId: schedule.id }, body });
      await draft.discard();
      leaveEditor();
    } else {
      const body = weeklyQuestionsApi.createSchedule.body.safeParse(form).data;
      if (!body) return;
      const { id } = await createSchedule.mutateAsync({ params: { storyId }, body });
      await draft.discard();
      leaveEditor(routes.schedule(storyId, id));
    }
  });
  return { form, updateForm: draft.update, save, subjectName };
}

function ScheduleEditor({ schedule }: { schedule?: QuestionSchedule }) {
  const t = useMessages(messages);
  const tShared = useMessages(sharedMessages);
  const { formatWeekday } = useScheduleText();
  const { form, updateForm, save, subjectName } = useScheduleForm(schedule);
  const { isSubmitted } = save;
  const isDuplicate = save.error instanceof ApiError && save.error.code === 'conflict';

  const setAudience = (isForRelative: boolean) => {
    if (isForRelative === form.isForRelative) return;
    updateForm({ isForRelative, recipientName: isForRelative ? '' : subjectName });
  };
  return (
    <EditorScreen
      title={t('title')}
      footer={
        <OnlineButton
          label={schedule ? tShared('save') : t('start')}
          isBusy={save.isPending}
          error={isDuplicate ? t('duplicate') : save.errorMessage}
          onPress={save.run}
        />
      }
    >
      {!schedule && <Text color="textMuted">{t('introduction')}</Text>}
      <ChoiceGroup
        label={t('audience')}
        options={[
          { value: 'subject', label: subjectName },
          { value: 'relative', label: t('relative') },
        ]}
        value={form.isForRelative ? 'relative' : 'subject'}
        onChange={(audience) => setAudience(audience === 'relative')}
      />
      <SaveAttemptContext value={save.saveAttempt}>
        {form.isForRelative && (
          <>
            <Text variant="caption" color="textMuted">
              {t('relativeHint', { subjectName })}
            </Text>
            <NameField
              value={form.recipientName}
              isSubmitted={isSubmitted}
              onChangeText={(recipientName) => updateForm({ recipientName })}
            />
          </>
        )}
        {!schedule && (
          <EmailField
            value={form.recipientEmail}
            isSubmitted={isSubmitted}
            onChangeText={(recipientEmail) => updateForm({ recipientEmail })}
          />
        )}
      </SaveAttemptContext>
      <LanguageField value={form.language} onChange={(language) => updateForm({ language })} />
      <ChoiceGroup
        label={t('weekday')}
        options={WEEKDAYS.map((value) => ({ value, label: capitalizeText(formatWeekday(value)) }))}
        value={form.weekday}
        onChange={(weekday) => updateForm({ weekday })}
      />
      <TimeZoneField value={form.timeZone} onChange={(timeZone) => updateForm({ timeZone })} />
    </EditorScreen>
  );
}

export function NewScheduleScreen() {
  return useStory((view) => canEditAllContent(view.actor)) ? (
    <ScheduleEditor />
  ) : (
    <ForbiddenScreen />
  );
}

export function EditScheduleScreen() {
  return <ScheduleRoute Content={ScheduleEditor} />;
}
