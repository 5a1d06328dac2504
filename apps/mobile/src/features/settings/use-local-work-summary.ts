import { useStore } from 'zustand';
import { useMessages } from '../../i18n';
import { useAccount, useSyncStatus } from '../../shell';
import { messages } from './messages';

/** One counted phrase for each kind of work that exists only on this device. */
export function useLocalWorkSummary(): string[] {
  const t = useMessages(messages);
  const account = useAccount();
  const { pendingItemCount, suspendedUploadCount } = useSyncStatus();
  const counts = [
    ['drafts', useStore(account.drafts, (drafts) => drafts.size)],
    ['pending', pendingItemCount],
    ['deleted', suspendedUploadCount],
    ['unsaved', useStore(account.unsavedItems, (items) => items.length)],
  ] as const;
  return counts.flatMap(([kind, count]) => (count > 0 ? t(`loss.${kind}`, { count }) : []));
}
