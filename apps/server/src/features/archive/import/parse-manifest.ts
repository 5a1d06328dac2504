import { buffer } from 'node:stream/consumers';
import { crc32 } from 'node:zlib';
import type { Entry } from 'yauzl';
import {
  MANIFEST_FORMAT,
  MANIFEST_PATH,
  MANIFEST_VERSION,
  manifestHeaderSchema,
  manifestSchema,
  type Manifest,
} from '../manifest';
import { ArchiveError, checkLimit } from './archive-error';

export const MAX_MANIFEST_BYTES = 128 * 1024 * 1024;
/** Bounds the memory of `JSON.parse`, for which a value costs far more than its text. */
const MAX_MANIFEST_VALUES = 5_000_000;

const createDamageError = (detail: string) => new ArchiveError('damaged', detail, MANIFEST_PATH);

/** An upper bound, since it also counts the separators inside strings. */
function countValues(json: Buffer): number {
  let count = 0;
  for (const separator of Buffer.from(',[{')) {
    let index = json.indexOf(separator);
    for (; index !== -1 && count <= MAX_MANIFEST_VALUES; count += 1) {
      index = json.indexOf(separator, index + 1);
    }
  }
  return count;
}

function parseJson(json: Buffer): unknown {
  checkLimit(`Value count of ${MANIFEST_PATH}`, countValues(json), MAX_MANIFEST_VALUES);
  try {
    return JSON.parse(new TextDecoder('utf-8', { fatal: true }).decode(json));
  } catch {
    throw createDamageError('The entry is not JSON in UTF-8');
  }
}

export async function parseManifest(
  entry: Entry,
  content: AsyncIterable<Buffer>,
): Promise<Manifest> {
  checkLimit(`Size of ${MANIFEST_PATH}`, entry.uncompressedSize, MAX_MANIFEST_BYTES);
  const json = await buffer(content);
  if (crc32(json) !== entry.crc32) throw createDamageError('The content differs from its CRC-32');
  const value = parseJson(json);

  const { data: header } = manifestHeaderSchema.safeParse(value);
  if (!header) throw new ArchiveError('not_an_archive', `format is not ${MANIFEST_FORMAT}`);
  if (header.version > MANIFEST_VERSION) {
    throw new ArchiveError(
      'newer_version',
      `version ${header.version} exceeds ${MANIFEST_VERSION}`,
    );
  }
  const result = manifestSchema.safeParse(value);
  if (result.success) return result.data;
  const [issue] = result.error.issues;
  throw createDamageError(`${issue?.path.join('.')}: ${issue?.message}`);
}
