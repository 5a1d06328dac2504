import type { BookOptions } from '@storytelling/domain';
import type { ContentEvent, ContentMemory, StoryContent } from '../../story-content';

export type Section = { memories: ContentMemory[] } & (
  | { kind: 'event'; event: ContentEvent }
  /** The dated memories between two events. */
  | { kind: 'period' }
  | { kind: 'theme'; title: string }
);

export interface Chapter {
  /** Null for the chapter of undated memories. */
  decade: number | null;
  sections: Section[];
}

/** Everything that the typesetting process needs. It holds no image data. */
export interface Manuscript extends Pick<StoryContent, 'language' | 'story' | 'cover'> {
  options: Pick<BookOptions, 'title' | 'dedication' | 'size'>;
  chapters: Chapter[];
  storedFileIds: Set<string>;
  publicUrl: string;
  createdAt: string;
}

export function listMemories(chapters: Chapter[]): ContentMemory[] {
  return chapters.flatMap(({ sections }) => sections.flatMap(({ memories }) => memories));
}

export function listEvents(chapters: Chapter[]): ContentEvent[] {
  return chapters.flatMap(({ sections }) =>
    sections.flatMap((section) => (section.kind === 'event' ? [section.event] : [])),
  );
}
