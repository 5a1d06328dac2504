import type { PickedFile } from '../../platform';

export const MP4_CONTAINER_MIMES = ['audio/mp4', 'audio/3gpp'];

/** Covers a box header and, in `moov`, the leading `mvhd` box up to its duration. */
const BOX_PREFIX_BYTES = 56;
const MAX_LEADING_BOX_COUNT = 64;
/** Exceeds the index of the longest recording, so a video's track starts within it. */
const MAX_MOVIE_BOX_BYTES = 16 * 1024 * 1024;
/** The `hdlr` box of a video track, from its type to its handler type. */
const VIDEO_HANDLER = new TextEncoder().encode(`hdlr${'\0'.repeat(8)}vide`);

function readBoxType(view: DataView, boxOffset: number): string {
  return String.fromCharCode(...new Uint8Array(view.buffer, boxOffset + 4, 4));
}

function readUint64(view: DataView, offset: number): number {
  return view.getUint32(offset) * 2 ** 32 + view.getUint32(offset + 4);
}

/** Returns null for a fragmented file, whose header has a duration of all 0 or all 1 bits. */
function readMovieDuration(view: DataView, boxOffset: number): number | null {
  if (readBoxType(view, boxOffset) !== 'mvhd') return null;
  const isVersion1 = view.getUint8(boxOffset + 8) === 1;
  const timescaleOffset = boxOffset + (isVersion1 ? 28 : 20);
  const timescale = view.getUint32(timescaleOffset);
  const firstWord = view.getUint32(timescaleOffset + 4);
  if (timescale === 0 || firstWord === 0xffffffff) return null;
  return (isVersion1 ? readUint64(view, timescaleOffset + 4) : firstWord) / timescale || null;
}

/**
 * Reads only the top-level box headers of an MP4 or 3GP file. Resolves to null when the file lacks
 * its index or its media data, as an interrupted recording or transfer does.
 */
export async function inspectMp4File(file: PickedFile) {
  let movie: { durationSec: number | null; offset: number; boxBytes: number } | null = null;
  let hasMediaData = false;
  let offset = 0;
  for (let index = 0; index < MAX_LEADING_BOX_COUNT && offset < file.size; index++) {
    const prefix = new Uint8Array(BOX_PREFIX_BYTES);
    prefix.set(await file.readBytes(offset, offset + BOX_PREFIX_BYTES));
    const view = new DataView(prefix.buffer);
    const remainingBytes = file.size - offset;
    // A size of 1 announces a 64-bit size, and 0 means the rest of the file.
    const hasLargeSize = view.getUint32(0) === 1;
    const headerBytes = hasLargeSize ? 16 : 8;
    const boxBytes = (hasLargeSize ? readUint64(view, 8) : view.getUint32(0)) || remainingBytes;
    const type = readBoxType(view, 0);
    if (type === 'mdat' && Math.min(boxBytes, remainingBytes) > headerBytes) hasMediaData = true;
    if (type === 'moov')
      movie = { durationSec: readMovieDuration(view, headerBytes), offset, boxBytes };
    if (movie && hasMediaData) return movie;
    offset += boxBytes;
  }
  return null;
}

export async function hasMp4VideoTrack(file: PickedFile): Promise<boolean> {
  const movie = await inspectMp4File(file);
  if (!movie) return false;
  const bytes = await file.readBytes(
    movie.offset,
    movie.offset + Math.min(movie.boxBytes, MAX_MOVIE_BOX_BYTES),
  );
  return bytes.some(
    (byte, offset) =>
      byte === VIDEO_HANDLER[0] &&
      VIDEO_HANDLER.every((expected, index) => bytes[offset + index] === expected),
  );
}
