import type { LinkQuestion } from '@storytelling/domain';
import Send from 'lucide-react-native/icons/send';
import type { ReactNode } from 'react';
import { sharedMessages, useMessages } from '../../i18n';
import {
  Button,
  Column,
  FieldError,
  MAX_PINNED_TEXT_SCALE,
  radii,
  SaveAttemptContext,
  Screen,
  spacing,
  Text,
  useTheme,
} from '../../ui';
import { RecorderControls, RecorderDisplay, RecorderNotices, RecordingPreview } from '../audio';
import { AlternativeButtons, PhotoFields, WrittenFields } from './answer-fields';
import { messages } from './messages';
import { Question, ReadAloudButton } from './question';
import type { AnswerForm } from './use-answer-form';

const LONG_QUESTION_LENGTH = 100;

function SendFooter({ send }: Pick<AnswerForm, 'send'>) {
  const t = useMessages(messages);
  const tShared = useMessages(sharedMessages);
  return (
    <>
      <FieldError message={send.errorMessage} />
      <Text variant="caption" color="textMuted" align="center" maxScale={MAX_PINNED_TEXT_SCALE}>
        {t('notSentYet')}
      </Text>
      <Button
        label={tShared('send')}
        icon={Send}
        isBusy={send.isPending}
        style={{ minHeight: 72, borderRadius: radii.pill }}
        onPress={send.run}
      />
    </>
  );
}

interface AnswerComposerProps {
  link: LinkQuestion;
  form: AnswerForm;
  children: ReactNode;
}

export function AnswerComposer({ link, form, children }: AnswerComposerProps) {
  const t = useMessages(messages);
  const { textScale } = useTheme();
  const { recorder, type } = form;
  const hasRecorder = type === 'voice' && !recorder.audio?.file;
  const isRecording = hasRecorder && recorder.status !== 'idle';
  const isIdle = hasRecorder && !isRecording;
  // Under a tall question the timer would be out of view, so it is pinned instead.
  const isQuestionTall =
    link.photo !== null ||
    textScale > MAX_PINNED_TEXT_SCALE ||
    link.question.length > LONG_QUESTION_LENGTH;
  const recorderFooter = (
    <>
      {isRecording && isQuestionTall && <RecorderDisplay recorder={recorder} isCompact />}
      <RecorderControls recorder={recorder} />
    </>
  );
  return (
    <Screen
      title={t('title')}
      header="none"
      footer={hasRecorder ? recorderFooter : <SendFooter send={form.send} />}
    >
      <Column gap="xl" justify="center" style={{ flexGrow: 1, paddingTop: spacing.lg }}>
        {type === 'voice' && <RecorderNotices recorder={recorder} />}
        <Question link={link} />
        {isIdle && <ReadAloudButton text={link.question} />}
        {isRecording && !isQuestionTall && <RecorderDisplay recorder={recorder} />}
        {type === 'voice' && <RecordingPreview recorder={recorder} />}
        <SaveAttemptContext value={form.send.saveAttempt}>
          {type === 'written' && <WrittenFields form={form} />}
          {type === 'photo' && <PhotoFields form={form} />}
        </SaveAttemptContext>
      </Column>
      {isIdle && (
        <>
          <AlternativeButtons form={form} />
          {children}
        </>
      )}
    </Screen>
  );
}
