import {
  Camera,
  Map as NativeMap,
  Marker,
  ViewAnnotation,
  type CameraRef,
  type MapRef,
  type ViewState,
} from '@maplibre/maplibre-react-native';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { MAX_MAP_ZOOM, toLngLat, toPosition } from './geometry';
import type { MapCamera, MapMarker, MapViewProps } from './types';

function NativeMarker({ id, position, anchor, label, content, onPress, onDragEnd }: MapMarker) {
  const placement = { id, anchor, lngLat: toLngLat(position) };
  const view = (
    <View
      accessible
      collapsable={false}
      role={onPress ? 'button' : 'img'}
      aria-label={label}
      accessibilityActions={onPress && [{ name: 'activate' }]}
      onAccessibilityAction={onPress}
    >
      {content}
    </View>
  );
  return onDragEnd ? (
    <ViewAnnotation
      {...placement}
      draggable
      onDragEnd={({ nativeEvent }) => onDragEnd(toPosition(nativeEvent.lngLat))}
    >
      {view}
    </ViewAnnotation>
  ) : (
    <Marker
      {...placement}
      onPress={(event) => {
        event.stopPropagation();
        onPress?.();
      }}
    >
      {view}
    </Marker>
  );
}

function toCameraStop({ center, zoom }: MapCamera) {
  return { center: toLngLat(center), zoom };
}

/** Fills its parent. */
export function MapView(props: MapViewProps) {
  const { label, mapStyle, camera, markers, interaction, onPress, onStyleError } = props;
  const mapRef = useRef<MapRef>(null);
  const cameraRef = useRef<CameraRef>(null);
  const [initialCamera] = useState(camera);
  const [isLoaded, setIsLoaded] = useState(false);
  const isInteractive = interaction !== 'none';

  const moveCamera = useEffectEvent((target: MapCamera) =>
    cameraRef.current?.easeTo({ ...toCameraStop(target), duration: props.animationDurationMs }),
  );
  useEffect(() => {
    if (isLoaded && camera !== initialCamera) moveCamera(camera);
  }, [isLoaded, camera, initialCamera]);

  const reportViewport = ({ center, zoom, bounds }: ViewState) =>
    props.onViewportChange({ center: toPosition(center), zoom, bounds });

  return (
    <NativeMap
      ref={mapRef}
      aria-label={label}
      style={StyleSheet.absoluteFill}
      mapStyle={mapStyle}
      // A surface view ignores the rounded corners and the scrolling of its parent.
      androidView="texture"
      dragPan={isInteractive}
      touchZoom={isInteractive}
      doubleTapZoom={isInteractive}
      doubleTapHoldZoom={isInteractive}
      touchRotate={false}
      touchPitch={false}
      logo={false}
      attributionPosition={{ bottom: 8, left: 8 }}
      onPress={({ nativeEvent }) => onPress?.(toPosition(nativeEvent.lngLat))}
      onRegionDidChange={({ nativeEvent }) => reportViewport(nativeEvent)}
      onDidFinishLoadingStyle={() => {
        setIsLoaded(true);
        mapRef.current?.getViewState().then(reportViewport, onStyleError);
      }}
      onDidFinishLoadingMap={props.onLoad}
      onDidFailLoadingMap={onStyleError}
    >
      <Camera
        ref={cameraRef}
        initialViewState={toCameraStop(initialCamera)}
        maxZoom={MAX_MAP_ZOOM}
      />
      {markers.map((marker) => (
        <NativeMarker key={marker.id} {...marker} />
      ))}
    </NativeMap>
  );
}
