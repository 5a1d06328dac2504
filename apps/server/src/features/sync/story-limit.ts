import { MAX_OWNED_STORIES } from '@storytelling/domain';
import { defineStatement, type Connection } from '../../database';

const countStoriesStatement = defineStatement<{ count: number }>(
  'SELECT count(*) FROM story WHERE owner_id = $1',
);

/** Returns the violation that one more story of `userId` would cause, or null. */
export async function findStoryCountViolation({ executeOne }: Connection, userId: string) {
  if ((await executeOne(countStoriesStatement, [userId])).count < MAX_OWNED_STORIES) return null;
  return {
    code: 'story_limit_exceeded',
    detail: `The user's stories would exceed MAX_OWNED_STORIES (${MAX_OWNED_STORIES})`,
  } as const;
}
