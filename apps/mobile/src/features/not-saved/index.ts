export { NotSavedBanner } from './not-saved-banner';
export { NotSavedScreen } from './not-saved-screen';
