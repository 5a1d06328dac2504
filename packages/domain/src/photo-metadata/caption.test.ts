import { expect, onTestFinished, test, vi } from 'vitest';
import { readPhotoMetadata } from '.';

/** A little-endian TIFF whose only tag is the XPTitle that Windows Explorer writes. */
function createTiff(title) {
  const value = Buffer.from(`${title}\0\0\0`, 'utf16le');
  const header = Buffer.from('49492a000800000001009b9c0100000000001a00000000000000', 'hex');
  header.writeUInt32LE(value.length, 14);
  return Buffer.concat([header, value]);
}

class Utf8OnlyTextDecoder extends TextDecoder {
  constructor(label = 'utf-8', options) {
    if (label !== 'utf-8') throw new RangeError(`Unknown encoding: ${label}`);
    super(label, options);
  }
}

test.each([
  ['Boda de Ramón', 'Boda de Ramón'],
  ['', null],
])("reads the Windows title '%s' with a phone's TextDecoder", (title, expectedCaption) => {
  vi.stubGlobal('TextDecoder', Utf8OnlyTextDecoder);
  onTestFinished(() => vi.unstubAllGlobals());
  expect(readPhotoMetadata(createTiff(title), 'photo.tif').caption).toBe(expectedCaption);
});
