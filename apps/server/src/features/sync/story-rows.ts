import { ENTITY_NAMES, type AnyRow, type EntityName } from '@storytelling/domain';
import { defineStatement, type Connection } from '../../database';
import { entityStatements, toSnakeCase, type StoredRow } from './entity-sql';

interface RowKey {
  entity: EntityName;
  id: string;
}

const ABSENT_ROW: StoredRow = { state: 'absent', row: null };

const countFilesStatement = defineStatement<{ count: number }>(
  'SELECT count(*) FROM media_file WHERE story_id = $1 AND memory_id = $2 AND deleted_at IS NULL',
);

function toColumns(row: AnyRow) {
  return Object.fromEntries(
    Object.entries(row).map(([field, value]) => [toSnakeCase(field), value]),
  );
}

/**
 * Reads and writes the rows of one locked story. Reads are cached and inserts are buffered, so a
 * batch of creates costs one statement per entity instead of several per mutation.
 */
export function createStoryRows({ execute, executeOne }: Connection, storyId: string) {
  const cache = new Map<string, StoredRow>();
  const toCacheKey = ({ entity, id }: RowKey) => `${entity}:${id}`;
  let bufferedInserts: { entity: EntityName; row: AnyRow }[] = [];

  async function flushInserts(): Promise<void> {
    for (const entity of ENTITY_NAMES) {
      const rows = bufferedInserts
        .filter((insert) => insert.entity === entity)
        .map(({ row }) => toColumns(row));
      if (rows.length > 0) await execute(entityStatements[entity].insert, [JSON.stringify(rows)]);
    }
    bufferedInserts = [];
  }

  async function executeCascadingWrite(
    ...[statement, values]: Parameters<typeof execute>
  ): Promise<void> {
    await flushInserts();
    await execute(statement, values);
    cache.clear();
  }

  return {
    flushInserts,

    async loadRows(keys: RowKey[]): Promise<void> {
      const missingKeys = keys.filter((key) => !cache.has(toCacheKey(key)));
      for (const key of missingKeys) cache.set(toCacheKey(key), ABSENT_ROW);
      for (const entity of new Set(missingKeys.map((key) => key.entity))) {
        const ids = missingKeys.filter((key) => key.entity === entity).map(({ id }) => id);
        for (const stored of await execute(entityStatements[entity].select, [
          storyId,
          [...new Set(ids)],
        ])) {
          cache.set(toCacheKey({ entity, id: stored.id }), stored);
        }
      }
    },

    /** Returns a row that `loadRows` has loaded. */
    getRow(key: RowKey): StoredRow {
      const stored = cache.get(toCacheKey(key));
      if (!stored) throw new Error(`Row ${toCacheKey(key)} was not loaded`);
      return stored;
    },

    async countMediaFiles(memoryId: string): Promise<number> {
      const bufferedCount = bufferedInserts.filter(
        ({ entity, row }) => entity === 'mediaFile' && row.memoryId === memoryId,
      ).length;
      if (bufferedInserts.some(({ entity, row }) => entity === 'memory' && row.id === memoryId))
        return bufferedCount;
      return bufferedCount + (await executeOne(countFilesStatement, [storyId, memoryId])).count;
    },

    insertRow(entity: EntityName, row: AnyRow): void {
      bufferedInserts.push({ entity, row });
      cache.set(toCacheKey({ entity, id: row.id }), { state: 'live', row });
    },

    async updateRow(entity: EntityName, row: AnyRow): Promise<void> {
      await flushInserts();
      await execute(entityStatements[entity].update, [
        storyId,
        row.id,
        JSON.stringify(toColumns(row)),
      ]);
      cache.set(toCacheKey({ entity, id: row.id }), { state: 'live', row });
    },

    setDeletedAt: ({ entity, id }: RowKey, deletedAt: string | null) =>
      executeCascadingWrite(entityStatements[entity].setDeletedAt, [storyId, id, deletedAt]),

    purgeRow: ({ entity, id }: RowKey) =>
      executeCascadingWrite(entityStatements[entity].purge, [storyId, id]),
  };
}

export type StoryRows = ReturnType<typeof createStoryRows>;
