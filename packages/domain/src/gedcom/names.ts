import { foldText } from '../text';
import { getText, listChildren, type GedcomNode } from './records';

const NAME_PART_TAGS = ['GIVN', 'SURN', 'NICK', '_MARNM', '_AKA'];

/** Splits `text` into words in lower case and without accents. */
export function listSearchTerms(text: string): string[] {
  return (
    foldText(text)
      .replace(/['’]/g, '')
      .match(/[\p{L}\p{N}]+/gu) ?? []
  );
}

/** Returns the preferred name of an individual's `record`, or null when it has none. */
export function readName(record: GedcomNode): string | null {
  const joinParts = (parts: string[]) => parts.join(' ').replace(/ +/g, ' ').trim();
  return (
    joinParts(getText(record, 'NAME').split('/')) ||
    joinParts([getText(record, 'NAME', 'GIVN'), getText(record, 'NAME', 'SURN')]) ||
    null
  );
}

/** Lists the search terms of every name in `record`, with nicknames and married names. */
export function readNameTerms(record: GedcomNode): string[] {
  const names = listChildren(record, 'NAME').flatMap((name) => [
    name.value,
    ...name.children.filter(({ tag }) => NAME_PART_TAGS.includes(tag)).map(({ value }) => value),
  ]);
  return [...new Set(listSearchTerms(names.join(' ')))];
}
