import type { TimelineItem } from '@storytelling/client';
import { groupIntoBlocks, type MemoryBlock } from '../memories';

const UNDATED_PREVIEW_COUNT = 30;

type RowContent =
  | TimelineItem
  /** `dot` marks a memory that stands on the rail by itself. */
  | { kind: 'block'; key: string; block: MemoryBlock; rail: 'dot' | 'line' | 'none' }
  | { kind: 'more'; key: string; groupKey: string; hiddenCount: number };

/** The list recycles a row for another of its `type`. */
export type TimelineRow = RowContent & { type: string };

function getRowType(row: RowContent): string {
  if (row.kind === 'block') return row.block.kind === 'card' ? row.block.memory.type : 'photos';
  const hasPlayer = row.kind === 'event' && row.memories.some(({ type }) => type === 'voice');
  return hasPlayer ? 'eventWithPlayer' : row.kind;
}

function buildRows(item: TimelineItem, isExpanded: boolean): RowContent[] {
  if (item.kind === 'decade' || item.kind === 'event') return [item];
  const { key: groupKey, memories } = item;
  const buildBlockRows = (rail: 'dot' | 'line' | 'none', count = memories.length) =>
    groupIntoBlocks(memories.slice(0, count)).map((block): RowContent => ({
      kind: 'block',
      key: block.key,
      block,
      rail,
    }));
  if (item.kind === 'group') {
    if (memories.length === 1) return buildBlockRows('dot');
    return isExpanded ? [item, ...buildBlockRows('line')] : [item];
  }
  const hiddenCount = memories.length - UNDATED_PREVIEW_COUNT;
  if (isExpanded || hiddenCount <= 0) return [item, ...buildBlockRows('none')];
  return [
    item,
    ...buildBlockRows('none', UNDATED_PREVIEW_COUNT),
    { kind: 'more', key: `more:${groupKey}`, groupKey, hiddenCount },
  ];
}

const rowCache = new WeakMap<TimelineItem, { isExpanded: boolean; rows: TimelineRow[] }>();

/** Flattens `items` for the list. The rows of an unchanged item keep their identity. */
export function listTimelineRows(
  items: readonly TimelineItem[],
  expandedKeys: readonly string[],
): TimelineRow[] {
  return items.flatMap((item) => {
    const isExpanded = expandedKeys.includes(item.key);
    const cached = rowCache.get(item);
    if (cached?.isExpanded === isExpanded) return cached.rows;
    const rows = buildRows(item, isExpanded).map((row) => ({ ...row, type: getRowType(row) }));
    rowCache.set(item, { isExpanded, rows });
    return rows;
  });
}
