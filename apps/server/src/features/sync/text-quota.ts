import {
  ENTITY_NAMES,
  getDescriptor,
  MAX_STORY_TEXT_BYTES,
  ROW_OVERHEAD_BYTES,
  type Mutation,
} from '@storytelling/domain';
import { defineStatement, type Connection } from '../../database';
import { toSnakeCase } from './entity-sql';
import type { StoryRows } from './story-rows';

// octet_length reads the header of a stored text only.
function getRowBytesSql(table: string, textFields: readonly string[] = []): string {
  const lengths = textFields.map((field) => `coalesce(octet_length(${toSnakeCase(field)}), 0)`);
  return `SELECT ${[ROW_OVERHEAD_BYTES, ...lengths].join(' + ')} AS bytes FROM ${table} WHERE story_id = $1`;
}

const rowSelects = [
  ...ENTITY_NAMES.map((entity) =>
    getRowBytesSql(toSnakeCase(entity), getDescriptor(entity).revisionFields),
  ),
  getRowBytesSql('revision', ['text']),
];
const measureStatement = defineStatement<{ bytes: number }>(
  `SELECT sum(bytes) AS bytes FROM (${rowSelects.join(' UNION ALL ')}) AS stored`,
);

/** An update keeps the text that it replaces as a revision, so it adds as much as a create. */
function estimateAddedBytes({ entity, fields }: Mutation): number {
  return (getDescriptor(entity).revisionFields ?? [])
    .map((field) => fields[field])
    .filter((text) => typeof text === 'string')
    .reduce((sum, text) => sum + Buffer.byteLength(text), ROW_OVERHEAD_BYTES);
}

/**
 * Holds a locked story to MAX_STORY_TEXT_BYTES, since devices and exports load it whole. The stored
 * estimate ignores purges, so a refusal is always based on a measurement.
 */
export function createTextQuota(
  transaction: Connection,
  rows: StoryRows,
  { storyId, textBytes }: { storyId: string; textBytes: number },
) {
  let usedBytes = textBytes;
  let isMeasured = false;
  return {
    getUsedBytes: () => usedBytes,
    /** Resolves to false if `mutation` does not fit. */
    async reserveBytes(mutation: Mutation): Promise<boolean> {
      const addedBytes = estimateAddedBytes(mutation);
      if (usedBytes + addedBytes > MAX_STORY_TEXT_BYTES && !isMeasured) {
        await rows.flushWrites();
        usedBytes = (await transaction.executeOne(measureStatement, [storyId])).bytes;
        isMeasured = true;
      }
      if (usedBytes + addedBytes > MAX_STORY_TEXT_BYTES) return false;
      usedBytes += addedBytes;
      return true;
    },
  };
}

export type TextQuota = ReturnType<typeof createTextQuota>;
