export { EditMemoryScreen, NewMemoryScreen } from './memory-editor-screen';
