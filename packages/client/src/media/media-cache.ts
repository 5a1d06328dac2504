import {
  getMediaKind,
  getMimeExtension,
  type MediaFile,
  type MediaVariant,
} from '@storytelling/domain';
import { StorageFullError } from '../errors';
import { findOwnFile, type AccountContext } from '../replica';
import type { MediaCache } from '../types';
import { loadCacheIndex, type CacheIndex } from './cache-index';
import { createDownloader } from './downloader';

/** Formats that every device opens. For another, the server's conversion is preferred. */
const PORTABLE_EXTENSIONS = ['jpg', 'png', 'webp', 'gif', 'aac', 'm4a', 'mp3', 'wav'];
const FALLBACK_VARIANTS = ['full', 'preview', 'thumbnail'] as const;
const MIN_STREAMED_BYTES = 512 * 1024;

interface StoredFile {
  path: string;
  mime: string;
}

export function createMediaCache(
  context: AccountContext,
  directory: string,
): MediaCache & { evictAllFiles: () => Promise<void> } {
  const { services, scope, database, tables } = context;
  const urisByPath = new Map<string, string>();
  const purgedIds = new Set<string>();
  let indexPromise: Promise<CacheIndex> | null = null;

  function getIndex(): Promise<CacheIndex> {
    indexPromise ??= loadCacheIndex(context, directory, (path) => urisByPath.delete(path)).catch(
      (error: unknown) => {
        indexPromise = null;
        throw error;
      },
    );
    return indexPromise;
  }

  async function updateIndex<T>(update: (index: CacheIndex) => T | Promise<T>): Promise<T> {
    const index = await getIndex();
    const result = await update(index);
    index.flushIndex();
    return result;
  }

  const { loadUrl, downloadVariant } = createDownloader(context, (path, { id, storyId }, bytes) =>
    updateIndex((index) =>
      // The file can be purged, or its story removed, during the download.
      purgedIds.has(id) || !tables.stories.records.has(storyId)
        ? services.fileStore.deleteFile(path)
        : index.addFile(path, storyId, bytes),
    ),
  );

  // A download can be repeated, so it yields its space to the user's own work.
  const evictAllFiles = () => updateIndex((index) => index.evictAllFiles());
  database.isFull.subscribe((isFull) => {
    if (isFull) scope.runInBackground(evictAllFiles());
  });

  let storyCount = tables.stories.records.size;
  tables.stories.subscribe(() => {
    if (tables.stories.records.size < storyCount) {
      scope.runInBackground(updateIndex((index) => index.evictRemovedStories()));
    }
    storyCount = tables.stories.records.size;
  });

  context.purgedMediaIds.subscribe((ids) => {
    if (ids.length === 0) return;
    for (const id of ids) purgedIds.add(id);
    // A tombstone has no MIME type, so the paths of both media kinds are evicted.
    const paths = ids
      .flatMap((id) => ['audio/mp4', 'image/jpeg'].map((mime) => ({ id, mime })))
      .flatMap((file) => FALLBACK_VARIANTS.map((variant) => getVariantFile(file, variant).path));
    scope.runInBackground(updateIndex((index) => index.evictPaths(new Set(paths))));
  });

  function getVariantFile(
    { id, mime }: Pick<MediaFile, 'id' | 'mime'>,
    variant: MediaVariant,
  ): StoredFile {
    return getMediaKind(mime) === 'audio'
      ? { path: `${directory}/${id}-${variant}.m4a`, mime: 'audio/mp4' }
      : { path: `${directory}/${id}-${variant}.jpg`, mime: 'image/jpeg' };
  }

  /** Lists the files that make a download of `variant` unnecessary. */
  function listPreferredFiles(file: MediaFile, variant: MediaVariant): StoredFile[] {
    const ownFile = findOwnFile(tables, file.id)?.file;
    // Only a JPEG can be saved or shared with its rotation.
    const extensions = file.rotationDegrees ? ['jpg'] : PORTABLE_EXTENSIONS;
    const isOwnFilePreferred =
      ownFile && (file.status !== 'ready' || extensions.includes(getMimeExtension(file.mime)));
    return [...(isOwnFilePreferred ? [ownFile] : []), getVariantFile(file, variant)];
  }

  async function findStoredFile(candidates: readonly StoredFile[]) {
    for (const { path, mime } of candidates) {
      if (path.startsWith(directory) && !(await updateIndex((index) => index.touchFile(path)))) {
        continue;
      }
      const uri = await services.fileStore.getUri(path);
      if (uri === null) {
        urisByPath.delete(path);
        continue;
      }
      urisByPath.set(path, uri);
      return { path, mime, uri };
    }
    return null;
  }

  async function resolveFile(
    file: MediaFile,
    variant: MediaVariant,
    fallbackVariants: readonly MediaVariant[],
    signal?: AbortSignal,
  ) {
    const storedFile = await findStoredFile(listPreferredFiles(file, variant));
    if (storedFile || file.status !== 'ready') return storedFile;
    const variantFile = getVariantFile(file, variant);
    try {
      await downloadVariant(file, variant, variantFile.path, signal);
    } catch (error) {
      const ownFile = findOwnFile(tables, file.id)?.file;
      const variantFiles = fallbackVariants.map((fallback) => getVariantFile(file, fallback));
      const fallbackFile = await findStoredFile([...variantFiles, ...(ownFile ? [ownFile] : [])]);
      if (fallbackFile) return fallbackFile;
      throw error;
    }
    return findStoredFile([variantFile]);
  }

  const getUri: MediaCache['getUri'] = async (file, variant, signal) => {
    try {
      return (await resolveFile(file, variant, FALLBACK_VARIANTS, signal))?.uri ?? null;
    } catch (error) {
      // A full device still shows the file, without caching it.
      if (error instanceof StorageFullError) return loadUrl(file, variant);
      throw error;
    }
  };

  return {
    evictAllFiles,
    getUri,
    peekUri: (file, variant) =>
      listPreferredFiles(file, variant)
        .map(({ path }) => urisByPath.get(path))
        .find(Boolean),
    async getStoredImageUri(id) {
      const ownFile = findOwnFile(tables, id)?.file;
      const variantFiles = FALLBACK_VARIANTS.map((variant) =>
        getVariantFile({ id, mime: 'image/jpeg' }, variant),
      ).reverse();
      return (await findStoredFile([...variantFiles, ...(ownFile ? [ownFile] : [])]))?.uri ?? null;
    },
    async getPlaybackUri(file) {
      const isStreamed =
        file.status === 'ready' &&
        file.bytes >= MIN_STREAMED_BYTES &&
        !(await findStoredFile(listPreferredFiles(file, 'full')));
      const localUri = getUri(file, 'full');
      if (!isStreamed) return localUri;
      // A failed background download is repeated at the next playback.
      localUri.catch(() => undefined);
      return loadUrl(file, 'full').catch(() => localUri);
    },
    async getFullFile(file) {
      // A smaller variant must not be saved or shared in place of the photo.
      const storedFile = await resolveFile(file, 'full', []);
      return storedFile && { path: storedFile.path, mime: storedFile.mime };
    },
  };
}
