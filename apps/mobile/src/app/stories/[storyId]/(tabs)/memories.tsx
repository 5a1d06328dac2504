export { MemoriesTab as default } from '../../../../features/memories';
