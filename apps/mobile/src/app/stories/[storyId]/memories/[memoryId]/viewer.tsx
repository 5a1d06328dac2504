export { ViewerScreen as default } from '../../../../../features/viewer';
