import type { RotationDegrees } from '@storytelling/domain';
import {
  concatTransformationMatrix,
  drawObject,
  PDFDocument,
  PDFName,
  popGraphicsState,
  pushGraphicsState,
  type PDFPage,
  type PDFRef,
} from 'pdf-lib';
import type { PageGeometry } from '../layout/page-geometry';

/** A frame that the template left empty, in points from the top left corner of its page. */
export interface ImagePlacement {
  mediaId: string;
  rotationDegrees: RotationDegrees;
  pageNumber: number;
  left: number;
  top: number;
  width: number;
  height: number;
}

export interface ImageReference {
  mediaId: string;
  objectNumber: number;
  longEdgePt: number;
}

/** Every object of a PDF but its images, to which the pages already refer. */
export interface PreparedPdf {
  objects: { objectNumber: number; content: Uint8Array }[];
  images: ImageReference[];
  objectCount: number;
  trailer: string;
}

type Matrix = Parameters<typeof concatTransformationMatrix>;

function drawImage(page: PDFPage, reference: PDFRef, placement: ImagePlacement): void {
  const { left, width, height } = placement;
  const top = page.getHeight() - placement.top;
  const matrixByRotation: Record<RotationDegrees, Matrix> = {
    0: [width, 0, 0, height, left, top - height],
    90: [0, -height, width, 0, left, top],
    180: [-width, 0, 0, -height, left + width, top],
    270: [0, height, -width, 0, left + width, top - height],
  };
  page.pushOperators(
    pushGraphicsState(),
    concatTransformationMatrix(...matrixByRotation[placement.rotationDegrees]),
    drawObject(page.node.newXObject('Image', reference)),
    popGraphicsState(),
  );
}

/** Adds the print boxes and the image operators to Typst's output, and serializes its objects. */
export async function preparePdf(
  typstPdf: Uint8Array,
  placements: ImagePlacement[],
  { bleed, trimWidth, trimHeight }: PageGeometry,
): Promise<PreparedPdf> {
  const document = await PDFDocument.load(typstPdf, {
    updateMetadata: false,
    parseSpeed: Infinity,
  });
  const { catalog, context } = document;
  catalog.set(PDFName.of('PageLayout'), PDFName.of('TwoPageRight'));
  for (const page of document.getPages()) {
    page.setBleedBox(0, 0, page.getWidth(), page.getHeight());
    page.setTrimBox(bleed, bleed, trimWidth, trimHeight);
  }

  const images = new Map<string, { reference: PDFRef; longEdgePt: number }>();
  for (const placement of placements) {
    const image = images.get(placement.mediaId) ?? { reference: context.nextRef(), longEdgePt: 0 };
    image.longEdgePt = Math.max(image.longEdgePt, placement.width, placement.height);
    images.set(placement.mediaId, image);
    drawImage(document.getPage(placement.pageNumber - 1), image.reference, placement);
  }

  const { Root, Info, ID } = context.trailerInfo;
  return {
    objects: context.enumerateIndirectObjects().map(([{ objectNumber }, object]) => {
      const content = new Uint8Array(object.sizeInBytes());
      object.copyBytesInto(content, 0);
      return { objectNumber, content };
    }),
    images: Array.from(images, ([mediaId, { reference, longEdgePt }]) => ({
      mediaId,
      objectNumber: reference.objectNumber,
      longEdgePt,
    })),
    objectCount: context.largestObjectNumber,
    trailer: context.obj({ Size: context.largestObjectNumber + 1, Root, Info, ID }).toString(),
  };
}
