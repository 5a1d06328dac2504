export { StoryHomeLayout } from './story-home-layout';
