import {
  selectAlbumPhotos,
  selectEventMemories,
  selectMemoryFiles,
  type StoryView,
} from '@storytelling/client';
import { getMediaKind, type MediaFile, type Memory } from '@storytelling/domain';

/** Without `albumId` and `eventId`, the viewer shows the pages of one memory. */
export type ViewerQuery = { albumId?: string; eventId?: string; fileId?: string };
export type ViewerParameters = ViewerQuery & { memoryId: string };

export interface Slide {
  memory: Memory;
  file: MediaFile;
}

function listMemories(view: StoryView, { memoryId, albumId, eventId }: ViewerParameters) {
  if (albumId) return selectAlbumPhotos(view, albumId);
  if (eventId) return selectEventMemories(view, eventId).filter(({ type }) => type === 'photo');
  const memory = view.tables.memory.get(memoryId);
  return memory ? [memory] : [];
}

export function listSlides(view: StoryView, parameters: ViewerParameters): Slide[] {
  return listMemories(view, parameters).flatMap((memory) =>
    selectMemoryFiles(view, memory.id)
      .filter((file) => getMediaKind(file.mime) === 'image')
      .map((file) => ({ memory, file })),
  );
}
