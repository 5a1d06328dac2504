export { NotSavedScreen as default } from '../features/not-saved';
