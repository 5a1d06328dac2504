import type { Language } from '@storytelling/domain';
import { defineStatement, type Connection } from '../../database';
import { ENTRY_COLUMNS, type GazetteerEntry } from './gazetteer/dataset';
import { removeAreaType } from './gazetteer/entry-names';
import { createNameKey } from './name-keys';

const readEntriesStatement = defineStatement<GazetteerEntry>(
  `SELECT ${ENTRY_COLUMNS} FROM gazetteer.entry WHERE id = ANY ($1)`,
);

interface AddressOptions {
  postalCode?: string;
  /** Tells apart towns of the same name in one region. */
  hasCounty?: boolean;
}

/** Joins `parts` with commas, without blank parts and repetitions such as "Berlin, Berlin". */
export function joinAddressParts(parts: readonly (string | null | undefined)[]): string {
  const texts = parts.flatMap((part) => part || []);
  return texts
    .filter(
      (text, index) => index === 0 || createNameKey(text) !== createNameKey(texts[index - 1] ?? ''),
    )
    .join(', ');
}

/** Reads the areas of `entries`, and returns a function that formats the address of any of them. */
export async function createAddressFormatter(
  connection: Connection,
  entries: readonly GazetteerEntry[],
  language: Language,
) {
  const areas = await connection.execute(readEntriesStatement, [
    entries.flatMap(({ areaIds }) => areaIds),
  ]);
  return (entry: GazetteerEntry, { postalCode, hasCounty }: AddressOptions = {}): string => {
    const getAreaName = (kind: GazetteerEntry['kind']) =>
      areas.find((area) => area.kind === kind && entry.areaIds.includes(area.id))?.[language];
    const region = getAreaName('region') ?? '';
    const isRegionRedundant = [entry[language], `${entry[language]} City`].includes(
      removeAreaType(region),
    );
    const localAddress = joinAddressParts([
      entry[language],
      hasCounty ? getAreaName('county') : null,
      [isRegionRedundant ? '' : region, postalCode].join(' ').trim(),
    ]);
    const country = getAreaName('country');
    return country && country !== localAddress ? `${localAddress}, ${country}` : localAddress;
  };
}
