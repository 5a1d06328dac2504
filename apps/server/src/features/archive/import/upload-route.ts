import { defineEndpoint, getArchivePartRange, importParamsSchema } from '@storytelling/domain';
import type { FastifyInstance } from 'fastify';
import { z } from 'zod';
import { StorageFullError } from '../../../adapters/media-storage';
import { ProblemError, readBody, registerEndpoint, registerStreamingRoutes } from '../../../http';
import type { ServerServices } from '../../../services';
import { createLengthMismatchError, signedQuerySchema, verifySignedUrl } from '../../media';
import { getPartKey } from './uploaded-parts';

export const uploadPartEndpoint = defineEndpoint({
  method: 'PUT',
  path: '/import-parts/:importId',
  summary: 'Upload one part of an archive, as the request body, to a signed URL',
  access: 'public',
  params: importParamsSchema,
  query: signedQuerySchema.extend({ partIndex: z.coerce.number().int().min(0) }),
});

export function registerUploadRoute(api: FastifyInstance, services: ServerServices): void {
  async function getOpenUpload(userId: string, id: string) {
    const upload = await services.database.readAsUser(userId, ({ db }) =>
      db
        .selectFrom('archiveImport')
        .select('bytes')
        .where((where) => where.and({ id, status: 'uploading' }))
        .executeTakeFirst(),
    );
    if (!upload) throw new ProblemError('item_removed', 'The import accepts no more parts');
    return upload;
  }

  registerStreamingRoutes(api, (scope) =>
    registerEndpoint(scope, uploadPartEndpoint, async ({ params, query, request }) => {
      const userId = verifySignedUrl(services, uploadPartEndpoint, { params, query });
      const { bytes } = await getOpenUpload(userId, params.importId);
      const { start, end } = getArchivePartRange(bytes, query.partIndex);
      if (start >= end) {
        throw new ProblemError('invalid', `partIndex ${query.partIndex} is beyond ${bytes} bytes`);
      }

      async function* readPart() {
        let offset = start;
        for await (const chunk of readBody(request.raw)) {
          offset += chunk.length;
          if (offset > end) break;
          yield chunk;
        }
        if (offset !== end) throw createLengthMismatchError(end - start);
        // A slow part can outlast its import.
        await getOpenUpload(userId, params.importId);
      }
      await services.mediaStorage
        .putObject(getPartKey(params.importId, query.partIndex), readPart())
        .catch((error: unknown) => {
          throw error instanceof StorageFullError
            ? new ProblemError('storage_full', error.message)
            : error;
        });
    }),
  );
}
