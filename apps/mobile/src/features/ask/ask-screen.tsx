import { selectMemoryFiles } from '@storytelling/client';
import { canAddContent, canEditAllContent } from '@storytelling/domain';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import Link from 'lucide-react-native/icons/link';
import Mail from 'lucide-react-native/icons/mail';
import MailCheck from 'lucide-react-native/icons/mail-check';
import { sharedMessages, useMessages } from '../../i18n';
import {
  ForbiddenScreen,
  getAspectRatio,
  MediaImage,
  routes,
  useLeaveGuard,
  useStory,
  useStoryId,
} from '../../shell';
import {
  Button,
  ChoiceGroup,
  EditorScreen,
  Illustration,
  ListGroup,
  ListRow,
  radii,
  SaveAttemptContext,
  Text,
  useTheme,
} from '../../ui';
import { OnlineButton } from '../connection';
import { LinkDetails } from './link-details';
import { messages } from './messages';
import { QuestionField } from './question-field';
import { EmailField, LanguageField, NameField } from './recipient-fields';
import { useAskForm } from './use-ask-form';

const CHANNEL_ICONS = { link: Link, email: Mail };
const PHOTO_HEIGHT = 160;

function PhotoPreview({ memoryId }: { memoryId: string }) {
  const t = useMessages(messages);
  const file = useStory((view) => selectMemoryFiles(view, memoryId)[0]);
  if (!file) return null;
  const size = { height: PHOTO_HEIGHT, width: PHOTO_HEIGHT * getAspectRatio(file) };
  return (
    <MediaImage
      file={file}
      variant="preview"
      label={t('photo')}
      style={{ ...size, maxWidth: '100%', alignSelf: 'center', borderRadius: radii.image }}
    />
  );
}

function AskEditor() {
  const t = useMessages(messages);
  const tShared = useMessages(sharedMessages);
  const { isNarrow } = useTheme();
  const { form, updateForm, discard, isDirty, photoMemoryId, submit, link } = useAskForm();
  const leaveEditor = useLeaveGuard({ isDirty, discard });
  const storyId = useStoryId();
  const canSchedule = useStory((view) => canEditAllContent(view.actor));
  const { isSubmitted } = submit;
  const isEmail = form.channel === 'email';

  if (link) {
    return (
      <EditorScreen
        key={link.id}
        title={t('title')}
        footer={
          <Button
            label={tShared('done')}
            variant={isEmail ? 'primary' : 'secondary'}
            onPress={() => leaveEditor()}
          />
        }
      >
        {!isNarrow && <Illustration name={isEmail ? 'done' : 'conversation'} width={180} />}
        <Text variant="title" align="center" headingLevel={2}>
          {isEmail ? t('done.email', { email: form.email.trim() }) : t('done.link')}
        </Text>
        <LinkDetails link={link} isSharePrimary={!isEmail} />
        <Text variant="caption" color="textMuted" align="center">
          {t('doneMessage')}
        </Text>
      </EditorScreen>
    );
  }
  return (
    <EditorScreen
      title={t('title')}
      footer={
        <OnlineButton
          label={t(`submit.${form.channel}`)}
          icon={CHANNEL_ICONS[form.channel]}
          isBusy={submit.isPending}
          error={submit.errorMessage}
          onPress={submit.run}
        />
      }
    >
      {photoMemoryId !== null && <PhotoPreview memoryId={photoMemoryId} />}
      <SaveAttemptContext value={submit.saveAttempt}>
        <QuestionField {...form} isSubmitted={isSubmitted} onChange={updateForm} />
        <NameField
          value={form.narratorName}
          isSubmitted={isSubmitted}
          onChangeText={(narratorName) => updateForm({ narratorName })}
        />
        <LanguageField value={form.language} onChange={(language) => updateForm({ language })} />
        <ChoiceGroup
          label={t('channel')}
          options={(['link', 'email'] as const).map((value) => ({
            value,
            label: t(`channel.${value}`),
            icon: CHANNEL_ICONS[value],
          }))}
          value={form.channel}
          onChange={(channel) => updateForm({ channel })}
        />
        {isEmail && (
          <EmailField
            value={form.email}
            isSubmitted={isSubmitted}
            onChangeText={(email) => updateForm({ email })}
          />
        )}
      </SaveAttemptContext>
      <ListGroup>
        {canSchedule && photoMemoryId === null && (
          <ListRow
            icon={CalendarPlus}
            title={t('askWeekly')}
            onPress={() => leaveEditor(routes.newSchedule(storyId))}
          />
        )}
        <ListRow
          icon={MailCheck}
          title={t('sentQuestions')}
          onPress={() => leaveEditor(routes.sentQuestions(storyId))}
        />
      </ListGroup>
    </EditorScreen>
  );
}

export function AskScreen() {
  return useStory((view) => canAddContent(view.actor)) ? <AskEditor /> : <ForbiddenScreen />;
}
