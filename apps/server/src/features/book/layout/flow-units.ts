import type { MeasuredBlock } from './blocks';

/** The fewest lines of a paragraph on either side of a page break. Typst applies the same rule. */
const MIN_SPLIT_LINES = 2;
/** Less space than this separates the parts of one memory. */
export const MIN_GROUP_SPACE = 16;

const BREAK_COSTS = {
  betweenGroups: 0,
  inGroup: 0.2,
  inParagraph: 0.25,
  beforeComment: 0.6,
  keptTogether: 20,
  keptWithNext: 100,
};

/** The smallest part of the flow: some lines of a paragraph, or a whole block of another kind. */
export interface FlowUnit {
  block: MeasuredBlock;
  isBlockStart: boolean;
  /** Zero for a photo, whose size depends on its page. */
  height: number;
  /** The cost of ending a page after this unit. */
  breakCost: number;
}

function getCostAfterBlock(block: MeasuredBlock, next: MeasuredBlock | undefined): number {
  if (block.keepWithNext) return BREAK_COSTS.keptWithNext;
  if (!next || next.spaceBefore >= MIN_GROUP_SPACE) return BREAK_COSTS.betweenGroups;
  if (block.keepTogether && next.keepTogether) return BREAK_COSTS.keptTogether;
  return next.kind === 'text' && next.style === 'commenter'
    ? BREAK_COSTS.beforeComment
    : BREAK_COSTS.inGroup;
}

export function splitIntoUnits(blocks: MeasuredBlock[]): FlowUnit[] {
  return blocks.flatMap((block, blockIndex) => {
    const innerLineCount = block.lineCount - 2 * MIN_SPLIT_LINES;
    const lineCounts =
      innerLineCount < 0
        ? [block.lineCount]
        : [MIN_SPLIT_LINES, ...Array<number>(innerLineCount).fill(1), MIN_SPLIT_LINES];
    const innerCost = block.keepTogether ? BREAK_COSTS.keptTogether : BREAK_COSTS.inParagraph;
    return lineCounts.map((lineCount, index) => ({
      block,
      isBlockStart: index === 0,
      height: (block.height / block.lineCount) * lineCount,
      breakCost:
        index < lineCounts.length - 1
          ? innerCost
          : getCostAfterBlock(block, blocks[blockIndex + 1]),
    }));
  });
}

/** True when `block` is an image that shares the gallery of the image before it. */
export function continuesGallery(
  previous: MeasuredBlock | undefined,
  block: MeasuredBlock,
): boolean {
  return (
    block.kind === 'photo' && previous?.kind === 'photo' && previous.galleryKey === block.galleryKey
  );
}
