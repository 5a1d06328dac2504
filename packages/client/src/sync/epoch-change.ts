import { getDescriptor, type AnyRow, type Change, type EntityName } from '@storytelling/domain';
import { isFileCreate } from '../outbox';
import { findOwnFile, listEntries, listStaleRows, type StoryTransaction } from '../replica';
import { recordUnsavedItems, type ItemFailure } from '../unsaved';
import { requeueUpload } from '../uploads';

// After a restore from backup the story is pulled again from the start. Until that pull completes,
// the rows of the previous epoch stay visible and are marked stale.

const ITEM_ENTITIES: readonly EntityName[] = ['memory', 'event', 'album', 'comment'];
const reason = 'missingAfterRestore';

/** Makes entries that another epoch acknowledged sendable again. The server skips those it has. */
export function revokeAcknowledgements(story: StoryTransaction, epoch: string): void {
  for (const entry of listEntries(story.tables, story.storyId)) {
    if (entry.acknowledgement && entry.acknowledgement.epoch !== epoch) {
      story.putEntry({ ...entry, acknowledgement: undefined });
      if (isFileCreate(entry.mutation)) requeueUpload(story, entry.mutation.entityId);
    }
  }
}

function hasNewerText(entity: EntityName, localRow: AnyRow, serverRow: AnyRow): boolean {
  return (getDescriptor(entity).revisionFields ?? []).some(
    (field) =>
      localRow[field] &&
      localRow[field] !== serverRow[field] &&
      (localRow.fieldVersions[field] ?? '') > (serverRow.fieldVersions[field] ?? ''),
  );
}

/** Before `changes` apply, keeps the text that they revert and queues the files that they lack. */
export function recoverRevertedRows(story: StoryTransaction, changes: readonly Change[]): void {
  const { userId } = story;
  const { confirmed } = story.getRows();
  const failures: ItemFailure[] = [];
  for (const { entity, id, row } of changes) {
    const missingFile = row?.status === 'pending' ? findOwnFile(story.tables, id) : undefined;
    if (missingFile?.isConverted) failures.push({ item: missingFile.item, reason });
    else if (missingFile) requeueUpload(story, id);
    const localRow = ITEM_ENTITIES.includes(entity) ? confirmed[entity].get(id) : undefined;
    if (row && localRow?.authorId === userId && hasNewerText(entity, localRow, row)) {
      failures.push({ item: { entity, id }, reason });
    }
  }
  recordUnsavedItems(story, failures);
}

/** Copies to "Not saved" the user's own items among `keys`, and the items of their own files. */
export function recordMissingRows(
  story: StoryTransaction,
  keys: readonly { entity: EntityName; id: string }[],
): void {
  const items = keys.flatMap(({ entity, id }) => {
    if (ITEM_ENTITIES.includes(entity)) {
      return story.initialView[entity].get(id)?.authorId === story.userId ? { entity, id } : [];
    }
    const item = findOwnFile(story.tables, id)?.item;
    return item && story.initialView[item.entity].has(item.id) ? item : [];
  });
  recordUnsavedItems(
    story,
    items.map((item) => ({ item, reason })),
  );
}

export async function removeStaleRows(story: StoryTransaction): Promise<void> {
  const staleKeys = await listStaleRows(story.transaction, story.storyId);
  recordMissingRows(story, staleKeys);
  await story.confirmChanges(staleKeys.map((key) => ({ ...key, row: null })));
}
