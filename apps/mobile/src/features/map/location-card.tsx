import { useIsFocused } from 'expo-router';
import X from 'lucide-react-native/icons/x';
import { FlatList, StyleSheet, View } from 'react-native';
import { sharedMessages, useMessages } from '../../i18n';
import {
  Card,
  Dialog,
  FLOATING_BUTTON_CLEARANCE,
  FLOATING_SHADOW,
  IconButton,
  Row,
  spacing,
  useHasToast,
  useLiveRegion,
  useTheme,
} from '../../ui';
import { ItemRow } from './item-row';
import { LocationHeading } from './location-heading';
import type { MapItem, MapLocation } from './locations';

const getItemId = ({ row }: MapItem) => row.id;

/** The items of the selected pin, over the map, or in a sheet where the map has no room. */
export function LocationCard({
  location,
  onClose,
}: {
  location: MapLocation;
  onClose: () => void;
}) {
  const t = useMessages(sharedMessages);
  const { place, items } = location;
  const isFocused = useIsFocused();
  const hasToast = useHasToast();
  const liveRegionProps = useLiveRegion(place.label);
  const { isNarrow } = useTheme();
  if (isNarrow) {
    // A sheet would stay above the screen that a row opens.
    return (
      <Dialog isOpen={isFocused} title={place.label} isScrollable={false} onClose={onClose}>
        <FlatList
          data={items}
          keyExtractor={getItemId}
          contentContainerStyle={styles.sheetContent}
          renderItem={({ item }) => (
            <Card isPadded={false}>
              <ItemRow item={item} />
            </Card>
          )}
        />
      </Dialog>
    );
  }
  return (
    <View
      role="region"
      aria-label={place.label}
      style={[styles.overlay, hasToast && { bottom: spacing.sm }]}
    >
      <Card isPadded={false} style={styles.card}>
        <Row align="flex-start" style={styles.header}>
          <View style={styles.heading} {...liveRegionProps}>
            <LocationHeading place={place} />
          </View>
          <IconButton label={t('close')} icon={X} onPress={onClose} />
        </Row>
        <FlatList
          data={items}
          keyExtractor={getItemId}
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
  sheetContent: { gap: spacing.sm, padding: spacing.lg, paddingTop: spacing.xs },
  card: { flexShrink: 1, boxShadow: FLOATING_SHADOW },
  header: { paddingTop: spacing.xs, paddingRight: spacing.xs, paddingLeft: spacing.lg },
  heading: { flex: 1, paddingTop: spacing.sm },
});
