import type { PhotoBlock } from './blocks';
import type { PageGeometry } from './page-geometry';
import { fitPhotoRow, PHOTO_GAP, type PhotoCell, type PhotoRow } from './photo-row';

/** The number of photos stacked in each column of a row. */
const ROW_PATTERNS = [[1], [1, 1], [1, 1, 1], [1, 2], [2, 1]];
const MAX_ROW_PHOTOS = 3;
/** Fractions of the content area. All rows of a gallery share one, so that their edges align. */
const SCALES = [1, 0.96, 0.92, 0.88, 0.84, 0.8, 0.75, 0.7, 0.65, 0.6, 0.54, 0.48, 0.42, 0.35];
const HEIGHT_BUCKET = 12;
/** The share of the content area below which an image counts as small, and what that costs. */
const PHOTO_TARGET = { areaShare: 0.3, weight: 0.2 };
const DOCUMENT_TARGET = { areaShare: 0.55, weight: 0.9 };
const BLANK_AREA_WEIGHT = 2;

export interface SizeOption {
  height: number;
  cost: number;
}

export interface Gallery extends SizeOption {
  rows: PhotoRow[];
}

/** Keeps the cheapest option in each range of heights, which bounds the search. */
export function keepCheapest<Option extends SizeOption>(options: Option[]): Option[] {
  if (options.length < 2) return options;
  const optionByBucket = new Map<number, Option>();
  for (const option of options) {
    const bucket = Math.floor(option.height / HEIGHT_BUCKET);
    if (option.cost < (optionByBucket.get(bucket)?.cost ?? Infinity))
      optionByBucket.set(bucket, option);
  }
  return [...optionByBucket.values()];
}

function getRowCost({ cells, height }: PhotoRow, { contentWidth, contentHeight }: PageGeometry) {
  const contentArea = contentWidth * contentHeight;
  function getCellCost({ photo: { image, isDocument }, ...cell }: PhotoCell): number {
    const largestArea = Math.min(image.maxWidth, contentWidth) ** 2 / image.aspectRatio;
    const { areaShare, weight } = isDocument ? DOCUMENT_TARGET : PHOTO_TARGET;
    const targetArea = contentArea * areaShare;
    const shortfall = Math.log(Math.min(largestArea, targetArea) / (cell.width * cell.height));
    const coveredArea = cell.width * (cell.height + cell.caption.height);
    return weight * Math.max(0, shortfall) ** 2 - (BLANK_AREA_WEIGHT * coveredArea) / contentArea;
  }
  return cells.reduce(
    (sum, cell) => sum + getCellCost(cell),
    (BLANK_AREA_WEIGHT * height) / contentHeight,
  );
}

/** Lists the rows that start with the first of `photos`, as galleries of one row. */
function listFirstRows(photos: PhotoBlock[], scale: number, geometry: PageGeometry): Gallery[] {
  return ROW_PATTERNS.flatMap((pattern) => {
    let endIndex = 0;
    const stacks = pattern.map((count) => photos.slice(endIndex, (endIndex += count)));
    const hasStackedPages = stacks.some((stack) => stack.length > 1 && stack[0]?.isDocument);
    if (endIndex > photos.length || hasStackedPages) return [];
    const row = fitPhotoRow(stacks, geometry.contentWidth * scale, geometry.contentHeight * scale);
    return row ? { rows: [row], height: row.height, cost: getRowCost(row, geometry) } : [];
  });
}

/** Arranges runs of consecutive photos. Results are cached by the run's first photo. */
export function createGalleryPlanner(photos: PhotoBlock[], geometry: PageGeometry) {
  const indexByPhoto = new Map(photos.map((photo, index) => [photo, index]));

  function createEntry(startIndex: number) {
    const rowPhotos = photos.slice(startIndex, startIndex + MAX_ROW_PHOTOS);
    return {
      firstRowsByScale: SCALES.map((scale) => listFirstRows(rowPhotos, scale, geometry)),
      galleriesByCount: new Map<number, Gallery[][]>(),
    };
  }
  const cache = new Map<number, ReturnType<typeof createEntry>>();

  function listGalleriesByScale(startIndex: number, count: number): Gallery[][] {
    const entry = cache.get(startIndex) ?? createEntry(startIndex);
    cache.set(startIndex, entry);
    const galleries =
      entry.galleriesByCount.get(count) ??
      entry.firstRowsByScale.map((firstRows, scaleIndex) =>
        keepCheapest(
          firstRows.flatMap((head) => {
            const headCount = head.rows[0]?.cells.length ?? 0;
            if (headCount >= count) return headCount === count ? [head] : [];
            const tails = listGalleriesByScale(startIndex + headCount, count - headCount);
            return stackGalleries(head, tails[scaleIndex] ?? [], geometry.contentHeight);
          }),
        ),
      );
    entry.galleriesByCount.set(count, galleries);
    return galleries;
  }

  return {
    listGalleries: (firstPhoto: PhotoBlock, count: number) =>
      keepCheapest(listGalleriesByScale(indexByPhoto.get(firstPhoto) ?? 0, count).flat()),
    evictPhoto: (photo: PhotoBlock) => cache.delete(indexByPhoto.get(photo) ?? 0),
  };
}

function stackGalleries(head: Gallery, tails: Gallery[], maxHeight: number): Gallery[] {
  const offset = head.height + PHOTO_GAP;
  return tails
    .filter((tail) => offset + tail.height <= maxHeight)
    .map((tail) => ({
      rows: head.rows.concat(tail.rows),
      height: offset + tail.height,
      cost: head.cost + tail.cost,
    }));
}
