export { AlbumDetailScreen as default } from '../../../../features/albums';
