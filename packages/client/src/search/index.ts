export { createSearchIndex, type SearchIndex, type SearchResult } from './search-index';
export { describeMatch, type TextSegment } from './snippets';
export type { QueryTerm } from './term-index';
