export { JoinScreen } from './join-screen';
export { StoriesScreen } from './stories-screen';
export { StoryCover, useCoverFile } from './story-cover';
export { EditStoryScreen, NewStoryScreen } from './story-editor';
