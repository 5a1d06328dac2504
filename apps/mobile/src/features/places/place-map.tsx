import type { Place } from '@storytelling/domain';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useMemo } from 'react';
import { StyleSheet } from 'react-native';
import { useMessages } from '../../i18n';
import { useSyncStatus } from '../../shell';
import { Column, IconCircle, Row, Text, useTheme } from '../../ui';
import { MapFrame } from './map-frame';
import { messages } from './messages';
import { createPinMarker } from './pin';
import { getAddressDetail, getPosition } from './place-input';

const PREVIEW_ZOOM = 7;

/** The label and address of `place`, under a still map while the device is online. */
export function PlaceMap({ place }: { place: Place }) {
  const t = useMessages(messages);
  const { isOnline } = useSyncStatus();
  const { isNarrow } = useTheme();
  const { label, lat, lng } = place;
  const addressDetail = getAddressDetail(place);
  const camera = useMemo(
    () => ({ center: getPosition({ lat, lng }), zoom: PREVIEW_ZOOM }),
    [lat, lng],
  );
  return (
    <Column gap="md">
      {isOnline && (
        <MapFrame
          label={t('mapOf', { label })}
          camera={camera}
          interaction="none"
          labeledPlace={place}
          markers={[createPinMarker(place, t('pinAt', { label }))]}
          style={styles.map}
        />
      )}
      <Row gap="md">
        {!isNarrow && <IconCircle icon={MapPin} />}
        <Column gap="none" isFlexible>
          <Text variant="label" selectable>
            {label}
          </Text>
          {addressDetail !== undefined && (
            <Text variant="caption" color="textMuted" selectable>
              {addressDetail}
            </Text>
          )}
        </Column>
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({ map: { height: 200 } });
