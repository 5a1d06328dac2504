import { defineStatement, type Connection } from './connection';

const lockStatement = defineStatement<object>(
  'SELECT FROM story_counter WHERE story_id = $1 FOR NO KEY UPDATE',
);
const lockUserStoriesStatement = defineStatement('SELECT lock_user_stories($1)');

/**
 * Takes the story's write lock in a `runAsSystem` transaction, and resolves to false if the story
 * does not exist. Call it before any write to a story's rows: locking a row first can deadlock.
 * Triggers then assign the sequences and notify the members.
 */
export async function lockStory(transaction: Connection, storyId: string): Promise<boolean> {
  return (await transaction.execute(lockStatement, [storyId])).length > 0;
}

/** Locks the present and former stories of `userId`. Call it before a write to the user's row. */
export async function lockUserStories(transaction: Connection, userId: string): Promise<void> {
  await transaction.execute(lockUserStoriesStatement, [userId]);
}
