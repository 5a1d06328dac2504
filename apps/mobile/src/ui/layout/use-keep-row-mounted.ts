import { createContext, use, useEffect, useState } from 'react';

export const RowKeyContext = createContext<string | null>(null);

/** Keeps the row with `key` mounted, until the function that it returns is called. */
export type RetainRow = (key: string, setIsOffscreen: (isOffscreen: boolean) => void) => () => void;

export const RetainRowContext = createContext<RetainRow | null>(null);

/**
 * While `isEnabled`, the enclosing `List` row is neither unmounted nor recycled by scrolling.
 * Returns true while that retained row is scrolled out of view.
 */
export function useKeepRowMounted(isEnabled: boolean): boolean {
  const rowKey = isEnabled ? use(RowKeyContext) : null;
  const retainRow = use(RetainRowContext);
  const [isOffscreen, setIsOffscreen] = useState(false);
  if (isOffscreen && !isEnabled) setIsOffscreen(false);
  useEffect(
    () => (rowKey === null ? undefined : retainRow?.(rowKey, setIsOffscreen)),
    [rowKey, retainRow],
  );
  return isOffscreen;
}
