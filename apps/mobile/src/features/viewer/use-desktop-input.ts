import type { ViewerControls } from './viewer-controls';

export function useDesktopInput(_controls: ViewerControls): void {
  // A phone has no wheel and no arrow keys.
}
