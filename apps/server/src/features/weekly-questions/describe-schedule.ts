import { languageSchema, type QuestionSchedule } from '@storytelling/domain';
import { getPromptText } from '@storytelling/domain/prompts';
import type { Selectable } from 'kysely';
import type { Connection } from '../../database';
import type { DB } from '../../database/schema.generated';
import { hasUnsubscribed } from '../answer-links';
import { listAnsweredPromptIds, listUpcomingPrompts } from './upcoming-prompts';

const UPCOMING_QUESTION_COUNT = 12;

export type ScheduleRow = Selectable<DB['questionSchedule']>;

/** The schedule as the API shows it to `userId`. */
export async function describeSchedule(
  transaction: Connection,
  row: ScheduleRow,
  userId: string,
): Promise<QuestionSchedule> {
  const language = languageSchema.parse(row.language);
  const story = await transaction.db
    .selectFrom('story')
    .select('subjectName')
    .where('id', '=', row.storyId)
    .executeTakeFirstOrThrow();
  const prompts = listUpcomingPrompts(row, await listAnsweredPromptIds(transaction, row.storyId));
  return {
    ...row,
    language,
    recipientEmail: row.createdBy === userId ? row.recipientEmail : null,
    status: (await hasUnsubscribed(transaction, row))
      ? 'unsubscribed'
      : (row.status as QuestionSchedule['status']),
    upcomingQuestions: prompts.slice(0, UPCOMING_QUESTION_COUNT).map((prompt) => ({
      promptId: prompt.id,
      text: getPromptText(prompt, language, story.subjectName),
    })),
  };
}
