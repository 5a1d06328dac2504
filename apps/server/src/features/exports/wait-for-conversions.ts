import { setTimeout } from 'node:timers/promises';
import { defineStatement, type Database } from '../../database';

const POLL_INTERVAL_MS = 250;
const MAX_POLL_COUNT = 120;

const selectUnconvertedStatement = defineStatement<object>(`
  SELECT FROM media_file WHERE story_id = $1 AND status = 'uploaded' AND deleted_at IS NULL LIMIT 1
`);

/** Waits up to 30 s for the files that were uploaded just before the export was requested. */
export async function waitForConversions(database: Database, storyId: string, signal: AbortSignal) {
  for (let pollCount = 0; pollCount < MAX_POLL_COUNT; pollCount += 1) {
    if ((await database.execute(selectUnconvertedStatement, [storyId])).length === 0) return;
    await setTimeout(POLL_INTERVAL_MS, undefined, { signal });
  }
}
