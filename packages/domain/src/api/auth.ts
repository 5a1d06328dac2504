import { z } from 'zod';
import { removeCodeSeparators } from '../codes';
import { MAX_NAME_LENGTH } from '../limits';
import { emailSchema, languageSchema } from '../scalars';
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
};
