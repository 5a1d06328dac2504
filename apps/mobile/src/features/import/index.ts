export { collectChecksums } from './checksums';
export { entryMessages as importMessages } from './entry-messages';
export { ImportActivity } from './import-activity';
export { useOpenImport } from './import-store';
export { ImportScreen } from './import-screen';
