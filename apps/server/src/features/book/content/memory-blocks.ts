import { joinDetails } from '@storytelling/domain';
import type { ContentMemory } from '../../story-content';
import type { Block } from '../layout/blocks';
import { toBookImage } from './book-image';
import { formatMemoryCredit } from './credits';
import type { Manuscript } from './manuscript';
import { bookMessages } from './messages';
import { createRecordingBlock } from './recording-blocks';
import { createHeadingBlocks, createTextBlocks, groupBlocks, isolateText } from './text-blocks';

const MEMORY_SPACE = 26;
/** A longer caption is set as body text, which can continue on the next page. */
const MAX_SHORT_CAPTION_BYTES = 360;
const MAX_SHORT_CAPTION_LINES = 5;
const MAX_SHORT_QUOTE_LENGTH = 180;
const OPENING_QUOTE_PATTERN = /^["“„«]/;
const IMAGE_BLOCK = { kind: 'photo', spaceBefore: 12 } as const;

/** The body, transcript and comments, which follow the content that is particular to each type. */
function createProseBlocks(memory: ContentMemory, { language }: Manuscript): Block[] {
  const messages = bookMessages[language];
  const transcriptLabel =
    memory.transcriptSource === 'automatic'
      ? messages.automaticTranscript
      : memory.type === 'voice'
        ? null
        : messages.transcript;
  return [
    ...createTextBlocks('body', memory.type === 'quote' ? null : memory.body, 9),
    ...createHeadingBlocks('byline', memory.transcript && transcriptLabel, 12),
    ...createTextBlocks('body', memory.transcript, transcriptLabel ? 3 : 10),
    ...memory.comments.flatMap(({ authorName, body }) => {
      const name = isolateText(authorName ?? messages.formerMember);
      return [
        ...createHeadingBlocks('commenter', messages.formatCommenter(name), 11),
        ...createTextBlocks('comment', body),
      ];
    }),
  ];
}

function createPhotoBlocks(memory: ContentMemory, manuscript: Manuscript): Block[] {
  const credit = formatMemoryCredit(memory, manuscript);
  const images = memory.files.flatMap((file) => toBookImage(file, manuscript) ?? []);
  if (images.length === 0) {
    return [
      ...createHeadingBlocks('note', bookMessages[manuscript.language].missingPhoto, 4),
      ...createHeadingBlocks('byline', credit, 2),
      ...createTextBlocks('body', memory.title, 4),
    ];
  }
  const captionLines = [
    ...createTextBlocks('caption', memory.title),
    ...createTextBlocks('credit', credit),
  ];
  const isCaptionShort =
    Buffer.byteLength((memory.title ?? '') + credit) <= MAX_SHORT_CAPTION_BYTES &&
    captionLines.length <= MAX_SHORT_CAPTION_LINES;
  const caption = isCaptionShort ? captionLines : [];
  // Text outside the caption must not seem to belong to a neighbouring photo.
  const hasOwnText =
    !isCaptionShort || memory.questionText || memory.body || memory.comments.length > 0;
  const photo = {
    ...IMAGE_BLOCK,
    caption,
    isDocument: false,
    galleryKey: hasOwnText ? memory.id : null,
  };
  return [
    ...images.map((image) => ({ ...photo, image, keepWithNext: true })),
    ...createHeadingBlocks('credit', isCaptionShort ? null : credit, 5),
    ...createTextBlocks('body', isCaptionShort ? null : memory.title, 10),
  ];
}

function createQuoteBlocks(memory: ContentMemory, manuscript: Manuscript): Block[] {
  const text = memory.body ?? '';
  const mark: Block = { kind: 'quoteMark', spaceBefore: 12, keepWithNext: true };
  const blocks = [
    ...(OPENING_QUOTE_PATTERN.test(text) ? [] : [mark]),
    ...createTextBlocks(text.length > MAX_SHORT_QUOTE_LENGTH ? 'longQuote' : 'quote', text),
    ...createHeadingBlocks('eyebrow', memory.quoteSpeaker, 8),
    ...createTextBlocks('caption', memory.quoteContext, 2),
    ...createHeadingBlocks('credit', formatMemoryCredit(memory, manuscript), 2),
  ];
  return blocks.map((block) => ({ ...block, keepTogether: true }));
}

function createPageBlocks(memory: ContentMemory, manuscript: Manuscript): Block[] {
  const { formatMissingPage } = bookMessages[manuscript.language];
  const images = memory.files.map((file) => toBookImage(file, manuscript));
  const page = { ...IMAGE_BLOCK, caption: [], isDocument: true, galleryKey: memory.id };
  return [
    ...images.flatMap((image) => (image ? { ...page, image } : [])),
    ...images.flatMap((image, index) =>
      image ? [] : createTextBlocks('note', formatMissingPage(index + 1), 6),
    ),
  ];
}

function createContentBlocks(memory: ContentMemory, manuscript: Manuscript): Block[] {
  const createHeader = (title: string | null, kindLabel?: string | null) => [
    ...createHeadingBlocks('title', title === memory.questionText ? null : title, 5),
    ...createHeadingBlocks(
      'byline',
      joinDetails(kindLabel, formatMemoryCredit(memory, manuscript)),
      2,
    ),
  ];
  const { title, place, docKind } = memory;
  switch (memory.type) {
    case 'photo':
      return createPhotoBlocks(memory, manuscript);
    case 'quote':
      return createQuoteBlocks(memory, manuscript);
    case 'written':
      return createHeader(title);
    case 'voice':
      return [...createHeader(title), createRecordingBlock(memory, manuscript)];
    case 'document': {
      const kindLabel = bookMessages[manuscript.language].documentKinds[docKind ?? 'other'];
      return [
        ...createHeader(title ?? kindLabel, title && kindLabel),
        ...createPageBlocks(memory, manuscript),
      ];
    }
    case 'place':
      return [
        ...createHeader(title ?? place?.label ?? null),
        ...createHeadingBlocks('note', place?.address ?? null, 4),
      ];
  }
}

/** A photo that `hasAnswers` after it shares no row, so that it is clear which one they are about. */
export function createMemoryBlocks(
  memory: ContentMemory,
  manuscript: Manuscript,
  hasAnswers: boolean,
): Block[] {
  const isCentered = memory.type === 'photo' || memory.type === 'quote';
  return groupBlocks(MEMORY_SPACE, [
    ...createHeadingBlocks(isCentered ? 'centeredQuestion' : 'question', memory.questionText),
    ...createContentBlocks(memory, manuscript).map((block) =>
      hasAnswers && block.kind === 'photo' ? { ...block, galleryKey: memory.id } : block,
    ),
    ...createProseBlocks(memory, manuscript),
  ]);
}
