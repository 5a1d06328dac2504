import { useEffect } from 'react';
import { useServices, useSession } from '../../shell';

/** Completes the store's purchases on every screen, for as long as a session is active. */
export function PurchaseObserver() {
  const { entitlements } = useServices();
  const session = useSession();
  const account = session.status === 'active' ? session.account : null;
  useEffect(
    () => (account ? entitlements.observePurchases(account) : undefined),
    [account, entitlements],
  );
  return null;
}
