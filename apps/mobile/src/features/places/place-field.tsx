import { MAX_PLACE_LABEL_LENGTH } from '@storytelling/domain';
import Locate from 'lucide-react-native/icons/locate-fixed';
import MapPin from 'lucide-react-native/icons/map-pin';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useMessages } from '../../i18n';
import {
  Banner,
  Button,
  Card,
  Column,
  Icon,
  IconButton,
  Row,
  Text,
  TextField,
  spacing,
  useLiveRegion,
  useTheme,
} from '../../ui';
import { LocationNotice } from './location-notice';
import { MapFrame } from './map-frame';
import { messages } from './messages';
import { createPinMarker } from './pin';
import { formatCoordinates, getPlaceLabel, replacePlace, type PlaceInput } from './place-input';
import { PlaceSearchBox } from './place-search-box';
import { usePlaceField } from './use-place-field';

interface ChosenPlaceProps {
  value: PlaceInput;
  isRequired: boolean;
  onClear: () => void;
}

function ChosenPlace({ value, isRequired, onClear }: ChosenPlaceProps) {
  const t = useMessages(messages);
  const { isCompact } = useTheme();
  const address = value.address ?? formatCoordinates(value);
  const liveRegionProps = useLiveRegion(address);
  return (
    <Card isPadded={false}>
      <Row gap="md" style={styles.chosenPlace}>
        {!isCompact && <Icon icon={MapPin} color="accent" />}
        <Text style={styles.address} {...liveRegionProps}>
          {address}
        </Text>
        {isRequired && !isCompact ? (
          <Button
            label={t('change')}
            accessibilityLabel={t('changePlace')}
            variant="text"
            isCompact
            onPress={onClear}
          />
        ) : (
          <IconButton
            label={t(isRequired ? 'changePlace' : 'removePlace')}
            icon={X}
            onPress={onClear}
          />
        )}
      </Row>
    </Card>
  );
}

interface PlaceFieldProps {
  value: PlaceInput | null;
  onChange: (value: PlaceInput | null) => void;
  /** Opens the map from the start. */
  isRequired?: boolean;
  /** Shown while `value` is null or cleared. */
  error?: string | null;
}

export function PlaceField({
  value: draftValue,
  onChange,
  isRequired = false,
  error,
}: PlaceFieldProps) {
  const t = useMessages(messages);
  const value = draftValue?.isCleared ? null : draftValue;
  const { camera, location, ...field } = usePlaceField(value, (nextValue) =>
    onChange(draftValue?.isCleared ? replacePlace(draftValue, nextValue) : nextValue),
  );
  const [isMapRequested, setIsMapRequested] = useState(isRequired);
  const [wasCleared, setWasCleared] = useState(false);
  const isMapOpen = isMapRequested || value !== null;
  const marker = value && createPinMarker(value, t('pinAt', { label: getPlaceLabel(value) }));

  return (
    <Column gap="md">
      {value ? (
        <ChosenPlace
          value={value}
          isRequired={isRequired}
          onClear={() => {
            setWasCleared(true);
            onChange(isRequired ? { ...value, isCleared: true } : null);
          }}
        />
      ) : (
        <PlaceSearchBox
          error={error}
          isAutoFocused={wasCleared}
          onSelect={(suggestion) => {
            location.clearProblem();
            field.showValue(suggestion.value, suggestion.zoom);
          }}
        />
      )}
      {value?.isApproximate && <Banner message={t('approximate')} />}
      {isMapOpen && (
        <Column gap="sm">
          <MapFrame
            label={t('map')}
            camera={camera}
            interaction="embedded"
            offlineMessage={t('mapOffline')}
            markers={marker ? [{ ...marker, onDragEnd: field.dropPin }] : []}
            onPress={field.dropPin}
            onViewportChange={field.trackCenter}
            style={styles.map}
          />
          {!value?.isApproximate && (
            <Text variant="caption" color="textMuted">
              {t(value ? 'moveHint' : 'dropHint')}
            </Text>
          )}
        </Column>
      )}
      <Row isWrapping>
        <Button
          label={t(value ? 'centerPin' : 'dropPin')}
          icon={MapPin}
          variant="secondary"
          isCompact
          style={styles.action}
          onPress={isMapOpen ? field.dropPinAtCenter : () => setIsMapRequested(true)}
        />
        <Button
          label={t('useLocation')}
          icon={Locate}
          variant="secondary"
          isCompact
          style={styles.action}
          isBusy={location.isPending}
          onPress={location.findLocation}
        />
      </Row>
      {location.problem && <LocationNotice problem={location.problem} />}
      {value && (
        <TextField
          label={t('label')}
          hint={t('labelHint')}
          placeholder={getPlaceLabel(value)}
          value={value.label}
          onChangeText={(label) => onChange({ ...value, label })}
          maxLength={MAX_PLACE_LABEL_LENGTH}
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  chosenPlace: { padding: spacing.xs, paddingLeft: spacing.lg },
  address: { flex: 1, paddingVertical: spacing.sm },
  map: { height: 260 },
  action: { flexGrow: 1 },
});
