import { router, usePathname } from 'expo-router';
import { useCallback } from 'react';

const PARENT_PATH_PATTERNS = [/^(.+)\/edit$/, /^(\/stories\/[^/]+)\/./, /^(\/settings)\/./];

function getParentPath(pathname: string): string {
  return PARENT_PATH_PATTERNS.map((pattern) => pattern.exec(pathname)?.[1]).find(Boolean) ?? '/';
}

/** Returns to the previous screen, or to the parent screen after a deep link or a reload. */
export function useGoBack(): () => void {
  const pathname = usePathname();
  return useCallback(() => {
    if (router.canGoBack()) router.back();
    else router.replace(getParentPath(pathname));
  }, [pathname]);
}
