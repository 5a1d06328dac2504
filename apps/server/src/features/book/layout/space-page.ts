import type { Block } from './blocks';
import type { PlannedPage } from './break-pages';
import { continuesGallery, MIN_GROUP_SPACE } from './flow-units';
import type { Gallery } from './gallery';
import { PHOTO_GAP } from './photo-row';

/** The space between memories can grow by this multiple of itself. */
const MAX_STRETCH = 0.9;
const MAX_BLANK_BESIDE_OPENER = 80;
const MAX_BLANK_AT_BOTTOM = 110;
/** Of the blank height, the share above centred content. */
const OPTICAL_CENTER = 0.4;

type PageItem = Block | ({ kind: 'gallery'; spaceBefore: number; rowGap: number } & Gallery);

/** The input of template/book.typ for one page. */
interface SpacedPage {
  /** The blocks that start on this page. */
  items: PageItem[];
  /** Set when the last paragraph continues: the height to reserve so that it breaks as planned. */
  reservedHeight: number | null;
}

function listItems({ units, galleries }: PlannedPage): PageItem[] {
  const remainingGalleries = [...galleries];
  return units.flatMap(({ block, isBlockStart }, index): PageItem[] => {
    if (!isBlockStart || continuesGallery(units[index - 1]?.block, block)) return [];
    const spaceBefore = index === 0 ? 0 : block.spaceBefore;
    const gallery = block.kind === 'photo' && remainingGalleries.shift();
    return [
      gallery
        ? { kind: 'gallery', ...gallery, spaceBefore, rowGap: PHOTO_GAP }
        : { ...block, spaceBefore },
    ];
  });
}

const getFlexibleSpace = ({ spaceBefore }: PageItem) =>
  spaceBefore >= MIN_GROUP_SPACE ? spaceBefore : 0;

/** Gives a page's blank height to its opener, then to the spaces between memories, then to its top. */
export function spacePage(page: PlannedPage, isCentered: boolean): SpacedPage {
  const items = listItems(page);
  const [firstUnit] = page.units;
  const hasOpener = firstUnit?.block.kind === 'opener';
  const openerGrowth = hasOpener ? Math.max(0, page.blankHeight - MAX_BLANK_BESIDE_OPENER) : 0;
  const flexibleSpace = items.reduce((sum, item) => sum + getFlexibleSpace(item), 0);
  const stretch = Math.min(MAX_STRETCH, (page.blankHeight - openerGrowth) / (flexibleSpace || 1));
  const blankHeight = page.blankHeight - openerGrowth - stretch * flexibleSpace;

  const startsGroup = firstUnit?.isBlockStart && getFlexibleSpace(firstUnit.block) > 0;
  const isSparse =
    startsGroup && !hasOpener && !page.endsInParagraph && blankHeight > MAX_BLANK_AT_BOTTOM;
  const hasOnlyPhotos = page.units.every(({ block }) => block.kind === 'photo');
  const topSpace = isCentered || hasOnlyPhotos || isSparse ? blankHeight * OPTICAL_CENTER : 0;
  return {
    items: items.map((item, index) => ({
      ...item,
      ...(hasOpener && index === 0 && { growth: openerGrowth }),
      spaceBefore:
        item.spaceBefore + stretch * getFlexibleSpace(item) + (index === 0 ? topSpace : 0),
    })),
    reservedHeight: page.endsInParagraph ? blankHeight : null,
  };
}
