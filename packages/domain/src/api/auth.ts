import { z } from 'zod';
import { removeCodeSeparators } from '../codes';
import { MAX_NAME_LENGTH } from '../limits';
import { emailSchema, idSchema, languageSchema, timestampSchema } from '../scalars';
import { createNullableTextSchema } from '../text';
import { userSchema } from './account';
import { defineEndpoint } from './endpoint';

export const signInCodeSchema = z.string().max(64).overwrite(removeCodeSeparators);

export const authApi = {
  requestCode: defineEndpoint({
    method: 'POST',
    path: '/auth/codes',
    summary: 'Send a sign-in code by e-mail',
    access: 'public',
    body: z.object({ email: emailSchema, language: languageSchema.default('en') }),
  }),
  createSession: defineEndpoint({
    method: 'POST',
    path: '/auth/sessions',
    summary: 'Exchange a sign-in code for a session token',
    access: 'public',
    body: z.object({
      email: emailSchema,
      code: signInCodeSchema,
      language: languageSchema.default('en'),
      deviceName: createNullableTextSchema(MAX_NAME_LENGTH).default(null),
    }),
    response: z.object({ token: z.string(), user: userSchema }),
  }),
  deleteCurrentSession: defineEndpoint({
    method: 'DELETE',
    path: '/auth/sessions/current',
    summary: 'Sign out',
    access: 'session',
  }),
  listSessions: defineEndpoint({
    method: 'GET',
    path: '/auth/sessions',
    summary: 'List the signed-in devices',
    access: 'session',
    response: z.object({
      sessions: z.array(
        z.object({
          id: idSchema,
          deviceName: z.string().nullable(),
          createdAt: timestampSchema,
          lastUsedAt: timestampSchema,
          isCurrent: z.boolean(),
        }),
      ),
    }),
  }),
  deleteOtherSessions: defineEndpoint({
    method: 'DELETE',
    path: '/auth/sessions/others',
    summary: 'Sign out every other device',
    access: 'session',
  }),
  deleteSession: defineEndpoint({
    method: 'DELETE',
    path: '/auth/sessions/:sessionId',
    summary: 'Sign out one device',
    access: 'session',
    params: z.object({ sessionId: idSchema }),
  }),
  requestEmailChangeCode: defineEndpoint({
    method: 'POST',
    path: '/account/email-codes',
    summary: 'Send a code to a new e-mail address',
    access: 'session',
    body: z.object({ email: emailSchema }),
  }),
  changeEmail: defineEndpoint({
    method: 'PUT',
    path: '/account/email',
    summary: 'Change the e-mail address, with the code that was sent to the new one',
    access: 'session',
    body: z.object({ email: emailSchema, code: signInCodeSchema }),
    response: z.object({ user: userSchema }),
  }),
};
