import type { DraftStore, LocalFile } from '@storytelling/client';
import {
  detectMediaType,
  MAX_AUDIO_BYTES,
  MAX_AUDIO_DURATION_SEC,
  MEDIA_TYPE_HEAD_BYTES,
} from '@storytelling/domain';
import type { PickedFile } from '../../platform';
import type { ImportResult } from './import-result';
import { inspectMp4File, MP4_CONTAINER_MIMES } from './inspect-mp4-file';

/**
 * Stores an audio file unless its headers show that it is unusable. It is never decoded here: the
 * server converts it, and measures a `durationSec` that is null.
 */
export async function importAudioFile(
  draftStore: Pick<DraftStore, 'importFile'>,
  pickedFile: PickedFile,
): Promise<ImportResult<{ file: LocalFile; durationSec: number | null }>> {
  if (pickedFile.size === 0) return { ok: false, reason: 'empty' };
  const mime = detectMediaType(await pickedFile.readBytes(0, MEDIA_TYPE_HEAD_BYTES));
  if (!mime?.startsWith('audio/')) return { ok: false, reason: 'unsupported' };
  const header = MP4_CONTAINER_MIMES.includes(mime)
    ? await inspectMp4File(pickedFile)
    : { durationSec: null };
  if (!header) return { ok: false, reason: 'corrupt' };
  const { durationSec } = header;
  if (pickedFile.size > MAX_AUDIO_BYTES || (durationSec ?? 0) > MAX_AUDIO_DURATION_SEC) {
    return { ok: false, reason: 'tooLarge' };
  }
  return { ok: true, durationSec, file: await draftStore.importFile(pickedFile.source, mime) };
}
