import { createReadStream } from 'node:fs';
import { toTimestamp, type MediaFile } from '@storytelling/domain';
import type { ExportWriter } from '../../exports';
import { MANIFEST_PATH, type ManifestFile } from '../manifest';
import { MESSAGES } from '../messages';
import { renderSite } from '../site/render-site';
import { listSiteAssets } from '../site/stylesheet';
import { planFiles } from './entry-paths';
import { serializeManifest } from './serialize-manifest';
import { writeMediaFile } from './write-media-file';
import { writeZip, type EntryWriter } from './write-zip';

const TEXT_CHUNK_LENGTH = 128 * 1024;

/** Each chunk costs the compressor a round trip to the thread pool, so small ones are joined. */
function* joinChunks(pieces: Iterable<string>): Generator<string> {
  let chunk = '';
  for (const piece of pieces) {
    chunk += piece;
    if (chunk.length < TEXT_CHUNK_LENGTH) continue;
    yield chunk;
    chunk = '';
  }
  yield chunk;
}

export const writeArchive: ExportWriter = async (
  { clock, mediaStorage },
  { content, outputKey, signal, reportProgress },
) => {
  const messages = MESSAGES[content.language];
  const plannedFiles = planFiles(content);
  const totalBytes = plannedFiles.reduce((sum, { file }) => sum + file.bytes, 0);
  const filesById = new Map<string, ManifestFile>();
  const missingFileLines: string[] = [];

  function getFile({ id }: MediaFile): ManifestFile {
    const file = filesById.get(id);
    if (!file) throw new Error(`Media file ${id} was not planned`);
    return file;
  }

  async function writeEntries(writeEntry: EntryWriter): Promise<void> {
    let completedBytes = 0;
    for (const plannedFile of plannedFiles) {
      const file = await writeMediaFile(mediaStorage, writeEntry, plannedFile);
      filesById.set(file.id, file);
      if (file.missingReason) {
        const reason = messages.missingReasons[file.missingReason];
        missingFileLines.push(`${plannedFile.pathStem}: ${reason}\n`);
      }
      completedBytes += plannedFile.file.bytes;
      reportProgress(completedBytes / totalBytes);
    }

    const story = { content, getFile, exportedAt: toTimestamp(clock.now()) };
    const options = { compress: true };
    await writeEntry('index.html', joinChunks(renderSite(story)), options);
    await writeEntry(MANIFEST_PATH, joinChunks(serializeManifest(story)), options);
    for (const { path, sourcePath } of listSiteAssets()) {
      await writeEntry(path, createReadStream(sourcePath), options);
    }
    if (missingFileLines.length > 0) {
      const lines = [`${messages.missingExplanation}\n\n`, ...missingFileLines];
      await writeEntry(`${messages.missingFiles}.txt`, lines, options);
    }
  }

  await writeZip(writeEntries, (output) => mediaStorage.putObject(outputKey, output), signal);
  return { missingFileCount: missingFileLines.length };
};
