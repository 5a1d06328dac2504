export { EditStoryScreen as default } from '../../../features/stories';
