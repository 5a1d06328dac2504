export { ImportArchiveScreen as default } from '../features/exports';
