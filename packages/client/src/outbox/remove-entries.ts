import type { MutationInput } from '@storytelling/domain';
import { mergeCommits } from '../mutation-builders';
import { listUnacknowledgedEntries, type StoryTransaction } from '../replica';
import type { CommitInput } from '../types';
import { planCancellation, type RemovalPlan } from './dependencies';

export function removeEntries(story: StoryTransaction, { removed, rewritten }: RemovalPlan): void {
  rewritten.forEach(story.putEntry);
  for (const entry of removed.keys()) {
    story.deleteEntry(entry);
    const { entity, entityId, operation } = entry.mutation;
    if (operation !== 'create') continue;
    if (entity === 'mediaFile') story.deleteOwnFile(entityId);
    if (entity === 'story' && !story.getRecord()?.checkpoint) {
      story.tables.stories.delete(story.transaction, entityId);
    }
  }
}

/** Returns, by the id of each deleted row, the commit that queues its cancelled entries again. */
function buildCancelledCommits({ tables }: StoryTransaction, { removed }: RemovalPlan) {
  const commits = new Map<string, CommitInput>();
  const removedIds = new Set([...removed.keys()].map(({ mutation }) => mutation.entityId));
  for (const [{ mutation }, root] of removed) {
    const rowId = removedIds.has(root.item.id) ? root.item.id : root.mutation.entityId;
    const upload = tables.uploads.records.get(mutation.entityId);
    const commit = {
      mutations: [mutation as MutationInput],
      filePaths: upload && { [upload.mediaId]: upload.file.path },
    };
    commits.set(rowId, mergeCommits([commits.get(rowId) ?? { mutations: [] }, commit]));
  }
  return commits;
}

/** Makes the held entries sendable, and drops those of the items that the user deleted since. */
export function releaseHeldEntries(story: StoryTransaction): Map<string, CommitInput> {
  const cancellation = planCancellation(listUnacknowledgedEntries(story.tables, story.storyId));
  const cancelledCommits = buildCancelledCommits(story, cancellation);
  removeEntries(story, cancellation);
  for (const entry of listUnacknowledgedEntries(story.tables, story.storyId)) {
    if (entry.isHeld) story.putEntry({ ...entry, isHeld: false });
  }
  return cancelledCommits;
}

/** Removes the acknowledged entries whose effects a completed pull has delivered. */
export function removeConfirmedEntries(story: StoryTransaction): void {
  const checkpoint = story.getRecord()?.checkpoint;
  if (!checkpoint || checkpoint.hasMore) return;
  for (const entry of story.tables.findStoryEntries(story.storyId)) {
    const { acknowledgement } = entry;
    if (acknowledgement?.epoch !== checkpoint.epoch) continue;
    if (acknowledgement.sequence <= checkpoint.sequence) story.deleteEntry(entry);
  }
}
