export { loadStoryContent } from './load-story-content';
export type * from './story-content';
