import { createHash } from 'node:crypto';
import { toTimestamp, type LinkAnswer, type ProblemCode } from '@storytelling/domain';
import type { Selectable } from 'kysely';
import { defineStatement, type Connection } from '../../database';
import type { AnswerLink } from '../../database/schema.generated';
import { ProblemError } from '../../http';
import type { ServerServices } from '../../services';
import { createUploadUrls } from '../media';
import { executeBatch } from '../sync';
import { runAsMember } from './request-checks';

export const MAX_ANSWERS_PER_LINK = 50;
export const MAX_BYTES_PER_LINK = 500 * 1024 * 1024;

type LinkRow = Selectable<AnswerLink>;

const recordAnswerStatement = defineStatement<{ answerCount: number; answerBytes: number }>(`
  SELECT answer_count AS "answerCount", answer_bytes AS "answerBytes"
  FROM record_link_answer($1, $2, $3)
`);

/** The same answer for an unknown, an expired and a revoked token. */
export const createInvalidLinkError = () =>
  new ProblemError('link_invalid', 'The link is not valid');

/** Ids follow from the link and the content, so a retry is a duplicate and no other row is reachable. */
function deriveRowId(link: LinkRow, answer: LinkAnswer, entity: 'memory' | 'mediaFile'): string {
  const content = answer.type === 'written' ? answer.body : answer.file;
  return createHash('sha256')
    .update(JSON.stringify([link.id, entity, answer.type, content]))
    .digest('hex')
    .replace(/^(.{8})(.{4})(.{3})(.{3})(.{12}).*/, '$1-$2-8$3-8$4-$5');
}

function buildMutations(link: LinkRow, answer: LinkAnswer, updatedAt: string) {
  const buildCreate = (entity: 'memory' | 'mediaFile', fields: object) => {
    const id = deriveRowId(link, answer, entity);
    return { id, entity, entityId: id, operation: 'create', fields, updatedAt };
  };
  const { promptId, narratorName } = link;
  const fields = {
    type: answer.type,
    promptId,
    narratorName,
    question: promptId === null ? link.question : null,
  };
  if (answer.type === 'written') return [buildCreate('memory', { ...fields, body: answer.body })];
  const memory = buildCreate('memory', { ...fields, title: answer.title });
  return [memory, buildCreate('mediaFile', { ...answer.file, memoryId: memory.id })];
}

async function writeRows(
  transaction: Connection,
  link: LinkRow,
  answer: LinkAnswer,
  timestamp: string,
): Promise<void> {
  const { results } = await executeBatch(transaction, {
    storyId: link.storyId,
    userId: link.askerId,
    // A link outlives the asker's trial.
    hasWriteAccess: true,
    timestamp,
    mutations: buildMutations(link, answer, timestamp),
  });
  const rejection = results.find(({ status }) => status !== 200);
  if (rejection) throw new ProblemError(rejection.code as ProblemCode, rejection.detail ?? '');

  const [totals] = await transaction.execute(recordAnswerStatement, [
    link.id,
    deriveRowId(link, answer, 'memory'),
    answer.type === 'written' ? 0 : answer.file.bytes,
  ]);
  if (!totals) throw createInvalidLinkError();
  if (totals.answerCount > MAX_ANSWERS_PER_LINK || totals.answerBytes > MAX_BYTES_PER_LINK) {
    throw new ProblemError(
      'limit_exceeded',
      `The link would exceed MAX_ANSWERS_PER_LINK (${MAX_ANSWERS_PER_LINK}) or MAX_BYTES_PER_LINK (${MAX_BYTES_PER_LINK})`,
    );
  }
}

/** Writes `answer` as the asker's memory, and issues an upload URL while its file is missing. */
export async function addAnswer(services: ServerServices, link: LinkRow, answer: LinkAnswer) {
  const { storyId, askerId } = link;
  await runAsMember(
    services,
    { userId: askerId, storyId, minimumRole: 'contributor' },
    (transaction) => writeRows(transaction, link, answer, toTimestamp(services.clock.now())),
  );
  if (answer.type === 'written') return { uploadUrl: null };

  const mediaId = deriveRowId(link, answer, 'mediaFile');
  const file = await services.database.db
    .selectFrom('mediaFile')
    .select('status')
    .where('storyId', '=', storyId)
    .where('id', '=', mediaId)
    .executeTakeFirst();
  if (file?.status === 'rejected')
    throw new ProblemError('unsupported_media_type', "The answer's file was rejected");
  if (file && file.status !== 'pending') return { uploadUrl: null };
  const urls = await createUploadUrls(services, {
    storyId,
    authorId: askerId,
    mediaIds: [mediaId],
  });
  const uploadUrl = urls[mediaId];
  if (uploadUrl === undefined) throw new ProblemError('item_removed', 'The answer was deleted');
  return { uploadUrl };
}
