import { focusRegion } from './browser-scroll-keys';

const CONTAINER_SELECTOR = '[role=main], [role=dialog], [aria-modal]';
/** Text fields are excluded, because focusing one opens a phone's keyboard. */
const CONTROL_SELECTOR = ':is(button, [tabindex="0"]):not(:disabled, input, textarea)';

interface FocusRecord {
  element: HTMLElement;
  container: HTMLElement;
  /** A live range: when `element` is removed, it moves to the nearest remaining ancestor. */
  position: Range;
  isFocusVisible: boolean;
}

/** Searches outward from `position`, and prefers the control that follows it. */
function findNearestControl({ container, position }: FocusRecord): HTMLElement | undefined {
  let scope: Node | null = position.startContainer;
  for (; scope instanceof HTMLElement && container.contains(scope); scope = scope.parentNode) {
    const controls = Array.from(scope.querySelectorAll<HTMLElement>(CONTROL_SELECTOR)).filter(
      (control) => control.offsetWidth > 0 && getComputedStyle(control).visibility === 'visible',
    );
    const control = controls.find((next) => position.comparePoint(next, 0) >= 0) ?? controls.at(-1);
    if (control) return control;
  }
  return undefined;
}

/** A held Enter key would activate each control that receives the focus, such as every Remove. */
function ignoreRepeatedEnter(event: KeyboardEvent): void {
  if (event.repeat && event.key === 'Enter' && event.target instanceof HTMLButtonElement) {
    event.preventDefault();
    event.stopPropagation();
  }
}

/**
 * Moves the focus to the nearest control when the focused one is removed or disabled, which would
 * leave the focus on `document.body`. Returns a function that stops it.
 */
export function startFocusRecovery(): () => void {
  /** One for each mounted screen or dialog, the most recently focused last. */
  let records: FocusRecord[] = [];
  let frameId = 0;

  function recoverFocus() {
    const { activeElement, body } = document;
    if (activeElement !== body && !activeElement?.matches(':disabled')) return;
    const record = records.findLast(({ container }) => container.isConnected);
    if (!record) return;
    // Reordering a list removes `element` and inserts it again.
    if (record.element.isConnected) record.position.setStartBefore(record.element);
    // After a click no focus ring shows, so the space bar must not activate another control.
    const control = record.isFocusVisible ? findNearestControl(record) : undefined;
    if (control) control.focus({ preventScroll: true });
    else focusRegion(record.container);
  }

  // The frame's delay lets `autoFocus`, a closing dialog and a new screen set the focus first.
  const observer = new MutationObserver(() => {
    cancelAnimationFrame(frameId);
    frameId = requestAnimationFrame(recoverFocus);
  });

  function handleFocusIn({ target }: FocusEvent) {
    if (!(target instanceof HTMLElement)) return;
    const container = target.closest<HTMLElement>(CONTAINER_SELECTOR);
    if (!container) return;
    const position = new Range();
    position.setStartBefore(target);
    records = [
      ...records.filter((other) => other.container.isConnected && other.container !== container),
      { element: target, container, position, isFocusVisible: target.matches(':focus-visible') },
    ];
    // Observing only the ancestors keeps the observer idle while other content renders.
    observer.disconnect();
    observer.observe(target, { attributeFilter: ['disabled'] });
    for (let ancestor = target.parentNode; ancestor; ancestor = ancestor.parentNode) {
      observer.observe(ancestor, { childList: true });
    }
  }

  document.addEventListener('focusin', handleFocusIn);
  document.addEventListener('keydown', ignoreRepeatedEnter, { capture: true });
  return () => {
    document.removeEventListener('focusin', handleFocusIn);
    document.removeEventListener('keydown', ignoreRepeatedEnter, { capture: true });
    observer.disconnect();
    cancelAnimationFrame(frameId);
  };
}
