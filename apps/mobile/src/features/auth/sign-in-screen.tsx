import type { AccountClient } from '@storytelling/client';
import { router } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { useStore } from 'zustand';
import { useRequestedPath, useSession } from '../../shell';
import { useGoBack } from '../../ui';
import { CodeStep } from './code-step';
import { EmailStep } from './email-step';
import { NameStep } from './name-step';
import { useCodeRequest } from './use-code-request';

/** Opens the link that required sign-in, or else returns to the previous screen. */
function ReturnRedirect() {
  const goBack = useGoBack();
  const [requestedPath, setRequestedPath] = useRequestedPath();
  const leaveSignIn = useEffectEvent(() => {
    if (requestedPath === null) return goBack();
    setRequestedPath(null);
    router.replace(requestedPath);
  });
  useEffect(() => leaveSignIn(), []);
  return null;
}

function SignedInStep({ account }: { account: AccountClient }) {
  const hasDisplayName = useStore(account.user, (user) => user.displayName !== null);
  return hasDisplayName ? <ReturnRedirect /> : <NameStep account={account} />;
}

export function SignInScreen() {
  const session = useSession();
  const { email } = useCodeRequest();
  if (session.status === 'active') return <SignedInStep account={session.account} />;
  return email === null ? <EmailStep /> : <CodeStep email={email} />;
}
