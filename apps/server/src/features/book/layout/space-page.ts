import type { Block } from './blocks';
import type { PlannedPage } from './break-pages';
import { continuesGallery, MIN_GROUP_SPACE } from './flow-units';
import type { Gallery } from './gallery';
import { PHOTO_GAP } from './photo-row';

/** The space between memories can grow by this multiple of itself. */
const MAX_STRETCH = 0.9;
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

/** Spreads a page's blank height between its memories, then centres photo and opening pages. */
export function spacePage(page: PlannedPage, isCentered: boolean): SpacedPage {
  const items = listItems(page);
  const getFlexibleSpace = ({ spaceBefore }: PageItem) =>
    spaceBefore >= MIN_GROUP_SPACE ? spaceBefore : 0;
  const flexibleSpace = items.reduce((sum, item) => sum + getFlexibleSpace(item), 0);
  const stretch = flexibleSpace > 0 ? Math.min(MAX_STRETCH, page.blankHeight / flexibleSpace) : 0;
  const blankHeight = page.blankHeight - stretch * flexibleSpace;
  const hasOnlyPhotos = page.units.every(({ block }) => block.kind === 'photo');
  const hasOpener = page.units[0]?.block.kind === 'opener';
  const isSelfContained = isCentered || hasOnlyPhotos || (hasOpener && !page.endsInParagraph);
  const topSpace = isSelfContained ? blankHeight * OPTICAL_CENTER : 0;
  const firstContentIndex = hasOpener ? 1 : 0;
  return {
    items: items.map((item, index) => ({
      ...item,
      spaceBefore:
        item.spaceBefore +
        stretch * getFlexibleSpace(item) +
        (index === firstContentIndex ? topSpace : 0),
    })),
    reservedHeight: page.endsInParagraph ? blankHeight : null,
  };
}
