import { expect, test } from './support';
import {
  chooseFiles,
  createPhotoFiles,
  getButton,
  getRecordedSeconds,
} from './support/memory-editor';

const MAX_TAB_PRESS_COUNT = 60;

test('the keyboard alone creates a story, an event, a recording, a photo and an invite', async ({
  openApp,
}) => {
  const page = await openApp({ email: 'elena@example.test' });
  const { keyboard } = page;
  async function tabTo(role, name) {
    const control = page.getByRole(role, { name, exact: true }).last();
    await expect(control).toBeEnabled();
    for (let pressCount = 0; pressCount < MAX_TAB_PRESS_COUNT; pressCount++) {
      if (await control.evaluate((element) => element === document.activeElement)) break;
      await keyboard.press('Tab');
    }
    await expect(control).toBeFocused();
  }
  async function activateControl(name, role = 'button') {
    await tabTo(role, name);
    await keyboard.press(role === 'button' ? 'Enter' : 'Space');
  }
  async function typeText(name, text) {
    await tabTo('textbox', name);
    await keyboard.type(text);
  }

  await typeText('Your name', 'Elena');
  await keyboard.press('Enter');
  await activateControl('New story');
  await typeText('Name', 'Rosa');
  await activateControl('Save');

  await activateControl('Add');
  await activateControl('Record now');
  await expect.poll(() => getRecordedSeconds(page)).toBeGreaterThanOrEqual(2);
  await activateControl('Stop');
  await expect(getButton(page, 'Save')).toBeFocused();
  await typeText('Title (optional)', 'The dance');
  await activateControl('Save');

  await activateControl('Add the first milestone');
  await activateControl('Save');
  await expect(page.getByRole('textbox', { name: 'Title' })).toBeFocused();
  await keyboard.type('Wedding');
  await typeText('Date', '1968');
  await activateControl('Wedding', 'radio');
  const weddingRadio = page.getByRole('radio', { name: 'Wedding' });
  await keyboard.press('ArrowDown');
  await expect(weddingRadio).not.toBeChecked();
  await keyboard.press('ArrowLeft');
  await expect(weddingRadio).toBeChecked();
  await activateControl(/^Attach memories/);
  await activateControl(/^The dance/, 'checkbox');
  await activateControl('Done');
  await activateControl('Save');

  await activateControl(/^1968 · Wedding/);
  const fileChooser = page.waitForEvent('filechooser');
  await activateControl('Add photos');
  await (await fileChooser).setFiles(await createPhotoFiles(1));
  await activateControl('Save');
  await expect(page.getByRole('heading', { name: '2 memories' })).toBeVisible();
  await activateControl('Play The dance');
  await expect(getButton(page, 'Pause The dance')).toBeFocused();
  await activateControl('Back');

  await tabTo('tab', 'Timeline');
  await keyboard.press('ArrowLeft');
  await expect(page.getByRole('tab', { name: 'Prompts' })).toBeFocused();

  await activateControl('Story menu');
  await activateControl('Invite someone', 'menuitem');
  await activateControl(/^Contributor/);
  await tabTo('button', 'Share invite');
  await keyboard.press('Escape');
  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(page.getByRole('heading', { name: 'Invites not used yet' })).toBeVisible();
});

test('the focus follows a moved page, and a held Enter key removes one page', async ({
  server,
  openApp,
}) => {
  const owner = await server.createUser();
  const page = await openApp(
    owner,
    `/stories/${await owner.createStory()}/memories/new?type=document`,
  );
  await chooseFiles(page, /^Choose/, await createPhotoFiles(3));
  await expect(getButton(page, 'Remove page 3')).toBeVisible();
  await page.keyboard.press('Tab');

  await getButton(page, 'Move page 1 later').press('Enter');
  await expect(getButton(page, 'Move page 2 later')).toBeFocused();
  await getButton(page, 'Remove page 1').focus();
  await page.keyboard.down('Enter');
  await expect(getButton(page, 'Remove page 3')).toBeHidden();
  await expect(getButton(page, 'Remove page 1')).toBeFocused();
  await page.keyboard.down('Enter');
  await page.keyboard.up('Enter');
  await expect(getButton(page, /^Remove page/)).toHaveCount(2);
});

test('each refused save scrolls to the first field error, and a rotation keeps the focus', async ({
  server,
  openApp,
}) => {
  const owner = await server.createUser();
  const page = await openApp(owner, `/stories/${await owner.createStory()}/events/new`, {
    viewport: { width: 320, height: 568 },
  });
  const titleError = page.getByText('Give this event a title.');

  for (let attemptCount = 0; attemptCount < 2; attemptCount++) {
    await page.getByRole('button', { name: 'Attach memories' }).scrollIntoViewIfNeeded();
    await expect(titleError).not.toBeInViewport();
    await getButton(page, 'Save').click();
    await expect(titleError).toBeInViewport({ ratio: 1 });
  }

  const dateField = page.getByRole('textbox', { name: 'Date' });
  await dateField.focus();
  await page.setViewportSize({ width: 1180, height: 820 });
  await expect
    .poll(async () => (await getButton(page, 'Close').boundingBox())?.y)
    .toBeGreaterThan(30);
  await expect(dateField).toBeFocused();
});
