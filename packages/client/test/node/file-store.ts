import { createHash } from 'node:crypto';
import * as fs from 'node:fs';
import { dirname, join, relative } from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';
import { MEDIA_TYPE_HEAD_BYTES } from '@storytelling/domain';
import type { ClientServices, FileSource, FileStore } from '../../src';

async function readSource(source: FileSource): Promise<Uint8Array> {
  if ('uri' in source) return fs.readFileSync(fileURLToPath(source.uri));
  return 'blob' in source ? new Uint8Array(await source.blob.arrayBuffer()) : source.content;
}

/** File access is synchronous, so that only the network decides the order of events in a test. */
export function createNodeFileStore(
  rootDirectory: string,
  fetch: ClientServices['fetch'],
): FileStore {
  const resolvePath = (path: string) => join(rootDirectory, path);
  const hasFile = (path: string) => fs.existsSync(resolvePath(path));

  function writeFile(path: string, content: Uint8Array): void {
    fs.mkdirSync(dirname(resolvePath(path)), { recursive: true });
    fs.writeFileSync(resolvePath(path), content);
  }

  return {
    importFile: async (source, path) => writeFile(path, await readSource(source)),
    async digestFile(path) {
      if (!hasFile(path)) return null;
      const content = fs.readFileSync(resolvePath(path));
      return { bytes: content.length, sha256: createHash('sha256').update(content).digest('hex') };
    },
    getUri: async (path) => (hasFile(path) ? pathToFileURL(resolvePath(path)).href : null),
    async listFiles(directory) {
      if (!hasFile(directory)) return [];
      return fs
        .readdirSync(resolvePath(directory), { recursive: true, withFileTypes: true })
        .filter((entry) => entry.isFile())
        .map((entry) => relative(rootDirectory, join(entry.parentPath, entry.name)));
    },
    deleteFile: async (path) => fs.rmSync(resolvePath(path), { force: true }),
    deleteDirectory: async (path) => fs.rmSync(resolvePath(path), { force: true, recursive: true }),
    async uploadFile(path, url, { mime, signal, onProgress }) {
      const body = new Uint8Array(fs.readFileSync(resolvePath(path)));
      const headers = { 'content-type': mime };
      const response = await fetch(url, { method: 'PUT', headers, body, signal });
      onProgress(body.length);
      return { status: response.status, body: await response.text() };
    },
    async downloadFile(url, path, signal) {
      const response = await fetch(url, { method: 'GET', signal });
      const content = new Uint8Array(await response.arrayBuffer());
      if (response.status !== 200) return { status: response.status, bytes: 0 };
      writeFile(path, content);
      return {
        status: 200,
        bytes: content.length,
        headBytes: content.slice(0, MEDIA_TYPE_HEAD_BYTES),
      };
    },
  };
}
