import { z } from 'zod';
import { ROLES } from '../entities';
import { MAX_NAME_LENGTH } from '../limits';
import { idSchema, languageSchema, timestampSchema } from '../scalars';
import { createRequiredTextSchema } from '../text';
import { defineEndpoint } from './endpoint';

export const userSchema = z.object({
  id: idSchema,
  email: z.string(),
  displayName: z.string().nullable(),
  /** The language of e-mails to this user. */
  language: languageSchema,
  isDigestEnabled: z.boolean(),
  createdAt: timestampSchema,
  trialStartedAt: timestampSchema,
  entitlementActiveUntil: timestampSchema.nullable(),
});
export type User = z.infer<typeof userSchema>;

export const accountApi = {
  getAccount: defineEndpoint({
    method: 'GET',
    path: '/account',
    summary: 'Get the user, their memberships and the stories that they no longer belong to',
    access: 'session',
    response: z.object({
      user: userSchema,
      memberships: z.array(
        z.object({ storyId: idSchema, role: z.enum(ROLES), headSequence: z.int() }),
      ),
      removedStoryIds: z.array(idSchema),
      serverTime: timestampSchema,
      /** Changes when the database is restored from a backup. */
      epoch: idSchema,
    }),
  }),
  updateAccount: defineEndpoint({
    method: 'PATCH',
    path: '/account',
    summary: 'Change the display name or the e-mail preferences',
    access: 'session',
    body: z
      .object({
        displayName: createRequiredTextSchema(MAX_NAME_LENGTH),
        language: languageSchema,
        isDigestEnabled: z.boolean(),
      })
      .partial(),
    response: z.object({ user: userSchema }),
  }),
};
