import type { Position } from '@storytelling/domain';
import type { ReactElement } from 'react';
import type { createBasemapStyle } from './basemap-style';

export interface MapCamera {
  center: Position;
  zoom: number;
}

export interface MapViewport extends MapCamera {
  bounds: [west: number, south: number, east: number, north: number];
}

export interface MapMarker {
  id: string;
  position: Position;
  /** The point of `content` that lies on `position`. */
  anchor: 'center' | 'bottom';
  /** The accessible name. */
  label: string;
  content: ReactElement;
  onPress?: () => void;
  /** Makes the marker draggable. */
  onDragEnd?: (position: Position) => void;
}

export interface MapViewProps {
  /** The accessible name. */
  label: string;
  /** A style or its URL. */
  mapStyle: ReturnType<typeof createBasemapStyle> | string;
  /** The map moves to `camera` whenever its identity changes. */
  camera: MapCamera;
  animationDurationMs: number;
  markers: readonly MapMarker[];
  /** `embedded` leaves the mouse wheel to the scrolling form around the map. */
  interaction: 'full' | 'embedded' | 'none';
  onPress?: (position: Position) => void;
  /** Called once the map has a size, and after each movement. */
  onViewportChange: (viewport: MapViewport) => void;
  /** Called once the first view is drawn with its labels. */
  onLoad: () => void;
  /** Called when `mapStyle` or one of its resources fails to load. */
  onStyleError: () => void;
  /** Called when the device cannot draw a map, as in a browser without WebGL. */
  onUnavailable: () => void;
}
