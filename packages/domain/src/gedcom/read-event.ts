import type { PartialDate } from '../dates';
import type { EventCategory } from '../entities';
import { isKnownPosition, type Position } from '../position';
import { getEventCategory, type TreeEventKind } from './event-kinds';
import { parseGedcomDate } from './gedcom-date';
import { getText, type GedcomNode } from './records';

const ADDRESS_PART_TAGS = ['ADR1', 'ADR2', 'CITY', 'STAE', 'CTRY'];

/** Texts are never truncated, so they can exceed the limits of an event's fields. */
export type EventFacts = (PartialDate | { date: null; datePrecision: null }) & {
  kind: TreeEventKind;
  category: EventCategory;
  /** The partner in a family event, or the child in a `childBirth`. */
  relatedName: string | null;
  /** The file's own description, such as an occupation or a degree. */
  detail: string | null;
  /** The date as the file words it. */
  dateText: string | null;
  /** True when `dateText` says more than `date`, as "ABT 1947" and "FROM 1945 TO 1985" do. */
  isApproximate: boolean;
  place: string | null;
  position: Position | null;
};

/** Parses "N20.67", "20,67 N" or "-103.35". Returns NaN for other text. */
function parseDegrees(text: string): number {
  const magnitude = /^[NSEW+-]? ?(\d+(?:[.,]\d+)?) ?[NSEW]?$/i.exec(text)?.[1];
  return Number(magnitude?.replace(',', '.')) * (/[SW-]/i.test(text) ? -1 : 1);
}

function readPosition(node: GedcomNode): Position | null {
  const position = {
    latitude: parseDegrees(getText(node, 'PLAC', 'MAP', 'LATI')),
    longitude: parseDegrees(getText(node, 'PLAC', 'MAP', 'LONG')),
  };
  return isKnownPosition(position) ? position : null;
}

function readPlace(node: GedcomNode): string | null {
  const text =
    getText(node, 'PLAC') ||
    getText(node, 'ADDR') ||
    ADDRESS_PART_TAGS.map((tag) => getText(node, 'ADDR', tag)).join();
  // An unknown jurisdiction is written as an empty part: "Lyon, , , France".
  const parts = text.split(',').map((part) => part.trim());
  return parts.filter(Boolean).join(', ') || null;
}

function readDetail(node: GedcomNode): string | null {
  // The value "Y" only asserts that the event happened.
  const parts = new Set([getText(node, 'TYPE'), getText(node).replace(/^Y$/i, '')]);
  return [...parts].filter(Boolean).join(': ') || null;
}

export function readEvent(
  node: GedcomNode,
  kind: TreeEventKind,
  relatedName: string | null,
): EventFacts {
  const dateValue = getText(node, 'DATE');
  // GEDCOM 7 keeps the original wording of a date in PHRASE.
  const phrase = getText(node, 'DATE', 'PHRASE');
  const gedcomDate = parseGedcomDate(dateValue || phrase);
  return {
    kind,
    category: getEventCategory(kind),
    relatedName,
    detail: readDetail(node),
    ...(gedcomDate ?? { date: null, datePrecision: null }),
    dateText: phrase || dateValue || null,
    isApproximate: gedcomDate !== null && (gedcomDate.isApproximate || phrase !== ''),
    place: readPlace(node),
    position: readPosition(node),
  };
}
