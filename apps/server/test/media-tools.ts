import { readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { execa } from 'execa';
import sharp from 'sharp';
import { withTemporaryDirectory } from '../src/temporary-directory';

/** Resolves to the RGB values at fractions `x` and `y` of the image's width and height. */
export async function readPixel(content: Uint8Array, x: number, y: number) {
  const { data, info } = await sharp(content).raw().toBuffer({ resolveWithObject: true });
  const offset =
    (Math.floor(y * info.height) * info.width + Math.floor(x * info.width)) * info.channels;
  return [...data.subarray(offset, offset + 3)];
}

/** Resolves to the color of `palette` that is nearest to the center of each quadrant. */
export function readQuadrantColors(content: Uint8Array, palette: string[]) {
  const centers = [0.25, 0.75].flatMap((y) => [0.25, 0.75].map((x) => [x, y]));
  return Promise.all(
    centers.map(async ([x, y]) => {
      const pixel = await readPixel(content, x, y);
      const getDistance = (color: string) =>
        Math.hypot(
          ...pixel.map((value, index) => value - Buffer.from(color.slice(1), 'hex')[index]),
        );
      return palette.toSorted((first, second) => getDistance(first) - getDistance(second))[0];
    }),
  );
}

export function probeAudio(content: Uint8Array) {
  return withTemporaryDirectory(async (directory) => {
    const filePath = path.join(directory, 'audio');
    await writeFile(filePath, content);
    const { stdout } =
      await execa`ffprobe -v error -show_streams -show_format -of json ${filePath}`;
    return JSON.parse(stdout);
  });
}

/** Resolves to the file that ffmpeg writes for `options`, which are separated by spaces. */
export function generateAudio(options: string, extension: string) {
  return withTemporaryDirectory(async (directory) => {
    const filePath = path.join(directory, `audio.${extension}`);
    await execa`ffmpeg -v error ${options.split(' ')} ${filePath}`;
    return readFile(filePath);
  });
}
