import { installDataset } from '../../datasets';
import { buildBasemapTables } from './build-shape-tiles';
import { basemapDataset } from './dataset';

await installDataset(process.env.DATABASE_URL, basemapDataset, buildBasemapTables);
