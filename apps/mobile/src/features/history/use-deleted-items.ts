import { createId, type AccountClient } from '@storytelling/client';
import {
  historyApi,
  MAX_MUTATIONS_PER_REQUEST,
  syncApi,
  toTimestamp,
  type DeletedItem,
} from '@storytelling/domain';
import { useStore } from 'zustand';
import { useMessages } from '../../i18n';
import { useAccount, useAction, useEndpointQuery, useStoryId } from '../../shell';
import { useConfirm, useToast } from '../../ui';
import { useIsOnline, useRefetchOnChange } from '../connection';
import { messages } from './messages';

type Operation = 'restore' | 'purge';

/**
 * Bypasses the outbox: the rows are not on the device, and a purge must not run days later.
 * Resolves to the number of mutations that the server refused.
 */
async function pushOperation(
  account: AccountClient,
  storyId: string,
  operation: Operation,
  items: readonly DeletedItem[],
): Promise<number> {
  const updatedAt = toTimestamp(account.getEffectiveTime());
  let refusedCount = 0;
  for (let offset = 0; offset < items.length; offset += MAX_MUTATIONS_PER_REQUEST) {
    const mutations = items
      .slice(offset, offset + MAX_MUTATIONS_PER_REQUEST)
      .map(({ entity, id }) => ({ id: createId(), entity, entityId: id, operation, updatedAt }));
    const { results } = await account.api.call(syncApi.pushMutations, {
      params: { storyId },
      body: { mutations },
    });
    refusedCount += results.filter(({ status }) => status !== 200).length;
  }
  return refusedCount;
}

export function useDeletedItems(onApplied: () => void) {
  const t = useMessages(messages);
  const account = useAccount();
  const storyId = useStoryId();
  const confirm = useConfirm();
  const showToast = useToast();
  const query = useEndpointQuery(historyApi.listDeletedItems, { params: { storyId } });
  const pulledSequence = useStore(account.getStoryStore(storyId), (state) =>
    state.status === 'ready' ? state.pulledSequence : null,
  );
  useRefetchOnChange(query, pulledSequence);
  useRefetchOnChange(query, useIsOnline());

  async function applyOperation(operation: Operation, items: readonly DeletedItem[]) {
    const refusedCount = await pushOperation(account, storyId, operation, items);
    await account.synchronize();
    await query.refetch();
    onApplied();
    showToast({
      message:
        refusedCount > 0
          ? t(`refused.${operation}`, { count: refusedCount })
          : t(`completed.${operation}`, { count: items.length }),
    });
  }

  return {
    query,
    restore: useAction((items: readonly DeletedItem[]) => applyOperation('restore', items)),
    purge: useAction(async (items: readonly DeletedItem[]) => {
      const isConfirmed = await confirm({
        title: t('purgeTitle', { count: items.length }),
        message: t('purgeMessage', { count: items.length }),
        confirmLabel: t('deleteForever'),
        isDestructive: true,
      });
      if (isConfirmed) await applyOperation('purge', items);
    }),
  };
}
