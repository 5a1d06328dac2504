import { getDistanceKm, groupBy, type Position } from '@storytelling/domain';
import { createNameKey } from '../name-keys';
import { ALTERNATE_NAME_PENALTY, removeAreaType, type NamedEntry } from './entry-names';
import { readAreaNames, readRegionTranslations, type SourceTown } from './sources';

/** An area is searched for less often than a town of the same population. */
const IMPORTANCE_OFFSETS = { region: -0.7, county: -2 };
const MIN_COUNTRY_IMPORTANCE = 6;
/** Also stands in for the population that GeoNames records as 0 when it is unknown. */
const MIN_POPULATION = 300;
const NAMESAKE_CANDIDATE_COUNT = 3;
const COUNTRY_NAME_LANGUAGES = ['de', 'fr', 'it', 'pt'];

type AreaKind = 'country' | 'region' | 'county';

function groupTowns(towns: readonly SourceTown[], kind: AreaKind) {
  return groupBy(towns, (town) => town[`${kind}Code`]);
}

export function getImportance(population: number): number {
  return Math.log10(Math.max(MIN_POPULATION, population));
}

const keysByTown = new WeakMap<SourceTown, Set<string>>();

function getTownKeys(town: SourceTown): Set<string> {
  const keys =
    keysByTown.get(town) ??
    new Set([town.name, ...town.alternateNames.split(',')].map(createNameKey));
  keysByTown.set(town, keys);
  return keys;
}

function getAreaImportance(
  kind: AreaKind,
  names: readonly string[],
  towns: readonly SourceTown[],
  countryTowns: readonly SourceTown[] = [],
): number {
  const importance = getImportance(towns.reduce((sum, town) => sum + town.population, 0));
  if (kind === 'country') return Math.max(MIN_COUNTRY_IMPORTANCE, importance);
  if (kind === 'county' || towns[0]?.countryCode === 'US')
    return importance + IMPORTANCE_OFFSETS[kind];
  // A region ranks below the town that it is named after. A US state is named after none.
  const keys = names.map((name) => createNameKey(removeAreaType(name)));
  const namesake = [towns, countryTowns]
    .flatMap((candidates) => candidates.slice(0, NAMESAKE_CANDIDATE_COUNT))
    .find((town) => keys.some((key) => getTownKeys(town).has(key)));
  const maxImportance = namesake
    ? getImportance(namesake.population) - ALTERNATE_NAME_PENALTY - 0.1
    : Infinity;
  return Math.min(maxImportance, importance + IMPORTANCE_OFFSETS[kind]);
}

/** The position of the town nearest to the mean of `towns`, which unlike the mean is on land. */
function findCenter(towns: readonly SourceTown[]): Position {
  const getMean = (getValue: (town: SourceTown) => number) =>
    towns.reduce((sum, town) => sum + getValue(town), 0) / towns.length;
  const getAngle = ({ longitude }: Position) => (longitude * Math.PI) / 180;
  const meanAngle = Math.atan2(
    getMean((town) => Math.sin(getAngle(town))),
    getMean((town) => Math.cos(getAngle(town))),
  );
  const mean = {
    latitude: getMean((town) => town.latitude),
    longitude: (meanAngle * 180) / Math.PI,
  };
  const { latitude, longitude } = towns
    .map((town) => ({ town, distanceKm: getDistanceKm(town, mean) }))
    .reduce((nearest, other) => (other.distanceKm < nearest.distanceKm ? other : nearest)).town;
  return { latitude, longitude };
}

function getCountryNames(countryCode: string) {
  const getName = (language: string) =>
    new Intl.DisplayNames([language, 'en'], { type: 'region' }).of(countryCode) ?? countryCode;
  const localLanguage = new Intl.Locale(`und-${countryCode}`).maximize().language;
  return {
    en: getName('en'),
    es: getName('es'),
    alternateNames: [localLanguage, ...COUNTRY_NAME_LANGUAGES].filter(Boolean).map(getName).join(),
    isoCode: countryCode,
  };
}

/** Builds the countries, regions and counties that contain any of `towns`, by GeoNames code. */
export async function buildAreas(towns: readonly SourceTown[]): Promise<Map<string, NamedEntry>> {
  const areaNames = await readAreaNames();
  const translations = await readRegionTranslations();

  function getAreaNames(code: string, { isRegionRenumbered }: SourceTown) {
    const en = areaNames.get(code);
    if (en === undefined) return undefined;
    const translation = isRegionRenumbered ? undefined : translations.get(code);
    const es = translation?.es || en;
    return {
      en,
      es: createNameKey(removeAreaType(es)) === createNameKey(en) ? removeAreaType(es) : es,
      alternateNames: [es, ...(translation?.otherNames ?? [])].join(),
      isoCode: translation?.isoCode,
    };
  }

  const townsByCountry = groupTowns(towns, 'country');
  const areas = new Map<string, NamedEntry>();
  for (const kind of ['country', 'region', 'county'] as const) {
    for (const [code, members] of groupTowns(towns, kind)) {
      const [largestTown] = members;
      const names = kind === 'country' ? getCountryNames(code) : getAreaNames(code, largestTown);
      if (!names) continue;
      areas.set(code, {
        ...names,
        ...findCenter(members),
        id: areas.size,
        kind,
        countryCode: largestTown.countryCode,
        areaIds: listAreaIds(areas, largestTown),
        importance: getAreaImportance(
          kind,
          [names.en, names.es],
          members,
          townsByCountry.get(largestTown.countryCode),
        ),
        radiusKm: 0,
        commonNames: [],
      });
    }
  }
  return areas;
}

export function listAreaIds(
  areas: ReadonlyMap<string, NamedEntry>,
  {
    countyCode,
    regionCode,
    countryCode,
  }: Pick<SourceTown, 'countyCode' | 'regionCode' | 'countryCode'>,
): number[] {
  return [countyCode, regionCode, countryCode].flatMap((code) => areas.get(code)?.id ?? []);
}
