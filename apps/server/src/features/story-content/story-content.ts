import type {
  Album,
  Language,
  MediaFile,
  Memory,
  MemoryComment,
  Place,
  PromptAnswer,
  Story,
  StoryEvent,
} from '@storytelling/domain';
import type { PromptTheme } from '@storytelling/domain/prompts';

interface Credit {
  /** Null after the author deleted their account, and for a member without a display name. */
  authorName: string | null;
}

export interface ContentMemory extends Memory, Credit {
  /** The custom question, or the text of the catalogue prompt in the content's language. */
  questionText: string | null;
  promptTheme: PromptTheme | null;
  place: Place | null;
  album: Album | null;
  /** In page order, with every status. Only a `ready` file has variants. */
  files: MediaFile[];
  /** Oldest first. */
  comments: (MemoryComment & Credit)[];
}

export interface ContentEvent extends StoryEvent, Credit {
  place: Place | null;
  /** A memory can belong to several events. */
  memories: ContentMemory[];
}

export type TimelineEntry =
  { kind: 'event'; item: ContentEvent } | { kind: 'memory'; item: ContentMemory };

/** Everything in a story that is not deleted. Lists of events and memories are in timeline order. */
export interface StoryContent {
  language: Language;
  story: Story;
  cover: MediaFile | null;
  events: ContentEvent[];
  memories: ContentMemory[];
  /** The events, and between them the dated memories that belong to no event. */
  timeline: TimelineEntry[];
  /** The memories with neither a date nor an event. */
  undatedMemories: ContentMemory[];
  albums: (Album & { memories: ContentMemory[] })[];
  places: Place[];
  promptAnswers: PromptAnswer[];
}
