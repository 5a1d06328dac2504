import { installDataset } from '../../../datasets';
import { buildGazetteerTables } from './build-tables';
import { gazetteerDataset } from './dataset';

await installDataset(process.env.DATABASE_URL, gazetteerDataset, buildGazetteerTables);
