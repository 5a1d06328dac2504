import {
  MAX_OWNED_STORIES,
  toTimestamp,
  type Membership,
  type Mutation,
  type User,
} from '@storytelling/domain';
import { createId } from '../create-id';
import { ApiError } from '../errors';
import {
  createDeletionSnapshots,
  enqueueMutations,
  isStoryCreate,
  type DeletionSnapshots,
} from '../outbox';
import {
  createStoryRecord,
  type AccountContext,
  type EntityRow,
  type StoryTransaction,
} from '../replica';
import { removeStory, type SyncEngine } from '../sync';
import type { CommitInput } from '../types';
import { buildUnsavedCommit } from '../unsaved';
import { reconcileUploads } from '../uploads';

function createOwnerMembership({ entityId, updatedAt }: Mutation, user: User): EntityRow {
  const row: Membership = {
    id: createId(),
    storyId: entityId,
    authorId: user.id,
    createdAt: updatedAt,
    updatedAt,
    fieldVersions: {},
    userId: user.id,
    role: 'owner',
    displayName: user.displayName,
    joinedAt: updatedAt,
    removedAt: null,
  };
  return { entity: 'membership', id: row.id, row };
}

function createStoryNotFoundError(storyId: string): ApiError {
  return new ApiError(404, 'story_not_found', `storyId ${storyId} is not on this device`);
}

/** Refuses a story before the user adds to it, since the server would refuse it afterwards. */
function enforceStoryLimit({ tables }: AccountContext): void {
  const ownedCount = [...tables.stories.records.values()].filter(
    ({ summary, initialRole }) => (summary?.role ?? initialRole) === 'owner',
  ).length;
  if (ownedCount < MAX_OWNED_STORIES) return;
  throw new ApiError(
    422,
    'story_limit_exceeded',
    `ownedCount ${ownedCount} has reached MAX_OWNED_STORIES (${MAX_OWNED_STORIES})`,
  );
}

/** The writes that the user makes to a story. */
export function createStoryCommands(context: AccountContext, engine: SyncEngine) {
  const { scope, database, tables, files, replica, cancelledCommits } = context;
  // In memory only: Undo is offered for seconds, and deleted content must not stay on disk.
  const deletionSnapshots: DeletionSnapshots = new Map();

  function getImpliedRows(mutation: Mutation): EntityRow[] | undefined {
    if (isStoryCreate(mutation))
      return [createOwnerMembership(mutation, context.getAccount().user)];
    return mutation.operation === 'restore' ? deletionSnapshots.get(mutation.entityId) : undefined;
  }

  async function applyCommit(story: StoryTransaction, input: CommitInput) {
    const { transaction, storyId } = story;
    if (!story.getRecord() && input.mutations.some(isStoryCreate)) {
      enforceStoryLimit(context);
      tables.stories.put(transaction, storyId, createStoryRecord(storyId, 'owner'));
    }
    for (const { operation, entityId } of input.mutations) {
      const cancelledCommit = operation === 'restore' && cancelledCommits.get(entityId);
      if (!cancelledCommit) continue;
      enqueueMutations(story, cancelledCommit);
      transaction.afterCommit(() => cancelledCommits.delete(entityId));
    }
    enqueueMutations(story, input, getImpliedRows);
    for (const [id, rows] of createDeletionSnapshots(story.initialView, input.mutations)) {
      deletionSnapshots.set(id, rows);
    }
    // The story can disappear while an editor is open.
    const isStoryGone = !story.getRecord();
    if (isStoryGone) await removeStory(story, 'storyGone');
    else reconcileUploads(story);

    const draft =
      input.draftKey === undefined ? undefined : tables.drafts.records.get(input.draftKey);
    if (draft) tables.drafts.delete(transaction, draft.key);
    return { isStoryGone, draftPaths: draft?.filePaths ?? [] };
  }

  return {
    commit: async (storyId: string, input: CommitInput): Promise<void> => {
      const result = await replica.updateStory(storyId, (story) => applyCommit(story, input));
      scope.runInBackground(files.deleteUnretainedFiles(result.draftPaths));
      if (result.isStoryGone) {
        context.rejections.emit('storyGone');
        throw createStoryNotFoundError(storyId);
      }
      engine.startPush(storyId);
    },

    markStoryVisited: (storyId: string): Promise<string | null> =>
      replica.updateStory(storyId, (story) => {
        const previousVisitedAt = story.getRecord()?.visitedAt ?? null;
        // A visit covers the memories that the device has, so one that arrives later is new
        // whatever the estimate of the server time.
        let visitedAt = previousVisitedAt ?? toTimestamp(0);
        for (const { createdAt } of story.getRows().confirmed.memory.values()) {
          if (createdAt > visitedAt) visitedAt = createdAt;
        }
        story.updateRecord({ visitedAt });
        return previousVisitedAt;
      }),

    saveUnsavedItem: async (itemId: string, storyId: string): Promise<void> => {
      await replica.updateStory(storyId, (story) => {
        if (!story.getRecord()) throw createStoryNotFoundError(storyId);
        const item = tables.unsavedItems.records.get(itemId);
        if (!item) return;
        const album = story.initialView.album.get(String(item.fields.albumId));
        enqueueMutations(story, buildUnsavedCommit(item, album?.id ?? null));
        tables.unsavedItems.delete(story.transaction, itemId);
      });
      engine.startPush(storyId);
    },

    discardUnsavedItem: async (itemId: string): Promise<void> => {
      const itemFiles = tables.unsavedItems.records.get(itemId)?.files ?? [];
      await database.transact((transaction) => tables.unsavedItems.delete(transaction, itemId));
      await files.deleteUnretainedFiles(itemFiles.map(({ path }) => path));
    },
  };
}
