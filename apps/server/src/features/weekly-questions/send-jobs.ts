import {
  hasWriteAccess,
  idSchema,
  languageSchema,
  MAX_UNANSWERED_QUESTIONS,
  toTimestamp,
} from '@storytelling/domain';
import { z } from 'zod';
import { defineStatement, lockStory, type Connection } from '../../database';
import { defineJob } from '../../jobs';
import type { ServerServices } from '../../services';
import { createLink, hasUnsubscribed } from '../answer-links';
import { enqueueMail } from '../mail';
import type { ScheduleRow } from './describe-schedule';
import { sendPauseMailJob, type PauseReason } from './pause-mail';
import { computeNextSendTime } from './send-time';
import { listAnsweredPromptIds, listUpcomingPrompts } from './upcoming-prompts';

/** Sends the next question of a due schedule or pauses it, and resolves to the row's changes. */
async function advanceSchedule(
  services: ServerServices,
  transaction: Connection,
  schedule: ScheduleRow,
): Promise<Partial<ScheduleRow>> {
  const { id: scheduleId, storyId, senderId, recentPromptIds } = schedule;
  const nowMs = services.clock.now();
  // The schedule stays active, so that it goes on if the recipient subscribes again.
  if (await hasUnsubscribed(transaction, schedule))
    return { nextSendAt: computeNextSendTime(schedule, nowMs) };

  const pauseSchedule = async (status: PauseReason) => {
    await enqueueMail(transaction, sendPauseMailJob, { userId: senderId, scheduleId });
    return { status };
  };
  const answeredIds = await listAnsweredPromptIds(transaction, storyId);
  const unansweredIds = recentPromptIds.filter((id) => !answeredIds.includes(id));
  if (unansweredIds.length >= MAX_UNANSWERED_QUESTIONS) return pauseSchedule('unanswered');
  const [prompt] = listUpcomingPrompts(schedule, answeredIds);
  if (!prompt) return pauseSchedule('finished');
  const sender = await transaction.db
    .selectFrom('appUser')
    .select(['trialStartedAt', 'entitlementActiveUntil'])
    .where('id', '=', senderId)
    .executeTakeFirstOrThrow();
  if (!hasWriteAccess(sender, nowMs)) return pauseSchedule('accessEnded');

  await createLink(services, transaction, {
    storyId,
    scheduleId,
    askerId: senderId,
    promptId: prompt.id,
    narratorName: schedule.recipientName,
    recipientEmail: schedule.recipientEmail,
    language: languageSchema.parse(schedule.language),
  });
  const lastSentAt = toTimestamp(nowMs);
  return {
    lastSentAt,
    nextSendAt: computeNextSendTime({ ...schedule, lastSentAt }, nowMs),
    usedPromptIds: [...schedule.usedPromptIds, prompt.id],
    recentPromptIds: [...recentPromptIds, prompt.id].slice(-MAX_UNANSWERED_QUESTIONS),
  };
}

export const sendWeeklyQuestionJob = defineJob({
  name: 'send_weekly_question',
  payloadSchema: z.object({ storyId: idSchema, scheduleId: idSchema }),
  run: (services, { storyId, scheduleId }) =>
    services.database.runAsSystem(async (transaction) => {
      const { db } = transaction;
      // Under the lock, only the first of several runs finds the schedule due.
      await lockStory(transaction, storyId);
      const schedule = await db
        .selectFrom('questionSchedule')
        .selectAll()
        .where('id', '=', scheduleId)
        .where('status', '=', 'active')
        .where('nextSendAt', '<=', toTimestamp(services.clock.now()))
        .executeTakeFirst();
      if (!schedule) return;
      const changes = await advanceSchedule(services, transaction, schedule);
      await db.updateTable('questionSchedule').set(changes).where('id', '=', scheduleId).execute();
    }),
});

const enqueueDueStatement = defineStatement(`
  SELECT enqueue_job($1, json_build_object('storyId', story_id, 'scheduleId', id), $1 || ':' || id)
  FROM question_schedule WHERE status = 'active' AND next_send_at <= $2
`);

export const enqueueWeeklyQuestionsJob = defineJob({
  name: 'enqueue_weekly_questions',
  payloadSchema: z.object({}),
  schedule: '1,16,31,46 * * * *',
  async run({ clock, database }) {
    await database.execute(enqueueDueStatement, [
      sendWeeklyQuestionJob.name,
      toTimestamp(clock.now()),
    ]);
  },
});
