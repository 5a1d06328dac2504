import { compareDates, compareStrings } from '../dates';
import { findEventKind } from './event-kinds';
import { assignImportKeys } from './import-key';
import { readName } from './names';
import type { FamilyTree } from './parse-family-tree';
import { readEvent, type EventFacts } from './read-event';
import { getText, listChildren, parseRecord, type GedcomNode, type RecordIndex } from './records';

export type TreeEvent = EventFacts & { importKey: string };

function listXrefs(record: GedcomNode, ...tags: string[]): string[] {
  return tags.flatMap((tag) => listChildren(record, tag)).map((node) => getText(node));
}

function readRecordEvents(record: GedcomNode, relatedName: string | null): EventFacts[] {
  // A repeated birth or death is another source's version of the first, which is preferred.
  const alternates = new Set(['BIRT', 'DEAT'].flatMap((tag) => listChildren(record, tag).slice(1)));
  return record.children.flatMap((node) => {
    const kind = findEventKind(node.tag);
    return kind && !alternates.has(node) ? [readEvent(node, kind, relatedName)] : [];
  });
}

function readFamilyEvents(records: RecordIndex, family: GedcomNode, xref: string): EventFacts[] {
  const partnerXrefs = listXrefs(family, 'HUSB', 'WIFE');
  if (!partnerXrefs.includes(xref)) return [];
  const partnerXref = partnerXrefs.find((candidate) => candidate !== xref) ?? '';
  const partner = parseRecord(records.individuals.get(partnerXref));
  const childBirths = listXrefs(family, 'CHIL').flatMap((childXref) => {
    const child = parseRecord(records.individuals.get(childXref));
    const [birth] = listChildren(child, 'BIRT');
    return birth ? [readEvent(birth, 'childBirth', readName(child))] : [];
  });
  return [...readRecordEvents(family, readName(partner)), ...childBirths];
}

/**
 * Lists the events of the individual `xref` in date order. Events whose date is missing or
 * unreadable come last with a null `date`, and need one from the user before they can be saved.
 */
export function listTreeEvents({ records }: FamilyTree, xref: string): TreeEvent[] {
  const individual = parseRecord(records.individuals.get(xref));
  const familyEvents = [...records.families.values()]
    .filter((recordText) => recordText.includes(xref))
    .flatMap((recordText) => readFamilyEvents(records, parseRecord(recordText), xref));
  const eventByContent = new Map(
    [...readRecordEvents(individual, null), ...familyEvents]
      .filter((event) => event.dateText ?? event.place ?? event.detail ?? event.relatedName)
      .map((event) => [JSON.stringify(event), event]),
  );
  // The content breaks ties, so that the order of the records affects no importKey.
  const events = [...eventByContent]
    .sort(
      ([leftContent, left], [rightContent, right]) =>
        compareDates(left.date, right.date) || compareStrings(leftContent, rightContent),
    )
    .map(([, event]) => event);
  return assignImportKeys(readName(individual), events);
}
