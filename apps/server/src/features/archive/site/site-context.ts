import { formatPartialDate, type DatePrecision, type MediaFile } from '@storytelling/domain';
import type { StoryContent } from '../../story-content';
import type { ManifestFile } from '../manifest';
import { MESSAGES } from '../messages';

/** A story whose files have been written to the archive. */
export interface ArchivedStory {
  content: StoryContent;
  exportedAt: string;
  getFile: (file: MediaFile) => ManifestFile;
}

export function createSiteContext(story: ArchivedStory) {
  const { language } = story.content;
  return {
    ...story,
    messages: MESSAGES[language],
    /** A memory of several events is shown under the first, and linked from the others. */
    renderedMemoryIds: new Set<string>(),
    formatDate: ({
      date,
      datePrecision,
    }: {
      date: string | null;
      datePrecision: DatePrecision | null;
    }) => date && datePrecision && formatPartialDate({ date, datePrecision }, language),
  };
}

export type SiteContext = ReturnType<typeof createSiteContext>;
