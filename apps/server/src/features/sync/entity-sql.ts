import {
  ENTITY_NAMES,
  getDescriptor,
  idSchema,
  timestampSchema,
  type AnyRow,
  type EntityName,
} from '@storytelling/domain';
import { z } from 'zod';
import { defineStatement } from '../../database';

// The SQL of every synced entity, generated from its descriptor. Identifiers come from the
// descriptors only, never from a request.

/** Server fields that an update derives, and that the application role may therefore write. */
const DERIVED_FIELDS: Partial<Record<EntityName, string[]>> = { memory: ['transcriptSource'] };

export function toSnakeCase(name: string): string {
  return name.replace(/[A-Z]/g, (letter) => `_${letter.toLowerCase()}`);
}

/** Returns an SQL expression for the JSON text of `field`, which is NULL where the column is. */
function getFieldJsonSql(field: string, fieldSchema: unknown): string {
  const column = toSnakeCase(field);
  const schema = fieldSchema instanceof z.ZodNullable ? fieldSchema.unwrap() : fieldSchema;
  if (schema === timestampSchema)
    return `to_char(${column}, E'\\\\"YYYY-MM-DD"T"HH24:MI:SS.MS"Z"\\\\"')`;
  if (schema === idSchema) return `'"' || ${column}::text || '"'`;
  const isJsonLiteral =
    schema instanceof z.ZodBoolean ||
    schema instanceof z.ZodRecord ||
    (schema instanceof z.ZodNumber && schema.format === 'safeint');
  return isJsonLiteral ? `${column}::text` : `to_json(${column})`;
}

/**
 * Returns an SQL expression for the row of `entity` as the API's JSON text. `row_to_json` takes half
 * as long again, since it escapes every key and looks up every type for each row.
 */
export function getRowJsonSql(entity: EntityName): string {
  const members = Object.entries(getDescriptor(entity).rowSchema.shape).map(
    ([field, schema], index) =>
      `'${index === 0 ? '{' : ','}"${field}":', coalesce(${getFieldJsonSql(field, schema)}, 'null')`,
  );
  return `concat(${members.join(', ')}, '}')`;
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
        SELECT CASE WHEN deleted_at IS NULL THEN 'live' ELSE 'deleted' END AS state, ${getRowJsonSql(entity)}::json AS row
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
