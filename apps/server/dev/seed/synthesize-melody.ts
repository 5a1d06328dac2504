const SAMPLE_RATE_HZ = 16_000;
const NOTE_DURATION_SEC = 0.55;
const WAV_HEADER_BYTES = 44;
/** Semitones above A3. Null is a rest. */
const PHRASE = [0, 4, 7, 7, 9, 7, 4, null, 2, 4, 2, 0, -3, 0, null, 7, 9, 12, 9, 7, 4, 2, null];

function createWavHeader(dataBytes: number): Buffer {
  const header = Buffer.alloc(WAV_HEADER_BYTES);
  header.write('RIFF', 0);
  header.writeUInt32LE(WAV_HEADER_BYTES - 8 + dataBytes, 4);
  header.write('WAVEfmt ', 8);
  header.writeUInt32LE(16, 16);
  header.writeUInt16LE(1, 20); // PCM
  header.writeUInt16LE(1, 22); // One channel
  header.writeUInt32LE(SAMPLE_RATE_HZ, 24);
  header.writeUInt32LE(SAMPLE_RATE_HZ * 2, 28);
  header.writeUInt16LE(2, 32);
  header.writeUInt16LE(16, 34);
  header.write('data', 36);
  header.writeUInt32LE(dataBytes, 40);
  return header;
}

/** Returns a WAV file of a soft tune, which stands in for a voice. It needs no ffmpeg. */
export function synthesizeMelody(durationSec: number): Buffer {
  const samples = Int16Array.from({ length: durationSec * SAMPLE_RATE_HZ }, (_, sampleIndex) => {
    const timeSec = sampleIndex / SAMPLE_RATE_HZ;
    const notePosition = timeSec / NOTE_DURATION_SEC;
    const semitones = PHRASE[Math.floor(notePosition) % PHRASE.length];
    if (typeof semitones !== 'number') return 0;
    const phase = 2 * Math.PI * 220 * 2 ** (semitones / 12) * timeSec;
    const amplitude =
      Math.sin(Math.PI * (notePosition % 1)) *
      (0.55 + 0.45 * Math.sin(Math.floor(notePosition / 3) ** 2 + durationSec));
    return 12_000 * amplitude * (Math.sin(phase) + 0.3 * Math.sin(2 * phase));
  });
  return Buffer.concat([createWavHeader(samples.byteLength), new Uint8Array(samples.buffer)]);
}
