import X from 'lucide-react-native/icons/x';
import { FlatList, StyleSheet, View } from 'react-native';
import { sharedMessages, useMessages } from '../../i18n';
import {
  Card,
  FLOATING_BUTTON_CLEARANCE,
  FLOATING_SHADOW,
  IconButton,
  Row,
  spacing,
  useLiveRegion,
} from '../../ui';
import { ItemRow } from './item-row';
import { LocationHeading } from './location-heading';
import type { MapLocation } from './locations';

/** The items of the selected pin, over the map. */
export function LocationCard({
  location,
  onClose,
}: {
  location: MapLocation;
  onClose: () => void;
}) {
  const t = useMessages(sharedMessages);
  const { place, items } = location;
  const liveRegionProps = useLiveRegion(place.label);
  return (
    <View role="region" aria-label={place.label} style={styles.overlay}>
      <Card isPadded={false} style={styles.card}>
        <Row align="flex-start" style={styles.header}>
          <View style={styles.heading} {...liveRegionProps}>
            <LocationHeading place={place} />
          </View>
          <IconButton label={t('close')} icon={X} onPress={onClose} />
        </Row>
        <FlatList
          data={items}
          keyExtractor={({ row }) => row.id}
          renderItem={({ item }) => <ItemRow item={item} />}
        />
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: {
    position: 'absolute',
    top: '37%',
    bottom: FLOATING_BUTTON_CLEARANCE - spacing.xxl,
    left: spacing.sm,
    right: spacing.sm,
    maxWidth: 420,
    justifyContent: 'flex-end',
    pointerEvents: 'box-none',
  },
  card: { flexShrink: 1, boxShadow: FLOATING_SHADOW },
  header: { paddingTop: spacing.xs, paddingRight: spacing.xs, paddingLeft: spacing.lg },
  heading: { flex: 1, paddingTop: spacing.sm },
});
