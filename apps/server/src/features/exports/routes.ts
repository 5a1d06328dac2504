import {
  defineEndpoint,
  EXPORT_MIMES,
  exportParamsSchema,
  exportsApi,
  toTimestamp,
  type StoryExport,
} from '@storytelling/domain';
import type { FastifyInstance } from 'fastify';
import { defineStatement } from '../../database';
import { ProblemError, registerEndpoint } from '../../http';
import type { ServerServices } from '../../services';
import { createSignedUrl, sendStoredObject, signedQuerySchema, verifyDownloadUrl } from '../media';
import { createExport } from './create-export';
import { getExportKey } from './deletion-jobs';
import { toSafeFileName } from './file-name';

/** The book options can name every memory of a story. */
const MAX_EXPORT_REQUEST_BYTES = 1024 * 1024;

const downloadEndpoint = defineEndpoint({
  method: 'GET',
  path: '/export-files/:storyId/:exportId',
  summary: 'Download an export, or a Range of it, from a signed URL',
  access: 'public',
  params: exportParamsSchema,
  query: signedQuerySchema,
});

interface ExportRow extends Omit<StoryExport, 'url' | 'fileName'> {
  storyId: string;
  userId: string;
  fileId: string | null;
  subjectName: string;
}

const selectExportsStatement = defineStatement<ExportRow>(`
  SELECT id, story_id AS "storyId", user_id AS "userId", format, status, file_id AS "fileId", bytes,
    progress_percent AS "progressPercent", missing_file_count AS "missingFileCount",
    unprintable_words AS "unprintableWords",
    failure_reason AS "failureReason", created_at AS "createdAt", expires_at AS "expiresAt",
    (SELECT subject_name FROM story WHERE story.id = $1) AS "subjectName"
  FROM story_export WHERE story_id = $1 AND expires_at > $2 ORDER BY created_at DESC
`);

const createNotFoundError = () => new ProblemError('not_found', 'Export not found');

function getFileName({ subjectName, createdAt, format }: ExportRow): string {
  return `${toSafeFileName(subjectName, 'Story')} ${createdAt.slice(0, 10)}.${format}`;
}

/** RFC 6266, with an ASCII name for clients that ignore `filename*`. */
function formatContentDisposition(fileName: string): string {
  const asciiName = fileName
    .normalize('NFD')
    .replace(/\p{M}/gu, '')
    .replace(/[^\w .-]/gu, '_');
  const encodedName = encodeURIComponent(fileName).replace(
    /['()]/g,
    (character) => `%${character.charCodeAt(0).toString(16)}`,
  );
  return `attachment; filename="${asciiName}"; filename*=UTF-8''${encodedName}`;
}

export function registerExportRoutes(api: FastifyInstance, services: ServerServices): void {
  const listExports = (userId: string, storyId: string) =>
    services.database.readAsUser(userId, ({ execute }) =>
      execute(selectExportsStatement, [storyId, toTimestamp(services.clock.now())]),
    );

  async function getExport(userId: string, params: { storyId: string; exportId: string }) {
    const row = (await listExports(userId, params.storyId)).find(
      ({ id }) => id === params.exportId,
    );
    if (!row) throw createNotFoundError();
    return row;
  }

  function toResponse(row: ExportRow, sessionId: string): StoryExport {
    const claims = {
      params: { storyId: row.storyId, exportId: row.id },
      userId: row.userId,
      sessionId,
    };
    return {
      ...row,
      fileName: getFileName(row),
      url: row.status === 'ready' ? createSignedUrl(services, downloadEndpoint, claims) : undefined,
    };
  }

  registerEndpoint(
    api,
    exportsApi.createExport,
    ({ session: { user }, params, body }) =>
      createExport(services, { language: user.language, ...body, ...params, userId: user.id }),
    { bodyLimit: MAX_EXPORT_REQUEST_BYTES },
  );

  registerEndpoint(api, exportsApi.listExports, async ({ session, actor, params }) => ({
    exports: (await listExports(actor.userId, params.storyId)).map((row) =>
      toResponse(row, session.id),
    ),
  }));

  registerEndpoint(api, exportsApi.getExport, async ({ session, actor, params }) =>
    toResponse(await getExport(actor.userId, params), session.id),
  );

  registerEndpoint(
    api,
    downloadEndpoint,
    async ({ params, query, reply }) => {
      const userId = await verifyDownloadUrl(services, downloadEndpoint, { params, query });
      const row = await getExport(userId, params);
      if (row.status !== 'ready' || row.fileId === null) throw createNotFoundError();
      await sendStoredObject(services.mediaStorage, reply, {
        key: getExportKey({ storyId: row.storyId, fileId: row.fileId }),
        mime: EXPORT_MIMES[row.format],
        headers: { 'content-disposition': formatContentDisposition(getFileName(row)) },
      });
    },
    { fileMimes: Object.values(EXPORT_MIMES) },
  );
}
