import { canMutateRow, historyApi, type DeletedItem } from '@storytelling/domain';
import type { FastifyInstance } from 'fastify';
import { defineStatement } from '../../database';
import { ProblemError, registerEndpoint } from '../../http';
import type { ServerServices } from '../../services';

const EXCERPT_LENGTH = 200;
const REVISIONS_PER_PAGE = 50;
const IMAGE_SQL = `CASE WHEN thumb_hash IS NOT NULL THEN
  jsonb_build_object('id', child.id, 'thumbHash', thumb_hash, 'rotationDegrees', rotation_degrees) END`;

// A file's permissions are those of its memory, so its row carries the memory's author.
const selectDeletedItemsStatement = defineStatement<DeletedItem>(`
  SELECT entity, id, type AS "memoryType", left(text, ${EXCERPT_LENGTH}) AS excerpt, image,
    prompt_id AS "promptId", author_id AS "authorId",
    created_at AS "createdAt", deleted_at AS "deletedAt"
  FROM (
    SELECT 'memory' AS entity, story_id, id, author_id, created_at, deleted_at, type, prompt_id,
      coalesce(title, body, question, transcript) AS text,
      (
        SELECT ${IMAGE_SQL} FROM media_file AS child
        WHERE story_id = memory.story_id AND memory_id = memory.id ORDER BY page_index LIMIT 1
      ) AS image
    FROM memory
    UNION ALL
    SELECT 'event', story_id, id, author_id, created_at, deleted_at, NULL, NULL, title, NULL FROM event
    UNION ALL
    SELECT 'album', story_id, id, author_id, created_at, deleted_at, NULL, NULL, name, NULL FROM album
    UNION ALL
    SELECT 'comment', child.story_id, child.id, child.author_id, child.created_at, child.deleted_at,
      type, prompt_id, child.body, NULL
    FROM comment AS child JOIN memory ON (memory.story_id, memory.id) = (child.story_id, memory_id)
    WHERE memory.deleted_at IS NULL
    UNION ALL
    SELECT 'mediaFile', child.story_id, child.id, memory.author_id, child.created_at, child.deleted_at,
      type, prompt_id, title, ${IMAGE_SQL}
    FROM media_file AS child JOIN memory ON (memory.story_id, memory.id) = (child.story_id, memory_id)
    WHERE memory.deleted_at IS NULL AND status <> 'rejected'
  ) AS item
  WHERE story_id = $1 AND deleted_at IS NOT NULL
  ORDER BY deleted_at DESC, id
`);

export function registerHistoryRoutes(api: FastifyInstance, { database }: ServerServices): void {
  registerEndpoint(api, historyApi.listDeletedItems, async ({ actor, params }) => {
    const items = await database.readAsUser(actor.userId, ({ execute }) =>
      execute(selectDeletedItemsStatement, [params.storyId]),
    );
    const canRestoreItem = (item: DeletedItem) =>
      canMutateRow(
        actor,
        { entity: item.entity === 'mediaFile' ? 'memory' : item.entity, operation: 'restore' },
        item,
        () => undefined,
      );
    return { items: items.filter(canRestoreItem) };
  });

  registerEndpoint(
    api,
    historyApi.listRevisions,
    ({ actor, params: { storyId, entity, entityId }, query }) =>
      database.readAsUser(actor.userId, async ({ db }) => {
        const row = await db
          .selectFrom(entity)
          .select('authorId')
          .where('storyId', '=', storyId)
          .where('id', '=', entityId)
          .where('deletedAt', 'is', null)
          .executeTakeFirst();
        if (!row) throw new ProblemError('not_found', `entityId is not a ${entity} of this story`);
        if (!canMutateRow(actor, { entity, operation: 'update' }, row, () => undefined)) {
          throw new ProblemError(
            'forbidden',
            `The role of the caller does not allow editing this ${entity}`,
          );
        }
        const revisions = await db
          .selectFrom('revision')
          .select(['id', 'field', 'text', 'createdAt'])
          .where((expression) => expression.and({ storyId, entity, entityId }))
          .where('id', '<', query.beforeId ?? Number.MAX_SAFE_INTEGER)
          .orderBy('id', 'desc')
          .limit(REVISIONS_PER_PAGE + 1)
          .execute();
        return {
          revisions: revisions.slice(0, REVISIONS_PER_PAGE),
          hasMore: revisions.length > REVISIONS_PER_PAGE,
        };
      }),
  );
}
