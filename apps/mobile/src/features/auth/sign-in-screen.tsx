import type { AccountClient } from '@storytelling/client';
import { router } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { useStore } from 'zustand';
import { useSession } from '../../shell';
import { useGoBack } from '../../ui';
import { CodeStep } from './code-step';
import { EmailStep } from './email-step';
import { NameStep } from './name-step';
import { useCodeRequest } from './use-code-request';
import { useReturnPath } from './use-return-path';

/** Opens the link that required sign-in, or else returns to the previous screen. */
function ReturnRedirect() {
  const goBack = useGoBack();
  const { returnPath, clearReturnPath } = useReturnPath();
  const leaveSignIn = useEffectEvent(() => {
    if (returnPath === null) return goBack();
    clearReturnPath();
    router.replace(returnPath);
  });
  useEffect(() => leaveSignIn(), []);
  return null;
}

/** `account` is the signed-in one that has no name yet. */
function PendingStep({ account }: { account?: AccountClient }) {
  const { returnPath } = useReturnPath();
  const { email } = useCodeRequest();
  if (account) return <NameStep account={account} />;
  return email === null ? <EmailStep returnPath={returnPath} /> : <CodeStep email={email} />;
}

function SignedInStep({ account }: { account: AccountClient }) {
  const hasDisplayName = useStore(account.user, (user) => user.displayName !== null);
  return hasDisplayName ? <ReturnRedirect /> : <PendingStep account={account} />;
}

export function SignInScreen() {
  const session = useSession();
  return session.status === 'active' ? <SignedInStep account={session.account} /> : <PendingStep />;
}
