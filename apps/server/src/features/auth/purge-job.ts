import {
  DAY_MS,
  HOUR_MS,
  SESSION_ABSOLUTE_TTL_DAYS,
  SESSION_IDLE_TTL_DAYS,
  toTimestamp,
} from '@storytelling/domain';
import { z } from 'zod';
import { defineJob } from '../../jobs';

export const purgeExpiredCredentialsJob = defineJob({
  name: 'purge_expired_credentials',
  payloadSchema: z.object({}),
  schedule: '7 * * * *',
  async run({ clock, database: { db } }) {
    const nowMs = clock.now();
    await db
      .deleteFrom('signInCode')
      .where('createdAt', '<', toTimestamp(nowMs - HOUR_MS))
      .execute();
    await db.deleteFrom('rateLimit').where('expiresAt', '<', toTimestamp(nowMs)).execute();
    await db
      .deleteFrom('session')
      .where((where) =>
        where.or([
          where('lastUsedAt', '<', toTimestamp(nowMs - SESSION_IDLE_TTL_DAYS * DAY_MS)),
          where('createdAt', '<', toTimestamp(nowMs - SESSION_ABSOLUTE_TTL_DAYS * DAY_MS)),
        ]),
      )
      .execute();
  },
});
