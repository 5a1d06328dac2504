import { expect, test, waitForDatabaseWrites } from './support';
import { chooseFiles, createPhotoFiles, getButton, saveMemory } from './support/memory-editor';

const QUOTE = 'We had one suitcase and no doubts.';
const WEDDING = {
  title: 'Wedding',
  category: 'wedding',
  date: '1968-01-01',
  datePrecision: 'year',
};

let owner;
let storyId;

test.beforeEach(async ({ server }) => {
  owner = await server.createUser();
  storyId = await owner.createStory({
    subjectBirthDate: '1944-01-01',
    subjectBirthDatePrecision: 'year',
  });
});

test('acceptance 3: an event shows on the timeline with its attached quote', async ({
  openApp,
}) => {
  await owner.createRow(storyId, 'memory', { type: 'quote', body: QUOTE });
  await owner.createRow(storyId, 'memory', { type: 'written', title: 'Sunday soup' });
  const page = await openApp(owner, `/stories/${storyId}/memories`);

  await page.getByRole('button', { name: 'Add', exact: true }).click();
  await page.getByRole('button', { name: /^Event/ }).click();
  await page.getByRole('textbox', { name: 'Title' }).fill('Wedding');
  await page.getByRole('radio', { name: 'Wedding' }).click();
  await page.getByRole('textbox', { name: 'Date' }).fill('1968');
  await expect(page.getByRole('radio', { name: 'Year' })).toBeChecked();
  await page.getByRole('button', { name: 'Attach memories' }).click();
  await page.getByRole('textbox', { name: 'Search' }).fill('sundya');
  await expect(page.getByRole('checkbox')).toHaveText([/Sunday soup/]);
  await page.getByRole('textbox', { name: 'Search' }).fill('SUÍTCASE');
  await expect(page.getByRole('checkbox')).toHaveCount(1);
  await page.getByRole('checkbox', { name: QUOTE }).click();
  await page.getByRole('button', { name: 'Done' }).click();
  await page.getByRole('button', { name: 'Save' }).click();

  await expect(page).toHaveURL(`/stories/${storyId}`);
  const eventCard = page.getByRole('button', { name: '1968 · Wedding' });
  await expect(eventCard).toContainText(QUOTE);
  await expect(eventCard).toContainText('About 24');
  await expect(page.getByRole('heading', { level: 2 })).toHaveText(['1960s', 'Undated']);
});

test('the empty timeline offers the birth, and the editor restores its draft', async ({
  openApp,
}) => {
  const page = await openApp(owner, `/stories/${storyId}`);
  await page.getByRole('button', { name: 'Add the first milestone' }).click();
  const titleField = page.getByRole('textbox', { name: 'Title' });
  await titleField.fill('First job');
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByText('Something above needs your attention')).toBeVisible();
  await waitForDatabaseWrites(page);
  await page.reload();
  await expect(titleField).toHaveValue('First job');
  await page.getByRole('button', { name: 'Close' }).click();
  await page.getByRole('button', { name: 'Discard' }).click();

  await page.getByRole('button', { name: 'Add the birth (1944)' }).click();
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByRole('button', { name: '1944 · Birth' })).toBeVisible();
});

test('dated memories without an event form a group that opens', async ({ openApp }) => {
  for (const year of [1971, 1973]) {
    await owner.createRow(storyId, 'memory', {
      type: 'written',
      title: `Summer ${year}`,
      date: `${year}-01-01`,
      datePrecision: 'year',
    });
  }
  const page = await openApp(owner, `/stories/${storyId}`);
  await page.getByRole('button', { name: '1971–1973 2 memories', expanded: false }).click();
  await page.getByRole('button', { name: 'Summer 1973' }).click();
  await expect(page.getByRole('heading', { name: 'Summer 1973' })).toBeVisible();
});

test("an edit keeps a relative's concurrent change to another field", async ({ openApp }) => {
  const entityId = await owner.createRow(storyId, 'event', WEDDING);
  const page = await openApp(owner, `/stories/${storyId}/events/${entityId}`);
  await page.getByRole('button', { name: 'Edit' }).click();
  await page.getByRole('textbox', { name: 'Title' }).fill('Church wedding');
  const fields = { date: '1969-01-01', datePrecision: 'year' };
  await owner.push(storyId, { entity: 'event', entityId, operation: 'update', fields });
  await page.getByRole('button', { name: 'Save' }).click();

  await expect(page.getByRole('button', { name: '1969 · Church wedding' })).toBeVisible();
  await expect
    .poll(() => owner.pullRow(storyId, entityId))
    .toMatchObject({ ...fields, title: 'Church wedding' });
});

test('an edit of an event that was removed can be saved as a new event', async ({ openApp }) => {
  const entityId = await owner.createRow(storyId, 'event', WEDDING);
  const page = await openApp(owner, `/stories/${storyId}/events/${entityId}/edit`);
  await page.getByRole('textbox', { name: 'Title' }).fill('Church wedding');
  await owner.push(storyId, { entity: 'event', entityId, operation: 'delete' });
  await expect(page.getByText('This item was removed')).toBeVisible();
  await page.getByRole('button', { name: 'Save as a new event' }).click();
  await expect(page.getByRole('button', { name: '1968 · Church wedding' })).toBeVisible();
});

test('deleting an event keeps its memories, and Undo attaches them again', async ({ openApp }) => {
  await owner.createRow(storyId, 'event', WEDDING);
  await owner.createRow(storyId, 'memory', { type: 'quote', body: QUOTE });
  const page = await openApp(owner, `/stories/${storyId}`);
  const eventCard = page.getByRole('button', { name: '1968 · Wedding' });
  await eventCard.click();
  await page.getByRole('button', { name: 'Attach memories' }).click();
  await page.getByRole('checkbox', { name: QUOTE }).click();
  await page.getByRole('button', { name: 'Done' }).click();

  await page.getByRole('button', { name: 'Delete' }).click();
  await expect(page.getByText('Its memory stays in the story.')).toBeVisible();
  await page.getByRole('dialog').getByRole('button', { name: 'Delete' }).click();
  await expect(page.getByRole('heading', { name: 'Undated' })).toBeVisible();
  await expect(eventCard).toBeHidden();
  await page.getByRole('button', { name: 'Undo' }).click();
  await expect(eventCard).toContainText(QUOTE);
});

test('an event on the timeline shows that its photo is pending, then synced', async ({
  openApp,
}) => {
  await owner.createRow(storyId, 'event', WEDDING);
  const page = await openApp(owner, `/stories/${storyId}`);
  await page.getByRole('button', { name: '1968 · Wedding' }).click();
  await chooseFiles(page, 'Add photos', await createPhotoFiles(1));
  await expect(getButton(page, 'Save')).toBeEnabled();
  await page.context().setOffline(true);
  await saveMemory(page);
  await getButton(page, 'Back').click();

  const timeline = page.getByRole('tabpanel');
  await expect(timeline).toContainText('Pending');
  await page.context().setOffline(false);
  await expect(timeline).toContainText('Synced');
  await page.getByRole('button', { name: '1968 · Wedding' }).click();
  await getButton(page, 'Back').click();
  await expect(timeline).not.toContainText('Synced');
});
