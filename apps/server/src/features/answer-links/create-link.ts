import { randomUUID } from 'node:crypto';
import {
  ANSWER_LINK_TTL_DAYS,
  DAY_MS,
  toTimestamp,
  type answerLinksApi,
  type EndpointRequest,
  type Language,
} from '@storytelling/domain';
import { getPromptText } from '@storytelling/domain/prompts';
import type { Connection } from '../../database';
import { ProblemError } from '../../http';
import type { ServerServices } from '../../services';
import { enqueueMail } from '../mail';
import { deriveLinkToken, formatLinkUrl, hashLinkToken } from './link-token';
import { findPhotoFile } from './photo-file';
import { sendQuestionMailJob } from './question-mail';
import { requirePrompt } from './request-checks';

type LinkRequest = EndpointRequest<typeof answerLinksApi.createLink>['body'] & {
  storyId: string;
  askerId: string;
  language: Language;
  /** The weekly schedule that sends the link. */
  scheduleId?: string;
};

/** Creates a link, and enqueues its e-mail if it has a recipient. The story must be locked. */
export async function createLink(
  { config, clock }: ServerServices,
  transaction: Connection,
  { recipientEmail, scheduleId, ...request }: LinkRequest,
) {
  const { db } = transaction;
  const { storyId, askerId, promptId, photoMemoryId, language } = request;
  const { subjectName } = await db
    .selectFrom('story')
    .select('subjectName')
    .where('id', '=', storyId)
    .executeTakeFirstOrThrow();
  const question = promptId
    ? getPromptText(requirePrompt(promptId), language, subjectName)
    : request.question;
  if (!question) throw new ProblemError('invalid', 'Either question or promptId is required');
  if (photoMemoryId && !(await findPhotoFile(transaction, { storyId, photoMemoryId }))) {
    throw new ProblemError(
      'item_removed',
      `photoMemoryId ${photoMemoryId} is not a photo of this story with a ready file`,
    );
  }

  const id = randomUUID();
  const token = deriveLinkToken(config, id);
  const link = {
    ...request,
    id,
    question,
    narratorName: request.narratorName ?? subjectName,
    answerCount: 0,
    expiresAt: toTimestamp(clock.now() + ANSWER_LINK_TTL_DAYS * DAY_MS),
  };
  await db
    .insertInto('answerLink')
    .values({ ...link, tokenHash: hashLinkToken(token) })
    .execute();
  if (recipientEmail) {
    await enqueueMail(transaction, sendQuestionMailJob, {
      userId: askerId,
      linkId: id,
      scheduleId,
      recipientEmail,
    });
  }
  return { ...link, url: formatLinkUrl(config, token) };
}
