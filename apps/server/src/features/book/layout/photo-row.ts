import type { CaptionSize, PhotoBlock } from './blocks';

export const PHOTO_GAP = 14;
const BISECTION_STEPS = 12;
/** With no neighbour, a caption can be this wide even when its photo is narrower. */
const SINGLE_PHOTO_CAPTION_WIDTH = 290;
const NO_CAPTION: CaptionSize = { width: 0, height: 0 };

/** A photo with its caption centred under it. */
export interface PhotoCell {
  photo: PhotoBlock;
  /** Of the photo's centre, from the centre of the row. */
  centerX: number;
  top: number;
  width: number;
  height: number;
  caption: CaptionSize;
}

export interface PhotoRow {
  cells: PhotoCell[];
  height: number;
}

/** Sizes a stack of photos of one width, so that it is `maxHeight` tall without its last caption. */
function fitColumn(photos: PhotoBlock[], maxHeight: number, isOnlyColumn: boolean) {
  const heightPerWidth = photos.reduce((sum, { image }) => sum + 1 / image.aspectRatio, 0);
  const maxWidth = photos.reduce((min, { image }) => Math.min(min, image.maxWidth), Infinity);
  const getCaption = ({ captionSizes }: PhotoBlock) =>
    captionSizes.find(
      (size) => size.width <= Math.max(width, isOnlyColumn ? SINGLE_PHOTO_CAPTION_WIDTH : 0),
    ) ??
    captionSizes.at(-1) ??
    NO_CAPTION;
  const sumInnerSpace = () =>
    photos.slice(0, -1).reduce((sum, photo) => sum + getCaption(photo).height + PHOTO_GAP, 0);
  let width = Math.min(maxWidth, maxHeight / heightPerWidth);
  // A narrower column can make an inner caption taller, which narrows the column again.
  for (let innerSpace = 0; innerSpace < sumInnerSpace();) {
    innerSpace = sumInnerSpace();
    width = Math.max(1, Math.min(width, (maxHeight - innerSpace) / heightPerWidth));
  }
  return {
    photos,
    getCaption,
    width,
    outerWidth: isOnlyColumn
      ? width
      : photos.reduce((max, photo) => Math.max(max, getCaption(photo).width), width),
    height: width * heightPerWidth + sumInnerSpace(),
  };
}

/**
 * Sets columns side by side at the largest common height that fits. Proportions are kept, and a
 * photo that reaches its `maxWidth` stops growing. Returns null when the captions do not fit.
 */
export function fitPhotoRow(
  stacks: PhotoBlock[][],
  maxWidth: number,
  maxHeight: number,
): PhotoRow | null {
  const isOnlyColumn = stacks.length === 1;
  const measureWidth = (height: number) =>
    stacks.reduce(
      (sum, photos) => sum + fitColumn(photos, height, isOnlyColumn).outerWidth + PHOTO_GAP,
      -PHOTO_GAP,
    );
  let [low, high] = [measureWidth(maxHeight) <= maxWidth ? maxHeight : 0, maxHeight];
  for (let step = 0; step < BISECTION_STEPS && low < high; step += 1) {
    const middle = (low + high) / 2;
    if (measureWidth(middle) <= maxWidth) low = middle;
    else high = middle;
  }
  if (measureWidth(low) > maxWidth) return null;

  const columns = stacks.map((photos) => fitColumn(photos, low, isOnlyColumn));
  const baseline = Math.max(...columns.map(({ height }) => height));
  const cells: PhotoCell[] = [];
  let left = -measureWidth(low) / 2;
  for (const { photos, getCaption, width, outerWidth, height: columnHeight } of columns) {
    let top = baseline - columnHeight;
    for (const photo of photos) {
      const [height, caption] = [width / photo.image.aspectRatio, getCaption(photo)];
      cells.push({ photo, centerX: left + outerWidth / 2, top, width, height, caption });
      top += height + caption.height + PHOTO_GAP;
    }
    left += outerWidth + PHOTO_GAP;
  }
  return {
    cells,
    height: Math.max(...cells.map((cell) => cell.top + cell.height + cell.caption.height)),
  };
}
