import { feedbackApi, feedbackSchema } from '@storytelling/domain';
import { createId } from '../create-id';
import type { AccountContext } from '../replica';
import { coalesceTask } from '../tasks';
import type { AccountClient } from '../types';

export function createFeedbackQueue(
  { connection, database, tables }: AccountContext,
  runSyncStep: (step: () => Promise<void>) => Promise<boolean>,
) {
  const flushFeedback = coalesceTask(() =>
    runSyncStep(async () => {
      for (const [id, body] of [...tables.feedback.records]) {
        await connection.api.call(feedbackApi.sendFeedback, { body });
        await database.transact((transaction) => tables.feedback.delete(transaction, id));
      }
    }),
  );

  const sendFeedback: AccountClient['sendFeedback'] = async (input) => {
    const id = createId();
    const feedback = feedbackSchema.parse({ ...input, id });
    await database.transact((transaction) => tables.feedback.put(transaction, id, feedback));
    await flushFeedback();
    return tables.feedback.records.has(id) ? 'queued' : 'sent';
  };

  return { flushFeedback, sendFeedback };
}
