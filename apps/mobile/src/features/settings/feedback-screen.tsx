import {
  FEEDBACK_CATEGORIES,
  feedbackSchema,
  MAX_FEEDBACK_LENGTH,
  MIN_FEEDBACK_LENGTH,
} from '@storytelling/domain';
import Send from 'lucide-react-native/icons/send';
import { z } from 'zod';
import { sharedMessages, useMessages } from '../../i18n';
import { APP_VERSION, useAccount, useAction, useDraft } from '../../shell';
import {
  Button,
  ChoiceGroup,
  FieldError,
  SaveAttemptContext,
  Screen,
  Text,
  TextField,
  useGoBack,
  useToast,
} from '../../ui';
import { messages } from './messages';

const draftSchema = z.object({ category: feedbackSchema.shape.category, message: z.string() });

/** Leaving asks no question, since the draft is kept for the next visit. */
export function FeedbackScreen() {
  const t = useMessages(messages);
  const tShared = useMessages(sharedMessages);
  const account = useAccount();
  const goBack = useGoBack();
  const showToast = useToast();
  const draft = useDraft('feedback', draftSchema, { category: 'bug', message: '' });
  const feedback = feedbackSchema.safeParse({ ...draft.value, appVersion: APP_VERSION }).data;
  const send = useAction(async () => {
    if (!feedback) return;
    const outcome = await account.sendFeedback(feedback);
    await draft.discard();
    goBack();
    showToast({ message: t(`feedback.${outcome}`) });
  });

  return (
    <Screen
      title={t('feedback')}
      footer={
        <>
          <FieldError message={send.errorMessage} />
          <Button label={tShared('send')} icon={Send} isBusy={send.isPending} onPress={send.run} />
        </>
      }
    >
      <Text color="textMuted">{t('feedbackHint')}</Text>
      <ChoiceGroup
        label={t('feedbackCategory')}
        options={FEEDBACK_CATEGORIES.map((value) => ({
          value,
          label: t(`category.${value}`),
        }))}
        value={draft.value.category}
        onChange={(category) => draft.update({ category })}
      />
      <SaveAttemptContext value={send.saveAttempt}>
        <TextField
          label={t('feedbackMessage')}
          hint={t('feedbackPrivacy')}
          value={draft.value.message}
          onChangeText={(message) => draft.update({ message })}
          maxLength={MAX_FEEDBACK_LENGTH}
          error={
            send.isSubmitted && !feedback
              ? t('feedbackTooShort', { count: MIN_FEEDBACK_LENGTH })
              : null
          }
          readOnly={send.isPending}
          multiline
          minLineCount={7}
        />
      </SaveAttemptContext>
    </Screen>
  );
}
