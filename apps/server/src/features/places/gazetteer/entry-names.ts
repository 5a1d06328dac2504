import type { DatasetRow } from '../../../datasets';
import { createNameKey, createPhoneticKey } from '../name-keys';
import type { GazetteerEntry } from './dataset';

export const ALTERNATE_NAME_PENALTY = 1.5;
const CODE_PENALTY = 3.5;

const ABBREVIATION_PATTERN = /^[A-Z\d]{1,5}$|\.$/;
const AREA_TYPE_PATTERN =
  /^(county|(state|province|department|region|city|borough|canton|republic|community|estado|provincia|departamento|región|comunidad|cantón|condado|óblast|voivodato|prefectura|principado) (of|de|del|di)) | (county|parish|province|state|region|department|district|oblast|voivodeship|prefecture|governorate|municipality|division|\(.*\))$/gi;

export interface NamedEntry extends GazetteerEntry {
  /** Names that rank like `en` and `es`. */
  commonNames: string[];
  /** Foreign and former names, separated by commas. */
  alternateNames: string;
  isoCode?: string;
}

/** "Cook County" becomes "Cook", and "Provincia de Salta" becomes "Salta". */
export function removeAreaType(name: string): string {
  return name.replace(AREA_TYPE_PATTERN, '');
}

function listNameGroups(entry: NamedEntry): [names: string[], penalty: number][] {
  const { kind, en, es, commonNames, isoCode = '' } = entry;
  if (kind === 'postalCode') return [[commonNames, 0]];
  // GeoNames lists airport codes among a town's alternate names.
  const alternateNames = entry.alternateNames
    .split(',')
    .filter((name) => !/^[A-Z]{2,4}$|^\d+$/.test(name));
  const addShortForms = (names: string[]) =>
    kind === 'town' ? names : [...names, ...names.map(removeAreaType)];
  return [
    [[...addShortForms(en === es ? [en] : [en, es]), ...commonNames], 0],
    [addShortForms(alternateNames), ALTERNATE_NAME_PENALTY],
    [/^[A-Z]{2,3}$/.test(isoCode) ? [isoCode] : [], CODE_PENALTY],
  ];
}

/** Returns the rows of `gazetteer.name` for `entry`, one per key. */
export function listNameRows(entry: NamedEntry): DatasetRow[] {
  const namesByKey = new Map<string, { spelling: string; penalty: number }>();
  for (const [names, penalty] of listNameGroups(entry)) {
    for (const spelling of names) {
      const key = createNameKey(spelling);
      if (key && !namesByKey.has(key)) namesByKey.set(key, { spelling, penalty });
    }
  }
  return [...namesByKey].map(([key, { spelling, penalty }]) => [
    entry.id,
    entry.importance - penalty,
    key,
    penalty === 0 ? createPhoneticKey(key) : null,
    ABBREVIATION_PATTERN.test(spelling) ? null : spelling,
  ]);
}
