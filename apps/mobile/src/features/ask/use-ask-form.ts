import { answerLinksApi, languageSchema } from '@storytelling/domain';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { z } from 'zod';
import { createTranslate, useLocale } from '../../i18n';
import {
  useAccount,
  useAction,
  useDraft,
  useEndpointMutation,
  useServices,
  useStory,
} from '../../shell';
import { messages } from './messages';

const recipientSchema = z.object({
  narratorName: z.string(),
  language: languageSchema,
  channel: z.enum(['link', 'email']),
  email: z.string(),
});

const formSchema = recipientSchema.extend({
  promptId: z.string().nullable(),
  question: z.string(),
});
type AskForm = z.infer<typeof formSchema>;

/** The form starts with the story's previous recipient, since a family mostly asks one person. */
export function useAskForm() {
  const { promptId = null, memoryId: photoMemoryId = null } = useLocalSearchParams<{
    promptId?: string;
    memoryId?: string;
  }>();
  const { id: storyId, subjectName } = useStory((view) => view.story);
  const { language, formatNumber } = useLocale();
  const { preferences } = useAccount();
  const { reportError } = useServices();
  const preferenceKey = `askRecipient:${storyId}`;
  const [previousRecipient] = useState(() =>
    recipientSchema
      .catch({ narratorName: subjectName, language, channel: 'link', email: '' })
      .parse(preferences.values.getState()[preferenceKey]),
  );
  const draft = useDraft(
    `ask:${storyId}:${photoMemoryId ?? promptId ?? ''}`,
    formSchema.partial(),
    {},
  );
  const changes = draft.value;
  const recipient = { ...previousRecipient, ...changes };
  const tRecipient = createTranslate(messages, recipient.language, formatNumber);
  const form: AskForm = {
    ...recipient,
    promptId,
    question: photoMemoryId === null ? '' : tRecipient('photoQuestion'),
    // A remembered address applies only to the name that it was used for.
    email: recipient.narratorName === previousRecipient.narratorName ? previousRecipient.email : '',
    ...changes,
  };
  const body = answerLinksApi.createLink.body.safeParse({
    ...form,
    photoMemoryId,
    question: form.promptId === null ? form.question : null,
    recipientEmail: form.channel === 'email' ? form.email : null,
  }).data;
  const isValid = body !== undefined && body.narratorName !== null;

  const createLink = useEndpointMutation(answerLinksApi.createLink);
  const submit = useAction(async () => {
    if (!isValid) return;
    await createLink.mutateAsync({ params: { storyId }, body });
    const usedRecipient = recipientSchema.parse({ ...form, email: body.recipientEmail ?? '' });
    preferences.setValue(preferenceKey, usedRecipient).catch(reportError);
    await draft.discard();
  });

  return {
    form,
    updateForm: draft.update,
    discard: draft.discard,
    isDirty: draft.isDirty && !createLink.data,
    photoMemoryId,
    submit,
    link: createLink.data,
  };
}
