import type { EndpointRequest, erasureApi, User } from '@storytelling/domain';
import { lockUserStories, type Connection } from '../../database';
import { ProblemError } from '../../http';
import { setStoryOwner } from '../members';

type DeletionRequest = EndpointRequest<typeof erasureApi.deleteAccount>['body'];

/** An answer that arrived through the user's link belongs to its narrator, so it stays. */
async function deleteContributions({ db }: Connection, userId: string): Promise<void> {
  await db
    .deleteFrom('memory')
    .where('authorId', '=', userId)
    .where('isLinkAnswer', '=', false)
    .execute();
  const answerIds = db.selectFrom('memory').select('id').where('authorId', '=', userId);
  await db
    .deleteFrom('mediaFile')
    .where('authorId', '=', userId)
    .where((expression) => expression('memoryId', 'is', null).or('memoryId', 'not in', answerIds))
    .execute();
  for (const entity of [
    'event',
    'eventMemory',
    'album',
    'place',
    'promptAnswer',
    'comment',
  ] as const) {
    await db.deleteFrom(entity).where('authorId', '=', userId).execute();
  }
}

export async function deleteAccount(
  transaction: Connection,
  user: User,
  { ownedStories, keepContributions }: DeletionRequest,
): Promise<void> {
  const { db } = transaction;
  await lockUserStories(transaction, user.id);
  // This waits for a story that the user is creating or joining, and holds off any later one.
  await db.selectFrom('appUser').select('id').where('id', '=', user.id).forUpdate().execute();
  await lockUserStories(transaction, user.id);

  // A story may have been transferred to or from the user since they made their choices.
  const actualStories = await db
    .selectFrom('story')
    .select('storyId')
    .where('ownerId', '=', user.id)
    .execute();
  const joinIds = (stories: { storyId: string }[]) =>
    stories
      .map(({ storyId }) => storyId)
      .sort()
      .join();
  if (joinIds(actualStories) !== joinIds(ownedStories)) {
    throw new ProblemError(
      'conflict',
      `ownedStories must name exactly the ${actualStories.length} stories that the user owns`,
    );
  }

  for (const { storyId, newOwnerId } of ownedStories) {
    if (newOwnerId === null) await db.deleteFrom('story').where('id', '=', storyId).execute();
    else if (newOwnerId === user.id || !(await setStoryOwner(transaction, storyId, newOwnerId))) {
      throw new ProblemError(
        'conflict',
        `newOwnerId ${newOwnerId} is not another member of story ${storyId}`,
      );
    }
  }
  if (!keepContributions) await deleteContributions(transaction, user.id);
  await db.deleteFrom('appUser').where('id', '=', user.id).execute();
}
