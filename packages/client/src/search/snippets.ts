import type { SearchField } from './documents';
import { createKey, type QueryTerm } from './term-index';
import { iterateTokens, type Token } from './tokenize';

const SNIPPET_LENGTH = 160;
/** Short enough that the match is on the first or second line of a phone's row. */
const LEADING_CONTEXT_LENGTH = 28;
const IDENTIFYING_FIELD_NAMES: readonly SearchField['name'][] = ['text', 'question', 'place'];

export interface TextSegment {
  text: string;
  isMatch: boolean;
}

type SnippetFieldName = Exclude<SearchField['name'], 'title' | 'year'>;

interface MatchDescription {
  title: TextSegment[] | null;
  snippet: { fieldName: SnippetFieldName; segments: TextSegment[] } | null;
}

function findPrefix({ terms }: Token, prefixes: QueryTerm): string | undefined {
  return prefixes.find((prefix) => terms.some((term) => createKey(term).startsWith(prefix)));
}

function findMatchOffset(text: string, prefixes: QueryTerm): number | undefined {
  for (const token of iterateTokens(text)) if (findPrefix(token, prefixes)) return token.start;
  return undefined;
}

/** Returns one line of `text` around `matchOffset`, starting at a word where there are spaces. */
function sliceExcerpt(text: string, matchOffset: number): string {
  const contextStart = Math.max(0, matchOffset - LEADING_CONTEXT_LENGTH);
  const start =
    contextStart && contextStart + text.slice(contextStart, matchOffset).search(/\s/) + 1;
  const end = start + SNIPPET_LENGTH;
  const excerpt = text
    .slice(start, end)
    .replace(/^[\uDC00-\uDFFF]|[\uD800-\uDBFF]$/g, '')
    .replace(/\s+/g, ' ');
  return `${start > 0 ? '…' : ''}${excerpt.trim()}${end < text.length ? '…' : ''}`;
}

function createSegments(text: string, matchOffset: number, prefixes: QueryTerm): TextSegment[] {
  const excerpt = sliceExcerpt(text, matchOffset);
  const segments: TextSegment[] = [];
  let offset = 0;
  const appendUntil = (end: number, isMatch: boolean) => {
    if (end <= offset) return;
    const lastSegment = segments.at(-1);
    if (lastSegment?.isMatch === isMatch) lastSegment.text += excerpt.slice(offset, end);
    else segments.push({ text: excerpt.slice(offset, end), isMatch });
    offset = end;
  };
  for (const token of iterateTokens(excerpt)) {
    const prefix = findPrefix(token, prefixes);
    if (prefix === undefined) continue;
    appendUntil(token.start, false);
    // A word is highlighted whole, since a split would break the joining of Arabic letters.
    appendUntil(token.isBigram ? token.start + prefix.trim().length : token.end, true);
  }
  appendUntil(excerpt.length, false);
  return segments;
}

/** Highlights the title, and excerpts the field that best explains what the title does not. */
function describeFields(
  fields: readonly SearchField[],
  queryTerms: readonly QueryTerm[],
): MatchDescription {
  const prefixes = queryTerms.flat();
  const titleText = fields.find(({ name }) => name === 'title')?.text ?? '';
  const title = titleText
    ? createSegments(titleText, findMatchOffset(titleText, prefixes) ?? 0, prefixes)
    : null;
  const remainingPrefixes = queryTerms
    .filter((queryTerm) => findMatchOffset(titleText, queryTerm) === undefined)
    .flat();
  for (const { name, text } of remainingPrefixes.length > 0 ? fields : []) {
    if (name === 'title' || name === 'year') continue;
    const matchOffset = findMatchOffset(text, remainingPrefixes);
    if (matchOffset === undefined) continue;
    return {
      title,
      snippet: { fieldName: name, segments: createSegments(text, matchOffset, prefixes) },
    };
  }
  const text = fields.find(({ name }) => name === 'text')?.text;
  return {
    title,
    snippet: text ? { fieldName: 'text', segments: createSegments(text, 0, prefixes) } : null,
  };
}

/** An untitled item whose snippet is not its text is headed by a field that identifies it. */
export function describeMatch(
  fields: readonly SearchField[],
  queryTerms: readonly QueryTerm[],
): MatchDescription {
  const { title, snippet } = describeFields(fields, queryTerms);
  const field = fields.find(({ name }) => IDENTIFYING_FIELD_NAMES.includes(name));
  if (title || !field || field.name === snippet?.fieldName) return { title, snippet };
  return { title: createSegments(field.text, 0, queryTerms.flat()), snippet };
}
