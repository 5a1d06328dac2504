import { foldText, type Memory } from '@storytelling/domain';

const searchTexts = new WeakMap<Memory, string>();

function getSearchText(memory: Memory): string {
  const { title, body, quoteSpeaker, date } = memory;
  const text = searchTexts.get(memory) ?? foldText([title, body, quoteSpeaker, date].join(' '));
  searchTexts.set(memory, text);
  return text;
}

/** Keeps the memories that contain every word of `query`, ignoring case and accents. */
export function filterMemories(memories: readonly Memory[], query: string): readonly Memory[] {
  const words = foldText(query).split(/\s+/).filter(Boolean);
  if (words.length === 0) return memories;
  return memories.filter((memory) => words.every((word) => getSearchText(memory).includes(word)));
}
