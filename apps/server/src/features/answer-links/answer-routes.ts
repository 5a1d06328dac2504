import {
  answerLinksApi,
  API_PREFIX,
  languageSchema,
  MAX_BODY_LENGTH,
  MAX_REQUEST_BYTES,
  toTimestamp,
} from '@storytelling/domain';
import type { FastifyInstance } from 'fastify';
import { ProblemError, registerEndpoint } from '../../http';
import type { ServerServices } from '../../services';
import { getVariantKey, sendStoredObject } from '../media';
import { addAnswer, createInvalidLinkError } from './add-answer';
import { hashLinkToken } from './link-token';
import { findPhotoFile } from './photo-file';

/** A code point takes up to 4 bytes of UTF-8. */
const MAX_ANSWER_REQUEST_BYTES = MAX_REQUEST_BYTES + 4 * MAX_BODY_LENGTH;

/** Everything that a link's token can do. The GET routes change nothing. */
export function registerAnswerRoutes(api: FastifyInstance, services: ServerServices): void {
  const { config, clock, database, mediaStorage } = services;

  const requireLink = (token: string) =>
    database.db
      .selectFrom('answerLink')
      .innerJoin('appUser', 'appUser.id', 'askerId')
      .selectAll('answerLink')
      .select('displayName as askerName')
      .where('tokenHash', '=', hashLinkToken(token))
      .where('expiresAt', '>', toTimestamp(clock.now()))
      .executeTakeFirstOrThrow(createInvalidLinkError);

  registerEndpoint(api, answerLinksApi.getQuestion, async ({ params: { token } }) => {
    const link = await requireLink(token);
    const file = await findPhotoFile(database, link);
    const url =
      config.PUBLIC_URL + API_PREFIX + answerLinksApi.getPhoto.path.replace(':token', token);
    return {
      question: link.question,
      askerName: link.askerName,
      language: languageSchema.parse(link.language),
      photo: file
        ? { url, width: file.width, height: file.height, rotationDegrees: file.rotationDegrees }
        : null,
    };
  });

  registerEndpoint(
    api,
    answerLinksApi.getPhoto,
    async ({ params, reply }) => {
      const file = await findPhotoFile(database, await requireLink(params.token));
      if (!file) throw new ProblemError('not_found', 'The link has no photo');
      await sendStoredObject(mediaStorage, reply, {
        key: getVariantKey(file, 'preview'),
        mime: 'image/jpeg',
      });
    },
    { fileMimes: ['image/jpeg'] },
  );

  registerEndpoint(
    api,
    answerLinksApi.addAnswer,
    async ({ params, body }) => addAnswer(services, await requireLink(params.token), body),
    { bodyLimit: MAX_ANSWER_REQUEST_BYTES },
  );
}
