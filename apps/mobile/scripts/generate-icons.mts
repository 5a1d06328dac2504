import { mkdir } from 'node:fs/promises';
import path from 'node:path';
import sharp from 'sharp';

const COLORS = {
  sky: '#F2CDB5',
  sun: '#FDEFE0',
  far: '#D9947A',
  near: '#A0432A',
  ground: '#6E3A32',
};

// An open book whose pages are hills under the sun. The design fills 0 to 100 on both axes.
const SUN = '<circle cx="50" cy="33" r="14"/>';

function drawPages(spineY: number, halfWidth: number, thickness: number): string {
  const [left, right, edgeY] = [50 - halfWidth, 50 + halfWidth, spineY - 8];
  const [crestY, bottomY] = [spineY - 15, spineY + thickness];
  return `<path d="M${left} ${edgeY} Q34 ${crestY} 50 ${spineY} Q66 ${crestY} ${right} ${edgeY}
    v${thickness} Q66 ${crestY + thickness} 50 ${bottomY} Q34 ${crestY + thickness} ${left} ${edgeY + thickness}Z"/>`;
}

function fillShape(shape: string, color: string): string {
  return `<g fill="${color}" stroke="${color}" stroke-width="2" stroke-linejoin="round">${shape}</g>`;
}

function drawSymbol(colors: Omit<typeof COLORS, 'sky'>, scale: number): string {
  return `<g transform="translate(50 50) scale(${scale}) translate(-50 -50)">
    ${fillShape(SUN, colors.sun)}
    ${fillShape(drawPages(61, 35, 5), colors.far)}
    ${fillShape(drawPages(70, 35, 5), colors.near)}
    ${fillShape(drawPages(79, 35, 5), colors.ground)}
  </g>`;
}

const SQUARE = `<rect width="100" height="100" fill="${COLORS.sky}"/>`;
const ROUNDED_SQUARE = `<rect width="100" height="100" rx="22" fill="${COLORS.sky}"/>`;
const CIRCLE = `<circle cx="50" cy="50" r="50" fill="${COLORS.sky}"/>`;
const MONOCHROME = { sun: 'black', far: 'black', near: 'black', ground: 'black' };

// The scales keep the symbol inside the area that each system's mask leaves visible.
const ICONS = [
  { file: 'assets/icon.png', sizePx: 1_024, content: SQUARE + drawSymbol(COLORS, 1) },
  { file: 'assets/adaptive-icon.png', sizePx: 1_024, content: SQUARE + drawSymbol(COLORS, 0.6) },
  { file: 'assets/monochrome-icon.png', sizePx: 1_024, content: drawSymbol(MONOCHROME, 0.6) },
  { file: 'assets/splash-icon.png', sizePx: 1_024, content: CIRCLE + drawSymbol(COLORS, 0.85) },
  {
    file: 'public/icons/favicon.png',
    sizePx: 64,
    content: ROUNDED_SQUARE + drawSymbol(COLORS, 1.1),
  },
  { file: 'public/icons/apple-touch.png', sizePx: 180, content: SQUARE + drawSymbol(COLORS, 1) },
  { file: 'public/icons/192.png', sizePx: 192, content: ROUNDED_SQUARE + drawSymbol(COLORS, 1) },
  { file: 'public/icons/512.png', sizePx: 512, content: ROUNDED_SQUARE + drawSymbol(COLORS, 1) },
  { file: 'public/icons/maskable.png', sizePx: 512, content: SQUARE + drawSymbol(COLORS, 0.8) },
];

for (const { file, sizePx, content } of ICONS) {
  const outputPath = path.resolve(import.meta.dirname, '..', file);
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${sizePx}" height="${sizePx}" viewBox="0 0 100 100">${content}</svg>`;
  await mkdir(path.dirname(outputPath), { recursive: true });
  await sharp(Buffer.from(svg)).png({ palette: true }).toFile(outputPath);
}
