import { copyFile, mkdir, readFile, writeFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import path from 'node:path';
import subsetFont from 'subset-font';

const STYLES_BY_FAMILY = {
  Inter: ['400Regular', '600SemiBold'],
  Literata: ['400Regular', '400Regular_Italic', '600SemiBold'],
};

// The Latin alphabets, Vietnamese included. A browser shows other scripts in a system font.
const CODE_POINT_RANGES = [
  [0x20, 0x17f],
  [0x1a0, 0x1b0],
  [0x218, 0x21b],
  [0x2bb, 0x2bc],
  [0x1ea0, 0x1ef9],
  [0x2010, 0x203a],
  [0x20ac, 0x20ac],
] as const;

const characters = CODE_POINT_RANGES.flatMap(([first, last]) =>
  Array.from({ length: last - first + 1 }, (_, index) => String.fromCodePoint(first + index)),
).join('');

const require = createRequire(import.meta.url);
const outputDirectory = path.resolve(import.meta.dirname, '../assets/fonts');
await mkdir(outputDirectory, { recursive: true });

for (const [family, styles] of Object.entries(STYLES_BY_FAMILY)) {
  const packageName = `@expo-google-fonts/${family.toLowerCase()}`;
  const licensePath = require.resolve(`${packageName}/LICENSE_FONT`);
  await copyFile(licensePath, path.join(outputDirectory, `${family}-LICENSE.txt`));
  for (const style of styles) {
    const fontName = `${family}_${style}`;
    const font = await readFile(require.resolve(`${packageName}/${style}/${fontName}.ttf`));
    const subset = await subsetFont(font, characters, { targetFormat: 'woff2' });
    await writeFile(path.join(outputDirectory, `${fontName}.woff2`), subset);
  }
}
