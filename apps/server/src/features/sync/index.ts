import {
  hasWriteAccess,
  MAX_MUTATION_REQUEST_BYTES,
  syncApi,
  toTimestamp,
} from '@storytelling/domain';
import type { Feature } from '../../feature';
import { registerEndpoint } from '../../http';
import { createChangeReader } from './change-reader';
import { executeBatch } from './execute-batch';

export { getRowJsonSql, toSnakeCase } from './entity-sql';
export { MEDIA_KIND_BY_MEMORY_TYPE } from './media-file-rules';
export { findStoryCountViolation } from './story-limit';
export { executeBatch };

export const syncFeature: Feature = {
  registerRoutes(api, { clock, database }) {
    const readChanges = createChangeReader(database);

    registerEndpoint(
      api,
      syncApi.pushMutations,
      ({ session: { user }, params: { storyId }, body: { mutations } }) =>
        database.runPipelinedAsUser(user.id, (transaction, boundaries) =>
          executeBatch(
            transaction,
            {
              storyId,
              mutations,
              userId: user.id,
              hasWriteAccess: hasWriteAccess(user, clock.now()),
              timestamp: toTimestamp(clock.now()),
            },
            boundaries,
          ),
        ),
      { bodyLimit: MAX_MUTATION_REQUEST_BYTES },
    );

    registerEndpoint(
      api,
      syncApi.pullChanges,
      ({ session, params: { storyId }, query: { cursor } }) =>
        readChanges({ userId: session.user.id, storyId, cursor }),
    );
  },
};
