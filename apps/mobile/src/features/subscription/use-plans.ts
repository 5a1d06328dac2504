import { NetworkError } from '@storytelling/client';
import { useQuery } from '@tanstack/react-query';
import { useAccount, useServices } from '../../shell';
import { useIsOnline } from '../connection';

/** Loads the store's plans, with the links that must accompany them. */
export function usePlans() {
  const account = useAccount();
  const { entitlements } = useServices();
  const isOnline = useIsOnline();
  const { data, error, refetch } = useQuery({
    queryKey: ['plans'],
    enabled: entitlements.store !== null && isOnline,
    async queryFn() {
      const entitlement = await entitlements.getEntitlement(account);
      // A second subscription would charge twice once the suspended one resumes.
      const plans = entitlement.suspendedStore ? [] : await entitlements.listPlans(entitlement);
      return { ...entitlement, plans };
    },
  });
  return { offer: data, error: isOnline ? error : new NetworkError(), refetch };
}
