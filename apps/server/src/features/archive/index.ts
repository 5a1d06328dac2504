import type { Feature } from '../../feature';
import { defineExportJob } from '../exports';
import { writeArchive } from './export/write-archive';
import { importArchiveJob } from './import/import-job';
import { registerImportRoutes } from './import/routes';
import { deleteUploadedArchiveJob, purgeExpiredImportsJob } from './import/uploaded-parts';

export const archiveFeature: Feature = {
  registerRoutes: registerImportRoutes,
  jobs: [
    defineExportJob('zip', writeArchive),
    importArchiveJob,
    deleteUploadedArchiveJob,
    purgeExpiredImportsJob,
  ],
};
