import { z } from 'zod';
import { MAX_KEY_LENGTH, MAX_NAME_LENGTH } from '../limits';
import { emailSchema, idSchema, languageSchema, timestampSchema } from '../scalars';
import { createRequiredTextSchema } from '../text';
import { defineEndpoint, storyParamsSchema } from './endpoint';

export const MAX_UNANSWERED_QUESTIONS = 4;
/** In the recipient's time zone. */
export const QUESTION_SEND_HOUR = 10;
const MAX_ORDERED_PROMPTS = 100;

export function isTimeZone(timeZone: string): boolean {
  try {
    new Intl.DateTimeFormat('en', { timeZone });
    // Newer engines also accept a fixed offset, which has no daylight saving rules.
    return /^[a-z]/i.test(timeZone);
  } catch {
    return false;
  }
}

const promptIdSchema = createRequiredTextSchema(MAX_KEY_LENGTH);
const scheduleParamsSchema = storyParamsSchema.extend({ scheduleId: idSchema });

const settingsSchema = z.object({
  recipientName: createRequiredTextSchema(MAX_NAME_LENGTH),
  /** Selects the prompts that ask a relative about the subject. */
  isForRelative: z.boolean(),
  /** 0 is Sunday. */
  weekday: z.int().min(0).max(6),
  timeZone: z.string().max(MAX_KEY_LENGTH).refine(isTimeZone, 'Not an IANA time zone'),
  language: languageSchema,
});

const scheduleSchema = settingsSchema.extend({
  id: idSchema,
  senderId: idSchema,
  /** Null for everyone but the member who entered it. */
  recipientEmail: z.string().nullable(),
  /** Every status but `active` names why nothing is sent. */
  status: z.enum([
    'active',
    'paused',
    'unanswered',
    'accessEnded',
    'senderLeft',
    'finished',
    'unsubscribed',
  ]),
  nextSendAt: timestampSchema,
  upcomingQuestions: z.array(z.object({ promptId: z.string(), text: z.string() })),
});
export type QuestionSchedule = z.infer<typeof scheduleSchema>;

export const weeklyQuestionsApi = {
  listTimeZones: defineEndpoint({
    method: 'GET',
    path: '/time-zones',
    summary: "List the IANA time zones, which a phone's JavaScript engine cannot",
    access: 'session',
    response: z.object({ timeZones: z.array(z.string()) }),
  }),
  createSchedule: defineEndpoint({
    method: 'POST',
    path: '/stories/:storyId/question-schedules',
    summary: 'Start e-mailing a question every week',
    access: 'member',
    params: storyParamsSchema,
    body: settingsSchema.extend({ recipientEmail: emailSchema }),
    response: scheduleSchema,
  }),
  listSchedules: defineEndpoint({
    method: 'GET',
    path: '/stories/:storyId/question-schedules',
    summary: 'List the weekly questions, as the owner or an editor',
    access: 'member',
    params: storyParamsSchema,
    response: z.object({ schedules: z.array(scheduleSchema) }),
  }),
  updateSchedule: defineEndpoint({
    method: 'PATCH',
    path: '/stories/:storyId/question-schedules/:scheduleId',
    summary: 'Change, reorder, pause or resume weekly questions',
    access: 'member',
    params: scheduleParamsSchema,
    body: settingsSchema
      .extend({
        /** Whoever sets `active` on a paused schedule becomes its sender. */
        status: z.enum(['active', 'paused']),
        /** These are sent first, in this order. */
        orderedPromptIds: z.array(promptIdSchema).max(MAX_ORDERED_PROMPTS),
        skippedPromptId: promptIdSchema,
      })
      .partial(),
    response: scheduleSchema,
  }),
  deleteSchedule: defineEndpoint({
    method: 'DELETE',
    path: '/stories/:storyId/question-schedules/:scheduleId',
    summary: 'Stop weekly questions. Links that were sent stay valid.',
    access: 'member',
    params: scheduleParamsSchema,
  }),
};
