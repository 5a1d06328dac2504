export { useAuthorName } from './use-author-name';
