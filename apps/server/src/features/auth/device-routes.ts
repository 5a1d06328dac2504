import { authApi } from '@storytelling/domain';
import type { FastifyInstance } from 'fastify';
import { ProblemError, registerEndpoint, type Session } from '../../http';
import type { ServerServices } from '../../services';

export function registerDeviceRoutes(
  api: FastifyInstance,
  { database: { db } }: ServerServices,
): void {
  const deleteSessions = ({ user }: Session, operator: '=' | '!=', sessionId: string) =>
    db
      .deleteFrom('session')
      .where('userId', '=', user.id)
      .where('id', operator, sessionId)
      .executeTakeFirst();

  registerEndpoint(api, authApi.listSessions, async ({ session }) => {
    const rows = await db
      .selectFrom('session')
      .select(['id', 'deviceName', 'createdAt', 'lastUsedAt'])
      .where('userId', '=', session.user.id)
      .orderBy('lastUsedAt', 'desc')
      .execute();
    return { sessions: rows.map((row) => ({ ...row, isCurrent: row.id === session.id })) };
  });

  registerEndpoint(api, authApi.deleteCurrentSession, async ({ session }) => {
    await deleteSessions(session, '=', session.id);
  });

  registerEndpoint(api, authApi.deleteOtherSessions, async ({ session }) => {
    await deleteSessions(session, '!=', session.id);
  });

  registerEndpoint(api, authApi.deleteSession, async ({ session, params }) => {
    const { numDeletedRows } = await deleteSessions(session, '=', params.sessionId);
    if (numDeletedRows === 0n)
      throw new ProblemError('not_found', 'sessionId is not a session of the caller');
  });
}
