import { useEffect, useImperativeHandle, useRef, type Ref } from 'react';
import { StyleSheet, View, type LayoutRectangle } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import {
  fitContainer,
  ResumableZoom,
  type ResumableZoomProps,
  type ResumableZoomRefType,
} from 'react-native-zoom-toolkit';
import { getAspectRatio, MediaImage, useMediaUri } from '../../shell';
import { Picture } from '../../ui';
import type { Slide } from './slides';
import type { ZoomHandle } from './viewer-controls';

const MAX_SCALE = 8;

/** Covers the preview once the `full` variant has arrived, so that zooming stays sharp. */
function FullImage({ file }: Pick<Slide, 'file'>) {
  const { uri } = useMediaUri(file, 'full');
  if (uri === null) return null;
  return (
    <Picture
      uri={uri}
      label={null}
      recyclingKey={file.id}
      rotationDegrees={file.rotationDegrees}
      fit="contain"
      style={StyleSheet.absoluteFill}
    />
  );
}

interface ZoomableSlideProps
  extends Pick<Slide, 'file'>, Pick<ResumableZoomProps, 'onOverPanning' | 'onPanEnd'> {
  frame: LayoutRectangle;
  label: string;
  isActive: boolean;
  index: number;
  /** The fractional index that is in view. */
  position: SharedValue<number>;
  ref?: Ref<ZoomHandle>;
}

export function ZoomableSlide({
  file,
  frame,
  label,
  isActive,
  index,
  position,
  ref,
  ...panProps
}: ZoomableSlideProps) {
  const zoomRef = useRef<ResumableZoomRefType>(null);
  const { width } = frame;
  const offsetStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: (index - position.get()) * width }],
  }));
  useEffect(() => zoomRef.current?.reset(), [isActive, file.rotationDegrees]);
  useImperativeHandle(ref, () => ({
    zoomBy(factor, focalPoint) {
      if (!zoomRef.current) return;
      const state = zoomRef.current.getState();
      const scale = Math.min(MAX_SCALE, Math.max(1, state.scale * factor));
      const x = focalPoint ? focalPoint.x - frame.x - frame.width / 2 : 0;
      const y = focalPoint ? focalPoint.y - frame.y - frame.height / 2 : 0;
      const translateX = x + ((state.translateX - x) * scale) / state.scale;
      const translateY = y + ((state.translateY - y) * scale) / state.scale;
      zoomRef.current.setTransformState({ scale, translateX, translateY }, !focalPoint);
    },
  }));
  return (
    <Animated.View
      aria-hidden={!isActive}
      style={[StyleSheet.absoluteFill, styles.slide, offsetStyle]}
    >
      <ResumableZoom ref={zoomRef} extendGestures maxScale={MAX_SCALE} {...panProps}>
        {/* Without pointer events, a browser does not start dragging the image element. */}
        <View style={[fitContainer(getAspectRatio(file), frame), styles.image]}>
          <MediaImage
            file={file}
            variant="preview"
            label={label}
            fit="contain"
            style={StyleSheet.absoluteFill}
          />
          {isActive && <FullImage file={file} />}
        </View>
      </ResumableZoom>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  slide: { overflow: 'hidden' },
  image: { pointerEvents: 'none' },
});
