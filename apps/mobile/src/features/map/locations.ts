import type { StoryView } from '@storytelling/client';
import {
  compareTimelineItems,
  type Memory,
  type Place,
  type StoryEvent,
} from '@storytelling/domain';

export type MapItem = { place: Place } & (
  { entity: 'memory'; row: Memory } | { entity: 'event'; row: StoryEvent }
);

/** The items that share a pin. */
export interface MapLocation {
  key: string;
  /** The place that names the pin: that of a Place memory, or else of the earliest item. */
  place: Place;
  items: [MapItem, ...MapItem[]];
}

/** Groups the memories and events that have a place by position, both in timeline order. */
export function groupByLocation(
  tables: Pick<StoryView['tables'], 'place' | 'memory' | 'event'>,
): MapLocation[] {
  const items: MapItem[] = [];
  const findPlace = ({ placeId }: Memory | StoryEvent) => placeId && tables.place.get(placeId);
  for (const row of tables.event.values()) {
    const place = findPlace(row);
    if (place) items.push({ entity: 'event', row, place });
  }
  for (const row of tables.memory.values()) {
    const place = findPlace(row);
    if (place) items.push({ entity: 'memory', row, place });
  }
  items.sort((left, right) => compareTimelineItems(left.row, right.row));

  const locations = new Map<string, MapLocation>();
  for (const item of items) {
    const { place } = item;
    // Four decimals are about 11 m. Closer pins would hide one another at every zoom.
    const key = `${place.lat.toFixed(4)},${place.lng.toFixed(4)}`;
    const location = locations.get(key);
    if (!location) {
      locations.set(key, { key, place, items: [item] });
    } else if (item.entity === 'memory' && item.row.type === 'place') {
      location.place = place;
      location.items.unshift(item);
    } else {
      location.items.push(item);
    }
  }
  return [...locations.values()];
}
