import type { Position } from '@storytelling/domain';
import type { Database } from '../../database';
import { ENTRY_COLUMNS, type GazetteerEntry } from './gazetteer/dataset';

/** Lists the entries that the basemap labels at `zoom` between two corners, by importance. */
export async function listMapLabels(
  { pool }: Database,
  zoom: number,
  corners: readonly [Position, Position],
): Promise<GazetteerEntry[]> {
  // Not a prepared statement: which index is best depends on the zoom.
  const { rows } = await pool.query<GazetteerEntry>(
    `SELECT ${ENTRY_COLUMNS} FROM gazetteer.entry
     WHERE label_zoom <= $1 AND position <@ box(point($2, $3), point($4, $5))
     ORDER BY importance DESC`,
    [zoom, ...corners.flatMap(({ longitude, latitude }) => [longitude, latitude])],
  );
  return rows;
}
