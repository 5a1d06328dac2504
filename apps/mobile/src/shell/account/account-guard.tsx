import type { AccountClient } from '@storytelling/client';
import { router, useFocusEffect, useUnstableGlobalHref } from 'expo-router';
import { useCallback, useState, type ReactNode } from 'react';
import { useStore } from 'zustand';
import { ScreenBannerContext } from '../../ui';
import { routes } from '../navigation/routes';
import { useSession } from '../services';
import { StatusBanner } from '../sync/status-banner';
import { AccountContext } from './account-context';

const STATUS_BANNER = <StatusBanner />;

function SignInRedirect({ shouldReturn }: { shouldReturn: boolean }) {
  const [href] = useState(useUnstableGlobalHref());
  useFocusEffect(
    useCallback(() => {
      // The home screen is the default, and must not replace a link from before a restart.
      const hasReturnPath = shouldReturn && /^\/\w/.test(href) && !href.startsWith(routes.signIn);
      if (router.canDismiss()) router.dismissAll();
      router.replace(hasReturnPath ? routes.signInAndOpen(href) : routes.signIn);
    }, [shouldReturn, href]),
  );
  return null;
}

function AccountScope({ account, children }: { account: AccountClient; children: ReactNode }) {
  const hasDisplayName = useStore(account.user, (user) => user.displayName !== null);
  if (!hasDisplayName) return <SignInRedirect shouldReturn />;
  return (
    <AccountContext value={account}>
      <ScreenBannerContext value={STATUS_BANNER}>{children}</ScreenBannerContext>
    </AccountContext>
  );
}

/** Renders `children` for a signed-in user, also with an expired session, or opens sign-in. */
export function AccountGuard({ children }: { children: ReactNode }) {
  const session = useSession();
  const [wasSignedOutOnMount] = useState(session.status === 'signedOut');
  if (session.status === 'signedOut') return <SignInRedirect shouldReturn={wasSignedOutOnMount} />;
  return (
    <AccountScope key={session.account.user.getState().id} account={session.account}>
      {children}
    </AccountScope>
  );
}
