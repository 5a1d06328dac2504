import {
  DAY_MS,
  MAX_EXPORTS_PER_DAY,
  MAX_STORED_EXPORTS,
  toTimestamp,
  type BookOptions,
  type ExportFormat,
  type Language,
} from '@storytelling/domain';
import { lockStory } from '../../database';
import { createStoryNotFoundError, enforceRateLimit, type RateLimit } from '../../http';
import type { ServerServices } from '../../services';
import { getExpiryTimestamp } from './export-job';

const EXPORT_LIMIT: RateLimit = {
  name: 'exports',
  maxCount: MAX_EXPORTS_PER_DAY,
  windowMs: DAY_MS,
};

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
  return database.runAsSystem(async (transaction) => {
    const { db } = transaction;
    if (!(await lockStory(transaction, storyId))) throw createStoryNotFoundError();
    const earlierExports = db
      .selectFrom('storyExport')
      .select('id')
      .where((where) => where.and({ storyId, userId, format }));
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
