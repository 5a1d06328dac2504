import type { createTypstCompiler } from './typst-compiler';

const MAX_REPORTED_WORDS = 5;
/** Each takes up to 10 KB to measure. A long Chinese book has about 4,000 distinct characters. */
const MAX_CHECKED_CHARACTERS = 10_000;
const VISIBLE_CHARACTER_PATTERN = /(?![ -~])[\p{L}\p{N}\p{P}\p{S}\p{Co}]/u;
const WORD_PATTERN = /[\p{L}\p{M}\p{N}\p{Co}]{1,30}|\S/gu;

/** Lists the first words in the strings of `content` with a character that no font has. */
export function findUnprintableWords(
  compiler: ReturnType<typeof createTypstCompiler>,
  content: object,
): string[] {
  const text = JSON.stringify(content);
  const characters = [...new Set(text)].filter((character) =>
    VISIBLE_CHARACTER_PATTERN.test(character),
  );
  const missingCharacters = new Set(
    compiler.compile<string>('missing-glyphs', characters.slice(0, MAX_CHECKED_CHARACTERS)).outputs,
  );
  if (missingCharacters.size === 0) return [];
  return [...new Set(text.match(WORD_PATTERN))]
    .filter((word) => Array.from(word).some((character) => missingCharacters.has(character)))
    .slice(0, MAX_REPORTED_WORDS);
}
