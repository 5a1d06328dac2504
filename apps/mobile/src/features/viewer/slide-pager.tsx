import { useEffect, type Ref } from 'react';
import type { LayoutRectangle } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSharedValue, withTiming } from 'react-native-reanimated';
import type { PanGestureEvent } from 'react-native-zoom-toolkit';
import type { Slide } from './slides';
import type { ZoomHandle } from './viewer-controls';
import { ZoomableSlide } from './zoomable-slide';

/** The fraction of the width that a drag must reach, with its momentum, to change the slide. */
const SWIPE_THRESHOLD = 0.2;
const MOMENTUM_DURATION_SEC = 0.15;

interface SlidePagerProps {
  slides: readonly Slide[];
  index: number;
  /** In window coordinates. */
  frame: LayoutRectangle;
  /** The text alternative of the slide at `index`. */
  label: string;
  onMove: (slideCount: number) => void;
  ref: Ref<ZoomHandle>;
}

/** Renders the slide at `index` and its neighbors. A drag past the image's edge pulls one in. */
export function SlidePager({ slides, index, frame, label, onMove, ref }: SlidePagerProps) {
  const { width } = frame;
  const position = useSharedValue(index);
  const dragDistance = useSharedValue(0);
  useEffect(() => position.set(withTiming(index)), [position, index]);

  const handleOverPanning = (distance: number) => {
    'worklet';
    dragDistance.set(distance);
    position.set(index - distance / width);
  };
  const handlePanEnd = ({ velocityX }: PanGestureEvent) => {
    const distance = dragDistance.get();
    dragDistance.set(0);
    const direction = -Math.sign(distance);
    const projectedDistance = -direction * (distance + velocityX * MOMENTUM_DURATION_SEC);
    if (projectedDistance > width * SWIPE_THRESHOLD && slides[index + direction]) onMove(direction);
    else position.set(withTiming(index));
  };

  const firstIndex = Math.max(0, index - 1);
  return (
    <GestureHandlerRootView>
      {slides.slice(firstIndex, index + 2).map(({ file }, offset) => {
        const isActive = firstIndex + offset === index;
        return (
          <ZoomableSlide
            key={file.id}
            ref={isActive ? ref : undefined}
            file={file}
            frame={frame}
            label={label}
            isActive={isActive}
            index={firstIndex + offset}
            position={position}
            onOverPanning={handleOverPanning}
            onPanEnd={handlePanEnd}
          />
        );
      })}
    </GestureHandlerRootView>
  );
}
