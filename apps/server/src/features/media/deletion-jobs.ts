import { DAY_MS, MINUTE_MS, storyParamsSchema } from '@storytelling/domain';
import { z } from 'zod';
import { isBackupRunning } from '../../database';
import { defineJob, enqueueJob, type Job } from '../../jobs';
import type { ServerServices } from '../../services';
import { purgeTemporaryDirectories } from '../../temporary-directory';
import { findMediaFile, mediaPayloadSchema } from './job-payload';
import { getMediaPrefix, getStoryPrefix } from './storage-keys';

/** Deletes the objects under `prefix`, or postpones `job` while a backup may still need them. */
async function deleteUnlessBackupRuns<Payload>(
  { database, mediaStorage }: ServerServices,
  prefix: string,
  job: Job<Payload>,
  payload: Payload,
): Promise<void> {
  if (await isBackupRunning(database))
    await enqueueJob(database, job, payload, { delayMs: MINUTE_MS });
  else await mediaStorage.deleteObjects(prefix);
}

// Triggers enqueue these two by name. Neither deletes anything while the row exists.
export const deleteMediaObjectsJob: Job<z.infer<typeof mediaPayloadSchema>> = defineJob({
  name: 'delete_media_objects',
  payloadSchema: mediaPayloadSchema,
  async run(services, payload) {
    if (await findMediaFile(services.database, payload)) return;
    const prefix = getMediaPrefix({ ...payload, id: payload.mediaId });
    await deleteUnlessBackupRuns(services, prefix, deleteMediaObjectsJob, payload);
  },
});

export const deleteStoryObjectsJob: Job<{ storyId: string }> = defineJob({
  name: 'delete_story_objects',
  payloadSchema: storyParamsSchema,
  async run(services, { storyId }) {
    const { db } = services.database;
    if (await db.selectFrom('story').select('id').where('id', '=', storyId).executeTakeFirst())
      return;
    await deleteUnlessBackupRuns(services, getStoryPrefix(storyId), deleteStoryObjectsJob, {
      storyId,
    });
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
