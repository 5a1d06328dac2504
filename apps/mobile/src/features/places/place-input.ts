import { getDistanceKm, type Place, type PlaceResult, type Position } from '@storytelling/domain';
import { z } from 'zod';

/** A pin that moves less than this refines its address, and does not replace it. */
const MAX_REFINEMENT_DISTANCE_KM = 20;

export const placeInputSchema = z.object({
  /** The saved row that this value was read from. */
  placeId: z.string().nullable(),
  label: z.string(),
  address: z.string().nullable(),
  lat: z.number(),
  lng: z.number(),
  isApproximate: z.boolean(),
  /** True when `address` follows the pin: it is the nearest town, or null until that is known. */
  isAddressDerived: z.boolean().optional(),
  /** True after Change. The value cannot be saved, and only holds `label` for its replacement. */
  isCleared: z.boolean().optional(),
});
export type PlaceInput = z.infer<typeof placeInputSchema>;

export function createPlaceInput(place: Place | null | undefined): PlaceInput | null {
  if (!place) return null;
  const { id, label, address, lat, lng } = place;
  return { placeId: id, label, address, lat, lng, isApproximate: false };
}

export function createPinInput({ latitude, longitude }: Position): PlaceInput {
  return {
    placeId: null,
    label: '',
    address: null,
    lat: latitude,
    lng: longitude,
    isApproximate: false,
    isAddressDerived: true,
  };
}

export function createResultInput(result: PlaceResult): PlaceInput {
  const { label, formattedAddress: address, isApproximate } = result;
  return { ...createPinInput(result), label, address, isApproximate, isAddressDerived: false };
}

export function getPosition({ lat, lng }: Pick<Place, 'lat' | 'lng'>): Position {
  return { latitude: lat, longitude: lng };
}

export function formatCoordinates({ lat, lng }: Pick<Place, 'lat' | 'lng'>): string {
  return `${lat.toFixed(4)}, ${lng.toFixed(4)}`;
}

function getDefaultLabel(value: PlaceInput): string {
  return value.address?.split(',')[0] || formatCoordinates(value);
}

/** Returns the label of `value` if a user wrote it, or else an empty string. */
function getCustomLabel(value: PlaceInput): string {
  return value.label === getDefaultLabel(value) ? '' : value.label;
}

export function getPlaceLabel(value: PlaceInput): string {
  return value.label.trim() || getDefaultLabel(value);
}

/** Returns the address without a leading copy of the label. */
export function getAddressDetail({
  label,
  address,
}: Pick<Place, 'label' | 'address'>): string | undefined {
  if (address === null || address === label) return undefined;
  return address.startsWith(`${label}, `) ? address.slice(label.length + 2) : address;
}

/** Moves the pin of `value`. A label that the user wrote always stays. */
export function movePin(value: PlaceInput | null, position: Position): PlaceInput {
  const pin = createPinInput(position);
  if (!value) return pin;
  const isRefinement =
    value.address !== null &&
    !value.isAddressDerived &&
    (value.isApproximate ||
      getDistanceKm(getPosition(value), position) < MAX_REFINEMENT_DISTANCE_KM);
  if (isRefinement) return { ...value, lat: pin.lat, lng: pin.lng, isApproximate: false };
  return { ...pin, placeId: value.placeId, label: getCustomLabel(value) };
}

/** Returns `replacement` with the label that the user wrote for `value`, unless it has its own. */
export function replacePlace(value: PlaceInput, replacement: PlaceInput): PlaceInput {
  const label = getCustomLabel(replacement) || getCustomLabel(value);
  return label ? { ...replacement, label } : replacement;
}
