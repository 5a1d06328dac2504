import { joinDetails } from '@storytelling/domain';
import qrcode from 'qrcode';
import type { ContentMemory } from '../../story-content';
import type { Block } from '../layout/blocks';
import type { Manuscript } from './manuscript';
import { bookMessages } from './messages';

/** Returns SVG path data with one unit per module, and the number of modules per side. */
function encodeQrCode(url: string) {
  const { size, data } = qrcode.create(url).modules;
  const rows = Array.from({ length: size }, (_, y) => {
    const bits = data.subarray(y * size, (y + 1) * size).join('');
    return Array.from(
      bits.matchAll(/1+/g),
      (run) => `M${run.index} ${y}h${run[0].length}v1H${run.index}z`,
    );
  });
  return { qrPath: rows.flat().join(''), qrSize: size };
}

function formatRoundedDuration(durationSec: number): string {
  return durationSec < 60 ? `${Math.ceil(durationSec)} s` : `${Math.round(durationSec / 60)} min`;
}

/** The code is printed for a missing recording too, since the file may still arrive. */
export function createRecordingBlock(memory: ContentMemory, manuscript: Manuscript): Block {
  const messages = bookMessages[manuscript.language];
  const file = memory.files.find(({ id }) => manuscript.storedFileIds.has(id));
  const url = `${manuscript.publicUrl}/stories/${memory.storyId}/memories/${memory.id}`;
  return {
    kind: 'recording',
    url,
    ...encodeQrCode(url),
    label: joinDetails(
      messages.recording,
      file?.durationSec ? formatRoundedDuration(file.durationSec) : null,
    ),
    hint: file ? messages.scanHint : messages.missingRecording,
    peaks: file?.waveformPeaks ?? [],
    spaceBefore: 10,
    keepWithNext: memory.transcript !== null,
  };
}
