import { emailSchema, idSchema } from '@storytelling/domain';
import { z } from 'zod';
import { OperatorError } from '../../config';
import { defineStatement, lockStory, type Connection } from '../../database';
import type { AdminCommand } from '../../feature';

const setOwnerStatement = defineStatement<object>(`
  SELECT set_story_owner(story_id, user_id) FROM membership
  WHERE story_id = $1 AND user_id = $2 AND removed_at IS NULL
`);

/** Makes a member of any role the owner, without checking a caller. False if `userId` is no member. */
export async function setStoryOwner(
  transaction: Connection,
  storyId: string,
  userId: string,
): Promise<boolean> {
  await lockStory(transaction, storyId);
  return (await transaction.execute(setOwnerStatement, [storyId, userId])).length > 0;
}

export const transferOwnershipCommand: AdminCommand = {
  name: 'transfer-ownership',
  usage: "STORY_ID EMAIL - Make the member with that address the story's owner.",
  async run({ database }, commandArguments) {
    const parsed = z.tuple([idSchema, emailSchema]).safeParse(commandArguments);
    if (!parsed.success)
      throw new OperatorError(`Usage: transfer-ownership ${transferOwnershipCommand.usage}`);
    const [storyId, email] = parsed.data;
    const isTransferred = await database.runAsSystem(async (transaction) => {
      const user = await transaction.db
        .selectFrom('appUser')
        .select('id')
        .where('email', '=', email)
        .executeTakeFirst();
      return user !== undefined && setStoryOwner(transaction, storyId, user.id);
    });
    if (!isTransferred) throw new OperatorError(`${email} is not a member of story ${storyId}.`);
    return `${email} now owns story ${storyId}.`;
  },
};
