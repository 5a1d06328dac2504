import { compareTimelineItems, type Album, type Memory } from '@storytelling/domain';
import type { StoryView } from '../types';
import { createSelector, EMPTY_LIST, reuseItems } from './memoize';
import { compareCreation, createGroupIndex, createSortedIndex } from './table-index';

export interface AlbumWithPhotos {
  album: Album;
  photos: readonly Memory[];
}

const selectSortedAlbums = createSortedIndex('album', compareCreation);
const selectPhotosByAlbumId = createGroupIndex(
  'memory',
  (memory) => (memory.type === 'photo' ? memory.albumId : null),
  compareTimelineItems,
);

/** In timeline order. */
export function selectAlbumPhotos(view: StoryView, albumId: string): readonly Memory[] {
  return (view.tables.album.has(albumId) && selectPhotosByAlbumId(view).get(albumId)) || EMPTY_LIST;
}

/** Oldest first. */
export const selectAlbums = createSelector(
  (view) => [selectSortedAlbums(view), selectPhotosByAlbumId(view)],
  ([albums, photosByAlbumId], previous?: readonly AlbumWithPhotos[]) =>
    reuseItems(
      previous,
      albums.map((album) => ({ album, photos: photosByAlbumId.get(album.id) ?? EMPTY_LIST })),
      ({ album }) => album.id,
    ),
);

/** A dangling `albumId` counts as none. */
export function selectMemoryAlbum(view: StoryView, { albumId }: Memory): Album | null {
  return (albumId !== null && view.tables.album.get(albumId)) || null;
}
