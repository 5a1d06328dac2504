import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { ZOOM_STEP, type ViewerControls } from './viewer-controls';

const WHEEL_ZOOM_RATE = 0.002;
/** A trackpad pinch arrives as wheel events with `ctrlKey` and small deltas. */
const PINCH_ZOOM_RATE = 0.01;

function isInsideDialog({ target }: Event): boolean {
  return target instanceof Element && target.closest('[aria-modal]') !== null;
}

/** Binds the arrow keys, plus, minus, Escape and the wheel while the screen has the focus. */
export function useDesktopInput({ moveBy, zoomBy, close }: ViewerControls): void {
  const isFocused = useIsFocused();
  const handleKeyDown = useEffectEvent((event: KeyboardEvent) => {
    if (event.altKey || event.ctrlKey || event.metaKey || isInsideDialog(event)) return;
    if (event.key === 'ArrowLeft') moveBy(-1);
    if (event.key === 'ArrowRight') moveBy(1);
    if (event.key === '+' || event.key === '=') zoomBy(ZOOM_STEP);
    if (event.key === '-') zoomBy(1 / ZOOM_STEP);
    if (event.key === 'Escape' && !event.repeat) close();
  });
  const handleWheel = useEffectEvent((event: WheelEvent) => {
    if (isInsideDialog(event)) return;
    event.preventDefault();
    const rate = event.ctrlKey ? PINCH_ZOOM_RATE : WHEEL_ZOOM_RATE;
    zoomBy(Math.exp(-event.deltaY * rate), { x: event.clientX, y: event.clientY });
  });

  useEffect(() => {
    if (!isFocused) return;
    const controller = new AbortController();
    const { signal } = controller;
    window.addEventListener('keydown', (event) => handleKeyDown(event), { signal });
    window.addEventListener('wheel', (event) => handleWheel(event), { signal, passive: false });
    return () => controller.abort();
  }, [isFocused]);
}
