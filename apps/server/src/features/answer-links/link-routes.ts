import {
  answerLinksApi,
  canAddContent,
  DAY_MS,
  languageSchema,
  toTimestamp,
} from '@storytelling/domain';
import type { FastifyInstance } from 'fastify';
import {
  enforceRateLimit,
  getClientAddress,
  ProblemError,
  registerEndpoint,
  type RateLimit,
} from '../../http';
import type { ServerServices } from '../../services';
import { createLink } from './create-link';
import { deleteLink } from './delete-link';
import { findLinkUrl } from './link-token';
import { authorizeRecipient } from './recipients';
import { requireWriteAccess, runAsMember } from './request-checks';

const LINKS_PER_USER: RateLimit = {
  name: 'answer links per user',
  maxCount: 200,
  windowMs: DAY_MS,
};

export function registerLinkRoutes(api: FastifyInstance, services: ServerServices): void {
  const { config, clock, database } = services;

  registerEndpoint(
    api,
    answerLinksApi.createLink,
    async ({ session: { user }, actor, params: { storyId }, body, request }) => {
      const { userId } = actor;
      const { recipientEmail, language = user.language } = body;
      if (!canAddContent(actor))
        throw new ProblemError('forbidden', 'A viewer cannot create a link');
      requireWriteAccess(services, user);
      await enforceRateLimit(services, LINKS_PER_USER, userId);
      if (recipientEmail) {
        const sender = { userId, clientAddress: getClientAddress(request) };
        await authorizeRecipient(services, sender, { storyId, recipientEmail });
      }
      return runAsMember(services, { userId, storyId, minimumRole: 'contributor' }, (transaction) =>
        createLink(services, transaction, { ...body, storyId, language, askerId: userId }),
      );
    },
  );

  // Row-level security limits these two routes to the asker and the owner.
  registerEndpoint(
    api,
    answerLinksApi.listLinks,
    async ({ actor: { userId }, params: { storyId } }) => {
      const rows = await database.readAsUser(userId, ({ db }) =>
        db
          .selectFrom('answerLink')
          .selectAll()
          .where('storyId', '=', storyId)
          .where('expiresAt', '>', toTimestamp(clock.now()))
          .orderBy('expiresAt', 'desc')
          .execute(),
      );
      const links = rows.map((row) => ({
        ...row,
        language: languageSchema.parse(row.language),
        url: row.askerId === userId ? findLinkUrl(config, row) : null,
      }));
      return { links };
    },
  );

  registerEndpoint(
    api,
    answerLinksApi.revokeLink,
    async ({ actor, params: { storyId, linkId } }) => {
      await database.readAsUser(actor.userId, ({ db }) =>
        db
          .selectFrom('answerLink')
          .select('id')
          .where('storyId', '=', storyId)
          .where('id', '=', linkId)
          .executeTakeFirstOrThrow(() => new ProblemError('not_found', 'Link not found')),
      );
      await deleteLink(database, { storyId, id: linkId });
    },
  );
}
