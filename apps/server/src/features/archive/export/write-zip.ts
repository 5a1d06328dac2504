import { createHash } from 'node:crypto';
import { Readable } from 'node:stream';
import { finished } from 'node:stream/promises';
import { ZipFile } from 'yazl';

/** Resolves once the ZIP has consumed `content`. Add one entry at a time. */
export type EntryWriter = (
  path: string,
  content: AsyncIterable<Uint8Array> | Iterable<string>,
  options: { compress: boolean },
) => Promise<{ path: string; bytes: number; sha256: string }>;

/** Streams the entries that `writeEntries` adds into `storeOutput`. A failure of one ends the other. */
export async function writeZip(
  writeEntries: (writeEntry: EntryWriter) => Promise<void>,
  storeOutput: (output: Readable) => Promise<void>,
  jobSignal: AbortSignal,
): Promise<void> {
  const zip = new ZipFile();
  const output = (zip.outputStream as Readable).on('error', () => undefined);
  const failure = new AbortController();
  const signal = AbortSignal.any([jobSignal, failure.signal]);
  const abortWrite = (error: Error) => {
    failure.abort(error);
    output.destroy(error);
  };

  // yazl keeps each entry's callback to the end, so the callback must not hold that entry's stream.
  const pendingInputs: Readable[] = [];
  const provideInput = (callback: (error: null, input: Readable) => void) =>
    callback(null, pendingInputs.shift() as Readable);

  const writeEntry: EntryWriter = async (path, content, options) => {
    const hash = createHash('sha256');
    let bytes = 0;
    async function* measureContent() {
      for await (const chunk of content) {
        hash.update(chunk);
        bytes += Buffer.byteLength(chunk);
        yield chunk;
      }
    }
    const input = Readable.from(measureContent(), { objectMode: false });
    pendingInputs.push(input);
    zip.addReadStreamLazy(path, options, provideInput);
    await finished(input, { signal }).finally(() => input.destroy());
    return { path, bytes, sha256: hash.digest('hex') };
  };

  await Promise.all([
    storeOutput(output).catch(abortWrite),
    writeEntries(writeEntry).then(() => zip.end(), abortWrite),
  ]);
  failure.signal.throwIfAborted();
}
