import fs from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';

// expo-file-system over a temporary directory, which stands for the app's container.

export const disk = { containerPath: '', availableBytes: Infinity, fullMessage: '' };
export const FileMode = { ReadOnly: 'r', ReadWrite: 'r+' };
export const network = { upload: jest.fn(), download: jest.fn() };

export function setUpContainer() {
  beforeEach(() => {
    disk.containerPath = fs.mkdtempSync(path.join(tmpdir(), 'storytelling-container-'));
    disk.availableBytes = Infinity;
    disk.fullMessage = 'write failed: ENOSPC (No space left on device)';
  });
  afterEach(() => fs.rmSync(disk.containerPath, { recursive: true }));
}

/** iOS does this on every app update. */
export function moveContainer() {
  fs.renameSync(disk.containerPath, (disk.containerPath += '-updated'));
}

class Entry {
  constructor(parent, ...segments) {
    this.path = path.join(parent.path ?? fileURLToPath(parent), ...segments);
  }
  get uri() {
    return pathToFileURL(this.path).href;
  }
  get name() {
    return path.basename(this.path);
  }
  get exists() {
    return fs.existsSync(this.path);
  }
  get parentDirectory() {
    return new Directory(this, '..');
  }
  moveSync(destination) {
    fs.renameSync(this.path, destination.path);
    this.path = destination.path;
  }
  delete() {
    fs.rmSync(this.path, { recursive: true });
  }
}

export class Directory extends Entry {
  static pickDirectoryAsync = jest.fn();

  create() {
    fs.mkdirSync(this.path, { recursive: true });
  }
  list() {
    return fs
      .readdirSync(this.path, { withFileTypes: true })
      .map((entry) => new (entry.isDirectory() ? Directory : File)(this, entry.name));
  }
}

export class File extends Entry {
  static downloadFileAsync = network.download;

  get size() {
    return this.exists ? fs.statSync(this.path).size : 0;
  }
  async bytes() {
    return new Uint8Array(fs.readFileSync(this.path));
  }
  textSync() {
    return fs.readFileSync(this.path, 'utf8');
  }
  /** On a full disk it leaves a partial file. Like iOS, it refuses line breaks in base64. */
  write(content, { encoding } = {}) {
    if (encoding === 'base64' && /\s/.test(content)) throw new Error('Invalid base64 string');
    const bytes = Buffer.from(content, encoding);
    fs.writeFileSync(this.path, bytes.subarray(0, disk.availableBytes));
    if (bytes.length > disk.availableBytes) throw new Error(disk.fullMessage);
  }
  async copy(destination) {
    destination.write(await this.bytes());
  }
  open(mode) {
    const descriptor = fs.openSync(this.path, mode);
    return {
      offset: 0,
      readBytes(length) {
        const bytes = new Uint8Array(length);
        return bytes.subarray(0, fs.readSync(descriptor, bytes, 0, length, this.offset));
      },
      /** Only the bytes past the end of the file need space. */
      writeBytes(bytes) {
        const { size } = fs.fstatSync(descriptor);
        const byteCount = Math.min(bytes.length, size - this.offset + disk.availableBytes);
        this.offset += fs.writeSync(descriptor, bytes, 0, byteCount, this.offset);
        disk.availableBytes -= Math.max(0, this.offset - size);
        if (byteCount < bytes.length) throw new Error(disk.fullMessage);
      },
      close: () => fs.closeSync(descriptor),
    };
  }
  upload(url, options) {
    return network.upload(this, url, options);
  }
}

export const Paths = {
  get document() {
    return new Directory({ path: disk.containerPath }, 'Documents');
  },
  get cache() {
    return new Directory({ path: disk.containerPath }, 'Caches');
  },
  get availableDiskSpace() {
    return disk.availableBytes;
  },
};

/** Writes a file where the system's pickers put theirs, and returns its URI. */
export function writeCacheFile(relativePath, content) {
  const file = new File(Paths.cache, relativePath);
  file.parentDirectory.create();
  file.write(content);
  return file.uri;
}
