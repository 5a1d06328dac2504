export { NewStoryScreen as default } from '../../features/stories';
