export { AlbumDetailScreen } from './album-detail-screen';
export { AlbumsTab } from './albums-tab';
