import type { Language, PlaceResult, Position } from '@storytelling/domain';
import type { Dataset } from '../../../datasets';

/** A row of `gazetteer.entry`, with its name under each language code. */
export interface GazetteerEntry extends Position, Record<Language, string> {
  id: number;
  /** An `informalArea` is a former country or a landscape, with no recorded members. */
  kind: Exclude<PlaceResult['kind'], 'address'> | 'informalArea';
  countryCode: string;
  /** The county, region and country that contain the entry. */
  areaIds: number[];
  /** For a town, the decimal logarithm of its population. Other kinds use the same scale. */
  importance: number;
  /** As a qualifier in a query, the entry also covers whatever lies within this distance. */
  radiusKm: number;
}

export const ENTRY_COLUMNS = `
  entry.id, entry.kind, entry.en, entry.es, entry.country_code AS "countryCode",
  entry.area_ids AS "areaIds", entry.position[1] AS latitude, entry.position[0] AS longitude,
  entry.importance, entry.radius_km AS "radiusKm"
`;

export const gazetteerDataset: Dataset = {
  schema: 'gazetteer',
  version: 1,
  processName: 'features/places/gazetteer/install',
  tablesSql: `
    CREATE TABLE entry (
      id integer NOT NULL,
      kind text NOT NULL,
      en text NOT NULL,
      es text NOT NULL,
      country_code text NOT NULL,
      area_ids integer[] NOT NULL,
      position point NOT NULL, -- (longitude, latitude)
      importance real NOT NULL,
      radius_km smallint NOT NULL,
      label_zoom smallint -- The first zoom level at which the basemap shows the entry.
    );
    CREATE TABLE name (
      entry_id integer NOT NULL,
      rank real NOT NULL, -- The entry's importance, less the penalty for this kind of name.
      key text COLLATE "C" NOT NULL,
      phonetic_key text COLLATE "C",
      spelling text -- Null for a code or an abbreviation.
    );
  `,
  indexesSql: `
    ALTER TABLE entry ADD PRIMARY KEY (id);
    CREATE INDEX ON entry USING gist (position) WHERE label_zoom IS NOT NULL;
    CREATE INDEX ON entry (label_zoom);
    CREATE INDEX ON name (key);
    CREATE INDEX ON name (key) WHERE rank >= 4;
    CREATE INDEX ON name (phonetic_key) WHERE phonetic_key IS NOT NULL;
  `,
};
