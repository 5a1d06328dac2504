export { JoinScreen as default } from '../../features/stories';
