import { z } from 'zod';
import { defineStatement } from '../../database';
import { defineJob } from '../../jobs';
import { ADDITIONS_SQL } from './additions';
import { sendDigestMailJob } from './digest-mail';
import { getDigestPeriod } from './period';

// Only the statement that inserts the period enqueues its e-mails, whose created_at names it.
const enqueueDigestsStatement = defineStatement(`
  WITH new_period AS (
    INSERT INTO digest_period (ends_at) VALUES ($2) ON CONFLICT DO NOTHING RETURNING ends_at
  ), mail AS (
    INSERT INTO pending_mail (user_id, created_at)
    SELECT DISTINCT user_id, $2 FROM (${ADDITIONS_SQL}) AS addition
    WHERE EXISTS (SELECT FROM new_period)
    RETURNING id
  )
  SELECT count(enqueue_job($3, json_build_object('mailId', id))) FROM mail
`);

/** Runs hourly, so that a week is not lost when no worker is running at its end. */
export const enqueueDigestsJob = defineJob({
  name: 'enqueue_digests',
  payloadSchema: z.object({}),
  schedule: '20 * * * *',
  async run({ clock, database }) {
    const { startsAt, endsAt } = getDigestPeriod(clock.now());
    await database.execute(enqueueDigestsStatement, [startsAt, endsAt, sendDigestMailJob.name]);
  },
});
