import {
  authApi,
  DAY_MS,
  MAX_SIGN_IN_CODES_PER_HOUR,
  membersApi,
  SESSION_IDLE_TTL_DAYS,
} from '@storytelling/domain';
import { expect, signIn, test, waitForDatabaseWrites } from './support';

test('an invite link survives a reload, a restart and the first sign-in', async ({
  server,
  openApp,
}) => {
  const owner = await server.createUser();
  const storyId = await owner.createStory();
  const { url } = await owner.call(membersApi.createInvite, {
    params: { storyId },
    body: { role: 'contributor' },
  });
  const page = await openApp(null, 'about:blank');
  await page.context().route('**/*.wasm', (route) => route.abort());
  await page.goto(url);
  const greeting = page.getByRole('heading', { name: "You're invited to a family story" });
  await expect(greeting).toBeVisible();
  await page.context().unrouteAll();
  await page.reload();
  await expect(greeting).toBeVisible();
  await waitForDatabaseWrites(page);
  await page.goto('/');
  await expect(greeting).toBeVisible();

  await signIn(page, server, 'marco@example.test');
  await page.reload();
  await page.getByLabel('Your name').fill('Marco');
  await page.getByRole('button', { name: 'Continue' }).click();

  await expect(page.getByRole('heading', { name: 'Rosa Alvarez', level: 1 })).toBeVisible();
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(page.getByRole('button', { name: /^Rosa Alvarez/ })).toContainText('Contributor');
});

test("sign-in works after a first visit was closed while SQLite's files were being created", async ({
  server,
  openApp,
}) => {
  const page = await openApp(null, '/api/v1/health');
  await page.evaluate(async () => {
    const root = await navigator.storage.getDirectory();
    const pool = await root.getDirectoryHandle('expo-sqlite', { create: true });
    for (const name of ['first', 'second']) await pool.getFileHandle(name, { create: true });
  });
  await page.goto('/');
  await signIn(page, server, (await server.createUser()).email);
  await expect(page.getByRole('button', { name: 'New story' })).toBeVisible();
});

test('sign-in recovers from an unreachable server, a wrong code, the hourly limit and a reload', async ({
  server,
  openApp,
}) => {
  const { email } = await server.createUser();
  const page = await openApp(null);
  await page.getByLabel('E-mail address').fill(` ${email.toUpperCase()} `);
  await page.context().setOffline(true);
  await page.getByRole('button', { name: 'Send code' }).click();
  await expect(page.getByRole('alert')).toHaveText("Can't sign in right now");
  await page.context().setOffline(false);
  await page.getByRole('button', { name: 'Try again' }).click();

  const codeField = page.getByLabel('6-digit code');
  await expect(codeField).toBeFocused();
  const code = server.getSignInCode(email);
  await codeField.fill(code === '000000' ? '111111' : '000000');
  await expect(page.getByRole('alert')).toContainText("That code isn't right");
  for (let codeCount = 1; codeCount < MAX_SIGN_IN_CODES_PER_HOUR; codeCount++)
    await server.call(authApi.requestCode, { body: { email, language: 'en' } });
  await page.getByRole('button', { name: 'Use another address' }).click();
  await page.getByLabel('E-mail address').fill(email);
  await page.getByRole('button', { name: 'Send code' }).click();
  await expect(page.getByRole('alert')).toContainText(/try again in (59|60) minutes/);
  await page.getByRole('button', { name: 'I already have a code' }).click();
  await expect(codeField).toBeFocused();
  await waitForDatabaseWrites(page);
  await page.reload();
  await codeField.fill(`${code.slice(0, 3)} ${code.slice(3)}`);
  await expect(page.getByRole('heading', { name: 'Stories' })).toBeVisible();
});

test('an expired session keeps a story readable, and sign-in returns to it', async ({
  server,
  openApp,
}) => {
  const owner = await server.createUser();
  const storyId = await owner.createStory();
  const page = await openApp(owner, `/stories/${storyId}`);
  const storyHeading = page.getByRole('heading', { name: 'Rosa Alvarez', level: 1 });
  await expect(storyHeading).toBeVisible();

  server.clock.offsetMs = (SESSION_IDLE_TTL_DAYS + 1) * DAY_MS;
  await page.reload();
  const banner = page.getByText('Sign in again to keep sharing');
  await expect(banner).toBeVisible();
  await expect(storyHeading).toBeVisible();

  await page.getByRole('button', { name: 'Sign in' }).click();
  await signIn(page, server, owner.email);
  await expect(storyHeading).toBeVisible();
  await expect(banner).toBeHidden();
});
