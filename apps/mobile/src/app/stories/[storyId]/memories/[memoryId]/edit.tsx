export { EditMemoryScreen as default } from '../../../../../features/memory-editor';
