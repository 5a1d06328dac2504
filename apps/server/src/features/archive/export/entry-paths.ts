import type { MediaFile } from '@storytelling/domain';
import { toSafeFileName } from '../../exports';
import type { ContentMemory, StoryContent } from '../../story-content';
import { MESSAGES } from '../messages';
import { formatIsoDate } from './jpeg-metadata';

export interface PlannedFile {
  file: MediaFile;
  /** Null for the cover. */
  memory: ContentMemory | null;
  /** The paths, without extensions, of the converted file and of a recording's original. */
  pathStem: string;
  originalPathStem: string;
}

/** Returns a function that appends " (2)" and so on to a path that differs from no earlier one but by case. */
function createPathAllocator() {
  const countsByKey = new Map<string, number>();
  return function allocatePath(path: string): string {
    const key = path
      .toLowerCase()
      .toUpperCase()
      .normalize('NFKC')
      .replace(/\p{Cf}/gu, '');
    const count = (countsByKey.get(key) ?? 0) + 1;
    countsByKey.set(key, count);
    return count === 1 ? path : allocatePath(`${path} (${count})`);
  };
}

function formatDatePrefix({ date, datePrecision }: ContentMemory): string {
  if (date === null) return '';
  return `${formatIsoDate(date, datePrecision)}${datePrecision === 'decade' ? 's' : ''} `;
}

/** Names every file of the story, in timeline order. */
export function planFiles({ language, cover, albums, memories }: StoryContent): PlannedFile[] {
  const messages = MESSAGES[language];
  const allocatePath = createPathAllocator();
  const directoriesByAlbumId = new Map<string | null, string>(
    albums.map(({ id, name }) => {
      // A directory with an extension could collide with a file, or open as a bundle on macOS.
      const directoryName = toSafeFileName(name, messages.albums).replace(/\.(?=\w+$)/, ' ');
      return [id, allocatePath(`${messages.photos}/${directoryName}`)];
    }),
  );

  function getDirectory({ type, albumId }: ContentMemory): string {
    if (type === 'photo') return directoriesByAlbumId.get(albumId) ?? messages.photos;
    return type === 'voice' ? messages.recordings : messages.documents;
  }

  const planFile = (file: MediaFile, memory: ContentMemory | null, pathStem: string) => ({
    file,
    memory,
    pathStem,
    originalPathStem: allocatePath(`${pathStem} - ${messages.original}`),
  });

  function planMemory(memory: ContentMemory): PlannedFile[] {
    const { type, title, questionText, files } = memory;
    if (files.length === 0) return [];
    const name = toSafeFileName(title ?? questionText ?? '', messages.types[type]);
    const pathStem = allocatePath(`${getDirectory(memory)}/${formatDatePrefix(memory)}${name}`);
    return files.map((file, index) => {
      if (files.length === 1) return planFile(file, memory, pathStem);
      const number = String(index + 1).padStart(2, '0');
      const suffix = type === 'document' ? messages.formatPage(number) : number;
      return planFile(file, memory, allocatePath(`${pathStem} - ${suffix}`));
    });
  }

  return [
    ...(cover ? [planFile(cover, null, messages.cover)] : []),
    ...memories.flatMap(planMemory),
  ];
}
