import { ENTITY_NAMES, getDescriptor, type AnyRow, type EntityName } from '@storytelling/domain';
import { defineStatement } from '../../database';

// The SQL of every synced entity, generated from its descriptor. Identifiers come from the
// descriptors only, never from a request.

/** Server fields that an update derives, and that the application role may therefore write. */
const DERIVED_FIELDS: Partial<Record<EntityName, string[]>> = { memory: ['transcriptSource'] };

export function toSnakeCase(name: string): string {
  return name.replace(/[A-Z]/g, (letter) => `_${letter.toLowerCase()}`);
}

/** Returns an SQL expression for the row of `entity` as the API's JSON. */
export function getRowJsonSql(entity: EntityName): string {
  const columns = Object.keys(getDescriptor(entity).rowSchema.shape).map((field) => {
    const column = toSnakeCase(field);
    const value = field.endsWith('At')
      ? `to_char(${column}, 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`
      : column;
    return `${value} AS "${field}"`;
  });
  return `(SELECT row_to_json(fields) FROM (SELECT ${columns.join(', ')}) AS fields)`;
}

export type StoredRow =
  { state: 'live' | 'deleted'; row: AnyRow } | { state: 'purged' | 'absent'; row: null };

function createStatements(entity: EntityName) {
  const { rowSchema, editableFields } = getDescriptor(entity);
  const table = toSnakeCase(entity);
  const columns = Object.keys(rowSchema.shape).map(toSnakeCase).join(', ');
  // The lookup by ctid keeps the planner from joining the records with a scan of the story.
  const defineUpdate = (fields: string[]) =>
    defineStatement(`
      UPDATE ${table}
      SET ${fields.map((field) => `${toSnakeCase(field)} = edited.${toSnakeCase(field)}`).join(', ')}
      FROM json_populate_recordset(NULL::${table}, $1) AS edited, LATERAL (
        SELECT ctid FROM ${table} WHERE story_id = edited.story_id AND id = edited.id LIMIT 1
      ) AS stored
      WHERE ${table}.ctid = stored.ctid
    `);
  return {
    // LIMIT 1 keeps the plan one index lookup per id, whatever the statistics say of the story.
    // The subquery hides the array's length, for which every call would be planned anew.
    select: defineStatement<StoredRow & { id: string }>(`
      SELECT requested_id AS id, stored.* FROM unnest((SELECT $2::uuid[])) AS requested_id, LATERAL (
        SELECT CASE WHEN deleted_at IS NULL THEN 'live' ELSE 'deleted' END AS state, ${getRowJsonSql(entity)} AS row
        FROM ${table} WHERE story_id = $1 AND id = requested_id
        UNION ALL
        SELECT 'purged', NULL FROM tombstone WHERE story_id = $1 AND id = requested_id AND entity = '${entity}'
        LIMIT 1
      ) AS stored
    `),
    insert: defineStatement(`
      INSERT INTO ${table} (${columns})
      SELECT ${columns} FROM json_populate_recordset(NULL::${table}, $1)
    `),
    update: defineUpdate([
      'updatedAt',
      'fieldVersions',
      ...Object.keys(editableFields),
      ...(DERIVED_FIELDS[entity] ?? []),
    ]),
    setDeletedAt: defineUpdate(['deletedAt', 'deletedWithId']),
    purge: defineUpdate(['isPurgeRequested']),
  };
}

export const entityStatements = Object.fromEntries(
  ENTITY_NAMES.map((entity) => [entity, createStatements(entity)]),
) as Record<EntityName, ReturnType<typeof createStatements>>;
