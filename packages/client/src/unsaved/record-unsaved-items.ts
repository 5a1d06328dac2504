import { getDescriptor, groupBy, toTimestamp, type Fields } from '@storytelling/domain';
import { createId } from '../create-id';
import { hasUserContent } from '../outbox';
import {
  listOwnFiles,
  type OutboxEntry,
  type OwnFile,
  type RowKey,
  type StoryTransaction,
  type UnsavedRecord,
} from '../replica';
import type { UnsavedReason } from '../types';
import { inferMemoryType } from './build-unsaved-commit';

export interface ItemFailure {
  item: RowKey;
  reason: UnsavedReason;
  /** The refused entry. Absent when a file or a confirmed row failed. */
  entry?: OutboxEntry;
}

/** An item that the user has deleted since is kept too: they expect to be able to restore it. */
function hasContentToKeep(failures: readonly ItemFailure[]): boolean {
  return failures.some(({ entry }) => !entry || hasUserContent(entry.mutation));
}

/** Applies the user's edits even where the merge rule would let them lose. */
function applyEdits(row: Fields | undefined, id: unknown, entries: readonly OutboxEntry[]) {
  return entries
    .filter(({ mutation }) => mutation.entityId === id)
    .reduce((fields, { mutation }) => ({ ...fields, ...mutation.fields }), row);
}

function createUnsavedRecord(
  story: StoryTransaction,
  failures: readonly [ItemFailure, ...ItemFailure[]],
  ownFiles: readonly OwnFile[],
): UnsavedRecord {
  const { initialView, storyId } = story;
  const [{ item, reason }] = failures;
  const entries = failures.flatMap(({ entry }) => entry ?? []);
  const row =
    initialView[item.entity].get(item.id) ??
    story.getRows().view[item.entity].get(item.id) ??
    entries.find(({ itemRow }) => itemRow)?.itemRow;
  const fields = applyEdits(row, item.id, entries) ?? {};
  const getPageIndex = ({ mediaId, pageIndex }: OwnFile) =>
    Number(initialView.mediaFile.get(mediaId)?.pageIndex ?? pageIndex);
  // A file that is absent from a visible item is a page that was deleted on purpose.
  const isDeletedPage = ({ mediaId }: OwnFile) =>
    initialView[item.entity].has(item.id) && !initialView.mediaFile.has(mediaId);
  const files = ownFiles
    .filter((ownFile) => !isDeletedPage(ownFile))
    .sort((left, right) => getPageIndex(left) - getPageIndex(right))
    .map(({ file }) => file);
  return {
    id: createId(),
    rowId: item.id,
    storyId,
    subjectName: story.getRecord()?.summary?.story.subjectName ?? null,
    reason,
    entity: item.entity,
    fields: item.entity === 'memory' ? { type: inferMemoryType(files[0]), ...fields } : fields,
    place:
      applyEdits(initialView.place.get(String(fields.placeId)), fields.placeId, entries) ?? null,
    files,
    failedAt: toTimestamp(story.serverTimeMs),
  };
}

function getContentKey({ rowId, entity, fields, place }: UnsavedRecord): string {
  const texts = getDescriptor(entity).revisionFields?.map((field) => fields[field]);
  return JSON.stringify([rowId, texts, place?.label, place?.address]);
}

/**
 * Copies the failed items, as the user saw them before this transaction, to "Not saved". Call it
 * before their files' records are deleted. An item that fails again with equal text is listed once.
 */
export function recordUnsavedItems(
  story: StoryTransaction,
  failures: readonly ItemFailure[],
): void {
  if (failures.length === 0) return;
  const { unsavedItems } = story.tables;
  const filesByItemId = groupBy(listOwnFiles(story.tables), ({ item }) => item.id);
  const recordsByContent = new Map(
    [...unsavedItems.records.values()].map((record) => [getContentKey(record), record]),
  );
  for (const [itemId, itemFailures] of groupBy(failures, ({ item }) => item.id)) {
    if (!hasContentToKeep(itemFailures)) continue;
    const record = createUnsavedRecord(story, itemFailures, filesByItemId.get(itemId) ?? []);
    const listedRecord = recordsByContent.get(getContentKey(record)) ?? record;
    const files = new Map(
      [...listedRecord.files, ...record.files].map((file) => [file.path, file]),
    );
    unsavedItems.put(story.transaction, listedRecord.id, {
      ...listedRecord,
      files: [...files.values()],
    });
  }
}
