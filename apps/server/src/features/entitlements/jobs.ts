import { storeNameSchema, toTimestamp } from '@storytelling/domain';
import { z } from 'zod';
import { defineStatement, type Connection } from '../../database';
import { defineJob, enqueueJob } from '../../jobs';
import { refreshPurchase } from './refresh-purchase';

// Hourly around a renewal, and daily while the subscription is active or can recover.
const selectDuePurchasesStatement = defineStatement<{ id: string }>(`
  SELECT id FROM purchase
  WHERE store = ANY($2) AND (
    will_renew AND active_until - $1::timestamptz BETWEEN interval '-1 day' AND interval '2 hours'
    OR (will_renew OR active_until > $1) AND checked_at < $1 - interval '1 day'
  )
`);

/** Refreshes one purchase, and acknowledges it if the app has not. */
export const checkPurchaseJob = defineJob({
  name: 'check-purchase',
  payloadSchema: z.object({ id: z.uuid() }),
  maxConcurrency: 2,
  async run(services, { id }) {
    const row = await services.database.db
      .selectFrom('purchase')
      .select(['store', 'storePurchaseId'])
      .where('id', '=', id)
      .executeTakeFirst();
    if (!row) return;
    const store = storeNameSchema.parse(row.store);
    const subscription = await refreshPurchase(services, { ...row, store });
    await subscription?.acknowledgePurchase?.();
  },
});

export function enqueuePurchaseCheck(connection: Connection, id: string): Promise<void> {
  return enqueueJob(connection, checkPurchaseJob, { id }, { jobKey: `check-purchase:${id}` });
}

/** Makes up for notifications that never arrive. */
export const schedulePurchaseChecksJob = defineJob({
  name: 'schedule-purchase-checks',
  payloadSchema: z.unknown(),
  schedule: '23 * * * *',
  async run({ database, clock, storeLoaders }) {
    const rows = await database.execute(selectDuePurchasesStatement, [
      toTimestamp(clock.now()),
      Object.keys(storeLoaders),
    ]);
    for (const { id } of rows) await enqueuePurchaseCheck(database, id);
  },
});
