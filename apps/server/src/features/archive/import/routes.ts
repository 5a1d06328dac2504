import {
  archiveImportsApi,
  DAY_MS,
  hasWriteAccess,
  MAX_ARCHIVE_BYTES,
  toTimestamp,
  type ArchiveImport,
  type User,
} from '@storytelling/domain';
import type { FastifyInstance } from 'fastify';
import { defineStatement } from '../../../database';
import { enforceRateLimit, ProblemError, registerEndpoint, type RateLimit } from '../../../http';
import { enqueueJob } from '../../../jobs';
import type { ServerServices } from '../../../services';
import { createSignedUrl } from '../../media';
import { findStoryCountViolation } from '../../sync';
import { importArchiveJob } from './import-job';
import { registerUploadRoute, uploadPartEndpoint } from './upload-route';
import { getPartPrefix } from './uploaded-parts';

const IMPORT_LIMIT: RateLimit = { name: 'imports', maxCount: 20, windowMs: DAY_MS };
/** Applies to the upload, and then again to the job and its result. */
const IMPORT_TTL_MS = 2 * DAY_MS;

const selectImportsStatement = defineStatement<ArchiveImport>(`
  SELECT id, status, progress_percent AS "progressPercent", missing_file_count AS "missingFileCount",
    CASE status WHEN 'ready' THEN story_id END AS "storyId", failure_reason AS "failureReason",
    failure_detail AS "failureDetail", failure_path AS "failurePath"
  FROM archive_import ORDER BY created_at DESC
`);

async function createImport(services: ServerServices, user: User, bytes: number) {
  const nowMs = services.clock.now();
  if (!hasWriteAccess(user, nowMs)) {
    throw new ProblemError('entitlement_required', 'Importing an archive requires write access');
  }
  if (bytes > MAX_ARCHIVE_BYTES) {
    throw new ProblemError(
      'request_too_large',
      `bytes ${bytes} exceeds MAX_ARCHIVE_BYTES (${MAX_ARCHIVE_BYTES})`,
    );
  }
  const violation = await findStoryCountViolation(services.database, user.id);
  if (violation) throw new ProblemError(violation.code, violation.detail);
  await enforceRateLimit(services, IMPORT_LIMIT, user.id);
  const timestamps = {
    createdAt: toTimestamp(nowMs),
    expiresAt: toTimestamp(nowMs + IMPORT_TTL_MS),
  };
  const { id } = await services.database.runAsSystem(async ({ db }) => {
    await db
      .deleteFrom('archiveImport')
      .where('userId', '=', user.id)
      .where('status', '<>', 'pending')
      .execute();
    return db
      .insertInto('archiveImport')
      .values({ userId: user.id, bytes, ...timestamps })
      .returning('id')
      .executeTakeFirstOrThrow();
  });
  const claims = { params: { importId: id }, userId: user.id, ttlMs: IMPORT_TTL_MS };
  return { id, uploadUrl: createSignedUrl(services, uploadPartEndpoint, claims) };
}

async function completeUpload(
  { clock, database, mediaStorage }: ServerServices,
  userId: string,
  id: string,
) {
  const upload = await database.readAsUser(userId, ({ db }) =>
    db
      .selectFrom('archiveImport')
      .select(['bytes', 'status'])
      .where('id', '=', id)
      .executeTakeFirst(),
  );
  if (!upload) throw new ProblemError('not_found', 'Import not found');
  if (upload.status !== 'uploading') return;
  let storedBytes = 0;
  for await (const { bytes } of mediaStorage.listObjects(getPartPrefix(id))) storedBytes += bytes;
  if (storedBytes !== upload.bytes) {
    throw new ProblemError('conflict', `Only ${storedBytes} of ${upload.bytes} bytes are uploaded`);
  }
  await database.runAsSystem(async (transaction) => {
    const { numUpdatedRows } = await transaction.db
      .updateTable('archiveImport')
      .set({ status: 'pending', expiresAt: toTimestamp(clock.now() + IMPORT_TTL_MS) })
      .where((where) => where.and({ id, status: 'uploading' }))
      .executeTakeFirstOrThrow();
    if (numUpdatedRows > 0) await enqueueJob(transaction, importArchiveJob, { importId: id });
  });
}

export function registerImportRoutes(api: FastifyInstance, services: ServerServices): void {
  const { database } = services;
  registerUploadRoute(api, services);

  registerEndpoint(api, archiveImportsApi.createImport, ({ session, body }) =>
    createImport(services, session.user, body.bytes),
  );

  registerEndpoint(api, archiveImportsApi.completeUpload, ({ session, params }) =>
    completeUpload(services, session.user.id, params.importId),
  );

  registerEndpoint(api, archiveImportsApi.listImports, ({ session }) =>
    database.readAsUser(session.user.id, async ({ execute }) => ({
      imports: await execute(selectImportsStatement, []),
    })),
  );

  registerEndpoint(api, archiveImportsApi.deleteImport, async ({ session, params }) => {
    await database.db
      .deleteFrom('archiveImport')
      .where((where) => where.and({ id: params.importId, userId: session.user.id }))
      .execute();
  });
}
