import type { DatasetRow, DatasetTables } from '../../../datasets';
import { createNameKey } from '../name-keys';
import { buildAreas, getImportance, listAreaIds } from './build-areas';
import { listNameRows, type NamedEntry } from './entry-names';
import { assignLabelZooms } from './label-zooms';
import { readAliases, readInformalAreas, readPostalCodes, readTowns } from './sources';

/** Makes "Coyoacán, Mexico City" and "Springfield 62704" match. */
const TOWN_RADIUS_KM = 30;
const POSTAL_CODE_IMPORTANCE = 3;
const POSTAL_TOWN_IMPORTANCE = 2;
const INFORMAL_AREA_IMPORTANCE = 5;

async function buildEntries(): Promise<NamedEntry[]> {
  const towns = await readTowns();
  const areas = await buildAreas(towns);
  const entries = [...areas.values()];
  const townsByCode = new Map<string, NamedEntry>();
  const getTownCode = (regionCode: string, name: string) => `${regionCode}/${createNameKey(name)}`;

  function addEntry(
    kind: NamedEntry['kind'],
    name: string,
    importance: number,
    source: Parameters<typeof listAreaIds>[1] & Pick<NamedEntry, 'latitude' | 'longitude'>,
    overrides: Partial<NamedEntry> = {},
  ): NamedEntry {
    const entry = {
      id: entries.length,
      kind,
      en: name,
      es: name,
      countryCode: source.countryCode,
      areaIds: listAreaIds(areas, source),
      latitude: source.latitude,
      longitude: source.longitude,
      importance,
      radiusKm: TOWN_RADIUS_KM,
      commonNames: [],
      alternateNames: '',
      ...overrides,
    };
    entries.push(entry);
    return entry;
  }

  for (const town of towns) {
    const { name, alternateNames } = town;
    const entry = addEntry('town', name, getImportance(town.population), town, { alternateNames });
    const code = getTownCode(town.regionCode, name);
    if (!townsByCode.has(code)) townsByCode.set(code, entry);
  }

  for (const source of await readPostalCodes()) {
    const { postalCode, townName, regionCode } = source;
    // Military postal codes belong to no state and have no fixed position.
    if (!areas.has(regionCode)) continue;
    addEntry('postalCode', townName, POSTAL_CODE_IMPORTANCE, source, { commonNames: [postalCode] });
    // The postal list also names villages that are too small for the town list.
    const code = getTownCode(regionCode, townName);
    if (!townsByCode.has(code))
      townsByCode.set(code, addEntry('town', townName, POSTAL_TOWN_IMPORTANCE, source));
  }

  for (const { otherNames: commonNames, ...area } of await readInformalAreas()) {
    const source = { ...area, countryCode: '', regionCode: '', countyCode: '' };
    addEntry('informalArea', area.en, INFORMAL_AREA_IMPORTANCE, source, { ...area, commonNames });
  }

  for (const [code, { es, otherNames }] of await readAliases()) {
    const [areaCode = '', townName] = code.split('/');
    const entry = townName ? townsByCode.get(getTownCode(areaCode, townName)) : areas.get(areaCode);
    if (!entry) throw new Error(`Code ${code} in aliases.tsv matches no gazetteer entry`);
    entry.es = es || entry.es;
    entry.commonNames = otherNames;
  }
  return entries;
}

function* generateEntryRows(entries: readonly NamedEntry[]): Generator<DatasetRow> {
  const labelZooms = assignLabelZooms(entries);
  for (const entry of entries) {
    yield [
      entry.id,
      entry.kind,
      entry.en,
      entry.es,
      entry.countryCode,
      `{${entry.areaIds.join()}}`,
      `(${entry.longitude},${entry.latitude})`,
      entry.importance,
      entry.radiusKm,
      labelZooms.get(entry.id) ?? null,
    ];
  }
}

function* generateNameRows(entries: readonly NamedEntry[]): Generator<DatasetRow> {
  for (const entry of entries) yield* listNameRows(entry);
}

export async function buildGazetteerTables(): Promise<DatasetTables> {
  const entries = await buildEntries();
  return { entry: generateEntryRows(entries), name: generateNameRows(entries) };
}
