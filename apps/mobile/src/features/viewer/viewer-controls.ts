export const ZOOM_STEP = 1.6;

export interface ZoomHandle {
  /** Multiplies the scale. `focalPoint`, in window coordinates, stays where it is. */
  zoomBy: (factor: number, focalPoint?: { x: number; y: number }) => void;
}

export interface ViewerControls extends ZoomHandle {
  moveBy: (slideCount: number) => void;
  close: () => void;
}
