const GROUP_SELECTOR = '[role=radiogroup], [role=tablist], [role=menu]';
const ITEM_SELECTOR = ':is([role=radio], [role=tab], [role=menuitem]):not([aria-disabled=true])';

function getTargetIndex(key: string, index: number): number | undefined {
  const [next, previous] = [index + 1, index - 1];
  return {
    ArrowRight: next,
    ArrowDown: next,
    ArrowLeft: previous,
    ArrowUp: previous,
    Home: 0,
    End: -1,
  }[key];
}

/**
 * Moves the focus within a radio group, a tab list or a menu. A radio is also selected, unless its
 * group has `data-manual-selection`.
 */
export function handleArrowKey(event: KeyboardEvent): void {
  const { target, key, altKey, ctrlKey, metaKey } = event;
  if (altKey || ctrlKey || metaKey || !(target instanceof HTMLElement)) return;
  const group = target.closest<HTMLElement>(GROUP_SELECTOR);
  if (!group || !target.matches(ITEM_SELECTOR)) return;
  const items = Array.from(group.querySelectorAll<HTMLElement>(ITEM_SELECTOR));
  const targetIndex = getTargetIndex(key, items.indexOf(target));
  if (targetIndex === undefined) return;

  event.preventDefault();
  event.stopPropagation();
  const item = items.at(targetIndex % items.length);
  item?.focus();
  if (item?.matches('[aria-checked=false]') && !group.dataset.manualSelection) item.click();
}
