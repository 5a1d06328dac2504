import { toTimestamp } from '@storytelling/domain';
import { z } from 'zod';
import { defineJob } from '../../jobs';
import { deleteLink } from './delete-link';

export const purgeExpiredLinksJob = defineJob({
  name: 'purge_expired_answer_links',
  payloadSchema: z.object({}),
  schedule: '41 3 * * *',
  async run({ clock, database }) {
    const links = await database.db
      .selectFrom('answerLink')
      .select(['storyId', 'id'])
      .where('expiresAt', '<', toTimestamp(clock.now()))
      .execute();
    for (const link of links) await deleteLink(database, link);
  },
});
