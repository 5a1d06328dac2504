import {
  MAX_MEDIA_IDS_PER_REQUEST,
  mediaApi,
  type MediaFile,
  type MediaVariant,
} from '@storytelling/domain';
import { Semaphore } from 'async-mutex';
import type { ApiClient } from '../types';

const MAX_PARALLEL_REQUESTS = 2;

interface UrlBatch {
  mediaIds: Set<string>;
  response: Promise<{ urls: Record<string, string> }>;
}

/** Returns a function that gets a signed URL. Calls share the next request that has not started. */
export function createUrlLoader(api: ApiClient) {
  const semaphore = new Semaphore(MAX_PARALLEL_REQUESTS);
  const openBatches = new Map<string, UrlBatch>();

  function getOpenBatch(storyId: string, variant: MediaVariant): UrlBatch {
    const key = `${storyId}/${variant}`;
    const openBatch = openBatches.get(key);
    if (openBatch && openBatch.mediaIds.size < MAX_MEDIA_IDS_PER_REQUEST) return openBatch;
    const mediaIds = new Set<string>();
    const response = semaphore.runExclusive(() => {
      if (openBatches.get(key)?.mediaIds === mediaIds) openBatches.delete(key);
      return api.call(mediaApi.createDownloadUrls, {
        params: { storyId },
        body: { mediaIds: [...mediaIds], variant },
      });
    });
    openBatches.set(key, { mediaIds, response });
    return { mediaIds, response };
  }

  return async ({ id, storyId }: MediaFile, variant: MediaVariant): Promise<string | null> => {
    const { mediaIds, response } = getOpenBatch(storyId, variant);
    mediaIds.add(id);
    return (await response).urls[id] ?? null;
  };
}
