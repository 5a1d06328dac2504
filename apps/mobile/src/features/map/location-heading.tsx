import type { Place } from '@storytelling/domain';
import { Text } from '../../ui';
import { getAddressDetail } from '../places';

export function LocationHeading({ place }: { place: Place }) {
  const addressDetail = getAddressDetail(place);
  return (
    <>
      <Text variant="heading" headingLevel={2} numberOfLines={2}>
        {place.label}
      </Text>
      {addressDetail !== undefined && (
        <Text variant="caption" color="textMuted" numberOfLines={2}>
          {addressDetail}
        </Text>
      )}
    </>
  );
}
