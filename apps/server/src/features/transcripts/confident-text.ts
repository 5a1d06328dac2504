import type { Block, Line } from 'tesseract.js';

// Tesseract's confidence runs from 0 to 100. Print scores about 90, handwriting and pictures under 50.
const MIN_LINE_CONFIDENCE = 65;
const MIN_WORD_CONFIDENCE = 30;
const MIN_EVIDENCE_CONFIDENCE = 85;
const WORD_PATTERN = /[\p{L}\p{N}]{2}/u;
const EVIDENCE_PATTERN = /[\p{L}\p{N}]{4}/u;

function formatLine({ confidence, words }: Line): string[] {
  const text = words
    .filter((word) => word.confidence >= MIN_WORD_CONFIDENCE)
    .map((word) => word.text)
    .join(' ');
  return confidence >= MIN_LINE_CONFIDENCE && WORD_PATTERN.test(text) ? [text] : [];
}

/** Keeps the confident lines. A page without one certain word has only specks, and gives no text. */
export function extractConfidentText(blocks: Block[]): string {
  const paragraphs = blocks.flatMap((block) => block.paragraphs);
  const hasPrint = paragraphs
    .flatMap(({ lines }) => lines.flatMap(({ words }) => words))
    .some(
      ({ confidence, text }) =>
        confidence >= MIN_EVIDENCE_CONFIDENCE && EVIDENCE_PATTERN.test(text),
    );
  if (!hasPrint) return '';
  return paragraphs.flatMap(({ lines }) => lines.flatMap(formatLine).join('\n') || []).join('\n\n');
}
