import {
  getMediaKind,
  type AnyRow,
  type EntityName,
  type Feedback,
  type MediaFile,
  type Mutation,
  type Role,
  type User,
} from '@storytelling/domain';
import { createRecordIndex, listDraftPaths, loadRecordTable, type Database } from '../storage';
import type { Draft, LocalFile, StorySummary, UnsavedItem } from '../types';

export const OUTBOX_FORMAT_VERSION = 1;

export interface RowKey {
  entity: EntityName;
  id: string;
}

export interface EntityRow extends RowKey {
  row: AnyRow;
}

export interface AccountRecord {
  user: User;
  /** Server time minus device time. */
  clockOffsetMs: number;
  lastServerTimeMs: number;
  isStoryListLoaded: boolean;
}

export interface StoryRecord {
  id: string;
  /** Applies until the user's membership row has arrived. */
  initialRole: Role;
  /** The position after the last pulled page. Null before the first. */
  checkpoint: { cursor: string; sequence: number; epoch: string; hasMore: boolean } | null;
  /** True once a pull has reached the head. */
  isComplete: boolean;
  /** True from an epoch change until a pull reaches the new head. */
  hasStaleRows: boolean;
  visitedAt: string | null;
  summary: StorySummary | null;
  /** The files of answers to the user's links that are still to be downloaded and retained. */
  uncopiedAnswerFiles?: MediaFile[];
  /** The latest `answeredAt` of an evicted copy. No answer up to that time is copied again. */
  lastEvictedAnswerAt?: string;
}

export interface OutboxEntry {
  formatVersion: number;
  /** Increases in commit order. */
  position: number;
  storyId: string;
  mutation: Mutation;
  /** What the user regards as changed: for a file or a place, its memory or event. */
  item: RowKey;
  /** The item before this edit, for "Not saved" in case its tombstone arrives first. */
  itemRow?: AnyRow;
  /** Rows that the server adds as a side effect: restored rows, or a new story's membership. */
  impliedRows?: readonly EntityRow[];
  /** Set by a 402. */
  isHeld?: boolean;
  acknowledgement?: { sequence: number; epoch: string };
}

/** The local content of a `mediaFile` row that this device created, or of an answer by link. */
export interface OwnFile {
  mediaId: string;
  storyId: string;
  item: RowKey;
  pageIndex: number;
  file: LocalFile;
  /** The server time at which the file was uploaded or its row deleted. Null while it is queued. */
  retainedSinceMs: number | null;
  /** `file` is the server's conversion. Its checksum is not the row's, so it cannot be uploaded. */
  isConverted?: boolean;
  /** The row's `createdAt`. Set only on the copy of an answer by link, which can be evicted. */
  answeredAt?: string;
}

export interface UnsavedRecord extends UnsavedItem {
  rowId: string;
}

export function listAffectedRows({ mutation, impliedRows = [] }: OutboxEntry): RowKey[] {
  return [{ entity: mutation.entity, id: mutation.entityId }, ...impliedRows];
}

export type AccountTables = Awaited<ReturnType<typeof loadAccountTables>>;

export async function loadAccountTables(database: Database) {
  const outbox = await loadRecordTable<OutboxEntry>(database, 'outbox');
  const uploads = await loadRecordTable<OwnFile>(database, 'upload');
  let lastPosition = 0;
  for (const { formatVersion, position } of outbox.records.values()) {
    lastPosition = Math.max(lastPosition, position);
    if (formatVersion !== OUTBOX_FORMAT_VERSION) {
      throw new RangeError(`Outbox formatVersion ${formatVersion} is not supported`);
    }
  }
  return {
    outbox,
    accounts: await loadRecordTable<AccountRecord>(database, 'account'),
    stories: await loadRecordTable<StoryRecord>(database, 'story'),
    /** Files that the server does not have. */
    uploads,
    uploadedFiles: await loadRecordTable<OwnFile>(database, 'uploaded_file'),
    unsavedItems: await loadRecordTable<UnsavedRecord>(database, 'unsaved_item'),
    feedback: await loadRecordTable<Feedback>(database, 'feedback'),
    drafts: await loadRecordTable<Draft>(database, 'draft'),
    takeOutboxPosition: () => (lastPosition += 1),
    findStoryEntries: createRecordIndex(outbox, ({ storyId }) => [storyId]),
    findHeldEntries: createRecordIndex(outbox, ({ storyId, isHeld }) => (isHeld ? [storyId] : [])),
    findItemEntries: createRecordIndex(outbox, ({ item }) => [item.id]),
    findRowEntries: createRecordIndex(outbox, (entry) =>
      listAffectedRows(entry).map(({ id }) => id),
    ),
    /** By the id of the file or of its item. */
    findRowUploads: createRecordIndex(uploads, ({ mediaId, item }) => [mediaId, item.id]),
    /** By media kind. */
    findQueuedUploads: createRecordIndex(uploads, ({ file, retainedSinceMs }) =>
      retainedSinceMs === null ? [getMediaKind(file.mime)] : [],
    ),
  };
}

export function sortEntries(entries: Iterable<OutboxEntry>): OutboxEntry[] {
  return [...entries].sort((left, right) => left.position - right.position);
}

/** Lists the outbox entries of `storyId` in commit order. */
export function listEntries(tables: AccountTables, storyId: string): OutboxEntry[] {
  return sortEntries(tables.findStoryEntries(storyId));
}

export function listUnacknowledgedEntries(tables: AccountTables, storyId: string): OutboxEntry[] {
  return listEntries(tables, storyId).filter((entry) => !entry.acknowledgement);
}

export function findOwnFile(tables: AccountTables, mediaId: string): OwnFile | undefined {
  return tables.uploads.records.get(mediaId) ?? tables.uploadedFiles.records.get(mediaId);
}

export function listOwnFiles({ uploads, uploadedFiles }: AccountTables): OwnFile[] {
  return [...uploads.records.values(), ...uploadedFiles.records.values()];
}

export function listUnsavedPaths({ unsavedItems }: AccountTables): string[] {
  return [...unsavedItems.records.values()].flatMap(({ files }) => files.map(({ path }) => path));
}

export function listRetainedPaths(tables: AccountTables): string[] {
  const ownPaths = listOwnFiles(tables).map(({ file }) => file.path);
  return [...ownPaths, ...listUnsavedPaths(tables), ...listDraftPaths(tables.drafts)];
}
