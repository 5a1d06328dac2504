import { getYear } from '../dates';
import type { TreeEventKind } from './event-kinds';
import { listSearchTerms } from './names';
import type { EventFacts } from './read-event';

/** Three parts of this length and the rest of a key stay within MAX_KEY_LENGTH. */
const MAX_PART_LENGTH = 48;
/** Kinds that usually occur once per person or couple, so their key survives a corrected date. */
const SINGULAR_KINDS: readonly TreeEventKind[] = [
  'birth',
  'engagement',
  'marriage',
  'divorce',
  'death',
  'burial',
  'cremation',
];

function createKeyPart(text: string | null, maxTermCount?: number): string {
  const part = listSearchTerms(text ?? '')
    .slice(0, maxTermCount)
    .join('-');
  return [...part].slice(0, MAX_PART_LENGTH).join('');
}

/**
 * Adds a unique `importKey` to each of the sorted `events` of the person named `name`. A key omits
 * what changes between exports: xrefs, record order, places, middle names and surnames. Events
 * store their key, so a change of its format makes the next import offer them again.
 */
export function assignImportKeys(name: string | null, events: EventFacts[]) {
  const countByPrefix = new Map<string, number>();
  return events.map((event) => {
    const { kind, date, detail, relatedName } = event;
    const parts = ['gedcom', createKeyPart(name, 1), kind, createKeyPart(relatedName, 1)];
    if (!SINGULAR_KINDS.includes(kind)) {
      parts.push(date === null ? '' : String(getYear({ date })), createKeyPart(detail));
    }
    const prefix = parts.join(':');
    const occurrence = (countByPrefix.get(prefix) ?? 0) + 1;
    countByPrefix.set(prefix, occurrence);
    return { ...event, importKey: `${prefix}:${occurrence}` };
  });
}
