import { createId, type StoryView } from '@storytelling/client';
import { canEditItem, entities, getChangedFields, type MutationInput } from '@storytelling/domain';
import { getPlaceLabel, type PlaceInput } from './place-input';

function toFields(value: PlaceInput) {
  return { label: getPlaceLabel(value), address: value.address, lat: value.lat, lng: value.lng };
}

function countReferences({ tables }: StoryView, placeId: string): number {
  const items = [...tables.memory.values(), ...tables.event.values()];
  return items.filter((item) => item.placeId === placeId).length;
}

/**
 * Returns the item's new `placeId` and the mutations to commit before the item's own, or null if
 * `value` is invalid. A row is updated only if the user may edit it and no other item shares it.
 */
export function buildPlaceChange(
  view: StoryView,
  initialValue: PlaceInput | null,
  value: PlaceInput | null,
): { placeId: string | null; mutations: MutationInput[] } | null {
  if (!value) return { placeId: null, mutations: [] };
  const fields = entities.place.createSchema.safeParse(toFields(value)).data;
  if (!fields) return null;

  const savedPlace = initialValue?.placeId ? view.tables.place.get(initialValue.placeId) : null;
  if (initialValue && savedPlace) {
    const placeId = savedPlace.id;
    const changedFields = getChangedFields('place', toFields(initialValue), fields);
    if (Object.keys(changedFields).length === 0) return { placeId, mutations: [] };
    const isUpdatable =
      value.placeId === placeId &&
      canEditItem(view.actor, savedPlace) &&
      countReferences(view, placeId) <= 1;
    if (isUpdatable) {
      return {
        placeId,
        mutations: [
          { entity: 'place', entityId: placeId, operation: 'update', fields: changedFields },
        ],
      };
    }
  }

  const placeId = createId();
  return {
    placeId,
    mutations: [{ entity: 'place', entityId: placeId, operation: 'create', fields }],
  };
}
