import { createContext, use, useEffect } from 'react';

export const RowKeyContext = createContext<string | null>(null);

/** Keeps the row with `key` mounted, until the function that it returns is called. */
export type RetainRow = (key: string) => () => void;

export const RetainRowContext = createContext<RetainRow | null>(null);

/** While `isEnabled`, the enclosing `List` row is neither unmounted nor recycled by scrolling. */
export function useKeepRowMounted(isEnabled: boolean): void {
  const rowKey = isEnabled ? use(RowKeyContext) : null;
  const retainRow = use(RetainRowContext);
  useEffect(() => (rowKey === null ? undefined : retainRow?.(rowKey)), [rowKey, retainRow]);
}
