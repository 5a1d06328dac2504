import { accountApi, toTimestamp, type Role } from '@storytelling/domain';
import type { FastifyInstance } from 'fastify';
import { defineStatement, lockUserStories } from '../../database';
import { registerEndpoint } from '../../http';
import type { ServerServices } from '../../services';

interface AccountState {
  epoch: string;
  memberships: { storyId: string; role: Role; headSequence: number }[];
  removedStoryIds: string[];
}

// Devices poll this, so it is one statement on one snapshot. It reads no story content.
const selectAccountStateStatement = defineStatement<AccountState>(`
  SELECT
    epoch,
    ARRAY(
      SELECT json_build_object('storyId', story_id, 'role', role, 'headSequence', head_sequence)
      FROM membership JOIN story_counter USING (story_id)
      WHERE user_id = $1 AND removed_at IS NULL
    ) AS memberships,
    ARRAY(SELECT story_id FROM story_removal WHERE user_id = $1) AS "removedStoryIds"
  FROM database_epoch
`);

export function registerAccountRoutes(
  api: FastifyInstance,
  { clock, database }: ServerServices,
): void {
  registerEndpoint(api, accountApi.getAccount, async ({ session: { user } }) => {
    const state = await database.executeOne(selectAccountStateStatement, [user.id]);
    return { ...state, user, serverTime: toTimestamp(clock.now()) };
  });

  registerEndpoint(api, accountApi.updateAccount, async ({ session: { user }, body }) => {
    if (Object.keys(body).length > 0) {
      await database.runAsUser(user.id, async (transaction) => {
        await lockUserStories(transaction, user.id);
        await transaction.db.updateTable('appUser').set(body).where('id', '=', user.id).execute();
      });
    }
    return { user: { ...user, ...body } };
  });
}
