import { z } from 'zod';
import { MEDIA_VARIANTS } from '../entities';
import { idSchema } from '../scalars';
import { defineEndpoint, storyParamsSchema } from './endpoint';

export const MAX_MEDIA_IDS_PER_REQUEST = 500;

const mediaIdsSchema = z.array(idSchema).max(MAX_MEDIA_IDS_PER_REQUEST);
const urlsSchema = z.object({ urls: z.record(z.string(), z.string()) });

// Both responses omit a media id for which no URL can be issued.
export const mediaApi = {
  createUploadUrls: defineEndpoint({
    method: 'POST',
    path: '/stories/:storyId/upload-urls',
    summary: 'Get signed PUT URLs for media files that the caller declared',
    access: 'member',
    params: storyParamsSchema,
    body: z.object({ mediaIds: mediaIdsSchema }),
    response: urlsSchema,
  }),
  createDownloadUrls: defineEndpoint({
    method: 'POST',
    path: '/stories/:storyId/download-urls',
    summary: 'Get signed GET URLs for a variant of ready media files',
    access: 'member',
    params: storyParamsSchema,
    body: z.object({ mediaIds: mediaIdsSchema, variant: z.enum(MEDIA_VARIANTS) }),
    response: urlsSchema,
  }),
};
