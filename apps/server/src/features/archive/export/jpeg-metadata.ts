import { EXIF_ORIENTATIONS, type DatePrecision, type RotationDegrees } from '@storytelling/domain';
import { markup } from '../../../markup';

export interface JpegMetadata {
  caption: string | null;
  date: string | null;
  datePrecision: DatePrecision | null;
  rotationDegrees: RotationDegrees;
}

interface TiffField {
  tag: number;
  type: keyof typeof TIFF_TYPES;
  value: Buffer;
}

const START_OF_IMAGE = Buffer.from([0xff, 0xd8]);
const APP1_MARKER = 0xffe1;
const TIFF_HEADER = Buffer.from('MM\0*\0\0\0\x08', 'latin1');
const TIFF_TYPES = {
  ascii: { code: 2, bytes: 1 },
  short: { code: 3, bytes: 2 },
  long: { code: 4, bytes: 4 },
  undefined: { code: 7, bytes: 1 },
};
const TAGS = {
  imageDescription: 0x010e,
  orientation: 0x0112,
  exifDirectory: 0x8769,
  exifVersion: 0x9000,
  dateTimeOriginal: 0x9003,
};
const ISO_DATE_LENGTHS: Record<DatePrecision, number> = { day: 10, month: 7, year: 4, decade: 4 };

/** Returns `1968-06-15`, `1968-06` or `1968`. A decade gives its first year. */
export function formatIsoDate(date: string, datePrecision: DatePrecision | null): string {
  return date.slice(0, ISO_DATE_LENGTHS[datePrecision ?? 'day']);
}

function encodeInteger(value: number, byteCount: number): Buffer {
  const encoded = Buffer.alloc(byteCount);
  encoded.writeUIntBE(value, 0, byteCount);
  return encoded;
}

/** Encodes a TIFF image file directory at `offset`, followed by its values of over 4 bytes. */
function encodeDirectory(fields: TiffField[], offset: number): Buffer {
  const values: Buffer[] = [];
  let valueOffset = offset + 2 + fields.length * 12 + 4;
  const records = fields.flatMap(({ tag, type, value }) => {
    const { code, bytes } = TIFF_TYPES[type];
    const head = [
      encodeInteger(tag, 2),
      encodeInteger(code, 2),
      encodeInteger(value.length / bytes, 4),
    ];
    if (value.length <= 4) return [...head, Buffer.concat([value], 4)];
    const pointer = encodeInteger(valueOffset, 4);
    const evenLength = value.length + (value.length % 2);
    values.push(Buffer.concat([value], evenLength));
    valueOffset += evenLength;
    return [...head, pointer];
  });
  return Buffer.concat([encodeInteger(fields.length, 2), ...records, Buffer.alloc(4), ...values]);
}

function listTextField(tag: number, text: string | null): TiffField[] {
  return text ? [{ tag, type: 'ascii', value: Buffer.from(`${text}\0`) }] : [];
}

function encodeExif({ caption, date, rotationDegrees }: JpegMetadata): Buffer {
  const encodeImageDirectory = (exifOffset: number) =>
    encodeDirectory(
      [
        ...listTextField(TAGS.imageDescription, caption),
        {
          tag: TAGS.orientation,
          type: 'short',
          value: encodeInteger(EXIF_ORIENTATIONS[rotationDegrees], 2),
        },
        { tag: TAGS.exifDirectory, type: 'long', value: encodeInteger(exifOffset, 4) },
      ],
      TIFF_HEADER.length,
    );
  const exifOffset = TIFF_HEADER.length + encodeImageDirectory(0).length;
  const exifFields: TiffField[] = [
    { tag: TAGS.exifVersion, type: 'undefined', value: Buffer.from('0232') },
    // Noon keeps the day in a program that applies a time zone.
    ...listTextField(TAGS.dateTimeOriginal, date && `${date.replaceAll('-', ':')} 12:00:00`),
  ];
  return Buffer.concat([
    Buffer.from('Exif\0\0'),
    TIFF_HEADER,
    encodeImageDirectory(exifOffset),
    encodeDirectory(exifFields, exifOffset),
  ]);
}

function encodeXmp({ caption, date, datePrecision }: JpegMetadata): Buffer {
  const { source } = markup`<x:xmpmeta xmlns:x="adobe:ns:meta/">
<rdf:RDF xmlns:rdf="http://www.w3.org/1999/02/22-rdf-syntax-ns#">
<rdf:Description rdf:about="" xmlns:dc="http://purl.org/dc/elements/1.1/"
 xmlns:photoshop="http://ns.adobe.com/photoshop/1.0/">
${caption && markup`<dc:description><rdf:Alt><rdf:li xml:lang="x-default">${caption}</rdf:li></rdf:Alt></dc:description>`}
${date && markup`<photoshop:DateCreated>${formatIsoDate(date, datePrecision)}</photoshop:DateCreated>`}
</rdf:Description></rdf:RDF></x:xmpmeta>`;
  const packet = `<?xpacket begin="\uFEFF" id="W5M0MpCehiHzreSzNTczkc9d"?>${source}<?xpacket end="w"?>`;
  return Buffer.from(`http://ns.adobe.com/xap/1.0/\0${packet}`);
}

/** Inserts EXIF and XMP segments into a JPEG that has none. The image data stays as it is. */
export async function* insertJpegMetadata(
  jpeg: AsyncIterable<Uint8Array>,
  metadata: JpegMetadata,
): AsyncGenerator<Uint8Array> {
  const segments = [encodeExif(metadata), encodeXmp(metadata)].flatMap((payload) => [
    encodeInteger(APP1_MARKER, 2),
    encodeInteger(payload.length + 2, 2),
    payload,
  ]);
  yield Buffer.concat([START_OF_IMAGE, ...segments]);
  let offset = 0;
  for await (const chunk of jpeg) {
    yield chunk.subarray(Math.max(0, START_OF_IMAGE.length - offset));
    offset += chunk.length;
  }
}
