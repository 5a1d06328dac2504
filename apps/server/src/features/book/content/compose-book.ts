import { joinDetails } from '@storytelling/domain';
import { formatYearRange } from '../../../year-range';
import type { ContentEvent, ContentMemory } from '../../story-content';
import type { Block } from '../layout/blocks';
import { toBookImage } from './book-image';
import { formatAuthor, formatContributors, formatDate, formatEventDate } from './credits';
import type { Chapter, Manuscript, Section } from './manuscript';
import { createMemoryBlocks } from './memory-blocks';
import { bookMessages } from './messages';
import {
  createHeadingBlocks,
  createTextBlocks,
  groupBlocks,
  isolateText,
  toDirectedText,
} from './text-blocks';

const SECTION_SPACE = 34;
/** A longer description is set as body text instead of centred under its heading. */
const MAX_LEAD_LENGTH = 240;
/** Past this, the table of contents lists the chapters only. */
const MAX_CONTENTS_ROWS = 200;

function createSectionTitle(title: string, anchor: string): Block[] {
  return createHeadingBlocks('section', title, 3).map((block) => ({ ...block, anchor }));
}

function createEventBlocks(event: ContentEvent, anchor: string, manuscript: Manuscript): Block[] {
  const { title, place, authorName, description } = event;
  const credit = joinDetails(
    place && isolateText(place.label),
    formatAuthor(authorName, manuscript),
  );
  const isLead =
    description && description.length <= MAX_LEAD_LENGTH && !description.includes('\n');
  return [
    ...createHeadingBlocks('eyebrow', formatEventDate(event, manuscript)),
    ...createSectionTitle(title, anchor),
    ...createHeadingBlocks('credit', credit, 3),
    ...(isLead
      ? createHeadingBlocks('lead', description, 8)
      : createTextBlocks('body', description, 10)),
  ];
}

/** Shows that the memories after it do not belong to the event before it. */
function createDivider(memories: ContentMemory[]): Block {
  return { kind: 'divider', label: formatYearRange(memories), spaceBefore: 0, keepWithNext: true };
}

function createChapterBlocks(chapter: Chapter, number: number, manuscript: Manuscript): Block[] {
  const messages = bookMessages[manuscript.language];

  function createHeader(section: Section, index: number): Block[] {
    const anchor = `section-${number}-${index}`;
    switch (section.kind) {
      case 'event':
        return createEventBlocks(section.event, anchor, manuscript);
      case 'theme':
        return createSectionTitle(section.title, anchor);
      case 'period':
        return index === 0 ? [] : [createDivider(section.memories)];
    }
  }

  const opener: Block = {
    kind: 'opener',
    number,
    label: messages.formatChapterNumber(number),
    title:
      chapter.decade === null ? messages.undatedChapter : messages.formatDecade(chapter.decade),
    anchor: `chapter-${number}`,
    spaceBefore: SECTION_SPACE,
    keepWithNext: true,
  };
  const sectionBlocks = chapter.sections.flatMap((section, index) => {
    const blocks = section.memories.flatMap((memory, memoryIndex, memories) =>
      createMemoryBlocks(
        memory,
        manuscript,
        memories[memoryIndex + 1]?.photoMemoryId === memory.id,
      ),
    );
    return groupBlocks(SECTION_SPACE, [
      ...createHeader(section, index),
      ...groupBlocks(18, blocks),
    ]);
  });
  return [opener, ...sectionBlocks];
}

function createContentsBlocks(body: Block[], title: string): Block[] {
  const rows = body.flatMap((block) => {
    if (!block.anchor || (block.kind !== 'opener' && block.kind !== 'text')) return [];
    const isChapter = block.kind === 'opener';
    return {
      kind: 'contentsRow' as const,
      title: isChapter ? toDirectedText(block.title) : block,
      target: block.anchor,
      isChapter,
      spaceBefore: isChapter ? 11 : 0,
    };
  });
  const listedRows = rows
    .filter(({ isChapter }) => isChapter || rows.length <= MAX_CONTENTS_ROWS)
    .map((row, index, all) => ({
      ...row,
      keepWithNext: row.isChapter && all[index + 1]?.isChapter === false,
    }));
  return rows.length > 0 ? [{ kind: 'contentsTitle', title, spaceBefore: 0 }, ...listedRows] : [];
}

export function composeBook(manuscript: Manuscript) {
  const { story, cover, options, chapters, createdAt } = manuscript;
  const messages = bookMessages[manuscript.language];
  const title = options.title ?? story.subjectName;
  const body = chapters.flatMap((chapter, index) =>
    createChapterBlocks(chapter, index + 1, manuscript),
  );
  const frontMatter = {
    title: toDirectedText(title),
    subtitle: toDirectedText(
      title.includes(story.subjectName) ? messages.subtitle : story.subjectName,
    ),
    monogram: /\p{L}\p{M}*/u.exec(story.subjectName)?.[0].toUpperCase() ?? '',
    coverImage: cover && toBookImage(cover, manuscript),
    dedication: createTextBlocks('lead', options.dedication),
    contributorsLabel: messages.contributors,
    contributors: toDirectedText(formatContributors(manuscript)),
    date: formatDate({ date: createdAt.slice(0, 10), datePrecision: 'month' }, manuscript),
    notesTitle: messages.notes,
  };
  return { frontMatter, contents: createContentsBlocks(body, messages.contents), body };
}
