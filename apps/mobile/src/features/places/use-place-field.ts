import type { StoryView } from '@storytelling/client';
import type { Place, Position } from '@storytelling/domain';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import type { MapCamera } from '../../platform/map';
import { useStory } from '../../shell';
import { TOWN_ZOOM } from './map-frame';
import { getPosition, movePin, type PlaceInput } from './place-input';
import { useCurrentLocation } from './use-current-location';
import { useDescribePosition } from './use-place-search';

const WORLD_CAMERA: MapCamera = { center: { latitude: 30, longitude: -40 }, zoom: 0.5 };
const REGION_ZOOM = 5;

function selectNewestPlace({ tables }: StoryView): Place | undefined {
  let newest: Place | undefined;
  for (const place of tables.place.values())
    if (!newest || place.createdAt > newest.createdAt) newest = place;
  return newest;
}

/** Fills in the address, and a blank label, of a pin that was just dropped or moved. */
function useDerivedAddress(value: PlaceInput | null, onChange: (value: PlaceInput) => void) {
  const describePosition = useDescribePosition();
  const { lat, lng } = (value?.isAddressDerived && value.address === null && value) || {};
  const applyDescription = useEffectEvent(({ label, address }: PlaceInput) => {
    if (value && address !== null) onChange({ ...value, address, label: value.label || label });
  });
  useEffect(() => {
    if (lat === undefined || lng === undefined) return;
    let isCurrent = true;
    void describePosition(getPosition({ lat, lng })).then((description) => {
      if (isCurrent) applyDescription(description);
    });
    return () => {
      isCurrent = false;
    };
  }, [lat, lng, describePosition]);
}

export function usePlaceField(value: PlaceInput | null, onChange: (value: PlaceInput) => void) {
  const newestPlace = useStory(selectNewestPlace);
  const [camera, setCamera] = useState<MapCamera>(() => {
    if (value) return { center: getPosition(value), zoom: TOWN_ZOOM };
    return newestPlace ? { center: getPosition(newestPlace), zoom: REGION_ZOOM } : WORLD_CAMERA;
  });
  const centerRef = useRef(camera.center);
  useDerivedAddress(value, onChange);

  function showValue(nextValue: PlaceInput, zoom = TOWN_ZOOM) {
    centerRef.current = getPosition(nextValue);
    setCamera({ center: getPosition(nextValue), zoom });
    onChange(nextValue);
  }
  const dropPin = (position: Position) => onChange(movePin(value, position));

  return {
    camera,
    showValue,
    dropPin,
    dropPinAtCenter: () => dropPin(centerRef.current),
    trackCenter: ({ center }: MapCamera) => void (centerRef.current = center),
    location: useCurrentLocation((position) => showValue(movePin(value, position))),
  };
}
