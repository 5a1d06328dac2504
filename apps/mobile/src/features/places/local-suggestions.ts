import { compareStrings, foldText, isKnownPosition, type Place } from '@storytelling/domain';
import { createPinInput, getPosition, type PlaceInput } from './place-input';

const MAX_STORY_SUGGESTIONS = 3;
const COORDINATES_PATTERN =
  /^\(?(-?\d{1,2}\.\d+)°?\s*([NS])?[,;\s]+(-?\d{1,3}\.\d+)°?\s*([EWO])?\)?$/i;

/** Parses decimal coordinates as map apps copy them: "41.88, -87.63" or "41.88° N, 87.63° W". */
export function parseCoordinates(text: string): PlaceInput | null {
  const [, latitude, latitudeSide = '', longitude, longitudeSide = ''] =
    COORDINATES_PATTERN.exec(text) ?? [];
  const position = {
    latitude: Number(latitude) * (/S/i.test(latitudeSide) ? -1 : 1),
    longitude: Number(longitude) * (/[WO]/i.test(longitudeSide) ? -1 : 1),
  };
  return isKnownPosition(position) ? createPinInput(position) : null;
}

/** Each word gets a leading space, so that `includes` matches only at the start of a word. */
function normalizeWords(text: string): string {
  return ` ${foldText(text)}`.replace(/[\s,.-]+/g, ' ');
}

/** Returns a search over the story's own `places`, newest first. It works offline. */
export function createStoryPlaceSearch(places: Iterable<Place>): (text: string) => PlaceInput[] {
  const placesByText = new Map(
    [...places]
      .sort((left, right) => compareStrings(right.createdAt, left.createdAt))
      .map((place) => [`${place.label} ${place.address ?? ''}`, place]),
  );
  const entries = [...placesByText].map(([text, place]) => ({
    words: normalizeWords(text),
    place,
  }));
  return (text) => {
    const queryWords = normalizeWords(text);
    return entries
      .filter(({ words }) => words.includes(queryWords))
      .slice(0, MAX_STORY_SUGGESTIONS)
      .map(({ place }) => ({
        ...createPinInput(getPosition(place)),
        label: place.label,
        address: place.address,
        isAddressDerived: false,
      }));
  };
}
