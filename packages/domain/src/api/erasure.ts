import { z } from 'zod';
import { idSchema } from '../scalars';
import { foldText } from '../text';
import { defineEndpoint, storyParamsSchema } from './endpoint';

/** Compares a typed confirmation with `subjectName`, ignoring case, accents and spacing. */
export function matchesSubjectName(typedName: string, subjectName: string): boolean {
  const normalizeName = (name: string) =>
    foldText(name).replace(/[‘’]/g, "'").replace(/[“”]/g, '"').replace(/\s+/g, ' ').trim();
  return normalizeName(typedName) === normalizeName(subjectName);
}

export const erasureApi = {
  deleteStory: defineEndpoint({
    method: 'DELETE',
    path: '/stories/:storyId',
    summary: 'Purge a story for all members at once',
    access: 'member',
    params: storyParamsSchema,
    body: z.object({ subjectName: z.string() }),
  }),
  deleteAccount: defineEndpoint({
    method: 'DELETE',
    path: '/account',
    summary: 'Purge the account, and transfer or purge each story that it owns',
    access: 'session',
    body: z.object({
      /** Must name exactly the stories that the user owns. A null `newOwnerId` purges the story. */
      ownedStories: z.array(z.object({ storyId: idSchema, newOwnerId: idSchema.nullable() })),
      /** Whether the user's items in the remaining stories stay, under "Former member". */
      keepContributions: z.boolean(),
    }),
  }),
};
