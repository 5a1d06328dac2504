import { projectPosition, unprojectPosition, type Position } from '@storytelling/domain';
import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';
import { fitCamera, type MapCamera, type MapViewport } from '../../platform/map';
import { useIsStoryComplete, useUser } from '../../shell';
import { getPosition, TOWN_ZOOM } from '../places';
import type { MapLocation } from './locations';

/** The share of the map that the pins fill, which keeps them clear of the buttons. */
const FITTED_RATIO = 0.7;
/** The zoom buttons and half a pin. On a phone this is more than `FITTED_RATIO` leaves. */
const MIN_SIDE_INSET_PX = 88;
/** The card of a selected pin covers the map below this share of its height. */
const UNCOVERED_RATIO = 0.35;

/** Fits all pins at first, and again when the user adds or removes one, but not when a relative does. */
export function useStoryCamera(locations: readonly MapLocation[]) {
  const { id: userId } = useUser();
  const isComplete = useIsStoryComplete();
  const [size, setSize] = useState<{ width: number; height: number }>();
  const [camera, setCamera] = useState<MapCamera>();
  const [fittedKey, setFittedKey] = useState<string>();

  const ownLocationCount = locations.filter(({ place }) => place.authorId === userId).length;
  const fitKey = `${isComplete} ${ownLocationCount}`;
  if (size && fitKey !== fittedKey) {
    setFittedKey(fitKey);
    setCamera(
      fitCamera(
        locations.map(({ place }) => getPosition(place)),
        size,
        TOWN_ZOOM,
      ),
    );
  }

  return {
    camera,
    setCamera,
    onLayout: ({ nativeEvent: { layout } }: LayoutChangeEvent) => {
      if (layout.height > 0)
        setSize({
          width: Math.min(
            layout.width * FITTED_RATIO,
            Math.max(MIN_SIDE_INSET_PX, layout.width - 2 * MIN_SIDE_INSET_PX),
          ),
          height: layout.height * FITTED_RATIO,
        });
    },
    /** Pans the map if the card would cover `position`. */
    revealPosition: (position: Position, { center, zoom, bounds }: MapViewport) => {
      const { x, y: centerY } = projectPosition(center);
      const topY = projectPosition({ ...center, latitude: bounds[3] }).y;
      const overlap = projectPosition(position).y - (topY + 2 * (centerY - topY) * UNCOVERED_RATIO);
      if (overlap > 0) setCamera({ center: unprojectPosition({ x, y: centerY + overlap }), zoom });
    },
  };
}
