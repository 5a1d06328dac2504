import { readdirSync } from 'node:fs';
import { answerLinksApi, weeklyQuestionsApi } from '@storytelling/domain';
import { PLACES } from '../apps/server/dev/seed/sample-content';
import { createSampleStory } from '../apps/server/dev/seed/sample-story';
import { expect, pressBrowserBack, signIn, test } from './support';
import { listAxeViolations } from './support/axe';
import { listClippedFocusRings } from './support/focus-rings';
import {
  chooseFiles,
  createPhotoFiles,
  getButton,
  getRecordedSeconds,
  openMemoryEditor,
} from './support/memory-editor';

const STORY = '/stories/[storyId]';
const MAX_TAB_PRESS_COUNT = 60;

/** For each route, a text that is visible once its content has loaded. */
const TEXT_BY_ROUTE = {
  '/answer/[token]': 'Who taught you to sing?',
  '/sign-in': 'E-mail address',
  '/': 'Fictional grandmother',
  '/+not-found': 'Page not found',
  '/import-archive': 'Import an archive',
  '/join': 'Invite code',
  '/join/[code]': 'This invite is no longer valid',
  '/not-saved': 'Not saved',
  '/paywall': 'Always free',
  '/settings': 'Free trial',
  '/settings/about': 'With thanks to',
  '/settings/delete-account': 'Pass it on to Marco',
  '/settings/devices': 'This device',
  '/settings/email': 'New e-mail address',
  '/settings/feedback': 'Your message',
  '/stories/new': 'Who is this story about?',
  [STORY]: '1940s',
  [`${STORY}/albums`]: 'The wedding',
  [`${STORY}/map`]: 'Natural Earth',
  [`${STORY}/memories`]: 'Everyone',
  [`${STORY}/prompts`]: 'Suggested next',
  [`${STORY}/albums/[albumId]`]: 'New photos',
  [`${STORY}/ask`]: 'Ask someone',
  [`${STORY}/book`]: 'Title on the cover',
  [`${STORY}/deleted`]: 'Delete forever',
  [`${STORY}/edit`]: 'Cover photo',
  [`${STORY}/events/[eventId]`]: 'Add a memory',
  [`${STORY}/events/[eventId]/edit`]: 'Edit event',
  [`${STORY}/events/new`]: 'New event',
  [`${STORY}/export`]: 'Create archive',
  [`${STORY}/family-tree`]: 'GEDCOM',
  [`${STORY}/import`]: 'Import photos',
  [`${STORY}/members`]: 'Tomas',
  [`${STORY}/memories/[memoryId]`]: 'Add a comment',
  [`${STORY}/memories/[memoryId]/edit`]: 'Edit memory',
  [`${STORY}/memories/[memoryId]/viewer`]: 'Photo 1 of',
  [`${STORY}/memories/new`]: 'Your memory',
  [`${STORY}/search`]: 'Find any memory again',
  [`${STORY}/sent-questions`]: 'Who taught you to sing?',
  [`${STORY}/settings`]: 'Delete story',
  [`${STORY}/weekly-questions/[scheduleId]`]: 'rosa@example.test',
  [`${STORY}/weekly-questions/[scheduleId]/edit`]: 'Day of the week',
  [`${STORY}/weekly-questions/new`]: 'Who gets the questions?',
};

/** One route of each layout. */
const WIDE_DARK_ROUTES = [
  '/',
  `${STORY}/memories`,
  `${STORY}/prompts`,
  `${STORY}/members`,
  `${STORY}/events/[eventId]/edit`,
];

function listRoutes() {
  return readdirSync(new URL('../apps/mobile/src/app', import.meta.url), { recursive: true })
    .map((filePath) => `/${filePath.replaceAll('\\', '/')}`)
    .filter((filePath) => filePath.endsWith('.tsx') && !filePath.endsWith('_layout.tsx'))
    .map((filePath) => filePath.replace(/\/\(\w+\)|(\/index)?\.tsx$/g, '') || '/');
}

/** Creates the sample story, and a value for each route parameter. */
async function createRouteFixture(server) {
  const { owner, storyId } = await createSampleStory(server.createUser);
  const params = { storyId };
  const { changes } = await owner.pull(storyId);
  const findId = (isMatch) => changes.find(({ row }) => row && isMatch(row)).id;
  const findMemoryId = (type) => findId((row) => row.type === type);
  const entityId = await owner.createRow(storyId, 'album', { name: 'Duplicates' });
  await owner.push(storyId, { entity: 'album', entityId, operation: 'delete' });
  const link = await owner.call(answerLinksApi.createLink, {
    params,
    body: { question: TEXT_BY_ROUTE['/answer/[token]'] },
  });
  const schedule = await owner.call(weeklyQuestionsApi.createSchedule, {
    params,
    body: {
      recipientName: 'Rosa',
      recipientEmail: 'rosa@example.test',
      isForRelative: false,
      weekday: 0,
      timeZone: 'UTC',
      language: 'en',
    },
  });
  const parameters = {
    storyId,
    albumId: findId((row) => row.name === 'The wedding'),
    eventId: findId((row) => row.category === 'wedding'),
    memoryId: findMemoryId('photo'),
    scheduleId: schedule.id,
    token: link.url.split('/').at(-1),
    code: 'ABCDEFGH',
  };
  const resolveRoute = (route) => route.replace(/\[(\w+)\]/g, (_match, name) => parameters[name]);
  return { owner, resolveRoute, findMemoryId };
}

async function expectNoViolations(page, screenName) {
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toHaveCount(0);
  expect.soft(await listAxeViolations(page), screenName).toEqual([]);
  expect.soft(await listClippedFocusRings(page), screenName).toEqual([]);
}

test('TEXT_BY_ROUTE covers every route file', () => {
  expect(Object.keys(TEXT_BY_ROUTE).sort()).toEqual(listRoutes().sort());
});

test('axe finds no violation on any route or main dialog', async ({ server, openApp }) => {
  test.slow();
  const { owner, resolveRoute, findMemoryId } = await createRouteFixture(server);
  const page = await openApp(null, resolveRoute('/answer/[token]'));
  // A history entry opens a route without loading the app again.
  async function openRoute(route, text = TEXT_BY_ROUTE[route]) {
    await page.evaluate((path) => {
      history.pushState(null, '', path);
      dispatchEvent(new PopStateEvent('popstate'));
    }, resolveRoute(route));
    await expect(page.getByText(text).filter({ visible: true }).first(), route).toBeVisible();
  }
  async function checkDialogs(route, ...buttonNames) {
    await openRoute(route);
    for (const [index, name] of buttonNames.entries()) {
      await page.getByRole('button', { name }).first().click();
      await expect(page.locator('[aria-modal]').nth(index)).toHaveRole('dialog');
      await expectNoViolations(page, `${route} ${name}`);
    }
    for (const [index] of [...buttonNames.entries()].reverse()) {
      await page.keyboard.press('Escape');
      await expect(page.locator('[aria-modal]')).toHaveCount(index);
    }
  }

  const variants = [
    [`${STORY}/memories/new?type=photo`, 'Choose photos'],
    [`${STORY}/memories/${findMemoryId('voice')}`, 'Voice memo'],
    [`${STORY}/memories/new?type=voice`, 'Write instead'],
    [`${STORY}/memories/${findMemoryId('document')}`, 'Download'],
    [`${STORY}/memories/new?type=document`, 'Scan pages'],
    [`${STORY}/memories/${findMemoryId('place')}`, 'Natural Earth'],
    [`${STORY}/memories/new?type=quote`, 'What was said'],
    [`${STORY}/memories/new?type=place`, 'Natural Earth'],
  ];
  for (const [route, text] of [...Object.entries(TEXT_BY_ROUTE), ...variants]) {
    await openRoute(route, text);
    await expectNoViolations(page, route);
    if (route === '/sign-in') await signIn(page, server, owner.email);
  }
  await checkDialogs(STORY, /^Add$/);
  await checkDialogs(STORY, 'Story menu');
  await checkDialogs(`${STORY}/albums`, 'New album');
  await checkDialogs(`${STORY}/events/[eventId]`, 'Attach memories');
  await checkDialogs(`${STORY}/memories/[memoryId]`, /^Delete$/);
  await checkDialogs(`${STORY}/members`, 'Invite someone');
  await checkDialogs(`${STORY}/members`, 'Marco', 'Remove from story');
  await checkDialogs(`${STORY}/settings`, 'Delete story');
  await checkDialogs('/settings', 'Text size');

  await page.setViewportSize({ width: 1280, height: 800 });
  await page.emulateMedia({ colorScheme: 'dark' });
  for (const route of WIDE_DARK_ROUTES) {
    await openRoute(route);
    await expectNoViolations(page, `${route}, wide and dark`);
  }
  await checkDialogs(STORY, 'Story menu');
});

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
