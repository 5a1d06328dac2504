const TAG_IDS = {
  ImageDescription: 0x010e,
  Make: 0x010f,
  Model: 0x0110,
  Software: 0x0131,
  DateTime: 0x0132,
  ExposureTime: 0x829a,
  DateTimeOriginal: 0x9003,
  DateTimeDigitized: 0x9004,
};
const ASCII_TYPE = 2;
const RATIONAL_TYPE = 5;

function encodeInteger(value, byteCount) {
  const buffer = Buffer.alloc(byteCount);
  buffer.writeUIntBE(value, 0, byteCount);
  return buffer;
}

function createApp1Segment(...parts) {
  const payload = Buffer.concat(parts.map((part) => Buffer.from(part)));
  return Buffer.concat([encodeInteger(0xffe1, 2), encodeInteger(payload.length + 2, 2), payload]);
}

/** Encodes strings and `[numerator, denominator]` pairs as one big-endian image file directory. */
function createExifSegment(tags) {
  const entries = Object.entries(tags);
  const directory = [];
  const values = [];
  let valueOffset = 8 + 2 + entries.length * 12 + 4;
  for (const [name, value] of entries) {
    const isText = typeof value === 'string';
    const data = isText
      ? Buffer.from(`${value}\0`.padEnd(4, '\0'))
      : Buffer.concat(value.map((integer) => encodeInteger(integer, 4)));
    directory.push(
      encodeInteger(TAG_IDS[name], 2),
      encodeInteger(isText ? ASCII_TYPE : RATIONAL_TYPE, 2),
      encodeInteger(isText ? Buffer.byteLength(value) + 1 : 1, 4),
      data.length === 4 ? data : encodeInteger(valueOffset, 4),
    );
    values.push(data);
    valueOffset += data.length;
  }
  const header = ['Exif\0\0MM\0*', encodeInteger(8, 4), encodeInteger(entries.length, 2)];
  return createApp1Segment(...header, ...directory, encodeInteger(0, 4), ...values);
}

function createXmpSegment(properties) {
  return createApp1Segment(
    'http://ns.adobe.com/xap/1.0/\0',
    `<x:xmpmeta xmlns:x="adobe:ns:meta/">
      <rdf:RDF xmlns:rdf="http://www.w3.org/1999/02/22-rdf-syntax-ns#">
        <rdf:Description xmlns:dc="http://purl.org/dc/elements/1.1/"
          xmlns:exif="http://ns.adobe.com/exif/1.0/"
          xmlns:photoshop="http://ns.adobe.com/photoshop/1.0/">${properties}</rdf:Description>
      </rdf:RDF>
    </x:xmpmeta>`,
  );
}

/** Creates a JPEG that has the given EXIF tags and `xmp` properties, and no pixels. */
export function createJpeg({ xmp = '', ...exifTags } = {}) {
  return Buffer.concat([
    encodeInteger(0xffd8, 2),
    createExifSegment(exifTags),
    createXmpSegment(xmp),
    encodeInteger(0xffd9, 2),
  ]);
}
