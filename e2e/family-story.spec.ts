import { readFixture } from '@storytelling/server/test';
import { expect, test } from './support';

const QUOTE = 'We had one suitcase and no doubts.';

const clickButton = (page, name) => page.getByRole('button', { name, exact: true }).click();
const fillField = (page, name, text) => page.getByRole('textbox', { name }).fill(text);

async function signUp(openApp, displayName, path) {
  const page = await openApp({ email: `${displayName.toLowerCase()}@example.test` }, path);
  await fillField(page, 'Your name', displayName);
  await clickButton(page, 'Continue');
  return page;
}

async function createInviteLink(page) {
  await page.context().grantPermissions(['clipboard-read', 'clipboard-write']);
  await clickButton(page, 'Story menu');
  await page.getByRole('menuitem', { name: 'Members' }).click();
  await clickButton(page, 'Invite someone');
  await clickButton(page, /^Contributor/);
  await clickButton(page, 'Copy link');
  await expect(page.getByText('Link copied')).toBeVisible();
  await clickButton(page, 'Close');
  await clickButton(page, 'Back');
  return page.evaluate(() => navigator.clipboard.readText());
}

async function addItem(page, typeName, fillForm) {
  await clickButton(page, 'Add');
  await clickButton(page.getByRole('dialog'), new RegExp(`^${typeName}`));
  await fillForm();
  await clickButton(page, 'Save');
}

test('two relatives build a story together, and one hears what the other recorded', async ({
  openApp,
}) => {
  const ownerPage = await signUp(openApp, 'Elena', '/');
  await clickButton(ownerPage, 'New story');
  await fillField(ownerPage, 'Name', 'Rosa Alvarez');
  await clickButton(ownerPage, 'Save');
  const page = await signUp(openApp, 'Marco', await createInviteLink(ownerPage));

  await addItem(page, 'Photo', async () => {
    const chooserEvent = page.waitForEvent('filechooser');
    await clickButton(page, 'Choose photos');
    const buffer = readFixture('photos/orientation-1.jpg');
    await (await chooserEvent).setFiles({ name: 'steps.jpg', mimeType: 'image/jpeg', buffer });
    await fillField(page, 'Caption', 'On the church steps');
  });
  await addItem(page, 'Voice', async () => {
    await clickButton(page, 'Record');
    await expect(page.getByText(/^0:(0[3-9]|[1-5]\d)$/)).toBeVisible();
    await clickButton(page, 'Stop');
    await fillField(page, 'Title', 'The first dance');
  });
  await addItem(page, 'Written', () => fillField(page, 'Your memory', 'The band was late.'));
  await addItem(page, 'Quote', () => fillField(page, 'What was said', QUOTE));
  await addItem(page, 'Event', async () => {
    await fillField(page, 'Title', 'Wedding');
    await fillField(page, 'Date', '1968');
    await clickButton(page, /^Attach memories/);
    for (const name of ['On the church steps', 'The first dance', 'The band was late.', QUOTE]) {
      await page.getByRole('checkbox', { name }).click();
    }
    await clickButton(page, 'Done');
  });

  const eventCard = ownerPage.getByRole('button', { name: '1968 · Wedding' });
  await expect(eventCard).toContainText(QUOTE);
  await expect(eventCard).toContainText('The band was late.');
  await expect
    .poll(() =>
      eventCard
        .locator('img')
        .last()
        .evaluate((image) => image.naturalWidth),
    )
    .toBeGreaterThan(100);
  await clickButton(ownerPage, 'Play The first dance');
  await expect(ownerPage.getByRole('slider')).toHaveAttribute('aria-valuenow', /^[1-9]/);
});
