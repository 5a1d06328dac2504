export { useSearchIndex } from './use-search-index';
