export { StorySettingsScreen } from './story-settings-screen';
