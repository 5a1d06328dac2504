import type { MapMouseEvent } from 'maplibre-gl';
import { useEffect, useEffectEvent, useState } from 'react';
import type { BrowserMap } from './browser-map';
import { BrowserMarker } from './browser-marker';
import { toLngLat, toPosition } from './geometry';
import type { MapViewProps } from './types';

/** The default is translucent white, which lacks contrast over labels and in the dark scheme. */
const ATTRIBUTION_CSS = `
  .maplibregl-map .maplibregl-ctrl-attrib { background: Canvas; border-bottom-right-radius: 8px; padding: 0 8px 0 12px }
  .maplibregl-map .maplibregl-ctrl-attrib * { color: CanvasText }
`;

/** Fills its parent. MapLibre loads when the first map mounts. */
export function MapView(props: MapViewProps) {
  const { mapStyle, camera, markers } = props;
  const [container, setContainer] = useState<HTMLElement | null>(null);
  const [browserMap, setBrowserMap] = useState<BrowserMap>();
  const getProps = useEffectEvent(() => props);

  useEffect(() => {
    if (!container) return;
    let isMounted = true;
    let removeMap: (() => void) | undefined;
    import('./browser-map')
      .then(({ createBrowserMap }) => {
        if (!isMounted) return;
        const created = createBrowserMap(container, getProps());
        const { map } = created;
        removeMap = () => map.remove();
        const reportViewport = () => getProps().onViewportChange(created.getViewport());
        map.on('load', () => getProps().onLoad());
        map.on('moveend', reportViewport);
        map.on('error', () => getProps().onStyleError());
        map.on('click', ({ lngLat, originalEvent }: MapMouseEvent) => {
          // A click on a marker bubbles to the map.
          if (originalEvent.target === map.getCanvas())
            getProps().onPress?.(toPosition(lngLat.toArray()));
        });
        reportViewport();
        setBrowserMap(created);
      })
      .catch(() => getProps().onUnavailable());
    return () => {
      isMounted = false;
      removeMap?.();
    };
  }, [container]);

  useEffect(() => {
    browserMap?.map.setStyle(mapStyle, { diff: false });
  }, [browserMap, mapStyle]);

  useEffect(() => {
    const center = toLngLat(camera.center);
    // Easing to a distant position would request every tile on the way.
    const isNearby = browserMap?.map.getBounds().contains(center);
    const duration = isNearby ? getProps().animationDurationMs : 0;
    browserMap?.map.easeTo({ center, zoom: camera.zoom, duration });
  }, [browserMap, camera]);

  return (
    <>
      <style>{ATTRIBUTION_CSS}</style>
      <div ref={setContainer} style={{ position: 'absolute', inset: 0 }} />
      {browserMap &&
        markers.map((marker) => (
          <BrowserMarker key={marker.id} browserMap={browserMap} marker={marker} />
        ))}
    </>
  );
}
