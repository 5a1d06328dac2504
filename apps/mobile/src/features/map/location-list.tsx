import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card, spacing } from '../../ui';
import { List } from '../../ui/layout/list';
import { ItemRow } from './item-row';
import { LocationHeading } from './location-heading';
import type { MapItem, MapLocation } from './locations';

function renderEntry({ item: entry }: { item: MapLocation | MapItem }) {
  return 'items' in entry ? (
    <View style={styles.heading}>
      <LocationHeading place={entry.place} />
    </View>
  ) : (
    <Card isPadded={false}>
      <ItemRow item={entry} />
    </Card>
  );
}

/** Everything that the map shows, as headings and rows. */
export function LocationList({ locations }: { locations: readonly MapLocation[] }) {
  const entries = useMemo(
    () => locations.flatMap((location) => [location, ...location.items]),
    [locations],
  );
  return (
    <List
      data={entries}
      keyExtractor={(entry) => ('items' in entry ? entry.key : entry.row.id)}
      renderItem={renderEntry}
      estimatedItemSize={72}
      gap={spacing.sm}
    />
  );
}

const styles = StyleSheet.create({ heading: { paddingTop: spacing.md } });
