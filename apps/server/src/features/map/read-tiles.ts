import { projectPosition, unprojectPosition } from '@storytelling/domain';
import { defineStatement, type Database } from '../../database';
import { listMapLabels } from '../places';
import { encodeTile, TILE_EXTENT, type TileAddress } from './vector-tile';

/** From this zoom a view has few borders or coasts, so a tile also has the next level's towns. */
const MIN_DENSE_LABEL_ZOOM = 6;

const readShapeTileStatement = defineStatement<{ content: Buffer }>(
  'SELECT content FROM basemap.shape_tile WHERE (zoom, x, y) = ($1, $2, $3)',
);

export async function readShapeTile(
  database: Database,
  { zoom, x, y }: TileAddress,
): Promise<Buffer> {
  const [tile] = await database.execute(readShapeTileStatement, [zoom, x, y]);
  return tile?.content ?? encodeTile({});
}

export async function readLabelTile(
  database: Database,
  { zoom, x, y }: TileAddress,
): Promise<Buffer> {
  const tileCount = 2 ** zoom;
  const getCorner = (offset: number) =>
    unprojectPosition({ x: (x + offset) / tileCount, y: (y + offset) / tileCount });
  const labelZoom = zoom < MIN_DENSE_LABEL_ZOOM ? zoom : zoom + 1;
  const labels = await listMapLabels(database, labelZoom, [getCorner(0), getCorner(1)]);
  const features = labels.map(({ kind, importance, en, es, ...position }) => {
    const projected = projectPosition(position);
    const point: [number, number] = [
      Math.floor((projected.x * tileCount - x) * TILE_EXTENT),
      Math.floor((projected.y * tileCount - y) * TILE_EXTENT),
    ];
    return { type: 1 as const, geometry: [point], tags: { kind, importance, en, es } };
  });
  return encodeTile({ labels: { features } });
}
