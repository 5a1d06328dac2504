export { StoryLayout as default } from '../../../shell';
