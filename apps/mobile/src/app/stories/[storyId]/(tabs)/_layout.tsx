export { StoryHomeLayout as default } from '../../../../features/story-home';
