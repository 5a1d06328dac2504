import { readFile } from 'node:fs/promises';
import { createPhotoMemory, readPdf } from '@storytelling/server/test';
import { PDFDocument } from 'pdf-lib';
import { expect, test, waitForDatabaseWrites } from './support';

test('a viewer makes a book, with choices that survive a reload, and downloads it', async ({
  openApp,
  server,
}) => {
  const owner = await server.createUser();
  const storyId = await owner.createStory();
  const viewer = await server.createMember(owner, storyId, 'viewer');
  const getDateFields = (year) => ({ date: `${year}-01-01`, datePrecision: 'year' as const });
  await createPhotoMemory(owner, storyId, { title: 'On the church steps', ...getDateFields(1968) });
  await owner.createRow(storyId, 'event', {
    title: 'Layoff',
    category: 'career',
    ...getDateFields(1969),
  });
  await owner.createRow(storyId, 'memory', {
    type: 'written',
    body: 'Snow',
    ...getDateFields(1974),
  });
  await owner.createRow(storyId, 'memory', { type: 'written', body: 'A quarrel' });
  await owner.createRow(storyId, 'memory', { type: 'quote', body: 'One suitcase' });
  const page = await openApp(viewer, `/stories/${storyId}/export`);
  const clickButton = (name) => page.getByRole('button', { name }).click();
  const toggleCheckbox = (name) => page.getByRole('checkbox', { name }).click();

  await clickButton('Make a book');
  await page.getByRole('textbox', { name: 'Title on the cover' }).fill('Bread and cinnamon');
  await page.getByRole('textbox', { name: 'Dedication' }).fill('For Mamá');
  await page.getByRole('radio', { name: '8 × 10 in' }).click();
  await clickButton('Leave something out');
  await clickButton('Memories to leave out');
  await toggleCheckbox('A quarrel');
  await clickButton('Done');
  await clickButton('Events to leave out');
  await toggleCheckbox('Layoff');
  await clickButton('Done');
  await toggleCheckbox('Quotes');
  await toggleCheckbox('1970s');
  await toggleCheckbox('Photos');
  await clickButton('Create book');
  await expect(page.getByText('Everything is left out.')).toBeVisible();

  await waitForDatabaseWrites(page);
  await page.reload();
  await toggleCheckbox('Photos');
  await expect(page.getByText('The book will have 1 memory.')).toBeVisible();
  await clickButton('Create book');
  const [download] = await Promise.all([page.waitForEvent('download'), clickButton('Download')]);

  const content = await readFile(await download.path());
  const { text, findPage } = await readPdf(content);
  expect(text).toMatch(/Bread and cinnamon.*For Mamá/);
  expect(text).not.toMatch(/quarrel|Layoff|suitcase|Snow/);
  expect(await findPage('On the church steps').listImages()).toHaveLength(1);
  expect((await PDFDocument.load(content)).getPage(0).getTrimBox().width).toBe(576);
});
