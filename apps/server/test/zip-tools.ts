import { buffer } from 'node:stream/consumers';
import { fromBufferPromise } from 'yauzl';
import { ZipFile } from 'yazl';
import { exportStory } from './test-exports';

export async function readZip(content: Buffer) {
  const zip = await fromBufferPromise(content);
  const entries = new Map<string, Buffer>();
  for await (const entry of zip.eachEntry()) {
    entries.set(entry.fileName, await buffer(await zip.openReadStreamPromise(entry)));
  }
  return entries;
}

export function createZip(
  entries: Iterable<[string, Buffer | string]>,
  options = { compress: true },
) {
  const zip = new ZipFile();
  for (const [path, content] of entries) zip.addBuffer(Buffer.from(content), path, options);
  zip.end();
  return buffer(zip.outputStream);
}

/** Exports a ZIP archive and unpacks it in memory. */
export async function exportArchive(...request: Parameters<typeof exportStory>) {
  const result = await exportStory(...request);
  const entries = await readZip(result.content);
  return {
    ...result,
    entries,
    manifest: JSON.parse(entries.get('story.json').toString()),
    html: entries.get('index.html').toString(),
  };
}
