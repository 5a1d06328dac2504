import { randomUUID } from 'node:crypto';
import { toTimestamp } from '@storytelling/domain';
import { listFiles, MANIFEST_PATH, type Manifest } from '../manifest';
import { ArchiveError } from './archive-error';

/** Turns the manifest's records into rows of the new story `storyId`. */
export function createRowMapper(manifest: Manifest, storyId: string, nowMs: number) {
  const { events, memories, albums, places, promptAnswers } = manifest;
  const files = listFiles(manifest).map(({ file }) => file);
  const comments = memories.flatMap((memory) => memory.comments);
  const oldIds = [events, memories, albums, places, promptAnswers, files, comments]
    .flatMap((records) => records.map(({ id }) => id))
    .sort();
  // Rows that were created at the same instant are ordered by id, so the new ids keep that order.
  const newIds = oldIds.map(() => randomUUID()).sort();
  const newIdsByOldId = new Map(oldIds.map((oldId, index) => [oldId, newIds[index]]));

  function getNewId(oldId: string): string {
    const newId = newIdsByOldId.get(oldId);
    if (!newId) throw new ArchiveError('damaged', `No record has id ${oldId}`, MANIFEST_PATH);
    return newId;
  }

  // A version in the future would win against every later edit.
  const clampTimestamp = (timestamp: string) => toTimestamp(Math.min(Date.parse(timestamp), nowMs));

  return {
    storyId,
    timestamp: toTimestamp(nowMs),
    getNewId,
    mapId: (oldId: string | null) => oldId && getNewId(oldId),
    toRow: <T extends { id: string; createdAt: string; updatedAt: string }>(record: T) => ({
      ...record,
      id: getNewId(record.id),
      storyId,
      createdAt: clampTimestamp(record.createdAt),
      updatedAt: clampTimestamp(record.updatedAt),
    }),
  };
}

export type RowMapper = ReturnType<typeof createRowMapper>;
