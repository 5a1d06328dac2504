import { readdirSync } from 'node:fs';
import { answerLinksApi, weeklyQuestionsApi } from '@storytelling/domain';
import { createSampleStory } from '../apps/server/dev/seed/sample-story';
import { expect, signIn, test } from './support';
import { listAxeViolations } from './support/axe';
import { listClippedFocusRings } from './support/focus-rings';

const STORY = '/stories/[storyId]';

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
