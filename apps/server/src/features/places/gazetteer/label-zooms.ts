import { BASEMAP_TILE_SETS, projectPosition } from '@storytelling/domain';
import type { GazetteerEntry } from './dataset';

const CELLS_PER_TILE_EDGE = 5;
const FIRST_ZOOMS = { country: 0, region: 4, town: 3 };

/**
 * Returns the first zoom level of each label by entry id. At each level a grid cell shows only its
 * most important entry of each kind, and the last level shows all.
 */
export function assignLabelZooms(entries: readonly GazetteerEntry[]): Map<number, number> {
  const { maxZoom } = BASEMAP_TILE_SETS.labels;
  const labelZooms = new Map<number, number>();
  for (const [kind, firstZoom] of Object.entries(FIRST_ZOOMS)) {
    const occupiedCells = new Set<number>();
    const sortedEntries = entries
      .filter((entry) => entry.kind === kind)
      .sort((left, right) => right.importance - left.importance);
    for (const entry of sortedEntries) {
      const { x, y } = projectPosition(entry);
      let labelZoom: number = maxZoom;
      for (let zoom = maxZoom - 1; zoom >= firstZoom; zoom--) {
        const cellCount = CELLS_PER_TILE_EDGE * 2 ** zoom;
        const cellIndex = Math.floor(y * cellCount) * cellCount + Math.floor(x * cellCount);
        const cellKey = cellIndex * maxZoom + zoom;
        if (occupiedCells.has(cellKey)) break;
        occupiedCells.add(cellKey);
        labelZoom = zoom;
      }
      labelZooms.set(entry.id, labelZoom);
    }
  }
  return labelZooms;
}
