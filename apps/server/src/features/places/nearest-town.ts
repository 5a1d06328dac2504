import {
  getDistanceKm,
  type Language,
  type PlaceResult,
  type Position,
} from '@storytelling/domain';
import { defineStatement, type Connection } from '../../database';
import { createAddressFormatter } from './format-address';
import { ENTRY_COLUMNS, type GazetteerEntry } from './gazetteer/dataset';

const MAX_DISTANCE_KM = 50;
/** How much farther than the nearest town a larger one may be. */
const MAX_EXTRA_DISTANCE_KM = 8;

// The index orders by degrees, which overstates east-west distances, so the limit is generous.
const findTownsStatement = defineStatement<GazetteerEntry>(`
  SELECT ${ENTRY_COLUMNS} FROM gazetteer.entry
  WHERE label_zoom IS NOT NULL AND kind = 'town'
  ORDER BY position <-> point($1, $2) LIMIT 60
`);

/** Returns the town at `position`, or null if there is none within MAX_DISTANCE_KM. */
export async function findNearestTown(
  connection: Connection,
  position: Position,
  language: Language,
): Promise<PlaceResult | null> {
  const towns = await connection.execute(findTownsStatement, [
    position.longitude,
    position.latitude,
  ]);
  // A town's extent is taken to grow with the cube root of its population.
  const getRelativeDistance = (town: GazetteerEntry) =>
    getDistanceKm(town, position) / Math.cbrt(10 ** town.importance);
  const nearestKm = Math.min(...towns.map((town) => getDistanceKm(town, position)));
  const [town] = towns
    .filter(
      (entry) =>
        getDistanceKm(entry, position) <=
        Math.min(MAX_DISTANCE_KM, nearestKm + MAX_EXTRA_DISTANCE_KM),
    )
    .sort((left, right) => getRelativeDistance(left) - getRelativeDistance(right));
  if (!town) return null;
  const formatAddress = await createAddressFormatter(connection, [town], language);
  return {
    formattedAddress: formatAddress(town),
    latitude: town.latitude,
    longitude: town.longitude,
    label: town[language],
    kind: 'town',
    isApproximate: false,
  };
}
