import { canManageStory, erasureApi, matchesSubjectName } from '@storytelling/domain';
import { defineStatement } from '../../database';
import type { Feature } from '../../feature';
import { createStoryNotFoundError, ProblemError, registerEndpoint } from '../../http';
import { deleteCodes } from '../auth';
import { deleteAccount } from './delete-account';

const deleteStoryStatement = defineStatement('SELECT delete_story($1)');

export const erasureFeature: Feature = {
  registerRoutes(api, { config, database }) {
    registerEndpoint(api, erasureApi.deleteStory, ({ actor, params: { storyId }, body }) =>
      database.runAsUser(actor.userId, async ({ db, execute }) => {
        if (!canManageStory(actor))
          throw new ProblemError('forbidden', 'Only the owner can delete a story');
        const story = await db
          .selectFrom('story')
          .select('subjectName')
          .where('id', '=', storyId)
          .executeTakeFirst();
        if (!story) throw createStoryNotFoundError();
        if (!matchesSubjectName(body.subjectName, story.subjectName)) {
          throw new ProblemError('invalid', "subjectName does not match the story's");
        }
        await execute(deleteStoryStatement, [storyId]);
      }),
    );

    registerEndpoint(api, erasureApi.deleteAccount, ({ session, body }) =>
      database.runAsSystem(async (transaction) => {
        await deleteAccount(transaction, session.user, body);
        await deleteCodes(config, transaction, session.user.email);
      }),
    );
  },
};
