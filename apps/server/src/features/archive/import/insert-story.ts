import type { InsertObject } from 'kysely';
import pg from 'pg';
import type { Connection } from '../../../database';
import type { DB } from '../../../database/schema.generated';
import { MANIFEST_PATH, type Manifest } from '../manifest';
import { ArchiveError } from './archive-error';
import type { RowMapper } from './row-mapper';
import type { MediaFileRow } from './store-files';

const ROWS_PER_STATEMENT = 500;
/** Data exception and integrity constraint violation. */
const INVALID_DATA_SQLSTATE_PATTERN = /^2[23]/;

interface ImportedStory {
  ownerId: string;
  manifest: Manifest;
  rowMapper: RowMapper;
  fileRows: MediaFileRow[];
}

function throwInsertError(error: unknown): never {
  const isInvalid =
    error instanceof pg.DatabaseError && INVALID_DATA_SQLSTATE_PATTERN.test(error.code ?? '');
  throw isInvalid ? new ArchiveError('damaged', error.message, MANIFEST_PATH) : error;
}

/**
 * The content has a `creditName` and no `authorId`: the importer did not write it, so deleting
 * their account with its contributions leaves it.
 */
export async function insertStory(
  { db }: Connection,
  { ownerId, manifest, rowMapper, fileRows }: ImportedStory,
): Promise<void> {
  const { storyId, timestamp, getNewId, mapId, toRow } = rowMapper;

  async function insertRows<T extends keyof DB>(table: T, rows: InsertObject<DB, T>[]) {
    for (let index = 0; index < rows.length; index += ROWS_PER_STATEMENT) {
      const batch = rows.slice(index, index + ROWS_PER_STATEMENT);
      await db.insertInto(table).values(batch).execute().catch(throwInsertError);
    }
  }

  const { cover, ...story } = manifest.story;
  await insertRows('story', [
    {
      ...story,
      id: storyId,
      storyId,
      ownerId,
      authorId: ownerId,
      coverMediaId: cover?.content && getNewId(cover.id),
      createdAt: timestamp,
      updatedAt: timestamp,
    },
  ]);
  await insertRows('album', manifest.albums.map(toRow));
  await insertRows('place', manifest.places.map(toRow));
  await insertRows('promptAnswer', manifest.promptAnswers.map(toRow));
  await insertRows(
    'memory',
    manifest.memories.map(
      ({
        authorName,
        questionText: _questionText,
        files: _files,
        comments: _comments,
        ...memory
      }) => ({
        ...toRow(memory),
        photoMemoryId: null,
        albumId: mapId(memory.albumId),
        placeId: mapId(memory.placeId),
        creditName: authorName,
      }),
    ),
  );
  // The photo that an answer is about can be in a later batch.
  for (const { id, photoMemoryId } of manifest.memories) {
    if (photoMemoryId === null) continue;
    await db
      .updateTable('memory')
      .set({ photoMemoryId: getNewId(photoMemoryId) })
      .where((where) => where.and({ storyId, id: getNewId(id) }))
      .execute()
      .catch(throwInsertError);
  }
  await insertRows('mediaFile', fileRows);
  await insertRows(
    'event',
    manifest.events.map(({ authorName, memoryIds: _memoryIds, ...event }) => ({
      ...toRow(event),
      placeId: mapId(event.placeId),
      creditName: authorName,
    })),
  );
  await insertRows(
    'eventMemory',
    manifest.events.map(toRow).flatMap(({ id: eventId, memoryIds, createdAt, updatedAt }) =>
      [...new Set(memoryIds)].map((id) => ({
        storyId,
        eventId,
        memoryId: getNewId(id),
        createdAt,
        updatedAt,
      })),
    ),
  );
  await insertRows(
    'comment',
    manifest.memories.flatMap(({ id, comments }) =>
      comments.map(({ authorName, ...comment }) => ({
        ...toRow(comment),
        memoryId: getNewId(id),
        creditName: authorName,
      })),
    ),
  );
}
