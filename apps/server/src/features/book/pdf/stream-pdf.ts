import type { JpegEmbedder } from 'pdf-lib';
import type { ImageReference, PreparedPdf } from './prepare-pdf';

/** The comment of high bytes marks the file as binary (ISO 32000-1, 7.5.2). */
const HEADER = Buffer.from('%PDF-1.7\n%\x80\x80\x80\x80\n', 'latin1');
const PLACEHOLDER_PIXEL = Uint8Array.of(0xee);

export type JpegImage = Pick<JpegEmbedder, 'width' | 'height' | 'colorSpace'> & {
  content: Uint8Array;
};

function serializeImage(image: JpegImage | null): Uint8Array[] {
  const data = image?.content ?? PLACEHOLDER_PIXEL;
  const format = image
    ? `/Width ${image.width} /Height ${image.height} /ColorSpace /${image.colorSpace} /Filter /DCTDecode`
    : '/Width 1 /Height 1 /ColorSpace /DeviceGray';
  const dictionary = `/Type /XObject /Subtype /Image /BitsPerComponent 8 ${format} /Length ${data.length}`;
  return [Buffer.from(`<< ${dictionary} >>\nstream\n`), data, Buffer.from('\nendstream')];
}

/**
 * Writes the file with one image in memory at a time, which neither Typst nor pdf-lib can do.
 * JPEG data is copied without decoding. A null image prints as a grey frame.
 */
export async function* streamPdf(
  { objects, images, objectCount, trailer }: PreparedPdf,
  readImage: (image: ImageReference, index: number) => Promise<JpegImage | null>,
): AsyncGenerator<Uint8Array> {
  const crossReferences = Array<string>(objectCount + 1).fill('0000000000 65535 f \n');
  let offset = HEADER.length;

  function serializeObject(objectNumber: number, content: Uint8Array[]): Uint8Array[] {
    const chunks = [Buffer.from(`${objectNumber} 0 obj\n`), ...content, Buffer.from('\nendobj\n')];
    crossReferences[objectNumber] = `${String(offset).padStart(10, '0')} 00000 n \n`;
    offset += chunks.reduce((sum, { length }) => sum + length, 0);
    return chunks;
  }

  yield HEADER;
  yield Buffer.concat(
    objects.flatMap((object) => serializeObject(object.objectNumber, [object.content])),
  );
  for (const [index, image] of images.entries()) {
    yield* serializeObject(image.objectNumber, serializeImage(await readImage(image, index)));
  }
  const table = `xref\n0 ${crossReferences.length}\n${crossReferences.join('')}`;
  yield Buffer.from(`${table}trailer\n${trailer}\nstartxref\n${offset}\n%%EOF\n`);
}
