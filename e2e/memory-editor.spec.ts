import { DAY_MS } from '@storytelling/domain';
import { expect, test, waitForDatabaseWrites } from './support';
import {
  createStoryFixture,
  getButton,
  openMemoryEditor,
  saveMemory,
} from './support/memory-editor';

test('a quote is checked, never cut, and saved with its details', async ({ server, openApp }) => {
  const { owner, storyId, storyPath, listRows } = await createStoryFixture(server);
  const eventId = await owner.createRow(storyId, 'event', {
    title: 'Wedding',
    category: 'wedding',
    date: '1968-01-01',
    datePrecision: 'year',
  });
  const page = await openApp(owner, storyPath);
  await openMemoryEditor(page, 'Quote');
  await getButton(page, 'Save').click();
  await expect(page.getByText('Write what was said first.')).toBeVisible();
  await page.getByLabel('What was said').fill('a'.repeat(501));
  await getButton(page, 'Save').click();
  await expect(page.getByText('This is 1 character too long.')).toBeVisible();

  await page.getByLabel('What was said').fill('We had one suitcase and no doubts.');
  await getButton(page, 'Rosa Alvarez').click();
  await getButton(page, 'Add details').click();
  await page.getByLabel('Date', { exact: true }).fill('the 1970s');
  await getButton(page, 'Events Link to an event').click();
  await page.getByRole('checkbox', { name: '1968 · Wedding' }).click();
  await getButton(page, 'Done').click();
  await expect(page.getByRole('dialog', { name: 'Events' })).toBeHidden();
  await getButton(page, 'Close').click();
  await getButton(page, 'Keep editing').click();
  await saveMemory(page);

  await expect.poll(() => listRows('eventMemory')).toMatchObject([{ eventId }]);
  expect(await listRows('memory')).toMatchObject([
    {
      body: 'We had one suitcase and no doubts.',
      quoteSpeaker: 'Rosa Alvarez',
      date: '1970-01-01',
      datePrecision: 'decade',
    },
  ]);
});

test("an edit keeps a relative's change of another field, and outlives the memory's removal", async ({
  server,
  openApp,
}) => {
  const { owner, storyId, storyPath, listRows } = await createStoryFixture(server);
  const relative = await server.createMember(owner, storyId, 'editor');
  const entityId = await owner.createRow(storyId, 'memory', { type: 'written', body: 'First' });
  const editPath = `${storyPath}/memories/${entityId}/edit`;
  const page = await openApp(owner, editPath);
  await page.getByLabel('Your memory').fill('Second');
  await relative.push(storyId, {
    entity: 'memory',
    entityId,
    operation: 'update',
    fields: { title: 'The bakery' },
  });
  await saveMemory(page);
  await expect
    .poll(() => listRows('memory'))
    .toMatchObject([{ title: 'The bakery', body: 'Second' }]);

  await page.goto(editPath);
  await page.getByLabel('Your memory').fill('Third');
  await relative.push(storyId, { entity: 'memory', entityId, operation: 'delete' });
  await expect(page.getByText('This item was removed')).toBeVisible();
  await waitForDatabaseWrites(page);
  await page.reload();
  await expect(page.getByLabel('Your memory')).toHaveValue('Third');
  await saveMemory(page, 'Save as a new memory');
  await expect.poll(() => listRows('memory')).toMatchObject([{ body: 'Third' }]);
});

test('a memory finished after the trial lapsed is kept on the device', async ({
  server,
  openApp,
}) => {
  const { owner, storyPath, listRows } = await createStoryFixture(server);
  const page = await openApp(owner, `${storyPath}/memories`);
  await openMemoryEditor(page, 'Written');
  await page.getByLabel('Your memory').fill('Written at the last minute');
  server.clock.offsetMs = 31 * DAY_MS;
  await saveMemory(page);
  await expect(
    page.getByText('1 item is kept on this device and will upload when you subscribe.'),
  ).toBeVisible();
  await page.reload();
  await expect(page.getByText('Written at the last minute')).toBeVisible();
  expect(await listRows('memory')).toEqual([]);
});

test('a draft stays readable after its author is removed from the story', async ({
  server,
  openApp,
}) => {
  const { owner, storyId, storyPath } = await createStoryFixture(server);
  const member = await server.createMember(owner, storyId, 'contributor');
  const page = await openApp(member, `${storyPath}/memories/new?type=written`);
  await page.getByLabel('Your memory').fill('The summer of the flood');
  await owner.request('DELETE', `${storyPath}/members/${member.id}`);
  await getButton(page, 'Go to my stories').click();
  await page.getByRole('button', { name: 'Unfinished: Written' }).click();
  await expect(page.getByRole('dialog')).toContainText('The summer of the flood');
});
