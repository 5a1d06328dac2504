import { getYear, type Memory, type StoryEvent } from '@storytelling/domain';
import {
  selectAuthorName,
  selectComments,
  selectMemoriesByDate,
  selectPlace,
  selectEvents,
} from '../selectors';
import { diffTables } from '../selectors/table-index';
import type { StoryView } from '../types';

export type SearchItem = Memory | StoryEvent;
export type GetPromptText = (promptId: string) => string | null;

export interface SearchField {
  name:
    | 'title'
    | 'text'
    | 'transcript'
    | 'speaker'
    | 'narrator'
    | 'question'
    | 'place'
    | 'comment'
    | 'author'
    | 'year';
  text: string;
}

export function findItem({ tables }: StoryView, id: string): SearchItem | undefined {
  return tables.memory.get(id) ?? tables.event.get(id);
}

/** Lists the searchable texts of `item`, in the order in which a snippet prefers them. */
export function listFields(
  view: StoryView,
  item: SearchItem,
  getPromptText: GetPromptText,
): SearchField[] {
  const fields: SearchField[] = [];
  const addField = (name: SearchField['name'], ...texts: (string | null | undefined)[]) => {
    for (const text of texts) if (text) fields.push({ name, text });
  };
  addField('title', item.title);
  if ('type' in item) {
    addField('text', item.body, item.quoteContext);
    addField('transcript', item.transcript);
    addField('speaker', item.quoteSpeaker);
    addField('narrator', item.narratorName);
    addField('question', item.question, item.promptId && getPromptText(item.promptId));
    for (const comment of selectComments(view, item.id)) addField('comment', comment.body);
  } else {
    addField('text', item.description);
  }
  const place = selectPlace(view, item);
  addField('place', place?.label, place?.address);
  addField('author', selectAuthorName(view, item));
  if (item.date !== null) {
    const year = getYear({ date: item.date });
    addField('year', `${year} ${year - (year % 10)}s`);
  }
  return fields;
}

function listChangedRows<T>(previous: ReadonlyMap<string, T>, next: ReadonlyMap<string, T>): T[] {
  const { added, removed } = diffTables(previous, next);
  return [...added, ...removed];
}

/** Lists the items whose fields can differ between the views: without `previous`, all by date. */
export function listChangedItemIds(previous: StoryView | undefined, next: StoryView): string[] {
  const listItems = () => [...selectEvents(next), ...selectMemoriesByDate(next)];
  if (!previous) return listItems().map(({ id }) => id);
  const [before, after] = [previous.tables, next.tables];
  const referencedIds = new Set<string | null>([
    ...listChangedRows(before.place, after.place).map(({ id }) => id),
    ...listChangedRows(before.membership, after.membership).map(({ userId }) => userId),
  ]);
  const referringItems = (referencedIds.size > 0 ? listItems() : []).filter(
    ({ placeId, authorId }) => referencedIds.has(placeId) || referencedIds.has(authorId),
  );
  return [
    ...listChangedRows(before.event, after.event),
    ...listChangedRows(before.memory, after.memory),
    ...referringItems,
  ]
    .map(({ id }) => id)
    .concat(listChangedRows(before.comment, after.comment).map(({ memoryId }) => memoryId));
}
