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
  const assignments = [
    'updatedAt',
    'fieldVersions',
    ...Object.keys(editableFields),
    ...(DERIVED_FIELDS[entity] ?? []),
  ]
    .map(toSnakeCase)
    .map((column) => `${column} = edited.${column}`);
  const keyCondition = `${table}.story_id = $1 AND ${table}.id = $2`;
  return {
    // LIMIT 1 keeps the plan one index lookup per id, whatever the statistics say of the story.
    select: defineStatement<StoredRow & { id: string }>(`
      SELECT requested_id AS id, stored.* FROM unnest($2::uuid[]) AS requested_id, LATERAL (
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
    update: defineStatement(`
      UPDATE ${table} SET ${assignments.join(', ')}
      FROM json_populate_record(NULL::${table}, $3) AS edited
      WHERE ${keyCondition}
    `),
    setDeletedAt: defineStatement(
      `UPDATE ${table} SET deleted_at = $3, deleted_with_id = NULL WHERE ${keyCondition}`,
    ),
    purge: defineStatement(`UPDATE ${table} SET is_purge_requested = true WHERE ${keyCondition}`),
  };
}

export const entityStatements = Object.fromEntries(
  ENTITY_NAMES.map((entity) => [entity, createStatements(entity)]),
) as Record<EntityName, ReturnType<typeof createStatements>>;
