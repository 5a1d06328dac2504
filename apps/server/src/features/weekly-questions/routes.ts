import {
  canEditAllContent,
  weeklyQuestionsApi,
  type Actor,
  type EndpointRequest,
} from '@storytelling/domain';
import type { FastifyInstance } from 'fastify';
import type { Connection } from '../../database';
import { getClientAddress, ProblemError, registerEndpoint } from '../../http';
import type { ServerServices } from '../../services';
import {
  authorizeRecipient,
  requirePrompt,
  requireWriteAccess,
  runAsMember,
} from '../answer-links';
import { describeSchedule, type ScheduleRow } from './describe-schedule';
import { computeNextSendTime } from './send-time';

export const MAX_SCHEDULES_PER_SENDER = 20;

type ScheduleUpdate = EndpointRequest<typeof weeklyQuestionsApi.updateSchedule>['body'];

function requireEditor(actor: Actor): void {
  if (!canEditAllContent(actor)) {
    throw new ProblemError('forbidden', 'Weekly questions require the role owner or editor');
  }
}

async function enforceScheduleLimit({ db }: Connection, senderId: string): Promise<void> {
  const rows = await db
    .selectFrom('questionSchedule')
    .select('id')
    .where('senderId', '=', senderId)
    .execute();
  if (rows.length > MAX_SCHEDULES_PER_SENDER) {
    throw new ProblemError(
      'limit_exceeded',
      `The sender would exceed MAX_SCHEDULES_PER_SENDER (${MAX_SCHEDULES_PER_SENDER})`,
    );
  }
}

/** Ordering a prompt that was sent or skipped makes it upcoming again. */
function buildPromptChanges(
  row: ScheduleRow,
  { orderedPromptIds, skippedPromptId }: ScheduleUpdate,
) {
  const orderedIds = orderedPromptIds?.map((id) => requirePrompt(id).id);
  const usedIds = new Set(row.usedPromptIds.filter((id) => !orderedIds?.includes(id)));
  if (skippedPromptId !== undefined) usedIds.add(requirePrompt(skippedPromptId).id);
  return { orderedPromptIds: orderedIds, usedPromptIds: [...usedIds] };
}

export function registerScheduleRoutes(api: FastifyInstance, services: ServerServices): void {
  const { clock, database } = services;
  const runAsEditor = <T>(
    { userId }: Actor,
    storyId: string,
    body: (transaction: Connection) => Promise<T>,
  ) => runAsMember(services, { userId, storyId, minimumRole: 'editor' }, body);
  const createNotFoundError = () => new ProblemError('not_found', 'Schedule not found');

  registerEndpoint(api, weeklyQuestionsApi.listTimeZones, () =>
    Promise.resolve({ timeZones: Intl.supportedValuesOf('timeZone') }),
  );

  registerEndpoint(
    api,
    weeklyQuestionsApi.createSchedule,
    async ({ session, actor, params: { storyId }, body, request }) => {
      const { userId } = actor;
      requireEditor(actor);
      requireWriteAccess(services, session.user);
      await authorizeRecipient(
        services,
        { userId, clientAddress: getClientAddress(request) },
        { ...body, storyId },
      );
      const nextSendAt = computeNextSendTime(body, clock.now());
      return runAsEditor(actor, storyId, async (transaction) => {
        const row = await transaction.db
          .insertInto('questionSchedule')
          .values({ ...body, storyId, nextSendAt, senderId: userId, createdBy: userId })
          .onConflict((conflict) => conflict.doNothing())
          .returningAll()
          .executeTakeFirstOrThrow(
            () =>
              new ProblemError('conflict', 'recipientEmail already has a schedule in this story'),
          );
        await enforceScheduleLimit(transaction, userId);
        return describeSchedule(transaction, row, userId);
      });
    },
  );

  registerEndpoint(api, weeklyQuestionsApi.listSchedules, ({ actor, params: { storyId } }) => {
    requireEditor(actor);
    return database.readAsUser(actor.userId, async (transaction) => {
      const rows = await transaction.db
        .selectFrom('questionSchedule')
        .selectAll()
        .where('storyId', '=', storyId)
        .orderBy('recipientName')
        .execute();
      const schedules = [];
      for (const row of rows)
        schedules.push(await describeSchedule(transaction, row, actor.userId));
      return { schedules };
    });
  });

  registerEndpoint(
    api,
    weeklyQuestionsApi.updateSchedule,
    ({ session, actor, params: { storyId, scheduleId }, body }) =>
      runAsEditor(actor, storyId, async (transaction) => {
        const { db } = transaction;
        const row = await db
          .selectFrom('questionSchedule')
          .selectAll()
          .where('storyId', '=', storyId)
          .where('id', '=', scheduleId)
          .executeTakeFirstOrThrow(createNotFoundError);
        const { orderedPromptIds, skippedPromptId, ...settings } = body;
        const merged = { ...row, ...settings };
        const isResumed = merged.status === 'active' && row.status !== 'active';
        if (isResumed) requireWriteAccess(services, session.user);
        // Any other change keeps nextSendAt, so that it cannot skip a question that is due.
        const isRescheduled =
          isResumed || merged.weekday !== row.weekday || merged.timeZone !== row.timeZone;
        const updatedRow = await db
          .updateTable('questionSchedule')
          .set({
            ...settings,
            ...buildPromptChanges(row, { orderedPromptIds, skippedPromptId }),
            ...(isResumed && { senderId: actor.userId, recentPromptIds: [] }),
            ...(isRescheduled && { nextSendAt: computeNextSendTime(merged, clock.now()) }),
          })
          .where('id', '=', scheduleId)
          .returningAll()
          .executeTakeFirstOrThrow();
        if (isResumed) await enforceScheduleLimit(transaction, actor.userId);
        return describeSchedule(transaction, updatedRow, actor.userId);
      }),
  );

  registerEndpoint(
    api,
    weeklyQuestionsApi.deleteSchedule,
    async ({ actor, params: { storyId, scheduleId } }) => {
      requireEditor(actor);
      await database.db
        .deleteFrom('questionSchedule')
        .where('storyId', '=', storyId)
        .where('id', '=', scheduleId)
        .returning('id')
        .executeTakeFirstOrThrow(createNotFoundError);
    },
  );
}
