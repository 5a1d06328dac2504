export { StorySettingsScreen as default } from '../../../features/story-settings';
