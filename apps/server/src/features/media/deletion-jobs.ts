import { DAY_MS, storyParamsSchema } from '@storytelling/domain';
import { z } from 'zod';
import { defineJob } from '../../jobs';
import { purgeTemporaryDirectories } from '../../temporary-directory';
import { findMediaFile, mediaPayloadSchema } from './job-payload';
import { getMediaPrefix, getStoryPrefix } from './storage-keys';

// Triggers enqueue these two by name. Neither deletes anything while the row exists.
export const deleteMediaObjectsJob = defineJob({
  name: 'delete_media_objects',
  payloadSchema: mediaPayloadSchema,
  async run({ database, mediaStorage }, payload) {
    if (await findMediaFile(database, payload)) return;
    await mediaStorage.deleteObjects(getMediaPrefix({ ...payload, id: payload.mediaId }));
  },
});

export const deleteStoryObjectsJob = defineJob({
  name: 'delete_story_objects',
  payloadSchema: storyParamsSchema,
  async run({ database: { db }, mediaStorage }, { storyId }) {
    if (await db.selectFrom('story').select('id').where('id', '=', storyId).executeTakeFirst())
      return;
    await mediaStorage.deleteObjects(getStoryPrefix(storyId));
  },
});

export const purgeIncompleteWritesJob = defineJob({
  name: 'purge_incomplete_writes',
  payloadSchema: z.object({}),
  schedule: '23 * * * *',
  async run({ mediaStorage }) {
    // File times come from the system, not from the injected clock.
    const beforeMs = Date.now() - DAY_MS;
    await purgeTemporaryDirectories(beforeMs);
    await mediaStorage.purgeIncompleteWrites(beforeMs);
  },
});
