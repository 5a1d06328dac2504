import { createBookFilter, getBookDecade, type BookExclusions } from '@storytelling/domain';
import type { ContentMemory, StoryContent } from '../../story-content';
import { arrangeMemories } from './arrange-memories';
import type { Chapter, Section } from './manuscript';
import { bookMessages, type BookMessages } from './messages';

const THEME_BY_TYPE = {
  photo: 'photos',
  voice: 'stories',
  written: 'stories',
  quote: 'quotes',
  document: 'documents',
  place: 'places',
} as const;

/** A memory's theme is that of its prompt, or else its album, or else follows from its type. */
function groupByTheme(memories: ContentMemory[], { themes }: BookMessages): Section[] {
  const groups = new Map(Object.values(themes).map((title) => [title, [] as ContentMemory[]]));
  for (const memory of memories) {
    const title = memory.promptTheme
      ? themes[memory.promptTheme]
      : (memory.album?.name ?? themes[THEME_BY_TYPE[memory.type]]);
    if (!groups.get(title)?.push(memory)) groups.set(title, [memory]);
  }
  return [...groups]
    .filter(([, group]) => group.length > 0)
    .map(([title, group]) => ({ kind: 'theme', title, memories: group }));
}

/** Applies the exclusions. A memory with several events appears once, under the earliest. */
export function selectChapters(content: StoryContent, exclusions: BookExclusions): Chapter[] {
  const isIncluded = createBookFilter(exclusions);
  const excludedKinds = new Set(exclusions.excludedKinds);
  const visitedIds = new Set<string>();

  function selectMemories(memories: ContentMemory[], decade: number | null): ContentMemory[] {
    const selection = memories.filter(
      ({ id, type }) => !visitedIds.has(id) && isIncluded({ id, kind: type, decade }),
    );
    for (const { id } of memories) visitedIds.add(id);
    return selection.map((memory) => ({
      ...memory,
      comments: excludedKinds.has('comment') ? [] : memory.comments,
      transcript: excludedKinds.has('transcript') || isOcrText(memory) ? null : memory.transcript,
    }));
  }

  const sectionsByDecade = new Map<number | null, Section[]>();
  for (const { kind, item } of content.timeline) {
    const decade = getBookDecade(item.date);
    const sections = sectionsByDecade.get(decade) ?? [];
    sectionsByDecade.set(decade, sections);
    const memories = selectMemories(kind === 'event' ? item.memories : [item], decade);
    const lastSection = sections.at(-1);
    if (kind === 'event' && isIncluded({ id: item.id, kind, decade })) {
      sections.push({ kind, event: item, memories });
    } else if (lastSection?.kind === 'period') {
      lastSection.memories.push(...memories);
    } else if (memories.length > 0) {
      sections.push({ kind: 'period', memories });
    }
  }
  const undatedMemories = selectMemories(content.undatedMemories, null);
  sectionsByDecade.set(null, groupByTheme(undatedMemories, bookMessages[content.language]));
  return arrangeMemories([...sectionsByDecade].map(([decade, sections]) => ({ decade, sections })));
}

/** OCR reads only print, which is legible on the scanned page itself. */
function isOcrText({ type, transcriptSource }: ContentMemory): boolean {
  return type === 'document' && transcriptSource === 'automatic';
}
