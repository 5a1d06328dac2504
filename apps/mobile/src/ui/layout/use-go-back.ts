import { router, usePathname } from 'expo-router';
import { useCallback } from 'react';

const PARENT_PATH_PATTERNS = [/^(.+)\/edit$/, /^(\/stories\/[^/]+)\/./, /^(\/settings)\/./];

function getParentPath(pathname: string): string {
  return PARENT_PATH_PATTERNS.map((pattern) => pattern.exec(pathname)?.[1]).find(Boolean) ?? '/';
}

/**
 * Returns to the previous screen, or to `parentPath` after a deep link or a reload.
 * `parentPath` defaults to the parent of the current pathname.
 */
export function useGoBack(parentPath?: string): () => void {
  const pathname = usePathname();
  return useCallback(() => {
    if (router.canGoBack()) router.back();
    else router.replace(parentPath ?? getParentPath(pathname));
  }, [parentPath, pathname]);
}
