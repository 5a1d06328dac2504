import type { Block, DirectedText, TextStyle } from '../layout/blocks';

const RTL_LETTER_PATTERN = /[\p{sc=Arabic}\p{sc=Hebrew}]/u;
const BIDI_ISOLATE_PATTERN = /\u2068[^\u2068\u2069]*\u2069/gu;
const LINE_BREAK_PATTERN = /\r\n|[\n\r\v\f\u0085\u2028\u2029]/u;
/** Scripts that wrap without spaces are excluded. */
const LONG_WORD_PATTERN = /[^\s\p{scx=Han}\p{scx=Hira}\p{scx=Kana}\p{sc=Thai}-]{25,}/gu;
const PARAGRAPH_SPACE = 9;
/** A longer line is prose, so a single line break after it starts a paragraph. */
const MAX_VERSE_LENGTH = 100;

const segmenter = new Intl.Segmenter();

/** Typst lets a word that is wider than its column run off the page. */
function insertBreakOpportunities(word: string): string {
  // Intl.Segmenter takes quadratic time in the length of its input.
  return word.replace(/.{1,500}/gu, (part) =>
    Array.from(segmenter.segment(part), ({ segment }) => `${segment}\u200B`).join(''),
  );
}

/** Makes one paragraph, whose direction is that of its first letter, as in UAX #9. */
export function toDirectedText(source: string): DirectedText {
  const text = source
    .normalize('NFC')
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .trim()
    .replace(LONG_WORD_PATTERN, insertBreakOpportunities);
  const firstLetter = /\p{L}/u.exec(text.replace(BIDI_ISOLATE_PATTERN, ''))?.[0] ?? '';
  return { text, isRtl: RTL_LETTER_PATTERN.test(firstLetter) };
}

/** Keeps a right-to-left name from reordering the text around it. */
export function isolateText(text: string): string {
  return RTL_LETTER_PATTERN.test(text) ? `\u2068${text}\u2069` : text;
}

/** Returns one block for each line of `source` that is not blank. */
export function createTextBlocks(style: TextStyle, source: string | null, spaceBefore = 0) {
  const blocks: Extract<Block, { kind: 'text' }>[] = [];
  let previousLength = 0;
  for (const line of source?.split(LINE_BREAK_PATTERN) ?? []) {
    const { text, isRtl } = toDirectedText(line);
    const isNewParagraph = previousLength === 0 || previousLength > MAX_VERSE_LENGTH;
    const space = blocks.length === 0 ? spaceBefore : isNewParagraph ? PARAGRAPH_SPACE : 0;
    if (text) blocks.push({ kind: 'text', style, text, isRtl, spaceBefore: space });
    previousLength = text.length;
  }
  return blocks;
}

/** Returns at most one block, which stays on the page of the block that follows it. */
export function createHeadingBlocks(
  style: TextStyle,
  source: string | null,
  spaceBefore = 0,
): Block[] {
  if (!source) return [];
  const flow = { spaceBefore, keepTogether: true, keepWithNext: true };
  return [{ kind: 'text', style, ...toDirectedText(source), ...flow }];
}

/** Sets the space above a group of blocks, and allows a page break after it. */
export function groupBlocks(spaceBefore: number, blocks: Block[]): Block[] {
  return blocks.map((block, index) => ({
    ...block,
    ...(index === 0 && { spaceBefore }),
    ...(index === blocks.length - 1 && { keepWithNext: false }),
  }));
}
