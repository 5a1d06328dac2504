import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useMessages } from '../../i18n';
import type { MapMarker, MapViewport } from '../../platform/map';
import { spacing } from '../../ui';
import { getPosition, MapFrame } from '../places';
import { createClusterIndex, type PinGroup } from './clusters';
import { LocationCard } from './location-card';
import type { MapLocation } from './locations';
import { ClusterBubble, LocationPin } from './markers';
import { messages } from './messages';
import { useStoryCamera } from './use-story-camera';

interface StoryMapProps {
  /** At least one. */
  locations: readonly MapLocation[];
  onUnavailable: () => void;
}

export function StoryMap({ locations, onUnavailable }: StoryMapProps) {
  const t = useMessages(messages);
  const { camera, setCamera, revealPosition, onLayout } = useStoryCamera(locations);
  const [viewport, setViewport] = useState<MapViewport>();
  const [selectedKey, setSelectedKey] = useState<string>();
  const listPinGroups = useMemo(() => createClusterIndex(locations), [locations]);
  const selectedLocation = locations.find(({ key }) => key === selectedKey);

  function createMarker(group: PinGroup): MapMarker {
    if (group.type === 'cluster') {
      const { id, position, mainLocation, locationCount, expansionZoom } = group;
      return {
        id: `cluster:${id}`,
        position,
        anchor: 'center',
        label: t('cluster', { label: mainLocation.place.label, count: locationCount - 1 }),
        content: <ClusterBubble count={locationCount} />,
        onPress: () => setCamera({ center: position, zoom: expansionZoom + 0.5 }),
      };
    }
    const { key, place, items } = group.location;
    return {
      id: key,
      position: getPosition(place),
      anchor: 'bottom',
      label:
        items.length > 1
          ? `${place.label}, ${t('itemCount', { count: items.length })}`
          : place.label,
      content: <LocationPin location={group.location} isSelected={key === selectedKey} />,
      onPress: () => {
        setSelectedKey(key);
        if (viewport) revealPosition(getPosition(place), viewport);
      },
    };
  }

  return (
    <View style={styles.container} onLayout={onLayout}>
      {camera && (
        <MapFrame
          label={t('mapLabel')}
          camera={camera}
          interaction="full"
          markers={viewport ? listPinGroups(viewport).map(createMarker) : []}
          onPress={() => setSelectedKey(undefined)}
          onViewportChange={setViewport}
          onUnavailable={onUnavailable}
          style={styles.map}
        />
      )}
      {selectedLocation && (
        <LocationCard
          key={selectedKey}
          location={selectedLocation}
          onClose={() => setSelectedKey(undefined)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, marginHorizontal: spacing.sm, marginBottom: spacing.sm },
  map: { flex: 1 },
});
