import { getTrialDaysLeft, hasActiveEntitlement } from '@storytelling/domain';
import { useQuery } from '@tanstack/react-query';
import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';
import { useAccount, useServices, useUser } from '../../shell';
import { useIsOnline } from '../connection';

/** The user's access as the device knows it, so it works offline. */
export function useAccessStatus() {
  const account = useAccount();
  const user = useUser();
  const { lifecycle } = useServices();
  const [nowMs, setNowMs] = useState(account.getEffectiveTime);
  // A screen can stay mounted for days.
  useFocusEffect(
    useCallback(() => {
      const updateTime = () => setNowMs(account.getEffectiveTime());
      const unsubscribers = [
        lifecycle.subscribeToEvents(updateTime),
        account.user.subscribe(updateTime),
      ];
      updateTime();
      return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
    }, [account, lifecycle]),
  );

  const activeUntil = user.entitlementActiveUntil;
  const daysLeft = getTrialDaysLeft(user, nowMs);
  if (activeUntil && hasActiveEntitlement(user, nowMs))
    return { kind: 'active', activeUntil } as const;
  if (daysLeft > 0) return { kind: 'trial', daysLeft } as const;
  return { kind: activeUntil ? 'lapsed' : 'trialEnded' } as const;
}

/** Queries the server again when the user's access changes or the connection returns. */
export function useEntitlementQuery() {
  const account = useAccount();
  const { entitlementActiveUntil } = useUser();
  const { entitlements } = useServices();
  return useQuery({
    queryKey: ['entitlement', entitlementActiveUntil],
    queryFn: () => entitlements.getEntitlement(account),
    enabled: useIsOnline(),
  });
}
