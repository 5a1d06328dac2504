import { expect, type BrowserContext, type Page } from '@playwright/test';

/** Makes each page count the requests that its SQLite worker has not answered yet. */
export function trackDatabaseRequests(context: BrowserContext) {
  return context.addInitScript(() => {
    window.pendingDatabaseRequestIds = new Set();
    window.Worker = class extends Worker {
      constructor(...parameters) {
        super(...parameters);
        this.addEventListener('message', ({ data }) =>
          window.pendingDatabaseRequestIds.delete(data?.id),
        );
      }

      postMessage(message, transfer) {
        const { nativeDatabaseId, nativeStatementId } = message?.data ?? {};
        if ((nativeDatabaseId ?? nativeStatementId) !== undefined) {
          window.hasDatabaseRequests = true;
          window.pendingDatabaseRequestIds.add(message.id);
        }
        super.postMessage(message, transfer);
      }
    };
  });
}

/** A draft or a preference shows before its write is durable, so a reload has to wait for this. */
export async function waitForDatabaseWrites(page: Page) {
  await expect
    .poll(() =>
      page.evaluate(() => window.hasDatabaseRequests && window.pendingDatabaseRequestIds.size),
    )
    .toBe(0);
}
