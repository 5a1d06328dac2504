import { createRequire } from 'node:module';
import sharp from 'sharp';

const FONT_PATH = createRequire(import.meta.url).resolve(
  '@expo-google-fonts/literata/400Regular/Literata_400Regular.ttf',
);

/** Sets Pango `markup` on a sheet of aged paper, as a JPEG. */
export function drawPage(markup: string): Promise<Buffer> {
  const text = {
    text: `<span foreground="#33291F">${markup}</span>`,
    font: 'Literata 17',
    fontfile: FONT_PATH,
    width: 1300,
    dpi: 230,
    spacing: 14,
    rgba: true,
  };
  return sharp({ create: { width: 1700, height: 2200, channels: 3, background: '#F4EBD7' } })
    .composite([{ input: { text }, left: 200, top: 240 }])
    .jpeg({ quality: 88 })
    .toBuffer();
}
