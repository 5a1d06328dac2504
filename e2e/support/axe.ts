import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';

/** Runs every default rule of axe, and resolves to one line for each element that violates one. */
export async function listAxeViolations(page: Page) {
  // AxeBuilder evaluates `axeSource`, by default 1.3 MB, twice for each analysis.
  const isAxeLoaded = await page.evaluate(() => 'axe' in window);
  const { violations } = await new AxeBuilder({ page, axeSource: isAxeLoaded ? ';' : undefined })
    .options({ resultTypes: ['violations'] })
    // The legacy mode saves a browser tab per analysis, and differs only for frames.
    .setLegacyMode()
    .analyze();
  return violations.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
}
