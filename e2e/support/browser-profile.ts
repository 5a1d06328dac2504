import { expect, type BrowserContext, type BrowserContextOptions } from '@playwright/test';

/** The options that can change after a context has started. */
const PROFILE_OPTION_NAMES = ['permissions', 'viewport'];

export function canUseProfile(options: object): boolean {
  return Object.keys(options).every((name) => PROFILE_OPTION_NAMES.includes(name));
}

export async function openProfilePage(
  profile: BrowserContext,
  { permissions, viewport }: BrowserContextOptions,
) {
  await profile.clearPermissions();
  await profile.grantPermissions(permissions);
  const [page] = profile.pages();
  if (viewport) await page.setViewportSize(viewport);
  return page;
}

/** Leaves `profile` with one blank tab, and with nothing of `origin` but its HTTP and code caches. */
export async function resetProfile(profile: BrowserContext, origin: string) {
  const usedPages = profile.pages();
  const page = await profile.newPage();
  await Promise.all(usedPages.map((usedPage) => usedPage.close()));
  await profile.unrouteAll({ behavior: 'ignoreErrors' });
  await profile.setOffline(false);
  const session = await profile.newCDPSession(page);
  await session.send('Storage.clearDataForOrigin', { origin, storageTypes: 'all' });
  expect(await session.send('Storage.getUsageAndQuota', { origin })).toMatchObject({ usage: 0 });
  await session.detach();
  expect(
    await page.evaluate(() => String(Date.now)),
    'page.clock cannot be undone, so it requires the openApp option isPrivate',
  ).toContain('[native code]');
}
