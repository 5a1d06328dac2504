export { TimelineTab as default } from '../../../../features/timeline';
