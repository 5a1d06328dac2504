import {
  DAY_MS,
  DELETED_ITEM_RETENTION_DAYS,
  ENTITY_NAMES,
  toTimestamp,
} from '@storytelling/domain';
import { z } from 'zod';
import { lockStory } from '../../database';
import { defineJob } from '../../jobs';

export const purgeDeletedRowsJob = defineJob({
  name: 'purge_deleted_rows',
  payloadSchema: z.object({}),
  schedule: '17 * * * *',
  async run({ clock, database }) {
    const cutoff = toTimestamp(clock.now() - DELETED_ITEM_RETENTION_DAYS * DAY_MS);
    // A cascaded row has its parent's deleted_at, so it never expires before the parent.
    for (const entity of ENTITY_NAMES) {
      const stories = await database.db
        .selectFrom(entity)
        .select('storyId')
        .distinct()
        .where('deletedAt', '<', cutoff)
        .execute();
      for (const { storyId } of stories) {
        await database.runAsSystem(async (transaction) => {
          await lockStory(transaction, storyId);
          await transaction.db
            .deleteFrom(entity)
            .where('storyId', '=', storyId)
            .where('deletedAt', '<', cutoff)
            .execute();
        });
      }
    }
  },
});
