export { DraftBanner } from './draft-banner';
