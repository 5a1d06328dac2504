import type { Page } from '@playwright/test';

/** Resolves to the names of the controls whose focus ring a list row's paint containment would cut. */
export function listClippedFocusRings(page: Page) {
  return page.evaluate(() => {
    const MIN_RING_WIDTH = 1;
    const rows = [...document.querySelectorAll('[style*="contain:"]')].filter((element) =>
      /content|paint/.test(getComputedStyle(element).contain),
    );
    return rows.flatMap((row) => {
      const rowBox = row.getBoundingClientRect();
      return [...row.querySelectorAll('button, [tabindex="0"]')]
        .filter((control) => {
          const { left, top, right, bottom, width } = control.getBoundingClientRect();
          const margins = [
            left - rowBox.left,
            top - rowBox.top,
            rowBox.right - right,
            rowBox.bottom - bottom,
          ];
          const ringExtent = parseFloat(getComputedStyle(control).outlineOffset) + MIN_RING_WIDTH;
          return width > 0 && Math.min(...margins) < ringExtent;
        })
        .map((control) => control.ariaLabel ?? control.textContent);
    });
  });
}
