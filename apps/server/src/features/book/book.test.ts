import { randomUUID } from 'node:crypto';
import { answerLinksApi, exportsApi } from '@storytelling/domain';
import { listPrompts } from '@storytelling/domain/prompts';
import jsQR from 'jsqr';
import { PDFDocument } from 'pdf-lib';
import sharp from 'sharp';
import { describe, expect, test } from 'vitest';
import {
  createPhotoMemory,
  createVoiceMemory,
  declareFile,
  exportStory,
  readPdf,
  waitForExport,
} from '../../../test';
import { getAnswerToken } from '../../../test/received-mail';
import { startServerForFile } from '../../../test/server-for-file';
import { getVariantKey } from '../media';

const server = await startServerForFile();
const owner = await server.createUser('Elena');

async function exportBook(storyId, book = {}, { user = owner, language = undefined } = {}) {
  const { content, storyExport } = await exportStory(user, storyId, {
    format: 'pdf',
    book,
    language,
  });
  return { ...(await readPdf(content)), content, storyExport };
}

/** White, with a black top left quarter. */
function createJpeg(width, height) {
  return sharp({
    create: { width: width / 2, height: height / 2, channels: 3, background: 'black' },
  })
    .extend({ right: width / 2, bottom: height / 2, background: 'white' })
    .jpeg()
    .toBuffer();
}

describe('a story with several contributors', async () => {
  const storyId = await owner.createStory({
    subjectBirthDate: '1944-03-12',
    subjectBirthDatePrecision: 'day',
  });
  const editor = await server.createMember(owner, storyId, 'editor', 'Marco');
  const viewer = await server.createMember(owner, storyId, 'viewer', 'Tomas');
  const createMemory = (fields) =>
    editor.createRow(storyId, 'memory', { type: 'written', ...fields });
  const createEvent = (title, date) =>
    owner.createRow(storyId, 'event', { title, category: 'other', date, datePrecision: 'day' });
  const eventIds = [
    await createEvent('Wedding', '1968-06-01'),
    await createEvent('Anniversary', '2018-06-01'),
  ];
  const quoteId = await createMemory({
    type: 'quote',
    body: 'One suitcase.',
    quoteSpeaker: 'Luis',
  });
  for (const eventId of eventIds)
    await owner.createRow(storyId, 'eventMemory', { eventId, memoryId: quoteId });
  await owner.createRow(storyId, 'comment', { memoryId: quoteId, body: 'There were two.' });
  const snowId = await createMemory({
    question: 'Was it cold?',
    body: 'It snowed.',
    date: '1974-01-01',
    datePrecision: 'year',
  });
  const [prompt] = listPrompts('childhood');
  const voice = await createVoiceMemory(editor, storyId, {
    promptId: prompt.id,
    narratorName: 'Carmen',
    transcript: 'Clay and cinnamon.',
  });

  test('a viewer gets every contribution in order, with its credits', async () => {
    const book = await exportBook(
      storyId,
      { title: 'Bread', dedication: 'For Mamá' },
      { user: viewer },
    );
    expect(book.pages[0].text).toContain('Bread');
    expect(book.pages[1].text).toContain('For Mamá');
    const expectedParts = [
      ...['The 1960s', 'June 1, 1968 · Age 24', 'Wedding', 'Added by Elena'],
      ...['One suitcase.', 'Luis', 'Added by Marco', 'Elena adds', 'There were two.'],
      ...['The 1970s', 'Was it cold?', 'It snowed.', 'The 2010s', 'Anniversary'],
      ...['Childhood', prompt.templates.en, 'Told by Carmen', 'Clay and cinnamon.'],
    ];
    // pdf.js reads the tracking of small capitals as spaces.
    let remainingText = book.text.replaceAll(' ', '');
    for (const part of expectedParts.map((text) => text.replaceAll(' ', ''))) {
      expect(remainingText).toContain(part);
      remainingText = remainingText.slice(remainingText.indexOf(part));
    }
    expect(book.text.match(/One suitcase/g)).toHaveLength(1);
    for (const heading of ['Wedding', 'Anniversary', 'Childhood']) {
      expect(book.pages[2].text).toContain(`${heading} ${book.findPage(heading).pageNumber}`);
    }

    const { imageData } = await book.findPage('Clay and cinnamon').renderPixels();
    expect(jsQR(imageData.data, imageData.width, imageData.height).data).toBe(
      `${server.url}/stories/${storyId}/memories/${voice.memoryId}`,
    );
  });

  test('a Spanish book for a print shop has trim and bleed boxes and an even page count', async () => {
    const book = await exportBook(storyId, { size: '8x10' }, { language: 'es' });
    for (const text of ['Índice', 'La década de 1960', 'Infancia', prompt.templates.es]) {
      expect(book.text).toContain(text);
    }
    const pages = (await PDFDocument.load(book.content, { throwOnInvalidObject: true })).getPages();
    expect(pages.length % 2).toBe(0);
    for (const page of pages) {
      expect(page.getTrimBox()).toEqual({ x: 9, y: 9, width: 576, height: 720 });
      expect(page.getBleedBox()).toEqual({ x: 0, y: 0, width: 594, height: 738 });
    }
  });

  test('exclusions remove kinds, decades and items, and an excluded event keeps its memories', async () => {
    const { text } = await exportBook(storyId, {
      excludedKinds: ['comment', 'voice'],
      excludedDecades: [2010],
      excludedIds: [snowId, eventIds[0]],
    });
    expect(text).toContain('One suitcase.');
    expect(text).not.toMatch(
      /There were two|Carmen|cinnamon|Anniversary|2010s|snowed|1970s|Wedding/,
    );
  });
});

test('every script prints in an embedded font, and markup prints as typed', async () => {
  const fontByText = {
    'Crème brûlée, Łódź, Việt Nam': 'Literata',
    'Бабушка пекла хлеб': 'Literata',
    // pdf.js misreads Arabic letters whose dots are separate glyphs, so this word has none.
    محمد: 'NotoNaskhArabic',
    奶奶每天烤面包: 'NotoSerifSC',
    סבתא: 'FrankRuhlLibre',
    할머니: 'NotoSansKR',
    '🎂': 'NotoColorEmoji',
  };
  const markup = [
    '#panic("x") *a* _b_ $x^2$ <b>@c</b> `d` \\n -- ... // e',
    '= Heading ] }',
    '- item',
  ];
  const storyId = await owner.createStory({ subjectName: markup[0] });
  const body = [...Object.keys(fontByText), ...markup, 'x'.repeat(300)].join('\r\n');
  await owner.createRow(storyId, 'memory', { type: 'written', body });

  const book = await exportBook(storyId);
  expect(book.storyExport.unprintableWords).toEqual([]);
  const page = book.findPage('Бабушка');
  const findItem = (text) => page.textItems.find(({ str }) => str.includes(text));
  for (const [text, fontName] of Object.entries(fontByText)) {
    expect(page.text).toContain(text);
    const font = await page.getFont(findItem(text).fontName);
    expect(font.name).toContain(fontName);
    expect(font.missingFile).toBe(false);
  }
  for (const line of markup) expect(page.text).toContain(line);
  expect(findItem('محمد').left).toBeGreaterThan(450);
  expect(Math.max(...page.textItems.map(({ left, width }) => left + width))).toBeLessThan(561);
});

test('words that no font can print are reported until their memory is purged', async () => {
  const storyId = await owner.createStory();
  // Private-use code points, since a font on the machine may cover any real script.
  const words = ['Ana\u{10FF00}', '\u{10FF01}'];
  const entityId = await owner.createRow(storyId, 'memory', {
    type: 'written',
    body: `“¡Sí!” — ${words.join(', ')}… ½ €`,
  });
  const { id: exportId, unprintableWords } = (await exportBook(storyId)).storyExport;
  expect(unprintableWords).toEqual(words);

  for (const operation of ['delete', 'purge'])
    await owner.push(storyId, { entity: 'memory', entityId, operation });
  expect((await waitForExport(owner, storyId, exportId)).unprintableWords).toEqual([]);
});

test('an answer about a photo follows that photo, and prints also when it is left out', async () => {
  const storyId = await owner.createStory();
  const date = { date: '1968-01-01', datePrecision: 'year' };
  const { memoryId } = await createPhotoMemory(owner, storyId, { title: 'Harbour', ...date });
  await createPhotoMemory(owner, storyId, { title: 'Orchard', ...date });
  const { url } = await owner.call(answerLinksApi.createLink, {
    params: { storyId },
    body: { question: 'Where is this?', photoMemoryId: memoryId },
  });
  await server.call(answerLinksApi.addAnswer, {
    params: { token: getAnswerToken(url) },
    body: { type: 'written', body: 'Veracruz' },
  });

  const { text } = await exportBook(storyId);
  expect(text).toMatch(/Harbour.*Where is this.*Veracruz.*Orchard/);
  expect(text).not.toContain('Through the years');
  expect((await exportBook(storyId, { excludedIds: [memoryId] })).text).toContain('Veracruz');
});

test('photos keep their proportions and rotation, and at least 200 pixels per inch', async () => {
  const storyId = await owner.createStory();
  for (const [width, height] of [
    [2560, 400],
    [300, 200],
    [300, 2400],
  ]) {
    await createPhotoMemory(owner, storyId, {}, await createJpeg(width, height));
  }
  for (const rotationDegrees of [90, 180, 270]) {
    const { mediaId } = await createPhotoMemory(owner, storyId, {}, await createJpeg(800, 600));
    await owner.push(storyId, {
      entity: 'mediaFile',
      entityId: mediaId,
      operation: 'update',
      fields: { rotationDegrees },
    });
  }

  const actual = [];
  for (const page of (await exportBook(storyId, { size: 'a4' })).pages) {
    const images = await page.listImages();
    const pixels = images.length > 0 && (await page.renderPixels());
    for (const { left, top, width, height, widthPx, heightPx } of images) {
      expect((72 * Math.max(widthPx, heightPx)) / Math.max(width, height)).toBeGreaterThan(199.9);
      const blackQuarterIndex = [
        [1, 1],
        [3, 1],
        [3, 3],
        [1, 3],
      ].findIndex(
        ([x, y]) => pixels.getColor(left + (width * x) / 4, top + (height * y) / 4)[0] < 50,
      );
      actual.push([Number((width / height).toFixed(3)), blackQuarterIndex * 90]);
    }
  }
  expect(actual).toEqual([
    [6.4, 0],
    [1.5, 0],
    [0.125, 0],
    [0.75, 90],
    [1.333, 180],
    [0.75, 270],
  ]);
});

test('lost, damaged and pending files are reported, and the rest prints', async () => {
  const { mediaStorage } = server.services;
  const storyId = await owner.createStory();
  await createPhotoMemory(owner, storyId, { title: 'Intact' }, await createJpeg(640, 480));
  const lost = await createPhotoMemory(owner, storyId, { title: 'Lost caption' });
  await mediaStorage.deleteObjects(getVariantKey(lost.file, 'full'));
  const damaged = await createPhotoMemory(owner, storyId);
  for (const variant of ['full', 'preview'] as const) {
    await mediaStorage.putObject(getVariantKey(damaged.file, variant), Buffer.from('not a JPEG'));
  }
  const documentId = await owner.createRow(storyId, 'memory', { type: 'document' });
  await declareFile(owner, storyId, documentId, Buffer.from('pending'), 'image/jpeg');

  const book = await exportBook(storyId);
  expect(book.storyExport.missingFileCount).toBe(3);
  expect(book.text).toMatch(/Page 1 was not available.*This photo was not available.*Lost caption/);
  expect(await book.findPage('Intact').listImages()).toContainEqual(
    expect.objectContaining({ widthPx: 640 }),
  );
});

test('text at its maximum length prints in full', async () => {
  const repeatWord = (word, length) => `${word} `.repeat(length / (word.length + 1));
  const storyId = await owner.createStory({ subjectName: repeatWord('Name', 80) });
  await createPhotoMemory(owner, storyId, { title: repeatWord('caption', 2_000) });
  await owner.createRow(storyId, 'memory', {
    type: 'written',
    body: repeatWord('body', 20_000),
    question: repeatWord('what', 500),
  });
  await owner.createRow(storyId, 'memory', {
    type: 'written',
    body: repeatWord('محمد mixed.', 20_000),
  });
  await owner.createRow(storyId, 'memory', { type: 'quote', body: 'q\n'.repeat(250) });

  const { text, pages } = await exportBook(storyId, { dedication: 'dear\n'.repeat(200) });
  expect(pages[0].text.match(/Name/g)).toHaveLength(16);
  expect(pages[1].text.match(/dear/g)).toHaveLength(200);
  const counts = [/caption/g, /body/g, /what/g, /mixed/g, /q/g].map(
    (pattern) => text.match(pattern).length,
  );
  expect(counts).toEqual([250, 4_000, 100, 1_666, 250]);
});

test('an empty story gives the covers and a page for notes', async () => {
  const { pages } = await exportBook(await owner.createStory());
  expect(pages).toHaveLength(4);
  expect(pages[0].text).toContain('Rosa Alvarez');
});

test('a story over the text limit is refused, and prints once its transcripts are excluded', async () => {
  const storyId = await owner.createStory();
  const fields = { type: 'voice', title: 'Interview', transcript: 'word '.repeat(40_000) };
  await owner.push(
    storyId,
    ...Array.from({ length: 11 }, () => ({
      entity: 'memory',
      entityId: randomUUID(),
      operation: 'create',
      fields,
    })),
  );
  const { id } = await owner.call(exportsApi.createExport, {
    params: { storyId },
    body: { format: 'pdf' },
  });
  expect(await waitForExport(owner, storyId, id)).toMatchObject({
    status: 'failed',
    failureReason: 'too_large',
  });
  const { text } = await exportBook(storyId, { excludedKinds: ['transcript'] });
  expect(text.match(/Interview/g)).toHaveLength(11);
});
