import { readdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, constants, gzip } from 'node:zlib';

const COMPRESSIBLE_FILE_PATTERN = /\.(css|html|m?js|json|svg|ttf|wasm|webmanifest)$/;
const LEVELS = { fastest: { brotli: 1, gzip: 1 }, smallest: { brotli: 11, gzip: 9 } };

/** Writes a `.br` and a `.gz` file beside each compressible file under `directory`. */
export async function compressFiles(directory: string, goal: keyof typeof LEVELS): Promise<void> {
  const brotliOptions = { params: { [constants.BROTLI_PARAM_QUALITY]: LEVELS[goal].brotli } };

  async function compressFile(relativePath: string) {
    const filePath = path.join(directory, relativePath);
    const content = await readFile(filePath);
    await writeFile(`${filePath}.br`, await promisify(brotliCompress)(content, brotliOptions));
    await writeFile(`${filePath}.gz`, await promisify(gzip)(content, { level: LEVELS[goal].gzip }));
  }

  const relativePaths = await readdir(directory, { recursive: true });
  await Promise.all(
    relativePaths.filter((name) => COMPRESSIBLE_FILE_PATTERN.test(name)).map(compressFile),
  );
}
