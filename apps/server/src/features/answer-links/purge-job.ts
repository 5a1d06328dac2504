import { toTimestamp } from '@storytelling/domain';
import { z } from 'zod';
import { defineJob } from '../../jobs';

export const purgeExpiredLinksJob = defineJob({
  name: 'purge_expired_answer_links',
  payloadSchema: z.object({}),
  schedule: '41 3 * * *',
  async run({ clock, database: { db } }) {
    await db.deleteFrom('answerLink').where('expiresAt', '<', toTimestamp(clock.now())).execute();
  },
});
