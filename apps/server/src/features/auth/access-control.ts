import { storyParamsSchema, type Role } from '@storytelling/domain';
import type { FastifyInstance } from 'fastify';
import { defineStatement } from '../../database';
import { createStoryNotFoundError, ProblemError } from '../../http';
import type { ServerServices } from '../../services';
import { findSession } from './sessions';

const selectRoleStatement = defineStatement<{ role: Role }>(
  'SELECT role FROM membership WHERE user_id = $1 AND story_id = $2 AND removed_at IS NULL',
);

/** Denies by default, before the body is read. Only a route's `config.access` relaxes the check. */
export function registerAccessControl(api: FastifyInstance, services: ServerServices): void {
  api.decorateRequest('session', null);
  api.decorateRequest('actor', null);
  api.addHook('onRequest', async (request) => {
    const { config, url } = request.routeOptions;
    const access = config.access ?? (url?.includes(':storyId') ? 'member' : 'session');
    if (access === 'public' || request.is404) return;

    const token = /^Bearer (\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
    const session = token === undefined ? null : await findSession(services, token);
    if (!session) {
      throw new ProblemError(
        'unauthenticated',
        'The Authorization header holds no valid session token',
        { 'www-authenticate': 'Bearer' },
      );
    }
    request.session = session;
    if (access === 'session') return;

    const storyId = storyParamsSchema.safeParse(request.params).data?.storyId;
    const [membership] = await services.database.execute(selectRoleStatement, [
      session.user.id,
      storyId,
    ]);
    if (!membership) throw createStoryNotFoundError();
    request.actor = { userId: session.user.id, role: membership.role };
  });
}
