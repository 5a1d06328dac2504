import {
  DAY_MS,
  MAX_EXPORTS_PER_DAY,
  MAX_STORED_EXPORTS,
  toTimestamp,
  type BookOptions,
  type ExportFormat,
  type Language,
} from '@storytelling/domain';
import { defineStatement } from '../../database';
import { enforceRateLimit, type RateLimit } from '../../http';
import type { ServerServices } from '../../services';
import { getExpiryTimestamp } from './export-job';

const EXPORT_LIMIT: RateLimit = {
  name: 'exports',
  maxCount: MAX_EXPORTS_PER_DAY,
  windowMs: DAY_MS,
};

const lockStoryStatement = defineStatement(`SELECT lock_story_as($1, 'viewer')`);

interface ExportRequest {
  storyId: string;
  userId: string;
  format: ExportFormat;
  language: Language;
  book?: BookOptions;
}

export async function createExport(
  services: ServerServices,
  { storyId, userId, format, language, book }: ExportRequest,
): Promise<{ id: string }> {
  const { clock, database } = services;
  await enforceRateLimit(services, EXPORT_LIMIT, userId);
  const bookOptions = JSON.stringify((format === 'pdf' && book) || {});
  return database.runAsUser(userId, async ({ db, execute }) => {
    await execute(lockStoryStatement, [storyId]);
    const earlierExports = db
      .selectFrom('storyExport')
      .select('id')
      .where((where) => where.and({ storyId, format }));
    const duplicate = await earlierExports
      .where((where) => where.and({ status: 'pending', language, bookOptions }))
      .executeTakeFirst();
    if (duplicate) return duplicate;

    const surplusIds = earlierExports.orderBy('createdAt', 'desc').offset(MAX_STORED_EXPORTS - 1);
    await db.deleteFrom('storyExport').where('id', 'in', surplusIds).execute();
    const timestamps = {
      createdAt: toTimestamp(clock.now()),
      expiresAt: getExpiryTimestamp(clock),
    };
    return db
      .insertInto('storyExport')
      .values({ storyId, userId, format, language, bookOptions, ...timestamps })
      .returning('id')
      .executeTakeFirstOrThrow();
  });
}
