export { FeedbackScreen as default } from '../../features/settings';
