import { ENTITY_NAMES, getDescriptor, type MutationInput } from '@storytelling/domain';
import type { EntityRow, RowMaps } from '../replica';

/** By the id of a deleted row: that row and those that the server deletes and restores with it. */
export type DeletionSnapshots = Map<string, EntityRow[]>;

export function createDeletionSnapshots(
  view: RowMaps,
  mutations: readonly MutationInput[],
): DeletionSnapshots {
  const snapshots: DeletionSnapshots = new Map();
  for (const { entity, entityId, operation } of mutations) {
    const row = operation === 'delete' && view[entity].get(entityId);
    if (!row) continue;
    const rows: EntityRow[] = [{ entity, id: entityId, row }];
    const place = view.place.get(String(row.placeId));
    if (place) rows.push({ entity: 'place', id: place.id, row: place });
    snapshots.set(entityId, rows);
  }
  if (snapshots.size === 0) return snapshots;

  for (const entity of ENTITY_NAMES) {
    for (const [field, { isParent }] of Object.entries(getDescriptor(entity).references ?? {})) {
      if (!isParent) continue;
      for (const row of view[entity].values()) {
        snapshots.get(String(row[field]))?.push({ entity, id: row.id, row });
      }
    }
  }
  return snapshots;
}
