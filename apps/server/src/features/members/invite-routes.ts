import { randomInt } from 'node:crypto';
import {
  DAY_MS,
  HOUR_MS,
  INVITE_CODE_ALPHABET,
  INVITE_CODE_LENGTH,
  INVITE_TTL_DAYS,
  membersApi,
  parseInviteCode,
  toTimestamp,
  type AssignableRole,
  type Role,
} from '@storytelling/domain';
import type { FastifyInstance } from 'fastify';
import { defineStatement, type Connection } from '../../database';
import {
  enforceRateLimit,
  getClientAddress,
  ProblemError,
  registerEndpoint,
  type RateLimit,
} from '../../http';
import type { ServerServices } from '../../services';

const INVITES_PER_USER: RateLimit = { name: 'invites per user', maxCount: 500, windowMs: DAY_MS };
const ATTEMPTS_PER_USER: RateLimit = {
  name: 'invite attempts per user',
  maxCount: 30,
  windowMs: HOUR_MS,
};
const ATTEMPTS_PER_CLIENT: RateLimit = {
  name: 'invite attempts per client address',
  maxCount: 300,
  windowMs: HOUR_MS,
};
const INVITE_COLUMNS = ['id', 'code', 'role', 'expiresAt'] as const;

const acceptInviteStatement = defineStatement<{ storyId: string; role: Role }>(
  'SELECT story_id AS "storyId", role FROM accept_invite($1, $2)',
);
const requireOwnerStatement = defineStatement(`SELECT lock_story_as($1, 'owner')`);

function generateInviteCode(): string {
  return Array.from({ length: INVITE_CODE_LENGTH }, () =>
    INVITE_CODE_ALPHABET.charAt(randomInt(INVITE_CODE_ALPHABET.length)),
  ).join('');
}

export function registerInviteRoutes(api: FastifyInstance, services: ServerServices): void {
  const { config, clock, database } = services;

  const toInvite = (row: Record<(typeof INVITE_COLUMNS)[number], string>) => ({
    ...row,
    role: row.role as AssignableRole,
    url: `${config.PUBLIC_URL}/join/${row.code}`,
  });

  function runAsOwner<T>(
    userId: string,
    storyId: string,
    body: (db: Connection['db']) => Promise<T>,
  ): Promise<T> {
    return database.runAsUser(userId, async ({ db, execute }) => {
      await execute(requireOwnerStatement, [storyId]);
      return body(db);
    });
  }

  registerEndpoint(
    api,
    membersApi.createInvite,
    async ({ actor: { userId }, params: { storyId }, body: { role } }) => {
      await enforceRateLimit(services, INVITES_PER_USER, userId);
      const expiresAt = toTimestamp(clock.now() + INVITE_TTL_DAYS * DAY_MS);
      return runAsOwner(userId, storyId, async (db) => {
        for (;;) {
          const row = await db
            .insertInto('invite')
            .values({ storyId, role, expiresAt, code: generateInviteCode(), createdBy: userId })
            .onConflict((conflict) => conflict.doNothing())
            .returning(INVITE_COLUMNS)
            .executeTakeFirst();
          if (row) return toInvite(row);
        }
      });
    },
  );

  registerEndpoint(api, membersApi.listInvites, async ({ actor, params: { storyId } }) => {
    const rows = await runAsOwner(actor.userId, storyId, (db) =>
      db
        .selectFrom('invite')
        .select(INVITE_COLUMNS)
        .where('storyId', '=', storyId)
        .where('status', '=', 'pending')
        .where('expiresAt', '>', toTimestamp(clock.now()))
        .orderBy('expiresAt', 'desc')
        .execute(),
    );
    return { invites: rows.map(toInvite) };
  });

  registerEndpoint(
    api,
    membersApi.revokeInvite,
    async ({ actor, params: { storyId, inviteId } }) => {
      const { numUpdatedRows } = await runAsOwner(actor.userId, storyId, (db) =>
        db
          .updateTable('invite')
          .set({ status: 'revoked' })
          .where('storyId', '=', storyId)
          .where('id', '=', inviteId)
          .where('status', '!=', 'accepted')
          .executeTakeFirst(),
      );
      if (numUpdatedRows === 0n)
        throw new ProblemError('not_found', 'inviteId is not an unused invite of this story');
    },
  );

  registerEndpoint(api, membersApi.acceptInvite, async ({ session: { user }, body, request }) => {
    await enforceRateLimit(services, ATTEMPTS_PER_USER, user.id);
    await enforceRateLimit(services, ATTEMPTS_PER_CLIENT, getClientAddress(request));
    const [membership] = await database.runAsUser(user.id, ({ execute }) =>
      execute(acceptInviteStatement, [parseInviteCode(body.code), toTimestamp(clock.now())]),
    );
    if (!membership) throw new ProblemError('invite_invalid', 'This invite is no longer valid');
    return membership;
  });
}
