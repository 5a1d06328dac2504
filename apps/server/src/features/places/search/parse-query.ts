import { foldWord, joinWords, WORD_PATTERN } from '../name-keys';
import { CONNECTOR_WORDS, PLACE_TYPE_WORDS } from './vocabulary';

const MAX_NAME_WORD_COUNT = 7;
/** Earlier words can only be part of the street. */
const MAX_SEARCHED_WORD_COUNT = 12;

export interface Word {
  text: string;
  /** Offsets in the query. */
  startOffset: number;
  endOffset: number;
  /** A segment is the text between commas, brackets and their like. */
  startsSegment: boolean;
  endsSegment: boolean;
  hasDigit: boolean;
  /** True for a word that a result need not account for, such as "near" or "county". */
  isOptional: boolean;
}

/** Consecutive words that may be a name. `end` is exclusive. */
export interface Span {
  start: number;
  end: number;
  key: string;
  startsSegment: boolean;
  endsSegment: boolean;
}

export interface ParsedQuery {
  text: string;
  words: Word[];
  spans: Span[];
}

function splitWords(query: string): Word[] {
  const matches = [...query.matchAll(WORD_PATTERN)];
  const isSeparated = (left?: RegExpExecArray, right?: RegExpExecArray) =>
    !left || !right || /[,，、،;()\n]|\s[-–—/]\s/.test(query.slice(left.index, right.index));
  return matches.map((match, index) => {
    const text = foldWord(match[0]);
    const nextMatch = matches[index + 1];
    const endsSegment = isSeparated(match, nextMatch);
    const precedesName = !endsSegment && !/\d/.test(nextMatch?.[0] ?? '');
    return {
      text,
      startOffset: match.index,
      endOffset: match.index + match[0].length,
      startsSegment: isSeparated(matches[index - 1], match),
      endsSegment,
      hasDigit: /\d/.test(text),
      isOptional: PLACE_TYPE_WORDS.has(text) || (CONNECTOR_WORDS.has(text) && precedesName),
    };
  });
}

export function parseQuery(text: string): ParsedQuery {
  const words = splitWords(text);
  const spans: Span[] = [];
  for (const [start, { startsSegment }] of words.entries()) {
    if (start < words.length - MAX_SEARCHED_WORD_COUNT) continue;
    const texts: string[] = [];
    for (const { text: wordText, endsSegment } of words.slice(start, start + MAX_NAME_WORD_COUNT)) {
      texts.push(wordText);
      spans.push({
        start,
        end: start + texts.length,
        key: joinWords(texts),
        startsSegment,
        endsSegment,
      });
      if (endsSegment) break;
    }
  }
  return { text, words, spans };
}

/** Returns the query text, as it was typed, from the first to the last of `words`. */
export function getTypedText({ text }: ParsedQuery, words: readonly Word[]): string {
  const typedText = text.slice(words[0]?.startOffset ?? 0, words.at(-1)?.endOffset ?? 0);
  return (/\([^)]*$/.test(typedText) ? `${typedText})` : typedText).replace(/\s+/g, ' ');
}
