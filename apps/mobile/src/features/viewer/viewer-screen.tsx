import type { StoryView } from '@storytelling/client';
import { router, useFocusEffect, useLocalSearchParams } from 'expo-router';
import { useCallback, useState } from 'react';
import { ItemRemovedScreen, routes, useStory } from '../../shell';
import { listSlides, type ViewerParameters } from './slides';
import { Viewer } from './viewer';

/** Safari limits the rate of URL changes, which a held arrow key would exceed. */
const URL_UPDATE_DELAY_MS = 200;

function getParentPath(storyId: string, { memoryId, albumId, eventId }: ViewerParameters): string {
  if (albumId) return routes.album(storyId, albumId);
  return eventId ? routes.event(storyId, eventId) : routes.memory(storyId, memoryId);
}

export function ViewerScreen() {
  const { memoryId, albumId, eventId, fileId } = useLocalSearchParams<ViewerParameters>();
  const slides = useStory(
    useCallback(
      (view: StoryView) => listSlides(view, { memoryId, albumId, eventId }),
      [memoryId, albumId, eventId],
    ),
  );
  // `fileId` follows the slide when the list changes, and `index` applies once it is removed.
  const [cursor, setCursor] = useState({ fileId, index: 0 });
  useFocusEffect(
    useCallback(() => {
      if (cursor.fileId === fileId) return;
      const updateUrl = () => router.setParams({ fileId: cursor.fileId });
      const timer = setTimeout(updateUrl, URL_UPDATE_DELAY_MS);
      return () => clearTimeout(timer);
    }, [cursor.fileId, fileId]),
  );
  const foundIndex = slides.findIndex(({ memory, file }) =>
    cursor.fileId === undefined ? memory.id === memoryId : file.id === cursor.fileId,
  );
  const index = foundIndex === -1 ? Math.min(cursor.index, slides.length - 1) : foundIndex;
  const slide = slides[index];
  if (!slide) return <ItemRemovedScreen />;
  if (index !== cursor.index) setCursor({ ...cursor, index });

  const moveBy = (slideCount: number) => {
    const target = slides[index + slideCount];
    if (target) setCursor({ fileId: target.file.id, index: index + slideCount });
  };
  return (
    <Viewer
      {...slide}
      slides={slides}
      index={index}
      hasDetailsLink={Boolean(albumId ?? eventId)}
      parentPath={getParentPath(slide.memory.storyId, { memoryId, albumId, eventId })}
      onMove={moveBy}
    />
  );
}
