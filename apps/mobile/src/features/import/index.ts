import { createLazyScreen } from '../../shell';

export { collectChecksums } from './checksums';
export { entryMessages as importMessages } from './entry-messages';
export { ImportActivity } from './import-activity';
export { useOpenImport } from './import-store';

export const ImportScreen = createLazyScreen(
  'import',
  async () => (await import('./import-screen')).ImportScreen,
);
