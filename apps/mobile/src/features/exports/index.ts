import { createLazyScreens } from '../../shell';

const exportScreens = createLazyScreens(async () => await import('./export-screen'));
const importScreens = createLazyScreens(async () => await import('./import-archive-screen'));

export const ExportScreen = exportScreens.getScreen('ExportScreen');
export const ImportArchiveScreen = importScreens.getScreen('ImportArchiveScreen');
