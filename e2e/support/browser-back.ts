import type { Page } from '@playwright/test';

/** Unlike `page.goBack`, it does not wait for the navigation, which the app can cancel. */
export async function pressBrowserBack(page: Page) {
  const session = await page.context().newCDPSession(page);
  const { currentIndex, entries } = await session.send('Page.getNavigationHistory');
  await session.send('Page.navigateToHistoryEntry', { entryId: entries[currentIndex - 1].id });
  await session.detach();
}
