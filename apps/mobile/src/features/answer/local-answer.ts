import { createId, type Draft } from '@storytelling/client';
import { z } from 'zod';
import { localFileSchema } from '../../shell';

const localAnswerSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('written'), body: z.string() }),
  z.object({ type: z.literal('voice'), file: localFileSchema, durationSec: z.number().nullable() }),
  z.object({ type: z.literal('photo'), file: localFileSchema, title: z.string() }),
]);
export type LocalAnswer = z.infer<typeof localAnswerSchema>;

const entrySchema = z.object({ token: z.string(), answer: localAnswerSchema });
/** An answer that the user has sent and that the server does not have whole. */
export type OutboxEntry = z.infer<typeof entrySchema> & { key: string };

export function buildOutboxDraft(token: string, answer: LocalAnswer) {
  return {
    key: `answerOutbox:${createId()}`,
    storyId: null,
    value: { token, answer },
    filePaths: answer.type === 'written' ? [] : [answer.file.path],
  };
}

export function listOutboxEntries(drafts: ReadonlyMap<string, Draft>): OutboxEntry[] {
  return [...drafts.values()].flatMap(({ key, value }) => {
    const entry = entrySchema.safeParse(value).data;
    return entry ? { ...entry, key } : [];
  });
}
