import type { Position } from '@storytelling/domain';
import Supercluster from 'supercluster';
import { MAX_MAP_ZOOM, toPosition, type MapViewport } from '../../platform/map';
import type { MapLocation } from './locations';

/** In pixels. It keeps touch targets apart, and so bounds the number of markers on screen. */
const CLUSTER_RADIUS = 60;
/** The share of the viewport added on each side, so that a short pan finds its pins in place. */
const OVERSCAN_RATIO = 0.3;

export type PinGroup =
  | { type: 'location'; location: MapLocation }
  | {
      type: 'cluster';
      id: number;
      position: Position;
      /** The location with the most items. */
      mainLocation: MapLocation;
      locationCount: number;
      expansionZoom: number;
    };

interface Properties {
  locationIndex: number;
  itemCount: number;
}

/** Indexes `locations`, and returns a function that lists the pins and clusters of a viewport. */
export function createClusterIndex(
  locations: readonly MapLocation[],
): (viewport: MapViewport) => PinGroup[] {
  const index = new Supercluster<Properties, Properties>({
    radius: CLUSTER_RADIUS,
    maxZoom: MAX_MAP_ZOOM - 1,
    reduce(cluster, point) {
      if (point.itemCount > cluster.itemCount) Object.assign(cluster, point);
    },
  }).load(
    locations.map(({ place, items }, locationIndex) => ({
      type: 'Feature',
      geometry: { type: 'Point', coordinates: [place.lng, place.lat] },
      properties: { locationIndex, itemCount: items.length },
    })),
  );

  return ({ bounds: [west, south, east, north], zoom }) => {
    const marginX = (east < west ? east - west + 360 : east - west) * OVERSCAN_RATIO;
    const marginY = (north - south) * OVERSCAN_RATIO;
    return index
      .getClusters([west - marginX, south - marginY, east + marginX, north + marginY], zoom)
      .flatMap(({ geometry, properties }): PinGroup[] => {
        const location = locations[properties.locationIndex];
        if (!location) return [];
        if (!('cluster' in properties)) return [{ type: 'location', location }];
        return [
          {
            type: 'cluster',
            id: properties.cluster_id,
            position: toPosition(geometry.coordinates),
            mainLocation: location,
            locationCount: properties.point_count,
            expansionZoom: index.getClusterExpansionZoom(properties.cluster_id),
          },
        ];
      });
  };
}
