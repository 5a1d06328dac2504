import { copyFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import path from 'node:path';
import sharp from 'sharp';
import tesseract from 'tesseract.js';
import { serveRequests } from '../../child-process';
import { withTemporaryDirectory } from '../../temporary-directory';
import { extractConfidentText } from './confident-text';
import { preparePage, type PageSource } from './prepare-page';

const LANGUAGE_CODES = ['eng', 'spa'];

/** Tesseract loads all models from one directory, and each comes in a package of its own. */
function createRecognizer() {
  return withTemporaryDirectory(async (langPath) => {
    for (const code of LANGUAGE_CODES) {
      const fileName = `${code}.traineddata.gz`;
      const modelPath = createRequire(import.meta.url).resolve(
        `@tesseract.js-data/${code}/4.0.0_best_int/${fileName}`,
      );
      await copyFile(modelPath, path.join(langPath, fileName));
    }
    const worker = await tesseract.createWorker(LANGUAGE_CODES, tesseract.OEM.LSTM_ONLY, {
      langPath,
      cacheMethod: 'none',
    });
    await worker.setParameters({
      tessedit_pageseg_mode: tesseract.PSM.AUTO,
      user_defined_dpi: '300',
      debug_file: '/dev/null',
    });
    return worker;
  });
}

sharp.cache(false);
let recognizer: Promise<tesseract.Worker> | undefined;

serveRequests(async (source: PageSource) => {
  const image = await preparePage(source);
  if (!image) return '';
  recognizer ??= createRecognizer();
  const { data } = await (await recognizer).recognize(image, {}, { text: false, blocks: true });
  return extractConfidentText(data.blocks ?? []);
});
