import { listUnacknowledgedEntries, type StoryTransaction } from '../replica';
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

/**
 * Makes the held entries sendable. Those of deleted items are dropped only now, so that undoing
 * such a deletion is an ordinary `restore`.
 */
export function releaseHeldEntries(story: StoryTransaction): void {
  removeEntries(story, planCancellation(listUnacknowledgedEntries(story.tables, story.storyId)));
  for (const entry of listUnacknowledgedEntries(story.tables, story.storyId)) {
    if (entry.isHeld) story.putEntry({ ...entry, isHeld: false });
  }
}

/** Removes the acknowledged entries whose effects a completed pull has delivered. */
export function removeConfirmedEntries(story: StoryTransaction): void {
  const checkpoint = story.getRecord()?.checkpoint;
  if (!checkpoint || checkpoint.hasMore) return;
  for (const entry of story.tables.outbox.records.values()) {
    const { storyId, acknowledgement } = entry;
    if (storyId !== story.storyId || acknowledgement?.epoch !== checkpoint.epoch) continue;
    if (acknowledgement.sequence <= checkpoint.sequence) story.deleteEntry(entry);
  }
}
