import { createHash } from 'node:crypto';
import { groupBy } from '@storytelling/domain';
import { fromRandomAccessReaderPromise, type Entry, type ZipFile } from 'yauzl';
import { MANIFEST_PATH, type ManifestEntry } from '../manifest';
import { ArchiveError, checkLimit } from './archive-error';
import { MAX_MANIFEST_BYTES, parseManifest } from './parse-manifest';
import { PartReadError, type UploadedArchiveReader } from './uploaded-parts';

const MAX_ENTRY_COUNT = 200_000;
const MAX_DIRECTORY_BYTES = 64 * 1024 * 1024;
const MAX_EXPANSION_RATIO = 20;
const ZIP_SIGNATURE = 'PK';

/** Photos and recordings barely compress, so only a decompression bomb exceeds this. */
export function checkExpandedBytes(expandedBytes: number, archiveBytes: number): void {
  checkLimit(
    'Expanded size',
    expandedBytes,
    archiveBytes * MAX_EXPANSION_RATIO + MAX_MANIFEST_BYTES,
  );
}

function toArchiveError(error: unknown, path?: string): Error {
  if (error instanceof PartReadError || error instanceof ArchiveError) return error;
  return new ArchiveError('damaged', (error as Error).message, path);
}

async function* readEntry(zip: ZipFile, entry: Entry): AsyncGenerator<Buffer> {
  try {
    // The stream fails as soon as it exceeds the entry's declared size.
    yield* await zip.openReadStreamPromise(entry);
  } catch (error) {
    throw toArchiveError(error, entry.fileName);
  }
}

/** yauzl refuses an absolute path and one with `..`. No path is ever used on the file system. */
async function readDirectory(reader: UploadedArchiveReader) {
  const signature = await reader._readStreamForRange(0, ZIP_SIGNATURE.length).toArray();
  if (signature.join('') !== ZIP_SIGNATURE) {
    throw new ArchiveError('not_an_archive', 'The file has no ZIP signature');
  }
  const zip = await fromRandomAccessReaderPromise(reader, reader.upload.bytes, {
    autoClose: false,
  });
  checkLimit('Entry count', zip.entryCount, MAX_ENTRY_COUNT);
  const entriesByPath = new Map<string, Entry>();
  let expandedBytes = 0;
  let directoryBytes = 0;
  for await (const entry of zip.eachEntry()) {
    expandedBytes += Math.max(entry.uncompressedSize, entry.compressedSize);
    directoryBytes += entry.fileNameLength + entry.extraFieldLength + entry.fileCommentLength;
    checkExpandedBytes(expandedBytes, reader.upload.bytes);
    checkLimit('Directory size', directoryBytes, MAX_DIRECTORY_BYTES);
    const path = entry.fileName.normalize('NFC');
    if (entriesByPath.has(path)) throw new ArchiveError('damaged', 'Duplicate entry path', path);
    entriesByPath.set(path, entry);
  }
  return { zip, entriesByPath };
}

/** Returns a function that finds an entry by content. It hashes the entries of each size once. */
function createChecksumLookup(zip: ZipFile, entries: Iterable<Entry>) {
  const entriesBySize = groupBy(entries, (entry) => entry.uncompressedSize);
  async function indexEntries(size: number) {
    const entriesByChecksum = new Map<string, Entry>();
    for (const entry of entriesBySize.get(size) ?? []) {
      const hash = createHash('sha256');
      for await (const chunk of readEntry(zip, entry)) hash.update(chunk);
      entriesByChecksum.set(hash.digest('hex'), entry);
    }
    return entriesByChecksum;
  }
  const indexesBySize = new Map<number, ReturnType<typeof indexEntries>>();
  return async ({ bytes, sha256 }: ManifestEntry) => {
    const index = indexesBySize.get(bytes) ?? indexEntries(bytes);
    indexesBySize.set(bytes, index);
    return (await index).get(sha256);
  };
}

export async function openArchive(reader: UploadedArchiveReader) {
  const { zip, entriesByPath } = await readDirectory(reader).catch((error: unknown) => {
    throw toArchiveError(error);
  });
  // Zipping an extracted archive again usually adds a top directory.
  const manifests = [...entriesByPath].filter(([path]) => `/${path}`.endsWith(`/${MANIFEST_PATH}`));
  if (!manifests[0] || manifests.length > 1) {
    throw new ArchiveError(
      'not_an_archive',
      `Expected 1 ${MANIFEST_PATH}, found ${manifests.length}`,
    );
  }
  const [manifestPath, manifestEntry] = manifests[0];
  const rootDirectory = manifestPath.slice(0, -MANIFEST_PATH.length);
  const findByChecksum = createChecksumLookup(zip, entriesByPath.values());

  return {
    manifest: await parseManifest(manifestEntry, readEntry(zip, manifestEntry)),
    async *readFile(file: ManifestEntry): AsyncGenerator<Buffer> {
      // Some ZIP programs write names in a legacy code page, and people rename files.
      const entry = entriesByPath.get(rootDirectory + file.path) ?? (await findByChecksum(file));
      if (!entry) throw new ArchiveError('damaged', 'The archive has no such entry', file.path);
      yield* readEntry(zip, entry);
    },
  };
}

export type OpenArchive = Awaited<ReturnType<typeof openArchive>>;
