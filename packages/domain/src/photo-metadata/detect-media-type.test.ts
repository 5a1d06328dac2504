import { describe, expect, test } from 'vitest';
import { listMediaFixtures } from '../../test/media-fixtures';
import { isSupportedMime } from '../media-types';
import { detectMediaType, MEDIA_TYPE_HEAD_BYTES } from '.';

describe('detectMediaType', () => {
  test.each(listMediaFixtures().filter(({ expected }) => expected.accepted))(
    'detects the type of fixture $fileName',
    ({ bytes, expected }) => {
      expect(detectMediaType(bytes.subarray(0, MEDIA_TYPE_HEAD_BYTES))).toBe(expected.mime);
    },
  );

  test.each([
    ['GIF89a', 'image/gif'],
    ['MM\0*', 'image/tiff'],
    ['\0\0\0\x1Cftypavif', 'image/avif'],
    ['\0\0\0\x18ftypmif1\0\0\0\0mif1avif', 'image/avif'],
    ['\0\0\0\x18ftypmif1\0\0\0\0mif1heic', 'image/heic'],
    ['\0\0\0\x18ftypmp42', 'audio/mp4'],
    ['\xFF\xFB\x90\0', 'audio/mpeg'],
    ['ID3\x04\0\0\0\x7F\x7F\x7F', 'audio/mpeg'],
    ['ID3\x04\0\0\0\0\0\x02..\xFF\xF1', 'audio/aac'],
    ['fLaC', 'audio/flac'],
    ['FORM\0\0\n\0AIFC', 'audio/aiff'],
    ['caff\0\x01', 'audio/x-caf'],
    ['#!AMR-WB\n', 'audio/amr'],
    ['\x30\x26\xB2\x75\x8E\x66\xCF\x11', 'audio/x-ms-wma'],
  ])('detects %j as the supported type %s', (head, expected) => {
    expect(detectMediaType(Buffer.from(head, 'latin1'))).toBe(expected);
    expect(isSupportedMime(expected)).toBe(true);
  });

  test('detects a PDF', () => {
    expect(detectMediaType(Buffer.from('%PDF-1.7'))).toBe('application/pdf');
  });

  test.each([
    '',
    '<svg xmlns="http://www.w3.org/2000/svg"/>',
    '#EXTM3U\n',
    'ID3 tags explained',
    '\xFF\xFE0\0 \0H\0',
    'RIFF\0\0\0\0AVI ',
    '\0\0\0\x14ftypqt  ',
    'II*\0\x10\0\0\0CR',
  ])('returns null for %j', (head) => {
    expect(detectMediaType(Buffer.from(head, 'latin1'))).toBeNull();
  });
});
