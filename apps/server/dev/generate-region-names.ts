// Usage: npm run generate:region-names -- <data/iso3166-2.json of iso3166-2-db 2.3.11>
// That package unpacks to 283 MB, so the project keeps this extract instead of depending on it.
import { readFile, writeFile } from 'node:fs/promises';
import { z } from 'zod';
import { REGION_NAMES_PATH } from '../src/features/places/gazetteer/sources';

const HEADER = [
  '# Extracted from iso3166-2-db 2.3.11 (MIT, Copyright (c) 2016 esosedi), which draws on GeoNames, OpenStreetMap and Wikipedia.',
  '# Columns: GeoNames code, ISO 3166-2 code, Spanish name, other names.',
];

const regionSchema = z.object({
  admin: z.coerce.string(),
  iso: z.coerce.string().nullish(),
  names: z.record(z.string(), z.string().nullable()),
});
const sourceSchema = z.record(z.string(), z.object({ regions: z.array(regionSchema) }));

const sourcePath = z
  .string({ error: 'Expected the path of iso3166-2.json' })
  .parse(process.argv[2]);
const countries = sourceSchema.parse(JSON.parse(await readFile(sourcePath, 'utf8')));
const lines = Object.entries(countries).flatMap(([countryCode, { regions }]) =>
  regions.map(({ admin, iso, names: { es, en, geonames, de, fr, it } }) => {
    const otherNames = new Set([en, geonames, de, fr, it].filter((name) => name && name !== es));
    return [`${countryCode}.${admin}`, iso, es, ...otherNames].join('\t');
  }),
);
await writeFile(REGION_NAMES_PATH, `${[...HEADER, ...lines.sort()].join('\n')}\n`);
