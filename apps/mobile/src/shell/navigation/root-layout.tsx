import { DefaultTheme, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useMemo, type ReactNode } from 'react';
import { ToastProvider, useClearToasts, useTheme } from '../../ui';
import { AccountGuard } from '../account/account-guard';
import { useClient, useSession } from '../services';
import { SyncObserver } from '../sync/sync-observer';
import { AppStack } from './app-stack';

/** Every other route requires an account. */
const PUBLIC_ROUTE_NAMES = new Set(['sign-in', 'answer/[token]', '+not-found']);

function guardScreen(screen: ReactNode, routeName: string): ReactNode {
  return PUBLIC_ROUTE_NAMES.has(routeName) ? screen : <AccountGuard>{screen}</AccountGuard>;
}

/** A toast can name the account's content and act on it, so a sign-out removes every toast. */
function SignOutObserver() {
  const { session } = useClient();
  const clearToasts = useClearToasts();
  useEffect(
    () =>
      session.subscribe(({ status }) => {
        if (status === 'signedOut') clearToasts();
      }),
    [session, clearToasts],
  );
  return null;
}

/** `children` are observers that outlive every screen. */
export function RootLayout({ children }: { children: ReactNode }) {
  const { colors, isDark } = useTheme();
  const session = useSession();
  const navigationTheme = useMemo(
    () => ({
      ...DefaultTheme,
      dark: isDark,
      colors: { ...DefaultTheme.colors, background: colors.background },
    }),
    [colors, isDark],
  );
  return (
    <ThemeProvider value={navigationTheme}>
      <StatusBar style="auto" />
      <ToastProvider>
        <AppStack wrapScreen={guardScreen} />
        {session.status !== 'signedOut' && <SyncObserver account={session.account} />}
        <SignOutObserver />
        {children}
      </ToastProvider>
    </ThemeProvider>
  );
}
