// ISO/IEC 14496-3: the ADTS header, and the sample rates by `sampling_frequency_index`.
const HEADER_BYTES = 7;
const SAMPLES_PER_BLOCK = 1_024;
const SAMPLE_RATES = [
  96_000, 88_200, 64_000, 48_000, 44_100, 32_000, 24_000, 22_050, 16_000, 12_000, 11_025, 8_000,
  7_350,
];

/** Sums the durations of the complete frames of an AAC stream, in seconds. */
export function measureAdtsDuration(bytes: Uint8Array): number {
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
  let durationSec = 0;
  let offset = 0;
  while (offset + HEADER_BYTES <= bytes.length) {
    const hasSyncWord = (view.getUint16(offset) & 0xfff6) === 0xfff0;
    const sampleRate = SAMPLE_RATES[(view.getUint8(offset + 2) >> 2) & 0xf];
    const frameBytes = (view.getUint32(offset + 3) >> 13) & 0x1fff;
    if (!hasSyncWord || sampleRate === undefined || frameBytes < HEADER_BYTES) {
      offset += 1;
      continue;
    }
    if (offset + frameBytes > bytes.length) break;
    const blockCount = (view.getUint8(offset + 6) & 0x3) + 1;
    durationSec += (blockCount * SAMPLES_PER_BLOCK) / sampleRate;
    offset += frameBytes;
  }
  return durationSec;
}
