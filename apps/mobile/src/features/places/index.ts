export { MapFrame, TOWN_ZOOM } from './map-frame';
export { Pin } from './pin';
export { buildPlaceChange } from './place-change';
export { PlaceField } from './place-field';
export {
  createPinInput,
  createPlaceInput,
  getAddressDetail,
  getPlaceLabel,
  getPosition,
  placeInputSchema,
} from './place-input';
export { PlaceMap } from './place-map';
export { useDescribePosition } from './use-place-search';
