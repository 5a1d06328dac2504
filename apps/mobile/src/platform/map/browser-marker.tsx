import type { Marker } from 'maplibre-gl';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { createPortal } from 'react-dom';
import type { BrowserMap } from './browser-map';
import { toPosition } from './geometry';
import type { MapMarker } from './types';

const CONTENT_STYLE = {
  display: 'flex',
  padding: 0,
  border: 0,
  borderRadius: 24,
  background: 'none',
};

export function BrowserMarker({
  browserMap,
  marker,
}: {
  browserMap: BrowserMap;
  marker: MapMarker;
}) {
  const { label, content, onPress, onDragEnd } = marker;
  const { latitude, longitude } = marker.position;
  const [element] = useState(() => document.createElement('div'));
  const instanceRef = useRef<Marker>(null);

  const addMarker = useEffectEvent(() => browserMap.addMarker(element, marker));
  const reportDragEnd = useEffectEvent((instance: Marker) =>
    onDragEnd?.(toPosition(instance.getLngLat().toArray())),
  );
  useEffect(() => {
    const instance = addMarker();
    instance.on('dragend', () => reportDragEnd(instance));
    instanceRef.current = instance;
    // The portal's content has the role and the name. MapLibre's defaults would nest two controls.
    for (const name of ['role', 'aria-label', 'tabindex']) element.removeAttribute(name);
    return () => void instance.remove();
  }, [browserMap, element]);

  useEffect(() => {
    instanceRef.current?.setLngLat([longitude, latitude]);
  }, [latitude, longitude]);

  return createPortal(
    onPress ? (
      <button
        type="button"
        aria-label={label}
        title={label}
        onClick={onPress}
        style={{ ...CONTENT_STYLE, cursor: 'pointer' }}
      >
        {content}
      </button>
    ) : (
      <div role="img" aria-label={label} style={{ ...CONTENT_STYLE, cursor: onDragEnd && 'move' }}>
        {content}
      </div>
    ),
    element,
  );
}
