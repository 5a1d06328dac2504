import { randomUUID } from 'node:crypto';
import { expect, test } from './support';

let owner;
let contributor;
let storyId;
let memoryId;

test.beforeEach(async ({ server }) => {
  owner = await server.createUser('Elena');
  storyId = await owner.createStory();
  contributor = await server.createMember(owner, storyId, 'contributor', 'Marco');
  memoryId = await owner.createRow(storyId, 'memory', {
    type: 'written',
    title: 'Sunday soup',
    body: 'It began on Saturday.',
    question: 'What did she cook?',
    narratorName: 'Tía Luz',
  });
});

const createQuote = (body) => contributor.createRow(storyId, 'memory', { type: 'quote', body });

test("acceptance 5: a contributor cannot edit or delete someone else's memory", async ({
  server,
  openApp,
}) => {
  const ownMemoryId = await createQuote('Eat first.');
  const page = await openApp(contributor, `/stories/${storyId}/memories`);
  const editButtons = page.getByRole('button', { name: /^(Edit|Delete)$/ });
  await page.getByRole('button', { name: 'Eat first.' }).click();
  await expect(editButtons).toHaveCount(2);
  await page.goBack();
  await page.getByRole('button', { name: 'Sunday soup' }).click();
  await expect(page.getByRole('heading', { name: 'Sunday soup' })).toBeVisible();
  await expect(editButtons).toHaveCount(0);

  const statement = { text: "UPDATE memory SET title = 'Changed' WHERE id = $1 RETURNING id" };
  const updateTitle = (id) =>
    server.database.runAsUser(contributor.id, ({ execute }) => execute(statement, [id]));
  await expect(updateTitle(memoryId)).rejects.toMatchObject({ code: '42501' });
  await expect(updateTitle(ownMemoryId)).resolves.toHaveLength(1);
  expect(await owner.pullRow(storyId, memoryId)).toMatchObject({ title: 'Sunday soup' });
});

test('the feed marks what is new, filters by type and author, and follows a removal', async ({
  server,
  openApp,
}) => {
  const page = await openApp(owner, `/stories/${storyId}/memories`);
  const writtenCard = page.getByRole('button', { name: 'What did she cook? Sunday soup' });
  await expect(page.getByText('Told by Tía Luz')).toBeVisible();
  await page.getByRole('button', { name: /^(Back|All stories)$/ }).click();
  await expect(page.getByRole('heading', { name: 'Stories' })).toBeVisible();
  // The device only estimates the server time of its visit, so the quote is added clearly later.
  server.clock.offsetMs = 60_000;
  const entityId = await createQuote('Eat first.');
  await page.getByRole('button', { name: '1 new' }).click();
  await page.getByRole('tab', { name: 'Memories' }).click();
  await expect(page.getByRole('tabpanel').getByText('New', { exact: true })).toBeVisible();

  await page.getByRole('button', { name: 'Marco' }).click();
  await expect(writtenCard).toBeHidden();
  await page.getByRole('button', { name: 'Written' }).click();
  await page.getByRole('button', { name: 'Show all memories' }).click();
  await expect(writtenCard).toBeVisible();

  await page.getByRole('button', { name: 'Eat first.' }).click();
  await contributor.push(storyId, { entity: 'memory', entityId, operation: 'delete' });
  await expect(page.getByText('This item was removed')).toBeVisible();
});

test('a long feed keeps its position when it changes behind another screen', async ({
  openApp,
}) => {
  const ids = Array.from({ length: 100 }, () => randomUUID()).sort();
  const writeQuotes = (operation, getFields) =>
    owner.push(
      storyId,
      ...ids.map((entityId, index) => ({
        entity: 'memory',
        entityId,
        operation,
        fields: getFields(index),
      })),
    );
  await writeQuotes('create', (index) => ({ type: 'quote', body: `Saying ${index}.` }));
  const page = await openApp(owner, `/stories/${storyId}/memories`);
  const cards = page.getByRole('button', { name: 'Saying' });
  await cards.first().hover();
  await page.mouse.wheel(0, 1200);
  const card = cards.filter({ hasText: 'Saying 89' });
  await card.hover();
  const expectedBox = await card.boundingBox();
  await card.click();

  await writeQuotes('update', (index) => ({ body: `Saying ${index}!` }));
  await expect(page.getByText('Saying 89!').filter({ visible: true })).toBeVisible();
  await page.goBack();
  await expect.poll(() => card.boundingBox()).toEqual(expectedBox);
  expect(await cards.count()).toBeLessThan(30);
});

test('a feed of several pages keeps its position when a page is added, and reaches its end', async ({
  openApp,
}) => {
  const createQuotes = async (body) => {
    for (let batchIndex = 0; batchIndex < 5; batchIndex += 1) {
      const mutations = Array.from({ length: 100 }, (_value, index) => ({
        entity: 'memory',
        entityId: randomUUID(),
        operation: 'create',
        fields: { type: 'quote', body: `${body} ${batchIndex}-${index}.` },
      }));
      await owner.push(storyId, ...mutations);
    }
  };
  await createQuotes('Earlier');
  const page = await openApp(owner, `/stories/${storyId}/memories`);
  const cards = page.getByRole('button', { name: 'Earlier' });
  await cards.first().hover();
  const firstText = await cards.first().innerText();
  await page.mouse.wheel(0, 3000);
  await expect(page.getByText(firstText)).not.toBeInViewport();
  const readCenterText = () =>
    page.evaluate(
      () =>
        [400, 450, 500]
          .map((y) => document.elementFromPoint(200, y).closest('button'))
          .find(Boolean)?.innerText,
    );
  await expect.poll(readCenterText).toMatch(/Earlier/);
  const centerText = await readCenterText();

  await createQuotes('Later');
  await expect(page.getByRole('status').filter({ hasText: '1,001 memories' })).toBeAttached();
  await expect(page.getByText(centerText)).toBeInViewport();

  await expect(async () => {
    await page.mouse.wheel(0, 1_000_000);
    await expect(page.getByRole('button', { name: 'Sunday soup' })).toBeInViewport({
      timeout: 500,
    });
  }).toPass();
});

test('a deletion names the memory and can be undone', async ({ openApp }) => {
  const page = await openApp(owner, `/stories/${storyId}/memories/${memoryId}`);
  await page.getByRole('button', { name: 'Delete' }).click();
  await page
    .getByRole('dialog', { name: 'Delete “Sunday soup”?' })
    .getByRole('button', { name: 'Delete' })
    .click();
  await expect.poll(() => owner.pullRow(storyId, memoryId)).toBeNull();
  await page.getByRole('button', { name: 'Undo' }).click();
  await expect(page.getByRole('button', { name: 'Sunday soup' })).toBeVisible();
  await expect.poll(() => owner.pullRow(storyId, memoryId)).not.toBeNull();
});

test("a contributor's bulk edits change only their own memories", async ({ openApp }) => {
  const quoteId = await createQuote('Eat first.');
  await createQuote('Then talk.');
  await owner.createRow(storyId, 'event', {
    title: 'Move',
    category: 'move',
    date: '1974-01-01',
    datePrecision: 'year',
  });
  const page = await openApp(contributor, `/stories/${storyId}/memories`);
  const applyToAll = async (name) => {
    await page.getByRole('button', { name: 'Select', exact: true }).click();
    await page.getByRole('button', { name: 'Select all' }).click();
    await expect(page.getByRole('checkbox', { name: 'Sunday soup' })).toBeDisabled();
    await page.getByRole('button', { name }).click();
  };

  await applyToAll('Set date');
  await page.getByRole('textbox', { name: 'Date' }).fill('1970s');
  await page.keyboard.press('Enter');
  await expect
    .poll(() => owner.pullRow(storyId, quoteId))
    .toMatchObject({ date: '1970-01-01', datePrecision: 'decade' });
  await page.getByRole('button', { name: 'Undo' }).click();
  await expect.poll(() => owner.pullRow(storyId, quoteId)).toMatchObject({ date: null });

  await applyToAll('Attach to event');
  await page.getByRole('button', { name: 'Move 1974' }).click();
  const listLinks = async () =>
    (await owner.pull(storyId)).changes.filter(({ entity }) => entity === 'eventMemory');
  await expect.poll(listLinks).toHaveLength(2);

  await applyToAll('Delete');
  await page
    .getByRole('dialog', { name: 'Delete 2 memories?' })
    .getByRole('button', { name: 'Delete' })
    .click();
  await expect.poll(() => owner.pullRow(storyId, quoteId)).toBeNull();
  expect(await owner.pullRow(storyId, memoryId)).toMatchObject({ date: null });
});

test('a comment keeps its draft, posts offline, and is edited only by its author', async ({
  openApp,
}) => {
  const path = `/stories/${storyId}/memories/${memoryId}`;
  const [page, ownerPage] = await Promise.all([openApp(contributor, path), openApp(owner, path)]);
  const openCommentMenu = (target) =>
    target.getByRole('button', { name: 'Options for the comment by Marco' }).click();
  const commentField = page.getByRole('textbox', { name: 'Add a comment' });
  await commentField.fill('It was Friday.');
  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('button', { name: 'Sunday soup' }).click();
  await expect(commentField).toHaveValue('It was Friday.');
  await expect(commentField).not.toBeFocused();
  await page.getByRole('button', { name: 'Post comment' }).press('Shift+Tab');
  await page.keyboard.type(' In May.');
  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('button', { name: 'Unfinished: Comment' }).click();
  await expect(commentField).toBeFocused();
  await page.keyboard.type(' At noon.');
  await expect(commentField).toHaveValue('It was Friday. In May. At noon.');

  await page.context().setOffline(true);
  await page.getByRole('button', { name: 'Post comment' }).click();
  await expect(commentField).toHaveValue('');
  await openCommentMenu(page);
  await page.getByRole('menuitem', { name: 'Edit' }).click();
  await page.getByRole('textbox', { name: 'Your comment' }).fill('It was Thursday.');
  await page.getByRole('button', { name: 'Save' }).click();
  await page.context().setOffline(false);
  await expect(ownerPage.getByText('It was Thursday.')).toBeVisible();

  await openCommentMenu(ownerPage);
  await expect(ownerPage.getByRole('menuitem')).toHaveText(['Delete']);
  await ownerPage.getByRole('menuitem').click();
  await ownerPage.getByRole('dialog').getByRole('button', { name: 'Delete' }).click();
  await expect(page.getByText('It was Thursday.')).toBeHidden();
});

test('a viewer reads a long story and its comments by keyboard, and cannot comment or select', async ({
  server,
  openApp,
}) => {
  await owner.createRow(storyId, 'comment', { memoryId, body: 'With lime.' });
  const fields = { body: 'It began on Saturday.\n'.repeat(60) };
  await owner.push(storyId, { entity: 'memory', entityId: memoryId, operation: 'update', fields });
  const viewer = await server.createMember(owner, storyId, 'viewer');
  const page = await openApp(viewer, `/stories/${storyId}/memories`);
  await expect(page.getByText('1 comment')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Select' })).toBeHidden();
  const card = page.getByRole('button', { name: 'Sunday soup' });
  await card.press('Enter');
  const comment = page.getByText('With lime.');
  await expect(page.getByRole('main').filter({ has: comment })).toBeFocused();
  await expect(comment).not.toBeInViewport();
  await page.keyboard.press('End');
  await expect(comment).toBeInViewport();
  await expect(page.getByRole('textbox')).toBeHidden();
  await page.goBack();
  await expect(card).toBeFocused();
});
