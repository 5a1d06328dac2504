import { createContext, use, useEffect, useRef, useState, type RefObject } from 'react';
import { View, type ViewProps } from 'react-native';

/** Scrolling, a resize and a layout change can each move a view, and no one event reports them all. */
const MEASURE_INTERVAL_MS = 250;

const ViewportContext = createContext<RefObject<View | null> | null>(null);

/** The parent of a scroll view. `useIsScrolledOut` measures against the nearest one. */
export function Viewport(viewProps: ViewProps) {
  const viewportRef = useRef<View>(null);
  return (
    <ViewportContext value={viewportRef}>
      <View ref={viewportRef} collapsable={false} {...viewProps} />
    </ViewportContext>
  );
}

/** While `isEnabled`, whether the center of `targetRef` is above or below its `Viewport`. */
export function useIsScrolledOut(targetRef: RefObject<View | null>, isEnabled: boolean): boolean {
  const viewportRef = use(ViewportContext);
  const [isScrolledOut, setIsScrolledOut] = useState(false);
  if (isScrolledOut && !isEnabled) setIsScrolledOut(false);
  useEffect(() => {
    if (!isEnabled) return;
    const measureTarget = () =>
      viewportRef?.current?.measureInWindow((_left, top, _width, height) =>
        targetRef.current?.measureInWindow((_targetLeft, targetTop, _targetWidth, targetHeight) => {
          const center = targetTop + targetHeight / 2;
          setIsScrolledOut(center < top || center > top + height);
        }),
      );
    const timer = setInterval(measureTarget, MEASURE_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [viewportRef, targetRef, isEnabled]);
  return isScrolledOut;
}
