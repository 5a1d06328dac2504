import type { AccountClient, UnsavedReason } from '@storytelling/client';
import { router } from 'expo-router';
import { useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { errorMessages, useMessages } from '../../i18n';
import { Text, useLiveRegion, useToast } from '../../ui';
import { useLanguageSync } from '../account/use-language-sync';
import { routes } from '../navigation/routes';
import { useServices } from '../services';
import { messages } from './messages';

function useRejectionToasts(account: AccountClient): void {
  const t = useMessages(messages);
  const tError = useMessages(errorMessages);
  const showToast = useToast();
  useEffect(() => {
    const describeRejection = (reason: UnsavedReason) => {
      if (reason === 'forbidden' || reason === 'removed') return tError(reason);
      return reason === 'storyGone' ? tError('storyNotFound') : t(`rejection.${reason}`);
    };
    const reviewAction = { label: t('review'), onPress: () => router.push(routes.notSaved) };
    return account.subscribeToRejections((reason) =>
      showToast({
        message: describeRejection(reason),
        action: account.unsavedItems.getState().length > 0 ? reviewAction : undefined,
      }),
    );
  }, [account, showToast, t, tError]);
}

/** Syncs on network and foreground events, reports rollbacks, and announces a completed upload. */
export function SyncObserver({ account }: { account: AccountClient }) {
  const t = useMessages(messages);
  const { lifecycle, reportError } = useServices();
  useRejectionToasts(account);
  useLanguageSync(account);
  useEffect(
    () =>
      lifecycle.subscribeToEvents((event) => {
        if (event !== 'background') account.synchronize().catch(reportError);
      }),
    [account, lifecycle, reportError],
  );

  const isSynced = useStore(
    account.syncStatus,
    (status) => status.pendingItemCount + status.failedItemCount + status.heldItemCount === 0,
  );
  const hasUnsavedItems = useStore(account.unsavedItems, (items) => items.length > 0);
  const [hasBeenPending, setHasBeenPending] = useState(false);
  if (!isSynced && !hasBeenPending) setHasBeenPending(true);
  const announcement = isSynced && hasBeenPending && !hasUnsavedItems ? t('allSynced') : null;
  return (
    <Text {...useLiveRegion(announcement)} style={styles.visuallyHidden}>
      {announcement}
    </Text>
  );
}

const styles = StyleSheet.create({
  visuallyHidden: { position: 'absolute', width: 1, height: 1, overflow: 'hidden' },
});
