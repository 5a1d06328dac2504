const RENDER_SCALE = 3;

/** Reads a PDF with pdf.js. Positions are in points from the top left corner of their page. */
export async function readPdf(content: Uint8Array) {
  const { getDocument, OPS, Util } = await import('pdfjs-dist/legacy/build/pdf.mjs');
  const document = await getDocument({ data: new Uint8Array(content), stopAtErrors: true }).promise;

  async function readPage(pageNumber: number) {
    const page = await document.getPage(pageNumber);
    const { transform: pageMatrix, height } = page.getViewport({ scale: 1 });
    const { items } = await page.getTextContent();
    const textItems = items
      .filter((item) => 'str' in item)
      .map((item) => ({ ...item, left: item.transform[4], baseline: height - item.transform[5] }));
    return {
      pageNumber,
      textItems,
      text: textItems.map(({ str, hasEOL }) => str + (hasEOL ? '\n' : '')).join(''),
      async getFont(fontName: string): Promise<{ name: string; missingFile: boolean }> {
        await page.getOperatorList();
        return page.commonObjs.get(fontName);
      },
      async listImages() {
        const { fnArray, argsArray } = await page.getOperatorList();
        const matrices = [pageMatrix];
        return fnArray.flatMap((operator, index) => {
          if (operator === OPS.save) matrices.push(matrices.at(-1));
          if (operator === OPS.restore) matrices.pop();
          if (operator === OPS.transform)
            matrices.push(Util.transform(matrices.pop(), argsArray[index]));
          if (operator !== OPS.paintImageXObject) return [];
          const [, widthPx, heightPx] = argsArray[index];
          const [a, b, c, d, x, y] = matrices.at(-1);
          const [left, top, right, bottom] = Util.normalizeRect([x, y, x + a + c, y + b + d]);
          return [{ left, top, width: right - left, height: bottom - top, widthPx, heightPx }];
        });
      },
      async renderPixels() {
        const viewport = page.getViewport({ scale: RENDER_SCALE });
        const factory = document.canvasFactory as {
          create: (width, height) => { canvas; context };
        };
        const { canvas, context } = factory.create(viewport.width, viewport.height);
        await page.render({ canvas, viewport }).promise;
        return {
          imageData: context.getImageData(0, 0, canvas.width, canvas.height),
          getColor: (x: number, y: number): number[] =>
            [...context.getImageData(x * RENDER_SCALE, y * RENDER_SCALE, 1, 1).data].slice(0, 3),
        };
      },
    };
  }

  const pages = await Promise.all(
    Array.from({ length: document.numPages }, (_, index) => readPage(index + 1)),
  );
  return {
    pages,
    /** The text of all pages, with every run of white space as one space. */
    text: pages
      .map(({ text }) => text)
      .join(' ')
      .replace(/\s+/g, ' '),
    /** Returns the last match, so that a heading's page is found instead of the contents. */
    findPage: (text: string) => pages.findLast((page) => page.text.includes(text)),
  };
}
