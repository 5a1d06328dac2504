export { AlbumsTab as default } from '../../../../features/albums';
