import { linkAnswerSchema } from '@storytelling/domain';
import { useState } from 'react';
import { z } from 'zod';
import { localFileSchema, useAction, useClient, useDraft } from '../../shell';
import { audioInputSchema, useVoiceRecorder } from '../audio';
import { buildOutboxDraft, type LocalAnswer } from './local-answer';

const formSchema = z.object({
  audio: audioInputSchema.nullable(),
  isWriting: z.boolean(),
  body: z.string(),
  photo: localFileSchema.nullable(),
  caption: z.string(),
});
type FormValue = z.infer<typeof formSchema>;

const EMPTY_FIELDS = {
  voice: { audio: null },
  photo: { photo: null, caption: '' },
  written: { isWriting: false, body: '' },
};
const EMPTY_FORM = { ...EMPTY_FIELDS.voice, ...EMPTY_FIELDS.photo, ...EMPTY_FIELDS.written };

function listAnswers({ audio, photo, caption, body }: FormValue): LocalAnswer[] {
  const answers: LocalAnswer[] = [];
  if (audio?.file)
    answers.push({ type: 'voice', file: audio.file, durationSec: audio.durationSec });
  if (photo) answers.push({ type: 'photo', file: photo, title: caption });
  if (body.trim() !== '') answers.push({ type: 'written', body });
  return answers;
}

function getVisibleType({ audio, photo, isWriting }: FormValue): LocalAnswer['type'] {
  if (audio) return 'voice';
  if (photo) return 'photo';
  return isWriting ? 'written' : 'voice';
}

export type AnswerForm = ReturnType<typeof useAnswerForm>;

/** The answer that is being recorded, written or picked. It is restored after a reload. */
export function useAnswerForm(token: string, onEnqueue: () => void) {
  const draft = useDraft(`answer:${token}`, formSchema, EMPTY_FORM, {
    getFilePaths: ({ audio, photo }) => [audio, photo].flatMap((file) => file?.path ?? []),
  });
  const recorder = useVoiceRecorder(useClient().anonymousDrafts, draft);
  const type = getVisibleType(draft.value);
  const answers = listAnswers(draft.value);
  const [isAnswerMissing, setIsAnswerMissing] = useState(false);
  const send = useAction(async () => {
    const answer = answers.find((candidate) => candidate.type === type);
    setIsAnswerMissing(!answer);
    if (!answer || !linkAnswerSchema.safeParse(answer).success) return;
    // Text that was typed before a recording or a photo is shown next, so that it is not forgotten.
    const changes = { isWriting: draft.value.body.trim() !== '', ...EMPTY_FIELDS[type] };
    await draft.moveToDraft(buildOutboxDraft(token, answer), changes);
    onEnqueue();
  });
  return { draft, recorder, type, answers, send, isAnswerMissing };
}
