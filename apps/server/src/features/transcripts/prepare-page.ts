import sharp, { type OutputInfo, type Sharp } from 'sharp';
import { estimateSkewDegrees } from './estimate-skew';

const BACKGROUND_EDGE_PX = 320;
const BACKGROUND_WINDOW_PX = 21;
const SKEW_EDGE_PX = 1_000;
const MIN_EDGE_PX = 16;
const WHITE_LEVEL = 255;
/** A pixel at this fraction of the background's level, or above it, is blank paper. */
const PAPER_FRACTION = 0.92;

export interface PageSource {
  filePath: string;
  rotationDegrees: number;
}

interface Grayscale {
  data: Buffer;
  info: OutputInfo;
}

const toGrayscale = (image: Sharp) => image.grayscale().raw().toBuffer({ resolveWithObject: true });
const openGrayscale = ({ data, info: { width, height } }: Grayscale) =>
  sharp(data, { raw: { width, height, channels: 1 } });

/** Divides each pixel by the median level around it, which removes shadows and the paper's tint. */
async function flattenLighting(page: Grayscale): Promise<Grayscale> {
  const reduced = await toGrayscale(
    openGrayscale(page).resize(BACKGROUND_EDGE_PX, BACKGROUND_EDGE_PX, { fit: 'fill' }),
  );
  const median = await toGrayscale(openGrayscale(reduced).median(BACKGROUND_WINDOW_PX));
  const { data, info } = await toGrayscale(
    openGrayscale(median).resize(page.info.width, page.info.height, { fit: 'fill' }),
  );
  page.data.forEach((level, index) => {
    const paperLevel = PAPER_FRACTION * (data[index] ?? 0);
    data[index] = level >= paperLevel ? WHITE_LEVEL : (WHITE_LEVEL * level) / paperLevel;
  });
  return { data, info };
}

/** Resolves to an evenly lit PNG with level lines, or to null for a blank or tiny image. */
export async function preparePage({
  filePath,
  rotationDegrees,
}: PageSource): Promise<Buffer | null> {
  const upright = await toGrayscale(sharp(filePath).rotate(rotationDegrees));
  if (Math.min(upright.info.width, upright.info.height) < MIN_EDGE_PX) return null;
  const page = await flattenLighting(upright);
  if (page.data.every((level) => level === WHITE_LEVEL)) return null;
  const { data, info } = await toGrayscale(
    openGrayscale(page)
      .resize(SKEW_EDGE_PX, SKEW_EDGE_PX, { fit: 'inside' })
      .normalize({ lower: 0, upper: 100 }),
  );
  return openGrayscale(page)
    .rotate(-estimateSkewDegrees(data, info.width), { background: 'white' })
    .toColorspace('b-w')
    .png({ compressionLevel: 1 })
    .toBuffer();
}
