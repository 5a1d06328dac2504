export { NewMemoryScreen as default } from '../../../../features/memory-editor';
