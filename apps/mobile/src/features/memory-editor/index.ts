export { EditMemoryScreen, NewMemoryScreen } from './memory-editor-screen';
export { buildPhotoCommit, collectPhotoChecksums } from './model/photo-commit';
