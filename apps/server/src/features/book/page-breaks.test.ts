import { randomUUID } from 'node:crypto';
import { buffer } from 'node:stream/consumers';
import { BOOK_SIZES, type MediaFile, type Story } from '@storytelling/domain';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { readPdf } from '../../../test/read-pdf';
import type { ContentMemory } from '../story-content';
import { getPageGeometry } from './layout/page-geometry';
import { streamPdf } from './pdf/stream-pdf';
import { typesetBook } from './typeset-book';

const proseArbitrary = fc
  .array(fc.oneof(fc.integer({ min: 1, max: 60 }), fc.integer({ min: 1, max: 700 })), {
    minLength: 1,
    maxLength: 3,
  })
  .map((wordCounts) => wordCounts.map((count) => 'cinnamon '.repeat(count)).join('\n\n'));

const fieldsArbitrary = fc.oneof(
  proseArbitrary.map((body) => ({
    type: 'written',
    questionText: 'Question',
    title: 'Title',
    body,
  })),
  fc.constant({ type: 'quote', body: 'One suitcase and no doubts.' }),
  {
    weight: 3,
    arbitrary: fc
      .constantFrom([2560, 1920], [1920, 2560], [2000, 2000], [2560, 500], [640, 480])
      .map(([width, height]) => ({
        type: 'photo',
        title: 'Caption',
        files: [
          { id: randomUUID(), mime: 'image/jpeg', width, height, rotationDegrees: 0 } as MediaFile,
        ],
      })),
  },
);

test.for(BOOK_SIZES)(
  '%s pages are full and never end with a heading',

  async (size) => {
    const memories = fc
      .sample(fieldsArbitrary, { seed: BOOK_SIZES.indexOf(size), numRuns: 60 })
      .map(
        (fields) =>
          ({
            id: randomUUID(),
            authorName: 'Elena',
            narratorName: null,
            files: [],
            comments: [],
            ...fields,
          }) as ContentMemory,
      );
    const { pdf } = await typesetBook({
      language: 'en',
      story: { subjectName: 'Rosa' } as Story,
      cover: null,
      options: { title: null, dedication: null, size },
      chapters: [0, 20, 40].map((index) => ({
        decade: 1940 + index,
        sections: [{ kind: 'period', memories: memories.slice(index, index + 20) }],
      })),
      storedFileIds: new Set(memories.flatMap(({ files }) => files.map(({ id }) => id))),
      publicUrl: 'https://example.test',
      createdAt: '2027-01-08T00:00:00.000Z',
    });
    const { pages } = await readPdf(await buffer(streamPdf(pdf, () => Promise.resolve(null))));

    const { bleed, margins, contentHeight } = getPageGeometry(size);
    const bodyPages = pages.slice(3, -1).filter(({ text }) => !text.includes('More to remember'));
    expect(bodyPages.length).toBeGreaterThan(15);
    for (const { pageNumber, textItems } of bodyPages) {
      const items = textItems
        .map(({ str, baseline }) => ({
          str,
          depth: (baseline - bleed - margins.top) / contentHeight,
        }))
        .filter(({ depth }) => depth <= 1);
      expect(Math.max(...items.map(({ depth }) => depth)), `page ${pageNumber}`).toBeGreaterThan(
        0.6,
      );
      const lastItem = items.findLast(({ str }) =>
        /The 19|Question|Title|“|cinnamon|Caption|doubts/.test(str),
      );
      expect(lastItem.str, `page ${pageNumber}`).toMatch(/cinnamon|Caption|doubts/);
    }
  },
);
