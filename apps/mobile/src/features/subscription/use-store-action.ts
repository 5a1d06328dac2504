import { useState } from 'react';
import { useMessages } from '../../i18n';
import { StoreError, type Plan, type PurchaseOutcome } from '../../platform/purchases';
import { useAccount, useAction, useServices } from '../../shell';
import { useToast } from '../../ui';
import { useIsOnline } from '../connection';
import { messages } from './messages';

type StoreRequest = { kind: 'purchase'; plan: Plan } | { kind: 'restore' } | { kind: 'manage' };
type Outcome = PurchaseOutcome | 'restored' | 'notFound' | 'storeFailed' | null;

/** Runs one store request at a time. `notice` explains a result other than access or a cancel. */
export function useStoreAction(onAccessGranted?: () => void) {
  const t = useMessages(messages);
  const account = useAccount();
  const { entitlements } = useServices();
  const isOnline = useIsOnline();
  const showToast = useToast();
  const [state, setState] = useState<{
    kind?: StoreRequest['kind'];
    outcome?: Exclude<Outcome, 'cancelled'>;
  }>({});

  async function sendRequest(request: StoreRequest): Promise<Outcome> {
    switch (request.kind) {
      case 'purchase':
        return entitlements.purchasePlan(account, request.plan);
      case 'restore':
        return (await entitlements.restorePurchases(account)) ? 'restored' : 'notFound';
      case 'manage':
        await entitlements.openManagement(account);
        return null;
    }
  }

  const action = useAction(async (request: StoreRequest) => {
    setState({ kind: request.kind });
    const outcome = await sendRequest(request).catch((error: unknown): Outcome => {
      if (error instanceof StoreError) return 'storeFailed';
      throw error;
    });
    if (outcome === 'purchased' || outcome === 'restored') {
      showToast({ message: t(outcome) });
      onAccessGranted?.();
    } else if (outcome && outcome !== 'cancelled') {
      setState({ outcome });
    }
  });

  return {
    run: action.run,
    getButtonState(kind: StoreRequest['kind']) {
      const isBusy = action.isPending && state.kind === kind;
      return { isBusy, isDisabled: !isBusy && (action.isPending || !isOnline) };
    },
    notice: action.errorMessage ?? (state.outcome ? t(state.outcome) : undefined),
    isAwaitingPurchase: state.outcome === 'pending' || state.outcome === 'unconfirmed',
  };
}

export type StoreAction = ReturnType<typeof useStoreAction>;
