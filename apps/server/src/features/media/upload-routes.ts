import type { IncomingMessage } from 'node:http';
import {
  defineEndpoint,
  getMediaKind,
  idSchema,
  MAX_AUDIO_BYTES,
  MAX_IMAGE_BYTES,
  mediaApi,
  storyParamsSchema,
} from '@storytelling/domain';
import type { FastifyInstance } from 'fastify';
import { z } from 'zod';
import { defineStatement } from '../../database';
import { ProblemError, readBody, registerEndpoint, registerStreamingRoutes } from '../../http';
import type { ServerServices } from '../../services';
import { createSignedUrl, signedQuerySchema, verifySignedUrl } from './signed-url';
import { createRemovedError, storeUpload, type DeclaredMediaFile } from './store-upload';
import { createLengthMismatchError } from './verify-content';

const uploadEndpoint = defineEndpoint({
  method: 'PUT',
  path: '/media/:storyId/:mediaId/:contentId',
  summary: 'Upload the bytes of a media file, as the request body, to a signed URL',
  access: 'public',
  params: storyParamsSchema.extend({ mediaId: idSchema, contentId: z.string() }),
  query: signedQuerySchema,
});

// A file in "Recently deleted" still uploads, so that a restore brings back a whole memory.
const selectOwnFilesStatement = defineStatement<DeclaredMediaFile>(`
  SELECT id, story_id AS "storyId", memory_id AS "memoryId", mime, bytes, sha256, status,
    is_upload_lost AS "isUploadLost"
  FROM media_file WHERE story_id = $1 AND id = ANY ($2) AND author_id = get_user_id()
`);

interface UploadRequest {
  storyId: string;
  /** The current member who is the author of the rows. */
  authorId: string;
  mediaIds: string[];
}

function listOwnFiles(
  { database }: ServerServices,
  { storyId, authorId, mediaIds }: UploadRequest,
) {
  return database.readAsUser(authorId, ({ execute }) =>
    execute(selectOwnFilesStatement, [storyId, mediaIds]),
  );
}

const getContentId = ({ bytes, sha256 }: DeclaredMediaFile) => `${bytes}-${sha256}`;

/** Resolves to signed PUT URLs by media id. */
export async function createUploadUrls(services: ServerServices, request: UploadRequest) {
  const urls: Record<string, string> = {};
  for (const file of await listOwnFiles(services, request)) {
    const params = { storyId: file.storyId, mediaId: file.id, contentId: getContentId(file) };
    urls[file.id] = createSignedUrl(services, uploadEndpoint, { params, userId: request.authorId });
  }
  return urls;
}

function checkContentLength({ headers }: IncomingMessage, { mime, bytes }: DeclaredMediaFile) {
  const contentLength = Number(headers['content-length'] ?? bytes);
  const maxBytes = getMediaKind(mime) === 'image' ? MAX_IMAGE_BYTES : MAX_AUDIO_BYTES;
  if (contentLength > maxBytes) {
    throw new ProblemError('request_too_large', `Content-Length exceeds ${maxBytes} bytes`);
  }
  if (contentLength !== bytes) throw createLengthMismatchError(bytes);
}

export function registerUploadRoutes(api: FastifyInstance, services: ServerServices): void {
  registerEndpoint(api, mediaApi.createUploadUrls, async ({ actor, params, body }) => ({
    urls: await createUploadUrls(services, { ...params, ...body, authorId: actor.userId }),
  }));

  registerStreamingRoutes(api, (scope) => {
    registerEndpoint(scope, uploadEndpoint, async ({ params, query, request }) => {
      const authorId = verifySignedUrl(services, uploadEndpoint, { params, query });
      const uploadRequest = { storyId: params.storyId, authorId, mediaIds: [params.mediaId] };
      const [file] = await listOwnFiles(services, uploadRequest);
      if (!file || getContentId(file) !== params.contentId) throw createRemovedError();
      checkContentLength(request.raw, file);

      async function* readBodyWhileAllowed() {
        yield* readBody(request.raw);
        // A slow upload can outlast its row or its author's membership.
        if ((await listOwnFiles(services, uploadRequest)).length === 0) throw createRemovedError();
      }
      await storeUpload(services, file, readBodyWhileAllowed());
    });
  });
}
