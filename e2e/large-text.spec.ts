import { PLACES } from '../apps/server/dev/seed/sample-content';
import { expect, pressBrowserBack, test } from './support';
import { getButton, openMemoryEditor } from './support/memory-editor';

test('at 320 px and 200% text, pinned controls grow and cover no other control', async ({
  server,
  openApp,
}) => {
  const owner = await server.createUser();
  const storyId = await owner.createStory();
  const placeId = await owner.createRow(storyId, 'place', Object.values(PLACES)[0]);
  await owner.createRow(storyId, 'memory', { type: 'place', placeId });
  const page = await openApp(owner, `/stories/${storyId}/prompts`, {
    viewport: { width: 320, height: 568 },
  });
  await expect(getButton(page, 'Ask someone')).toBeVisible();
  await expect(getButton(page, 'Add')).toBeHidden();

  const devTools = await page.context().newCDPSession(page);
  await devTools.send('Page.setFontSizes', { fontSizes: { standard: 32 } });
  await page.reload();
  await page.getByRole('tab', { name: 'Map' }).click();
  const creditBox = await page.getByRole('link', { name: 'Natural Earth' }).boundingBox();
  expect(creditBox.y + creditBox.height).toBeLessThan(
    (await getButton(page, 'Add').boundingBox()).y,
  );
  await getButton(page, 'Guadalajara').click();
  await expect(getButton(page.getByRole('dialog'), /^Place/)).toBeInViewport({ ratio: 1 });
  await getButton(page, 'Close').click();
  await page.getByRole('tab', { name: 'Memories' }).click();
  await getButton(page, 'Select').click();
  await expect(getButton(page, 'Add')).toBeHidden();
  await getButton(page, 'Stop selecting').click();
  await getButton(page, 'Add').click();
  await page.setViewportSize({ width: 1180, height: 820 });
  await expect(page.getByText('All stories')).toBeVisible();
  await expect(page.getByRole('dialog')).toBeVisible();
  await page.setViewportSize({ width: 320, height: 568 });
  await pressBrowserBack(page);
  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(page).toHaveURL(`/stories/${storyId}/memories`);
  await openMemoryEditor(page, 'Quote');
  await page.getByLabel('What was said').fill('Eat first.');
  await getButton(page, 'Add details').click();
  await expect(page.getByRole('textbox', { name: 'Date' })).toBeInViewport({ ratio: 1 });
  for (const name of ['Save', 'View']) {
    const label = getButton(page, name).getByText(name);
    await expect(label).toHaveCSS('font-size', '34px');
    await expect(label).toBeInViewport({ ratio: 1 });
    if (name === 'Save') await label.click();
  }
  const toastBox = await page.getByRole('status').filter({ hasText: 'View' }).boundingBox();
  const panelBox = await page.getByRole('tabpanel').boundingBox();
  expect(toastBox.y).toBeGreaterThanOrEqual(panelBox.y + panelBox.height);
  expect(toastBox.y + toastBox.height).toBeCloseTo(
    (await getButton(page, 'Add').boundingBox()).y,
    0,
  );
  await getButton(page, 'View').click();
  await getButton(page, 'Delete').click();
  await expect(getButton(page, 'Cancel')).toBeInViewport({ ratio: 1 });
});
