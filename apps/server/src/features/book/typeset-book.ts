import { composeBook } from './content/compose-book';
import type { Manuscript } from './content/manuscript';
import type { Block, MeasuredBlock, Metrics } from './layout/blocks';
import { breakPages } from './layout/break-pages';
import { getPageGeometry } from './layout/page-geometry';
import { spacePage } from './layout/space-page';
import { preparePdf, type ImagePlacement, type PreparedPdf } from './pdf/prepare-pdf';
import { createTypstCompiler } from './typst-compiler';
import { findUnprintableWords } from './unprintable-words';

export interface TypesetBook {
  pdf: PreparedPdf;
  unprintableWords: string[];
}

/** Measures every block, chooses the page breaks and photo sizes, and then sets the pages. */
export async function typesetBook(manuscript: Manuscript): Promise<TypesetBook> {
  const geometry = getPageGeometry(manuscript.options.size);
  const { frontMatter, contents, body } = composeBook(manuscript);
  const compiler = createTypstCompiler({ geometry, language: manuscript.language });

  function layOutPages(blocks: Block[], isCentered: boolean) {
    const metrics = compiler.compile<Metrics>('measure', blocks).outputs;
    const measuredBlocks = metrics.map((entry, index) => ({ ...blocks[index], ...entry }));
    return breakPages(measuredBlocks as MeasuredBlock[], geometry).map((page) =>
      spacePage(page, isCentered),
    );
  }

  const unprintableWords = findUnprintableWords(compiler, { frontMatter, body });
  const pages = [...layOutPages(contents, true), ...layOutPages(body, false)];
  const book = compiler.compile<ImagePlacement>('book', { frontMatter, pages });
  return { pdf: await preparePdf(book.renderPdf(), book.outputs, geometry), unprintableWords };
}
