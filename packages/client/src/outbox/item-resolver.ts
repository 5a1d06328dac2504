import { listReferences, type Mutation } from '@storytelling/domain';
import type { RowKey, RowMaps } from '../replica';

/**
 * Returns a function that names the item of each of `mutations`. A file, a place and a link are
 * parts of a memory, an event or the story. Every other row is an item itself.
 */
export function createItemResolver(storyId: string, view: RowMaps, mutations: readonly Mutation[]) {
  const mutatedIds = new Set(mutations.map(({ entityId }) => entityId));
  const placeReferrers = new Map<unknown, RowKey>();
  if (mutations.some(({ entity, operation }) => entity === 'place' && operation !== 'create')) {
    for (const entity of ['memory', 'event'] as const) {
      for (const { id, placeId } of view[entity].values()) {
        if (placeId) placeReferrers.set(placeId, { entity, id });
      }
    }
  }
  for (const { entity, entityId, fields } of mutations) {
    if (fields.placeId) placeReferrers.set(fields.placeId, { entity, id: entityId });
  }

  return ({ entity, entityId, fields }: Mutation): RowKey => {
    const key = { entity, id: entityId };
    if (entity === 'place') return placeReferrers.get(entityId) ?? key;
    if (entity !== 'mediaFile' && entity !== 'eventMemory') return key;
    const parents = listReferences(entity, view[entity].get(entityId) ?? fields);
    const parent = parents.find(({ id }) => mutatedIds.has(id)) ?? parents[0];
    return parent ? { entity: parent.entity, id: parent.id } : { entity: 'story', id: storyId };
  };
}
