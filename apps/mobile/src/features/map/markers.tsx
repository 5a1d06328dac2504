import { memo } from 'react';
import { View } from 'react-native';
import { useLocale } from '../../i18n';
import { createStyles, Icon, MIN_TARGET_SIZE, radii, spacing, Text, TYPE_ICONS } from '../../ui';
import { Pin } from '../places';
import { getItemIcon } from './item-row';
import type { MapLocation } from './locations';

export const LocationPin = memo(function LocationPin(props: {
  location: MapLocation;
  isSelected: boolean;
}) {
  const icon = getItemIcon(props.location.items[0]);
  return (
    <Pin isSelected={props.isSelected}>
      {icon !== TYPE_ICONS.place && <Icon icon={icon} color="onAccent" size={20} />}
    </Pin>
  );
});

export const ClusterBubble = memo(function ClusterBubble({ count }: { count: number }) {
  const { formatNumber } = useLocale();
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.bubble}>
      <Text variant="label" color="accent" maxScale={1}>
        {formatNumber(count)}
      </Text>
    </View>
  );
});

const useStyles = createStyles(({ colors }) => ({
  bubble: {
    minWidth: MIN_TARGET_SIZE,
    height: MIN_TARGET_SIZE,
    paddingHorizontal: spacing.sm,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    borderWidth: 3,
    borderColor: colors.accent,
    backgroundColor: colors.accentSurface,
  },
}));
