import type { Place } from '@storytelling/domain';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { useRef, useState } from 'react';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { sharedMessages, useMessages } from '../../i18n';
import { MapView, type MapCamera, type MapViewProps } from '../../platform/map';
import { useSyncStatus } from '../../shell';
import { Banner, Card, Column, IconButton, spacing, Text, useTheme } from '../../ui';
import { messages } from './messages';
import { useMapStyle } from './use-map-style';

/** Shows a town with its neighbors. */
export const TOWN_ZOOM = 9;
const ANIMATION_DURATION_MS = 300;

interface MapFrameProps
  extends
    Pick<MapViewProps, 'label' | 'camera' | 'markers' | 'interaction' | 'onPress'>,
    Partial<Pick<MapViewProps, 'onViewportChange' | 'onUnavailable'>> {
  /** The basemap names it in preference to the towns around it. */
  labeledPlace?: Place;
  /** Shown above the map once a part of it has failed to load offline. */
  offlineMessage?: string;
  style: StyleProp<ViewStyle>;
}

/** A map in the app's frame and colors, with zoom buttons unless it is still. */
export function MapFrame({
  camera,
  labeledPlace,
  offlineMessage,
  style,
  ...mapProps
}: MapFrameProps) {
  const t = useMessages(messages);
  const tShared = useMessages(sharedMessages);
  const { colors, isMotionReduced } = useTheme();
  const { mapStyle, onStyleError } = useMapStyle(labeledPlace);
  const [isUnavailable, setIsUnavailable] = useState(false);
  const [isLoading, setIsLoading] = useState(true);
  const { isOnline } = useSyncStatus();
  const [hasFailedOffline, setHasFailedOffline] = useState(false);
  // MapLibre does not request a failed tile again, so the map remounts after reconnecting.
  const [mountCount, setMountCount] = useState(0);
  if (hasFailedOffline && isOnline) {
    setHasFailedOffline(false);
    setMountCount(mountCount + 1);
  }
  const currentCameraRef = useRef(camera);
  // A zoom button's target applies until the parent passes another camera.
  const [zoomRequest, setZoomRequest] = useState<{ base: MapCamera; target: MapCamera }>();

  function changeZoom(delta: number) {
    const { center, zoom } = currentCameraRef.current;
    currentCameraRef.current = { center, zoom: zoom + delta };
    setZoomRequest({ base: camera, target: currentCameraRef.current });
  }

  if (isUnavailable) {
    return (
      <Card tone="neutral">
        <Text variant="caption" color="textMuted" align="center">
          {t('mapUnavailable')}
        </Text>
      </Card>
    );
  }
  return (
    <>
      {hasFailedOffline && offlineMessage && <Banner message={offlineMessage} />}
      <Card isPadded={false} style={style}>
        <MapView
          key={mountCount}
          {...mapProps}
          mapStyle={mapStyle}
          camera={zoomRequest?.base === camera ? zoomRequest.target : camera}
          animationDurationMs={isMotionReduced ? 0 : ANIMATION_DURATION_MS}
          onLoad={() => setIsLoading(false)}
          onStyleError={() => {
            setIsLoading(false);
            if (!isOnline) setHasFailedOffline(true);
            onStyleError();
          }}
          onViewportChange={(viewport) => {
            currentCameraRef.current = viewport;
            mapProps.onViewportChange?.(viewport);
          }}
          onUnavailable={() => {
            setIsUnavailable(true);
            mapProps.onUnavailable?.();
          }}
        />
        {isLoading && (
          <ActivityIndicator
            aria-label={tShared('loading')}
            size="large"
            color={colors.accent}
            style={styles.spinner}
          />
        )}
        {mapProps.interaction !== 'none' && (
          <Column gap="sm" style={styles.zoomButtons}>
            <IconButton
              label={t('zoomIn')}
              icon={Plus}
              variant="secondary"
              onPress={() => changeZoom(1)}
            />
            <IconButton
              label={t('zoomOut')}
              icon={Minus}
              variant="secondary"
              onPress={() => changeZoom(-1)}
            />
          </Column>
        )}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  spinner: { ...StyleSheet.absoluteFill, pointerEvents: 'none' },
  zoomButtons: { position: 'absolute', top: spacing.sm, right: spacing.sm },
});
