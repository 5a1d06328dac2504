import { createLazyScreen } from '../../shell';

export const ExportScreen = createLazyScreen(
  'export',
  async () => (await import('./export-screen')).ExportScreen,
);

export const ImportArchiveScreen = createLazyScreen(
  'importArchive',
  async () => (await import('./import-archive-screen')).ImportArchiveScreen,
);
