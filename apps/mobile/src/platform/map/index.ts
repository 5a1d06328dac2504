export { createBasemapStyle } from './basemap-style';
export { fitCamera, MAX_MAP_ZOOM, toPosition } from './geometry';
export { MapView } from './map-view';
export type { MapCamera, MapMarker, MapViewport, MapViewProps } from './types';
