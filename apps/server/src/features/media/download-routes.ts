import { idSchema, mediaApi, storyParamsSchema, defineEndpoint } from '@storytelling/domain';
import type { FastifyInstance } from 'fastify';
import { z } from 'zod';
import { defineStatement } from '../../database';
import { registerEndpoint } from '../../http';
import type { ServerServices } from '../../services';
import { createFileNotFoundError, sendStoredObject } from './send-stored-object';
import { createSignedUrl, signedQuerySchema, verifyDownloadUrl } from './signed-url';
import {
  getMediaPrefix,
  getVariantFileName,
  getVariantMime,
  hasVariant,
  type StoredMediaFile,
} from './storage-keys';

const downloadEndpoint = defineEndpoint({
  method: 'GET',
  path: '/media/:storyId/:mediaId/:fileName',
  summary: 'Download a variant of a media file, or a Range of it, from a signed URL',
  access: 'public',
  params: storyParamsSchema.extend({ mediaId: idSchema, fileName: z.string() }),
  query: signedQuerySchema,
});

const selectReadyFilesStatement = defineStatement<StoredMediaFile>(`
  SELECT id, story_id AS "storyId", memory_id AS "memoryId", mime FROM media_file
  WHERE story_id = $1 AND id = ANY ($2) AND status = 'ready' AND deleted_at IS NULL
`);

export function registerDownloadRoutes(api: FastifyInstance, services: ServerServices): void {
  const listReadyFiles = (userId: string, storyId: string, mediaIds: string[]) =>
    services.database.readAsUser(userId, ({ execute }) =>
      execute(selectReadyFilesStatement, [storyId, mediaIds]),
    );

  registerEndpoint(
    api,
    mediaApi.createDownloadUrls,
    async ({ session, actor: { userId }, params: { storyId }, body: { mediaIds, variant } }) => {
      const urls: Record<string, string> = {};
      for (const { id, mime } of await listReadyFiles(userId, storyId, mediaIds)) {
        if (!hasVariant(mime, variant)) continue;
        const params = { storyId, mediaId: id, fileName: getVariantFileName(mime, variant) };
        urls[id] = createSignedUrl(services, downloadEndpoint, {
          params,
          userId,
          sessionId: session.id,
        });
      }
      return { urls };
    },
  );

  registerEndpoint(
    api,
    downloadEndpoint,
    async ({ params, query, reply }) => {
      const userId = await verifyDownloadUrl(services, downloadEndpoint, { params, query });
      const [file] = await listReadyFiles(userId, params.storyId, [params.mediaId]);
      if (!file) throw createFileNotFoundError();
      await sendStoredObject(services.mediaStorage, reply, {
        key: getMediaPrefix(file) + params.fileName,
        mime: getVariantMime(file.mime),
      });
    },
    { fileMimes: ['image/jpeg', 'audio/mp4'] },
  );
}
