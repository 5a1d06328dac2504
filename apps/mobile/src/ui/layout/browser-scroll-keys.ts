const SCROLL_KEYS = ['ArrowDown', 'ArrowUp', 'PageDown', 'PageUp', 'Home', 'End'];

/** Focuses an element that is not a control, without making it a tab stop. */
export function focusRegion(element: HTMLElement): void {
  element.tabIndex = -1;
  element.style.outline = 'none';
  element.focus({ preventScroll: true });
}

/** Hit-tests the middle of `container`, which skips the scroll views of hidden tabs. */
function findScrollView(container: HTMLElement): HTMLElement | undefined {
  const { left, top, width, height } = container.getBoundingClientRect();
  return document
    .elementsFromPoint(left + width / 2, top + height / 2)
    .filter((element) => element instanceof HTMLElement)
    .find(
      (element) =>
        container.contains(element) &&
        element.scrollHeight > element.clientHeight &&
        /auto|scroll/.test(getComputedStyle(element).overflowY),
    );
}

/**
 * A browser scrolls only an ancestor of the focused element, and a screen scrolls inside
 * `container`. This moves the focus there before the key's default action runs.
 */
export function redirectScrollKey(container: HTMLElement, { key, target }: KeyboardEvent): void {
  if (!(target instanceof HTMLElement) || target.matches('input, textarea, [role=slider]')) return;
  if (!SCROLL_KEYS.includes(key) && !(key === ' ' && target === container)) return;
  const scrollView = findScrollView(container);
  if (scrollView && !scrollView.contains(target)) focusRegion(scrollView);
}
