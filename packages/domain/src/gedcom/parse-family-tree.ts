import { MAX_GEDCOM_BYTES } from '../limits';
import { decodeGedcom } from './decode-gedcom';
import { findGedcomYear } from './gedcom-date';
import { readName, readNameTerms } from './names';
import { getText, indexRecords, parseRecord, type RecordIndex } from './records';

export interface TreeIndividual {
  /** Unique in one file. A new export may assign another. */
  xref: string;
  name: string | null;
  birthYear: number | null;
  deathYear: number | null;
  searchTerms: string[];
}

export interface FamilyTree {
  /** In file order. */
  individuals: TreeIndividual[];
  records: RecordIndex;
}

export type FamilyTreeFailureReason =
  | 'empty'
  /** The size exceeds MAX_GEDCOM_BYTES. */
  | 'too_large'
  /** A ZIP or GEDZIP archive, from which the user must extract the .ged file. */
  | 'zip_archive'
  | 'not_gedcom'
  /** The trailer record is missing, as after an interrupted download. */
  | 'truncated'
  | 'no_individuals';

export type FamilyTreeParseResult =
  { ok: true; tree: FamilyTree } | { ok: false; reason: FamilyTreeFailureReason };

function readIndividual([xref, recordText]: [string, string]): TreeIndividual {
  const record = parseRecord(recordText);
  return {
    xref,
    name: readName(record),
    birthYear: findGedcomYear(getText(record, 'BIRT', 'DATE')),
    deathYear: findGedcomYear(getText(record, 'DEAT', 'DATE')),
    searchTerms: readNameTerms(record),
  };
}

/** Parses a GEDCOM 5.5 or 7 file. Never throws. */
export function parseFamilyTree(bytes: Uint8Array): FamilyTreeParseResult {
  if (bytes.length > MAX_GEDCOM_BYTES) return { ok: false, reason: 'too_large' };
  const text = decodeGedcom(bytes).trim();
  if (text === '') return { ok: false, reason: 'empty' };
  if (text.startsWith('PK\x03\x04')) return { ok: false, reason: 'zip_archive' };
  if (!/^0[ \t]+HEAD\b/i.test(text)) return { ok: false, reason: 'not_gedcom' };
  if (!/^[ \t]*0[ \t]+TRLR\b/im.test(text)) return { ok: false, reason: 'truncated' };
  const records = indexRecords(text);
  if (records.individuals.size === 0) return { ok: false, reason: 'no_individuals' };
  return {
    ok: true,
    tree: { individuals: Array.from(records.individuals, readIndividual), records },
  };
}
