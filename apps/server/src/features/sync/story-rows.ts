import { ENTITY_NAMES, type AnyRow, type EntityName, type Fields } from '@storytelling/domain';
import { defineStatement, type Connection } from '../../database';
import { entityStatements, toSnakeCase, type StoredRow } from './entity-sql';

interface RowKey {
  entity: EntityName;
  id: string;
}

/** In the order of their statements. */
const WRITE_KINDS = ['insert', 'update', 'setDeletedAt', 'purge'] as const;

interface BufferedWrite extends RowKey {
  kind: (typeof WRITE_KINDS)[number];
  fields: Fields;
}

const ABSENT_ROW: StoredRow = { state: 'absent', row: null };

const countFilesStatement = defineStatement<{ count: number }>(
  'SELECT count(*) FROM media_file WHERE story_id = $1 AND memory_id = $2 AND deleted_at IS NULL',
);

const toCacheKey = ({ entity, id }: RowKey) => `${entity}:${id}`;

function toColumns(fields: Fields) {
  return Object.fromEntries(
    Object.entries(fields).map(([field, value]) => [toSnakeCase(field), value]),
  );
}

/**
 * Reads and writes the rows of one locked story. Reads are cached and writes are buffered, so a
 * batch costs one statement per entity and kind of write, and statements share their round trips.
 */
export function createStoryRows({ execute, executeOne }: Connection, storyId: string) {
  const cache = new Map<string, StoredRow>();
  const buffer = new Map<string, BufferedWrite>();
  /** Null while `buffer` holds inserts and updates. Writes that cascade share it with their like only. */
  let bufferedCascade: string | null = null;

  async function flushWrites(): Promise<void> {
    const writes = [...buffer.values()];
    buffer.clear();
    bufferedCascade = null;
    const executions = [];
    for (const kind of WRITE_KINDS) {
      for (const entity of ENTITY_NAMES) {
        const records = writes
          .filter((write) => write.kind === kind && write.entity === entity)
          .map(({ id, fields }) => toColumns({ ...fields, storyId, id }));
        if (records.length > 0)
          executions.push(execute(entityStatements[entity][kind], [JSON.stringify(records)]));
      }
    }
    await Promise.all(executions);
  }

  async function bufferWrite(write: BufferedWrite, result: StoredRow): Promise<void> {
    const { kind, entity } = write;
    const cascade = kind === 'insert' || kind === 'update' ? null : `${entity}:${result.state}`;
    if (cascade !== bufferedCascade || buffer.has(toCacheKey(write))) await flushWrites();
    bufferedCascade = cascade;
    buffer.set(toCacheKey(write), write);
    cache.set(toCacheKey(write), result);
    if (cascade === null) return;
    // A cascade changes rows of other entities only.
    for (const cacheKey of cache.keys()) {
      if (!cacheKey.startsWith(`${entity}:`)) cache.delete(cacheKey);
    }
  }

  async function selectRows(entity: EntityName, keys: RowKey[]): Promise<void> {
    const ids = new Set(keys.filter((key) => key.entity === entity).map(({ id }) => id));
    for (const id of ids) cache.set(toCacheKey({ entity, id }), ABSENT_ROW);
    for (const stored of await execute(entityStatements[entity].select, [storyId, [...ids]]))
      cache.set(toCacheKey({ entity, id: stored.id }), stored);
  }

  return {
    flushWrites,

    async loadRows(keys: RowKey[]): Promise<void> {
      const missingKeys = keys.filter((key) => !cache.has(toCacheKey(key)));
      if (missingKeys.length === 0) return;
      if (bufferedCascade !== null) await flushWrites();
      const entities = new Set(missingKeys.map(({ entity }) => entity));
      await Promise.all([...entities].map((entity) => selectRows(entity, missingKeys)));
    },

    /** Makes the next `loadRows` read the row as the writes so far have left it. */
    async evictRow(key: RowKey): Promise<void> {
      await flushWrites();
      cache.delete(toCacheKey(key));
    },

    /** Returns a row that `loadRows` has loaded. */
    getRow(key: RowKey): StoredRow {
      const stored = cache.get(toCacheKey(key));
      if (!stored) throw new Error(`Row ${toCacheKey(key)} was not loaded`);
      return stored;
    },

    async countMediaFiles(memoryId: string): Promise<number> {
      if (bufferedCascade !== null) await flushWrites();
      const bufferedCount = [...buffer.values()].filter(
        ({ kind, entity, fields }) =>
          kind === 'insert' && entity === 'mediaFile' && fields.memoryId === memoryId,
      ).length;
      if (buffer.get(toCacheKey({ entity: 'memory', id: memoryId }))?.kind === 'insert')
        return bufferedCount;
      return bufferedCount + (await executeOne(countFilesStatement, [storyId, memoryId])).count;
    },

    writeRow: (kind: 'insert' | 'update', entity: EntityName, row: AnyRow) =>
      bufferWrite({ kind, entity, id: row.id, fields: row }, { state: 'live', row }),

    setDeletedAt: (entity: EntityName, row: AnyRow, deletedAt: string | null) =>
      bufferWrite(
        { kind: 'setDeletedAt', entity, id: row.id, fields: { deletedAt, deletedWithId: null } },
        { state: deletedAt === null ? 'live' : 'deleted', row },
      ),

    purgeRow: (key: RowKey) =>
      bufferWrite(
        { kind: 'purge', ...key, fields: { isPurgeRequested: true } },
        { state: 'purged', row: null },
      ),
  };
}

export type StoryRows = ReturnType<typeof createStoryRows>;
