import type { Feature } from '../../feature';
import { deleteExportFileJob, purgeExpiredExportsJob } from './deletion-jobs';
import { registerExportRoutes } from './routes';

export { defineExportJob, ExportTooLargeError, type ExportWriter } from './export-job';
export { toSafeFileName } from './file-name';
export { runAttempt, type AttemptContext } from './run-attempt';

export const exportsFeature: Feature = {
  registerRoutes: registerExportRoutes,
  jobs: [deleteExportFileJob, purgeExpiredExportsJob],
};
