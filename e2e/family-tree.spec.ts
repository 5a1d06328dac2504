import { getGazetteerTemplate } from '@storytelling/server/test';
import { createGedcom, SAMPLE_RECORDS } from '../packages/domain/test/sample-tree';
import { test as baseTest, expect } from './support';
import {
  chooseFiles,
  createStoryFixture,
  getButton,
  openMemoryEditor,
} from './support/memory-editor';

const test = baseTest.extend({
  serverOptions: async ({ serverOptions }, use) =>
    use({ ...serverOptions, templateName: await getGazetteerTemplate() }),
});

// The first test of a run to use the gazetteer also loads it.
test.slow();

const TREE_TEXT = createGedcom(
  SAMPLE_RECORDS.replace('ABT 1962', 'ABT 1962\n2 PLAC Xyzzyville Academy').replace(
    '15 JUN 1968',
    '15 JUN 1968\n2 PLAC Lagos, Nigeria',
  ),
);

const chooseTree = (page, text) =>
  chooseFiles(page, 'Choose a GEDCOM file', {
    name: 'tree.ged',
    mimeType: 'text/plain',
    buffer: Buffer.from(text),
  });

test('only ticked events leave the device, and a second import adds no duplicates', async ({
  server,
  openApp,
}) => {
  const { owner, storyPath, listRows } = await createStoryFixture(server);
  const page = await openApp(owner, storyPath);
  const sentTexts = [];
  page.on('request', (request) => sentTexts.push(request.url(), request.postData()));
  async function reviewTree(text) {
    await chooseTree(page, text);
    await page.getByRole('textbox', { name: 'Search by name' }).fill('nena');
    await page.getByRole('button', { name: /Inés María Quiroga/ }).click();
  }

  await openMemoryEditor(page, 'Import a family tree');
  await chooseTree(page, 'A shopping list');
  await expect(page.getByText("That isn't a GEDCOM file.")).toBeVisible();
  await reviewTree(TREE_TEXT);
  await page.getByRole('checkbox', { name: /Marriage to Chidi Okafor/ }).uncheck();
  await page.getByRole('checkbox', { name: /Night school/ }).check();
  await getButton(page, 'Add 6 events').click();
  await expect(page.getByText('Enter a date for “Schooling: Night school”')).toBeVisible();
  await page.getByRole('textbox', { name: 'When was it?' }).fill('1980s');
  await getButton(page, 'Add 6 events').click();

  await expect.poll(() => listRows('event')).toHaveLength(6);
  const places = await listRows('place');
  expect(places).toMatchObject([
    { label: 'Córdoba', lat: expect.closeTo(-31.42) },
    { label: 'Leeds', lat: expect.closeTo(53.8, 1) },
  ]);
  expect(await listRows('event')).toMatchObject([
    { title: 'Birth', date: '1944-03-03', datePrecision: 'day', placeId: places[0].id },
    {
      title: 'Graduation',
      date: '1962-01-01',
      datePrecision: 'year',
      placeId: null,
      description:
        'Date in the family tree: about 1962\nPlace in the family tree: Xyzzyville Academy',
    },
    { title: 'Work: Piano tuner', category: 'career', datePrecision: 'month' },
    { title: 'Birth of Inés Okafor', category: 'child', description: null },
    { title: 'Living in Leeds', category: 'move', placeId: places[1].id },
    { title: 'Schooling: Night school', date: '1980-01-01', datePrecision: 'decade' },
  ]);
  expect(sentTexts.join()).not.toMatch(/Lagos|Chidi|concert/);

  await openMemoryEditor(page, 'Import a family tree');
  await reviewTree(TREE_TEXT.replaceAll('@I', '@P').replaceAll('\n', '\r\n\r\n'));
  await expect(page.getByText('Already on the timeline')).toHaveCount(6);
  await page.context().setOffline(true);
  await getButton(page, 'Add 1 event').click();
  await expect(page.getByText('1 event added')).toBeVisible();
  await page.context().setOffline(false);
  await expect.poll(() => listRows('event')).toHaveLength(7);
  expect((await listRows('event')).at(-1)).toMatchObject({
    placeId: null,
    description: 'Place in the family tree: Lagos, Nigeria',
  });
});
