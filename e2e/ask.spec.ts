import { accountApi, answerLinksApi, weeklyQuestionsApi } from '@storytelling/domain';
import { createPhotoMemory } from '@storytelling/server/test';
import { expect, test } from './support';
import { createStoryFixture, getButton } from './support/memory-editor';

test('a member asks about a photo, finds the answer beside it, and revokes the link', async ({
  server,
  openApp,
}) => {
  const { owner, storyId, storyPath } = await createStoryFixture(server);
  const { memoryId } = await createPhotoMemory(owner, storyId);
  const page = await openApp(owner, `${storyPath}/memories/${memoryId}`, {
    permissions: ['clipboard-read', 'clipboard-write'],
    viewport: { width: 320, height: 568 },
  });
  await getButton(page, 'Ask someone about this photo').click();
  await page.getByLabel('Who are you asking?').fill('Lupe');
  await getButton(page, 'Create link').click();
  await expect(getButton(page, 'Share link')).toBeInViewport({ ratio: 1 });
  // At this height the confirmation renders outside the viewport, unless the screen scrolls.
  await page.setViewportSize({ width: 320, height: 360 });
  await getButton(page, 'Copy link').click();
  await expect(page.getByText('Copied.')).toBeInViewport({ ratio: 1 });
  await page.setViewportSize({ width: 320, height: 568 });
  const url = await page.evaluate(() => navigator.clipboard.readText());
  await getButton(page, 'Done').click();

  const params = { token: url.split('/').at(-1) };
  await server.call(answerLinksApi.addAnswer, {
    params,
    body: { type: 'written', body: 'That is Veracruz.' },
  });
  await page.getByRole('button', { name: /That is Veracruz.*Told by Lupe/ }).click();
  await expect(page.getByRole('heading', { name: 'About this photo' })).toBeVisible();

  await page.goto(`${storyPath}/sent-questions`);
  await page.getByRole('button', { name: /For Lupe · 1 answer/ }).click();
  await getButton(page, 'Revoke link').click();
  await getButton(page, 'Revoke').click();
  await expect(page.getByText('Link revoked')).toBeVisible();
  await expect(server.call(answerLinksApi.getQuestion, { params })).rejects.toMatchObject({
    status: 410,
  });
});

test('the owner sets up weekly questions, reorders and pauses them, and turns the digest off', async ({
  server,
  openApp,
}) => {
  const { owner, storyId, storyPath } = await createStoryFixture(server);
  const page = await openApp(owner, `${storyPath}/sent-questions`);
  await page.getByRole('button', { name: 'Set up weekly questions' }).click();
  for (let attemptCount = 0; attemptCount < 2; attemptCount++) {
    await getButton(page, 'Start sending').click();
    await expect(page.getByLabel('Their e-mail address')).toBeFocused();
  }
  await page.getByLabel('Their e-mail address').fill(' Rosa@example.test');
  await page.getByRole('radio', { name: 'Español' }).click();
  await page.getByRole('radio', { name: 'Tuesday' }).click();
  await page.getByRole('group', { name: 'Their time zone' }).getByRole('button').click();
  await page.getByLabel('Search for a large city').fill('méxico');
  await page.getByRole('button', { name: 'Mexico City' }).click();
  await getButton(page, 'Start sending').click();
  await expect(page.getByText('Every Tuesday · Mexico City time · Español')).toBeVisible();

  const questions = page.getByRole('listitem');
  const expectedText = await questions.nth(2).innerText();
  await getButton(page, 'Options for question 3').click();
  await page.getByRole('menuitem', { name: 'Send this one next' }).click();
  await expect(questions.first()).toHaveText(expectedText);
  await getButton(page, 'Pause').click();
  await expect(getButton(page, 'Resume')).toBeVisible();
  const { schedules } = await owner.call(weeklyQuestionsApi.listSchedules, { params: { storyId } });
  expect(schedules).toMatchObject([
    { recipientEmail: 'rosa@example.test', weekday: 2, status: 'paused' },
  ]);

  await page.goto('/settings');
  await page.getByRole('switch', { name: 'Weekly summary', checked: true }).click();
  await expect
    .poll(async () => (await owner.call(accountApi.getAccount, {})).user.isDigestEnabled)
    .toBe(false);
});
