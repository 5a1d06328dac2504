import type { Page } from '@playwright/test';

/** Tries to close the tab, and declines the question that the browser must ask. */
export async function declineUnload(page: Page) {
  const dialogEvent = page.waitForEvent('dialog');
  await page.close({ runBeforeUnload: true });
  await (await dialogEvent).dismiss();
}
