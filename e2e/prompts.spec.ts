import { getPromptText, listPrompts } from '@storytelling/domain/prompts';
import { expect, test } from './support';
import {
  createStoryFixture,
  getButton,
  getRecordedSeconds,
  saveMemory,
} from './support/memory-editor';

const [firstPrompt, secondPrompt] = listPrompts('childhood').map((prompt) => ({
  id: prompt.id,
  text: getPromptText(prompt, 'en', 'Rosa Alvarez'),
}));

test('acceptance 10: a childhood prompt answered in writing shows as answered, and the memory shows it', async ({
  server,
  openApp,
}) => {
  const { owner, storyPath, listRows } = await createStoryFixture(server);
  const page = await openApp(owner, `${storyPath}/prompts`);
  await expect(getButton(page, 'Childhood')).toHaveAttribute('aria-pressed', 'true');
  await getButton(page, 'Write').click();
  await expect(page.getByRole('heading', { name: firstPrompt.text })).toBeVisible();
  await page.getByLabel('Your memory').fill('Cinnamon, coffee and wood smoke.');
  await saveMemory(page);

  await expect(page.getByText('1 of 50 answered')).toBeVisible();
  await getButton(page, `${firstPrompt.text} Answered · 1 memory`).click();
  await page.getByRole('button', { name: 'Added by Elena' }).click();
  await expect(page).toHaveURL(/\/memories\/[\w-]{36}$/);
  await expect(page.getByText('Cinnamon, coffee and wood smoke.')).toBeVisible();
  await expect(page.getByText(firstPrompt.text).filter({ visible: true })).toBeVisible();
  await expect.poll(() => listRows('memory')).toMatchObject([{ promptId: firstPrompt.id }]);
});

test("a contributor marks and unmarks a prompt, but cannot remove the owner's mark", async ({
  server,
  openApp,
}) => {
  const { owner, storyId, storyPath, listRows } = await createStoryFixture(server);
  await owner.createRow(storyId, 'promptAnswer', { promptId: secondPrompt.id });
  const page = await openApp(
    await server.createMember(owner, storyId, 'contributor'),
    `${storyPath}/prompts`,
  );

  await page.getByRole('tabpanel').getByRole('button', { name: 'More options' }).first().click();
  await page.getByRole('menuitem', { name: 'Mark as answered' }).click();
  await expect.poll(() => listRows('promptAnswer')).toHaveLength(2);
  await getButton(page, `${firstPrompt.text} Answered`).click();
  await getButton(page, 'Mark as not answered').click();
  await expect.poll(() => listRows('promptAnswer')).toMatchObject([{ promptId: secondPrompt.id }]);

  await getButton(page, `${secondPrompt.text} Answered`).click();
  await expect(page.getByRole('dialog')).toContainText('This was marked as answered.');
  await expect(getButton(page, 'Mark as not answered')).toBeHidden();
});

test('a viewer reads the prompts and can neither answer nor mark them', async ({
  server,
  openApp,
}) => {
  const { owner, storyId, storyPath } = await createStoryFixture(server);
  const page = await openApp(
    await server.createMember(owner, storyId, 'viewer'),
    `${storyPath}/prompts`,
  );
  await expect(page.getByText(firstPrompt.text)).toBeVisible();
  await expect(page.getByRole('tabpanel').getByRole('button')).toHaveText([
    'Childhood',
    'Family',
    'Work',
    'Love',
    'Life lessons',
    'Places',
  ]);
  await page.goto(`${storyPath}/memories/new?type=written`);
  await expect(page.getByText("You don't have permission")).toBeVisible();
});

test('a tapped prompt can be answered in writing, and Record on a prompt records at once', async ({
  server,
  openApp,
}) => {
  const { owner, storyPath, listRows } = await createStoryFixture(server);
  const page = await openApp(owner, `${storyPath}/prompts`);

  await getButton(page, secondPrompt.text).click();
  await getButton(page, 'Write instead').click();
  await page.getByLabel('Your memory').fill('Her name was Ana.');
  await saveMemory(page);
  await expect
    .poll(() => listRows('memory'))
    .toMatchObject([{ type: 'written', promptId: secondPrompt.id }]);

  await getButton(page, 'Record').click();
  await expect.poll(() => getRecordedSeconds(page)).toBeGreaterThanOrEqual(1);
  await expect(page).not.toHaveURL(/autoRecord/);
  await getButton(page, 'Stop').click();
  await saveMemory(page);
  await expect(page.getByText('2 of 50 answered')).toBeVisible();
});
