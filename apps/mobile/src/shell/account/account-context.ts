import type { AccountClient, SyncStatus } from '@storytelling/client';
import type { User } from '@storytelling/domain';
import { createContext, use } from 'react';
import { useStore } from 'zustand';

/** Null on a public route. */
export const AccountContext = createContext<AccountClient | null>(null);

export function useAccount(): AccountClient {
  const account = use(AccountContext);
  if (!account) throw new Error('useAccount requires an AccountGuard ancestor');
  return account;
}

export function useUser(): User {
  return useStore(useAccount().user);
}

export function useSyncStatus(): SyncStatus {
  return useStore(useAccount().syncStatus);
}
