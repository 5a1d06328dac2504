import { getYear, groupBy } from '@storytelling/domain';
import type { ContentMemory } from '../../story-content';
import { listMemories, type Chapter, type Section } from './manuscript';

/** Moves the photos of each year ahead of its other memories, so that they can share pages. */
function groupPhotos({ kind, memories }: Section): ContentMemory[] {
  const getGroup = ({ date }: ContentMemory) => (kind === 'period' && date ? getYear({ date }) : 0);
  const getRank = ({ type }: ContentMemory) => Number(type !== 'photo');
  return memories.toSorted(
    (left, right) => getGroup(left) - getGroup(right) || getRank(left) - getRank(right),
  );
}

/** Puts the memories in print order, and drops the sections and chapters that are left empty. */
export function arrangeMemories(chapters: Chapter[]): Chapter[] {
  const memories = listMemories(chapters);
  // An answer about a photo follows it. Only memories that never move are targets, so no cycle forms.
  const targetIds = new Set<string | null>(
    memories.filter(({ photoMemoryId }) => photoMemoryId === null).map(({ id }) => id),
  );
  const answersByPhotoId = groupBy(memories, ({ photoMemoryId }) => photoMemoryId);
  const arrangeSection = (section: Section): Section => ({
    ...section,
    memories: groupPhotos(section)
      .filter(({ photoMemoryId }) => !targetIds.has(photoMemoryId))
      .flatMap((memory) => [
        memory,
        ...(targetIds.has(memory.id) ? (answersByPhotoId.get(memory.id) ?? []) : []),
      ]),
  });
  return chapters
    .map(({ decade, sections }) => ({
      decade,
      sections: sections
        .map(arrangeSection)
        .filter((section) => section.kind === 'event' || section.memories.length > 0),
    }))
    .filter(({ sections }) => sections.length > 0);
}
