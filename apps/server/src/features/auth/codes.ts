import { randomInt, timingSafeEqual } from 'node:crypto';
import {
  HOUR_MS,
  MAX_SIGN_IN_CODE_ATTEMPTS,
  MAX_SIGN_IN_CODES_PER_HOUR,
  MINUTE_MS,
  SIGN_IN_CODE_LENGTH,
  SIGN_IN_CODE_TTL_MINUTES,
  toTimestamp,
  type Language,
} from '@storytelling/domain';
import type { Config } from '../../config';
import { defineStatement, type Connection } from '../../database';
import { createRateLimitError, ProblemError, type RateLimit } from '../../http';
import { computeKeyedHash } from '../../keyed-hash';
import type { ServerServices } from '../../services';
import { renderCodeMail } from './code-mail';

const CODES_PER_EMAIL: RateLimit = {
  name: 'codes per e-mail address',
  maxCount: MAX_SIGN_IN_CODES_PER_HOUR,
  windowMs: HOUR_MS,
};

const lockEmailStatement = defineStatement(
  `SELECT pg_advisory_xact_lock(hashtextextended(encode($1, 'hex'), 0))`,
);

interface CodeTarget {
  email: string;
  /** A code is valid only for the purpose that it was sent for. */
  purpose: string;
}

const hashEmail = (config: Config, email: string) => computeKeyedHash(config, 'email', email);

export async function deleteCodes(
  config: Config,
  { db }: Connection,
  email: string,
): Promise<void> {
  await db.deleteFrom('signInCode').where('emailHash', '=', hashEmail(config, email)).execute();
}

export async function sendCode(
  { config, clock, database, mailer, logger }: ServerServices,
  { email, purpose }: CodeTarget,
  language: Language,
): Promise<void> {
  const code = String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(SIGN_IN_CODE_LENGTH, '0');
  const emailHash = hashEmail(config, email);
  const nowMs = clock.now();
  const { id } = await database.runAsSystem(async ({ db, execute }) => {
    await execute(lockEmailStatement, [emailHash]);
    const recentCodes = await db
      .selectFrom('signInCode')
      .select('createdAt')
      .where('emailHash', '=', emailHash)
      .where('createdAt', '>', toTimestamp(nowMs - CODES_PER_EMAIL.windowMs))
      .orderBy('createdAt', 'desc')
      .execute();
    const limitingCode = recentCodes[CODES_PER_EMAIL.maxCount - 1];
    if (limitingCode) {
      throw createRateLimitError(
        CODES_PER_EMAIL,
        Date.parse(limitingCode.createdAt) + CODES_PER_EMAIL.windowMs - nowMs,
      );
    }
    const codeHash = computeKeyedHash(config, 'code', purpose, email, code);
    return db
      .insertInto('signInCode')
      .values({ emailHash, codeHash, createdAt: toTimestamp(nowMs) })
      .returning('id')
      .executeTakeFirstOrThrow();
  });
  try {
    await mailer.sendMail(renderCodeMail(email, language, code));
  } catch (error) {
    logger.error({ err: error }, 'SMTP delivery of a sign-in code failed');
    // An undelivered code does not count toward the hourly limit, unless it was guessed at.
    await database.db
      .deleteFrom('signInCode')
      .where('id', '=', id)
      .where('attemptCount', '=', 0)
      .execute();
    throw new ProblemError('unavailable', 'The SMTP server did not accept the message');
  }
}

/**
 * Uses up `code`, or resolves to false. Every unexpired code of the address is accepted,
 * since e-mails arrive out of order, and an attempt counts against each of them.
 */
export async function consumeCode(
  { config, clock, database }: ServerServices,
  { email, purpose }: CodeTarget,
  code: string,
): Promise<boolean> {
  const emailHash = hashEmail(config, email);
  const codeHash = computeKeyedHash(config, 'code', purpose, email, code);
  return database.runAsSystem(async ({ db, execute }) => {
    await execute(lockEmailStatement, [emailHash]);
    const unusedCodes = db
      .updateTable('signInCode')
      .where('emailHash', '=', emailHash)
      .where('isUsed', '=', false);
    const candidates = await unusedCodes
      .set((expression) => ({ attemptCount: expression('attemptCount', '+', 1) }))
      .where('attemptCount', '<', MAX_SIGN_IN_CODE_ATTEMPTS)
      .where('createdAt', '>', toTimestamp(clock.now() - SIGN_IN_CODE_TTL_MINUTES * MINUTE_MS))
      .returning('codeHash')
      .execute();
    const hasMatch = candidates.some((candidate) => timingSafeEqual(candidate.codeHash, codeHash));
    if (hasMatch) await unusedCodes.set({ isUsed: true }).execute();
    return hasMatch;
  });
}
