import path from 'node:path';
import { generateSW } from 'workbox-build';

const MAX_PRECACHED_FILE_BYTES = 16 * 1024 * 1024;

/** Precaches every file of the export. With no runtime routes, it never stores API data or media. */
export async function writeServiceWorker(outputDirectory: string): Promise<void> {
  const { warnings } = await generateSW({
    swDest: path.join(outputDirectory, 'service-worker.js'),
    globDirectory: outputDirectory,
    globPatterns: ['**/*'],
    // The default ignores `node_modules`, which is part of the exported path of a library's asset.
    globIgnores: ['metadata.json'],
    maximumFileSizeToCacheInBytes: MAX_PRECACHED_FILE_BYTES,
    dontCacheBustURLsMatching: /[.-][0-9a-f]{32}\./,
    navigateFallback: '/index.html',
    navigateFallbackDenylist: [/^\/api\//, /^\/\.well-known\//],
    // The first version controls its page at once. A later one waits for a SKIP_WAITING message.
    clientsClaim: true,
    skipWaiting: false,
    cleanupOutdatedCaches: true,
    inlineWorkboxRuntime: true,
    mode: 'production',
    sourcemap: false,
  });
  if (warnings.length > 0) throw new Error(`Precaching is incomplete: ${warnings.join(' ')}`);
}
