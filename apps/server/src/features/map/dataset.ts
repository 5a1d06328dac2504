import type { Dataset } from '../../datasets';

export const basemapDataset: Dataset = {
  schema: 'basemap',
  version: 1,
  processName: 'features/map/install',
  tablesSql: `
    CREATE TABLE shape_tile (
      zoom integer NOT NULL,
      x integer NOT NULL,
      y integer NOT NULL,
      content bytea NOT NULL -- A gzipped vector tile. Open sea has no row.
    );
  `,
  indexesSql: 'ALTER TABLE shape_tile ADD PRIMARY KEY (zoom, x, y)',
};
