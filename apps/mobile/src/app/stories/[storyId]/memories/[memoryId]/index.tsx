export { MemoryDetailScreen as default } from '../../../../../features/memories';
