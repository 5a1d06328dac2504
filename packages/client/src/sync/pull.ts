import { syncApi, type Change, type EndpointResponse } from '@storytelling/domain';
import { removeConfirmedEntries } from '../outbox';
import {
  findOwnFile,
  markRowsStale,
  type AccountContext,
  type OwnFile,
  type StoryTransaction,
} from '../replica';
import type { UnsavedReason } from '../types';
import { recordUnsavedItems } from '../unsaved';
import {
  listUncopiedAnswerFiles,
  markUploaded,
  reconcileUploads,
  rejectFiles,
  requeueUpload,
} from '../uploads';
import { recoverRevertedRows, removeStaleRows, revokeAcknowledgements } from './epoch-change';

type Page = EndpointResponse<typeof syncApi.pullChanges>;

/** Applies what `changes` say about this device's files, and returns the reasons of rollbacks. */
function settleOwnFiles(story: StoryTransaction, changes: readonly Change[]): UnsavedReason[] {
  const rejectedFiles: OwnFile[] = [];
  for (const { entity, id, row } of changes) {
    const ownFile = entity === 'mediaFile' && findOwnFile(story.tables, id);
    if (!ownFile || !row) continue;
    if (row.isUploadLost) requeueUpload(story, id);
    else if (row.status === 'rejected') rejectedFiles.push(ownFile);
    else if (row.status !== 'pending') markUploaded(story, id);
  }
  const reasons: UnsavedReason[] = [];
  if (rejectedFiles.length > 0) {
    rejectFiles(story, rejectedFiles, 'fileRejected');
    reasons.push('fileRejected');
  }
  // The user's own deletions suspended their uploads at commit, so these are someone else's.
  const removedUploads = reconcileUploads(story);
  if (removedUploads.length > 0) {
    recordUnsavedItems(
      story,
      removedUploads.map(({ item }) => ({ item, reason: 'removed' })),
    );
    reasons.push('removed');
  }
  return reasons;
}

function listPurgedMediaIds(changes: readonly Change[]): string[] {
  return changes.flatMap(({ entity, id, isPurged }) =>
    isPurged && entity === 'mediaFile' ? id : [],
  );
}

/** Deletes the records of the files that `changes` purge, and returns their paths. */
function releasePurgedFiles(story: StoryTransaction, changes: readonly Change[]): string[] {
  return listPurgedMediaIds(changes).flatMap((id) => {
    const ownFile = findOwnFile(story.tables, id);
    if (!ownFile || ownFile.storyId !== story.storyId) return [];
    story.deleteOwnFile(id);
    return ownFile.file.path;
  });
}

async function applyPage(
  story: StoryTransaction,
  { changes, ...checkpoint }: Page,
  cursor?: string,
) {
  const record = story.getRecord();
  // The story was removed, and perhaps added again, during the request.
  if (!record || record.checkpoint?.cursor !== cursor) return { reasons: [], purgedPaths: [] };

  const isNewEpoch = record.checkpoint !== null && record.checkpoint.epoch !== checkpoint.epoch;
  const hasStaleRows = isNewEpoch || record.hasStaleRows;
  if (isNewEpoch) await markRowsStale(story.transaction, story.storyId);
  if (hasStaleRows) recoverRevertedRows(story, changes);
  await story.confirmChanges(changes);
  if (hasStaleRows && !checkpoint.hasMore) await removeStaleRows(story);
  story.updateRecord({
    checkpoint,
    isComplete: record.isComplete || !checkpoint.hasMore,
    hasStaleRows: hasStaleRows && checkpoint.hasMore,
    uncopiedAnswerFiles: checkpoint.hasMore ? [] : listUncopiedAnswerFiles(story),
  });
  revokeAcknowledgements(story, checkpoint.epoch);
  removeConfirmedEntries(story);
  // This comes first, so that "Not saved" retains a file that was purged before its upload.
  const reasons = settleOwnFiles(story, changes);
  return { reasons, purgedPaths: releasePurgedFiles(story, changes) };
}

/** Pulls to the head of `storyId`. Each page is stored with its cursor in one transaction. */
export async function pullChanges(
  { connection, tables, replica, rejections, purgedMediaIds, files }: AccountContext,
  storyId: string,
): Promise<void> {
  for (let hasMore = true; hasMore && tables.stories.records.has(storyId);) {
    const cursor = tables.stories.records.get(storyId)?.checkpoint?.cursor;
    const page = await connection.api.call(syncApi.pullChanges, {
      params: { storyId },
      query: { cursor },
    });
    const { reasons, purgedPaths } = await replica.updateStory(storyId, (story) =>
      applyPage(story, page, cursor),
    );
    reasons.forEach(rejections.emit);
    purgedMediaIds.emit(listPurgedMediaIds(page.changes));
    await files.deleteUnretainedFiles(purgedPaths);
    hasMore = page.hasMore;
  }
}
