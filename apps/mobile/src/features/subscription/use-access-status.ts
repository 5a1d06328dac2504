import { getTrialDaysLeft, hasActiveEntitlement } from '@storytelling/domain';
import { useQuery } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useSyncExternalStore } from 'react';
import { useStore } from 'zustand';
import { useAccount, useServices, useUser } from '../../shell';
import { useIsOnline } from '../connection';

/** The user's access as the device knows it, so it works offline. */
export function useAccessStatus() {
  const account = useAccount();
  const user = useUser();
  const { subscribeToEvents } = useServices().lifecycle;
  // A screen can stay mounted for days, so the time is read again on focus, in the foreground and
  // after each sync.
  useIsFocused();
  useStore(account.lastServerTimeMs);
  const daysLeft = useSyncExternalStore(subscribeToEvents, () =>
    getTrialDaysLeft(user, account.getEffectiveTime()),
  );
  const isActive = useSyncExternalStore(subscribeToEvents, () =>
    hasActiveEntitlement(user, account.getEffectiveTime()),
  );

  const activeUntil = user.entitlementActiveUntil;
  if (activeUntil && isActive) return { kind: 'active', activeUntil } as const;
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
