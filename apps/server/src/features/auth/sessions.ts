import { createHash, randomBytes } from 'node:crypto';
import {
  DAY_MS,
  HOUR_MS,
  SESSION_ABSOLUTE_TTL_DAYS,
  SESSION_IDLE_TTL_DAYS,
  toTimestamp,
  userSchema,
  type Language,
  type User,
} from '@storytelling/domain';
import { defineStatement } from '../../database';
import type { Session } from '../../http';
import type { ServerServices } from '../../services';

/** `last_used_at` is written at most this often, so that reads stay reads. */
const LAST_USED_RESOLUTION_MS = HOUR_MS;

const selectSessionStatement = defineStatement<
  User & { sessionId: string; signedInAt: string; lastUsedAt: string }
>(`
  SELECT session.id AS "sessionId", session.created_at AS "signedInAt", last_used_at AS "lastUsedAt",
    app_user.id, email, display_name AS "displayName", language,
    is_digest_enabled AS "isDigestEnabled", app_user.created_at AS "createdAt",
    trial_started_at AS "trialStartedAt", entitlement_active_until AS "entitlementActiveUntil"
  FROM session JOIN app_user ON app_user.id = session.user_id
  WHERE token_hash = $1
`);

function hashToken(token: string): Buffer {
  return createHash('sha256').update(token).digest();
}

/** Creates a session for a verified `email`, and its user on the first sign-in. */
export async function createSession(
  { clock, database }: ServerServices,
  { email, language, deviceName }: { email: string; language: Language; deviceName: string | null },
) {
  const token = randomBytes(32).toString('base64url');
  const createdAt = toTimestamp(clock.now());
  return database.runAsSystem(async ({ db }) => {
    const user = await db
      .insertInto('appUser')
      .values({ email, language, createdAt, trialStartedAt: createdAt })
      .onConflict((conflict) => conflict.column('email').doUpdateSet({ email }))
      .returningAll()
      .executeTakeFirstOrThrow();
    await db
      .insertInto('session')
      .values({
        userId: user.id,
        tokenHash: hashToken(token),
        deviceName,
        createdAt,
        lastUsedAt: createdAt,
      })
      .execute();
    return { token, user: userSchema.parse(user) };
  });
}

/** Resolves to null for an unknown or expired `token`. */
export async function findSession(
  { clock, database }: ServerServices,
  token: string,
): Promise<Session | null> {
  const [row] = await database.execute(selectSessionStatement, [hashToken(token)]);
  if (!row) return null;
  const { sessionId, signedInAt, lastUsedAt, ...user } = row;
  const nowMs = clock.now();
  const idleMs = nowMs - Date.parse(lastUsedAt);
  const expiresAtMs = Date.parse(signedInAt) + SESSION_ABSOLUTE_TTL_DAYS * DAY_MS;
  if (nowMs >= expiresAtMs || idleMs >= SESSION_IDLE_TTL_DAYS * DAY_MS) return null;
  if (idleMs >= LAST_USED_RESOLUTION_MS) {
    await database.db
      .updateTable('session')
      .set({ lastUsedAt: toTimestamp(nowMs) })
      .where('id', '=', sessionId)
      .execute();
  }
  return { id: sessionId, user, expiresAtMs };
}
