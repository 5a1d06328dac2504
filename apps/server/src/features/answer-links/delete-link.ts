import { lockStory, type Database } from '../../database';

/** Locks the story, since a trigger deletes the link's answers whose files have not arrived. */
export function deleteLink(database: Database, { storyId, id }: { storyId: string; id: string }) {
  return database.runAsSystem(async (transaction) => {
    await lockStory(transaction, storyId);
    await transaction.db.deleteFrom('answerLink').where('id', '=', id).execute();
  });
}
