import { createRequire } from 'node:module';
import sharp from 'sharp';

const FONT_PATH = createRequire(import.meta.url).resolve(
  '@expo-google-fonts/literata/400Regular/Literata_400Regular.ttf',
);

/** Draws `text` as a JPEG of a printed page, turned clockwise by `degrees`. */
export async function createPrintedPage(text: string, { degrees = 0, hasShadow = false } = {}) {
  const margins = { top: 120, bottom: 120, left: 120, right: 120, background: 'white' };
  const page = await sharp({
    text: { text, font: 'Literata 12', fontfile: FONT_PATH, dpi: 200, rgba: true },
  })
    .flatten({ background: 'white' })
    .extend(margins)
    .png()
    .toBuffer();
  const { data, info } = await sharp(page)
    .rotate(degrees, { background: hasShadow ? 'sienna' : 'white' })
    .raw()
    .toBuffer({ resolveWithObject: true });
  const addShadow = (level: number, index: number) => {
    const brightness = 0.3 + (0.65 * ((index / info.channels) % info.width)) / info.width;
    return (70 + 0.7 * level) * brightness + 5 * Math.sin(index ** 2);
  };
  return sharp(hasShadow ? data.map(addShadow) : data, { raw: info })
    .jpeg()
    .toBuffer();
}
