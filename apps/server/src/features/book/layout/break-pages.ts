import type { MeasuredBlock, PhotoBlock } from './blocks';
import { continuesGallery, splitIntoUnits, type FlowUnit } from './flow-units';
import { createGalleryPlanner, keepCheapest, type Gallery, type SizeOption } from './gallery';
import type { PageGeometry } from './page-geometry';

const MAX_PAGE_PHOTOS = 9;
const PAGE_COST = 0.15;
const BLANK_HEIGHT_WEIGHT = 14;
/** The share of a chapter's last page that can stay blank at no cost. */
const CHAPTER_END_ALLOWANCE = 0.1;
/** Larger, because the opener grows into the blank height. */
const ONE_PAGE_CHAPTER_ALLOWANCE = 0.3;
/** Equals the cost of a chapter's last page that is about 35% blank. */
const MID_PAGE_OPENER_COST = 0.8;
/** A chapter that starts with less text than this on its first page has a stranded opener. */
const MIN_HEIGHT_AFTER_OPENER = 130;
const STRANDED_OPENER_COST = 5;
const HEIGHT_TOLERANCE = 0.01;

/** One choice of size for each gallery of a page. */
interface GallerySet extends SizeOption {
  galleries: Gallery[];
}

export interface PlannedPage {
  units: FlowUnit[];
  galleries: Gallery[];
  blankHeight: number;
  endsInParagraph: boolean;
}

interface Breakpoint extends Pick<PlannedPage, 'galleries' | 'blankHeight'> {
  totalCost: number;
  startIndex: number;
}

function appendGallery(sets: GallerySet[], options: Gallery[], maxHeight: number): GallerySet[] {
  const results: GallerySet[] = [];
  for (const set of sets) {
    for (const gallery of options) {
      const height = set.height + gallery.height;
      if (height > maxHeight) continue;
      results.push({
        height,
        cost: set.cost + gallery.cost,
        galleries: [...set.galleries, gallery],
      });
    }
  }
  return keepCheapest(results);
}

/**
 * Chooses the page breaks and the photo arrangements together, by dynamic programming over the
 * whole flow. Blank space costs its square, so it is spread thinly instead of left on one page.
 */
export function breakPages(blocks: MeasuredBlock[], geometry: PageGeometry): PlannedPage[] {
  const pageHeight = geometry.contentHeight + HEIGHT_TOLERANCE;
  const units = splitIntoUnits(blocks);
  const planner = createGalleryPlanner(
    blocks.filter((block) => block.kind === 'photo'),
    geometry,
  );
  /** The cheapest last page of the units before each index. */
  const breakpoints = new Map<number, Breakpoint>();
  const isChapterEnd = (endIndex: number) => (units[endIndex]?.block.kind ?? 'opener') === 'opener';

  function recordPage(startIndex: number, endIndex: number, fixed: SizeOption, sets: GallerySet[]) {
    const hasOpener = units[startIndex]?.block.kind === 'opener';
    const endAllowance = hasOpener ? ONE_PAGE_CHAPTER_ALLOWANCE : CHAPTER_END_ALLOWANCE;
    const allowance = isChapterEnd(endIndex) ? endAllowance : 0;
    for (const { height, cost, galleries } of sets) {
      const blankHeight = pageHeight - fixed.height - height;
      const blankShare = blankHeight / pageHeight - allowance;
      const totalCost = fixed.cost + cost + BLANK_HEIGHT_WEIGHT * Math.max(0, blankShare) ** 2;
      if (totalCost < (breakpoints.get(endIndex)?.totalCost ?? Infinity)) {
        breakpoints.set(endIndex, { totalCost, startIndex, galleries, blankHeight });
      }
    }
  }

  function recordPagesFrom(startIndex: number): void {
    let cost = (breakpoints.get(startIndex)?.totalCost ?? 0) + PAGE_COST;
    let height = 0;
    let minHeight = 0;
    let photoCount = 0;
    let hasBlockStart = false;
    let sets: GallerySet[] = [{ height: 0, cost: 0, galleries: [] }];
    let run: { firstPhoto: PhotoBlock; count: number; earlierSets: GallerySet[] } | undefined;
    for (
      let index = startIndex, unit = units[index];
      unit && sets.length > 0;
      unit = units[index]
    ) {
      const { block, isBlockStart, breakCost } = unit;
      if (!continuesGallery(units[index - 1]?.block, block)) run = undefined;
      if (index > startIndex && isBlockStart && !run) height += block.spaceBefore;
      if (index > startIndex && block.kind === 'opener') cost += MID_PAGE_OPENER_COST;
      height += unit.height;
      if (block.kind === 'opener') minHeight = height + MIN_HEIGHT_AFTER_OPENER;
      hasBlockStart ||= isBlockStart;
      const freeHeight = pageHeight - height;
      if (block.kind === 'photo') {
        if ((photoCount += 1) > MAX_PAGE_PHOTOS) return;
        run ??= { firstPhoto: block, count: 0, earlierSets: sets };
        run.count += 1;
        minHeight = 0;
        sets = appendGallery(
          run.earlierSets,
          planner.listGalleries(run.firstPhoto, run.count),
          freeHeight,
        );
      } else {
        sets = sets.filter((set) => set.height <= freeHeight);
      }
      index += 1;
      // Nothing can shorten a page that lies inside one paragraph, so Typst always fills it.
      const next = units[index];
      if (hasBlockStart || !next || next.isBlockStart || next.height > freeHeight) {
        const isStranded = height < minHeight && !isChapterEnd(index);
        const pageCost = cost + breakCost + (isStranded ? STRANDED_OPENER_COST : 0);
        recordPage(startIndex, index, { height, cost: pageCost }, sets);
      }
    }
  }

  for (const [index, { block }] of units.entries()) {
    if (index === 0 || breakpoints.has(index)) recordPagesFrom(index);
    if (block.kind === 'photo') planner.evictPhoto(block);
  }

  const pages: PlannedPage[] = [];
  for (let endIndex = units.length; endIndex > 0;) {
    const breakpoint = breakpoints.get(endIndex);
    if (!breakpoint)
      throw new RangeError(`No page of height ${pageHeight} ends at unit ${endIndex}`);
    const endsInParagraph = units[endIndex]?.isBlockStart === false;
    pages.push({
      ...breakpoint,
      units: units.slice(breakpoint.startIndex, endIndex),
      endsInParagraph,
    });
    endIndex = breakpoint.startIndex;
  }
  return pages.reverse();
}
