import { hasWriteAccess } from '@storytelling/domain';
import { router } from 'expo-router';
import { useCallback } from 'react';
import { routes } from '../navigation/routes';
import { useAccount } from './account-context';

/** Returns a function that is true with write access, and otherwise opens the paywall. */
export function useRequireWriteAccess(): () => boolean {
  const account = useAccount();
  return useCallback(() => {
    const isAllowed = hasWriteAccess(account.user.getState(), account.getEffectiveTime());
    if (!isAllowed) router.push(routes.paywall);
    return isAllowed;
  }, [account]);
}

/** Returns a function that opens the editor at `path`, or the paywall without write access. */
export function useOpenEditor(): (path: string) => void {
  const requireWriteAccess = useRequireWriteAccess();
  return useCallback(
    (path) => {
      if (requireWriteAccess()) router.navigate(path);
    },
    [requireWriteAccess],
  );
}
