export { ExportScreen } from './export-screen';
export { ImportArchiveScreen } from './import-archive-screen';
