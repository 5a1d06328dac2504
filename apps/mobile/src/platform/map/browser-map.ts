import { AttributionControl, getVersion, Map, Marker, setWorkerUrl } from 'maplibre-gl';
import 'maplibre-gl/dist/maplibre-gl.css';
import { MAX_MAP_ZOOM, toLngLat, toPosition } from './geometry';
import type { MapMarker, MapViewport, MapViewProps } from './types';

// create-metro-config.js copies the worker into the public directory.
setWorkerUrl(`/maplibre/worker-${getVersion()}.mjs`);

export type BrowserMap = ReturnType<typeof createBrowserMap>;

/** Creates a map without a style. Throws in a browser without WebGL. */
export function createBrowserMap(container: HTMLElement, props: MapViewProps) {
  const { label, camera, interaction } = props;
  const map = new Map({
    container,
    center: toLngLat(camera.center),
    zoom: camera.zoom,
    maxZoom: MAX_MAP_ZOOM,
    maxPitch: 0,
    // Labels appear in the frame that fires `load`.
    fadeDuration: 0,
    interactive: interaction !== 'none',
    scrollZoom: interaction === 'full',
    dragRotate: false,
    attributionControl: false,
    locale: { 'Map.Title': label },
  });
  map.touchZoomRotate.disableRotation();
  map.keyboard.disableRotation();
  // The Add button and a pin's card cover the bottom edge.
  map.addControl(new AttributionControl({ compact: false }), 'top-left');

  return {
    map,
    addMarker: (element: HTMLElement, { anchor, position, onDragEnd }: MapMarker) =>
      new Marker({ element, anchor, draggable: onDragEnd !== undefined })
        .setLngLat(toLngLat(position))
        .addTo(map),
    getViewport(): MapViewport {
      const [southWest, northEast] = map.getBounds().toArray();
      return {
        center: toPosition(map.getCenter().toArray()),
        zoom: map.getZoom(),
        bounds: [...southWest, ...northEast],
      };
    },
  };
}
