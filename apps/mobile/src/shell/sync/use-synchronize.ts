import { useCallback } from 'react';
import { useAccount } from '../account/account-context';
import { useServices } from '../services';

/** Returns a function that starts a sync in the background and retries failed items. */
export function useSynchronize(): () => void {
  const account = useAccount();
  const { reportError } = useServices();
  return useCallback(() => void account.synchronize().catch(reportError), [account, reportError]);
}
