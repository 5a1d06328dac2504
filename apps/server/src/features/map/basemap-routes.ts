import { BASEMAP_GLYPH_PATH, BASEMAP_TILE_SETS, DAY_MS, SECOND_MS } from '@storytelling/domain';
import type { FastifyInstance } from 'fastify';
import { notoGlyphFallback } from 'smp-noto-glyphs';
import { z } from 'zod';
import type { ServerServices } from '../../services';
import { readLabelTile, readShapeTile } from './read-tiles';
import type { TileAddress } from './vector-tile';

const TILE_READERS = { shapes: readShapeTile, labels: readLabelTile };
const TILE_HEADERS = {
  'content-type': 'application/vnd.mapbox-vector-tile',
  'content-encoding': 'gzip',
  'cache-control': `public, max-age=${(30 * DAY_MS) / SECOND_MS}`,
};

function createTileParamsSchema(maxZoom: number) {
  const indexSchema = z.coerce.number().int().min(0);
  return z
    .object({ zoom: indexSchema.max(maxZoom), x: indexSchema, y: indexSchema })
    .refine(({ zoom, x, y }) => Math.max(x, y) < 2 ** zoom, 'x and y must be less than 2^zoom');
}

/** The routes are public: they serve open data, and MapLibre requests it without a session. */
export function registerBasemapRoutes(api: FastifyInstance, { database }: ServerServices): void {
  const options = { config: { access: 'public' }, compress: false } as const;

  for (const name of ['shapes', 'labels'] as const) {
    const { path, maxZoom } = BASEMAP_TILE_SETS[name];
    const schema = {
      summary: `Get a vector tile with the ${name} of the bundled basemap`,
      params: createTileParamsSchema(maxZoom),
    };
    api.get<{ Params: TileAddress }>(
      `${path}/:zoom/:x/:y`,
      { ...options, schema },
      async ({ params }, reply) => {
        const tile = await TILE_READERS[name](database, params);
        return reply.headers(TILE_HEADERS).send(tile);
      },
    );
  }

  const glyphParamsSchema = z.object({
    fontstack: z.string(),
    range: z.enum(
      Array.from({ length: 256 }, (_value, index) => `${index * 256}-${index * 256 + 255}`),
    ),
  });
  api.get<{ Params: z.infer<typeof glyphParamsSchema> }>(
    `${BASEMAP_GLYPH_PATH}/:fontstack/:range`,
    {
      ...options,
      schema: { summary: 'Get 256 glyphs of the bundled basemap', params: glyphParamsSchema },
    },
    ({ params }) => notoGlyphFallback(params.fontstack, params.range),
  );
}
