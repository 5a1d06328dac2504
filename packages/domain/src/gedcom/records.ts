// read-gedcom's own parser rejects blank lines, indentation and the raw line breaks that some
// programs leave in notes, and it builds nodes for a whole file at once.

export interface GedcomNode {
  tag: string;
  value: string;
  children: GedcomNode[];
}

/** The unparsed lines of each record, by cross-reference id (xref). */
export interface RecordIndex {
  individuals: Map<string, string>;
  families: Map<string, string>;
}

const RECORD_START_PATTERN = /^[ \t]*0[ \t]+(?:(@[^@\s]+@)[ \t]+(\w+)|(?:TRLR|_\w+)\b)/gim;
const LINE_PATTERN = /^[ \t]*([1-9]\d?)[ \t]+(\w+)(?:[ \t](.*))?$/gm;

export function indexRecords(text: string): RecordIndex {
  const index: RecordIndex = { individuals: new Map(), families: new Map() };
  let previousMatch: RegExpExecArray | undefined;
  for (const match of text.matchAll(RECORD_START_PATTERN)) {
    const [, xref = '', tag = ''] = previousMatch ?? [];
    const recordText = text.slice(previousMatch?.index, match.index);
    if (tag.toUpperCase() === 'INDI') index.individuals.set(xref, recordText);
    if (tag.toUpperCase() === 'FAM') index.families.set(xref, recordText);
    previousMatch = match;
  }
  return index;
}

/** Parses one record. Lines without a level or a parent are skipped. */
export function parseRecord(recordText = ''): GedcomNode {
  const record: GedcomNode = { tag: '', value: '', children: [] };
  const ancestors = [record];
  for (const [, levelText, tag = '', value = ''] of recordText.matchAll(LINE_PATTERN)) {
    const level = Number(levelText);
    const parent = ancestors[level - 1];
    if (!parent) continue;
    const node: GedcomNode = { tag: tag.toUpperCase(), value, children: [] };
    if (node.tag === 'CONC') parent.value += value;
    else if (node.tag === 'CONT') parent.value += `\n${value}`;
    else parent.children.push(node);
    ancestors.length = level;
    ancestors.push(node);
  }
  return record;
}

export function listChildren(node: GedcomNode, tag: string): GedcomNode[] {
  return node.children.filter((child) => child.tag === tag);
}

/** Returns the value at the tag `path` below `node` as one line in NFC, or '' when absent. */
export function getText(node: GedcomNode, ...path: string[]): string {
  const target = path.reduce<GedcomNode | undefined>(
    (parent, tag) => parent?.children.find((child) => child.tag === tag),
    node,
  );
  if (!target) return '';
  return target.value
    .split('\n')
    .map((line) => line.replace(/\s+/g, ' ').trim())
    .filter(Boolean)
    .join(', ')
    .replaceAll('@@', '@')
    .normalize();
}
