import { defineStatement, type Connection } from './database';

const lockStatement = defineStatement<object>(
  'SELECT FROM story_counter WHERE story_id = $1 FOR NO KEY UPDATE',
);

/**
 * Takes the story's write lock in a `runAsSystem` transaction, and resolves to false if the story
 * does not exist. Call it before any write to a story's rows: locking a row first can deadlock.
 * Triggers then assign the sequences and notify the members.
 */
export async function lockStory(transaction: Connection, storyId: string): Promise<boolean> {
  return (await transaction.execute(lockStatement, [storyId])).length > 0;
}
