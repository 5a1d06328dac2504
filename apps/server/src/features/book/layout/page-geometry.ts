import type { BookSize } from '@storytelling/domain';

export const POINTS_PER_INCH = 72;

const PAPER_BY_SIZE = {
  letter: { trimWidth: 612, trimHeight: 792, bleed: 0 },
  a4: { trimWidth: 595.28, trimHeight: 841.89, bleed: 0 },
  '8x10': { trimWidth: 576, trimHeight: 720, bleed: 9 },
};

/** From the trim edge. The inside margin allows for the binding. */
const MARGINS = { top: 56, bottom: 70, inside: 72, outside: 52 };

export function getPageGeometry(size: BookSize) {
  const paper = PAPER_BY_SIZE[size];
  return {
    ...paper,
    margins: MARGINS,
    contentWidth: paper.trimWidth - MARGINS.inside - MARGINS.outside,
    contentHeight: Math.floor(paper.trimHeight - MARGINS.top - MARGINS.bottom),
  };
}

export type PageGeometry = ReturnType<typeof getPageGeometry>;
