import { z } from 'zod';
import { entities } from '../entities';
import * as limits from '../limits';
import { emailSchema, idSchema, languageSchema, timestampSchema } from '../scalars';
import { createNullableTextSchema, createRequiredTextSchema } from '../text';
import { defineEndpoint, storyParamsSchema } from './endpoint';

export const ANSWER_LINK_TTL_DAYS = 30;

const mediaFileSchema = entities.mediaFile.rowSchema;
const tokenParamsSchema = z.object({ token: z.string() });

const answerLinkSchema = z.object({
  id: idSchema,
  /** Null for everyone but the asker. */
  url: z.string().nullable(),
  askerId: idSchema,
  question: z.string(),
  narratorName: z.string(),
  language: languageSchema,
  answerCount: z.int(),
  expiresAt: timestampSchema,
});
export type AnswerLink = z.infer<typeof answerLinkSchema>;

const linkQuestionSchema = z.object({
  question: z.string(),
  askerName: z.string().nullable(),
  language: languageSchema,
  photo: mediaFileSchema
    .pick({ width: true, height: true, rotationDegrees: true })
    .extend({ url: z.string() })
    .nullable(),
});
export type LinkQuestion = z.infer<typeof linkQuestionSchema>;

export const linkAnswerSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('written'), body: createRequiredTextSchema(limits.MAX_BODY_LENGTH) }),
  z.object({
    type: z.enum(['voice', 'photo']),
    title: createNullableTextSchema(limits.MAX_CAPTION_LENGTH).default(null),
    file: mediaFileSchema.pick({ mime: true, bytes: true, sha256: true }),
  }),
]);
export type LinkAnswer = z.infer<typeof linkAnswerSchema>;

export const answerLinksApi = {
  createLink: defineEndpoint({
    method: 'POST',
    path: '/stories/:storyId/answer-links',
    summary: 'Create a link that accepts answers to one question, and optionally e-mail it',
    access: 'member',
    params: storyParamsSchema,
    body: z
      .object({
        question: createRequiredTextSchema(limits.MAX_QUESTION_LENGTH).nullable(),
        /** Replaces `question` with the catalogue's text in `language`. */
        promptId: createRequiredTextSchema(limits.MAX_KEY_LENGTH).nullable(),
        photoMemoryId: idSchema.nullable(),
        /** Defaults to the story's subject. */
        narratorName: createNullableTextSchema(limits.MAX_NAME_LENGTH),
        /** Defaults to the asker's. */
        language: languageSchema,
        recipientEmail: emailSchema.nullable(),
      })
      .partial(),
    response: answerLinkSchema.extend({ url: z.string() }),
  }),
  listLinks: defineEndpoint({
    method: 'GET',
    path: '/stories/:storyId/answer-links',
    summary: "List the caller's valid links, or for the owner everyone's",
    access: 'member',
    params: storyParamsSchema,
    response: z.object({ links: z.array(answerLinkSchema) }),
  }),
  revokeLink: defineEndpoint({
    method: 'DELETE',
    path: '/stories/:storyId/answer-links/:linkId',
    summary: 'Revoke a link, as its asker or the owner',
    access: 'member',
    params: storyParamsSchema.extend({ linkId: idSchema }),
  }),
  getQuestion: defineEndpoint({
    method: 'GET',
    path: '/answer-links/:token',
    summary: "Get a link's question, its photo and who asks",
    access: 'public',
    params: tokenParamsSchema,
    response: linkQuestionSchema,
  }),
  getPhoto: defineEndpoint({
    method: 'GET',
    path: '/answer-links/:token/photo',
    summary: 'Download the photo that a link asks about',
    access: 'public',
    params: tokenParamsSchema,
  }),
  addAnswer: defineEndpoint({
    method: 'POST',
    path: '/answer-links/:token/answers',
    summary: 'Add an answer. Repeating the same text or file adds nothing.',
    access: 'public',
    params: tokenParamsSchema,
    body: linkAnswerSchema,
    response: z.object({
      /** A signed PUT URL for the answer's file. Null once the server has the whole answer. */
      uploadUrl: z.string().nullable(),
    }),
  }),
};
