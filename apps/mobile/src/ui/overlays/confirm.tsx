import { createContext, use, useCallback, useState, type ReactNode } from 'react';
import { ConfirmDialog, type ConfirmOptions } from './confirm-dialog';

type Confirm = (options: ConfirmOptions) => Promise<boolean>;
type ConfirmRequest = ConfirmOptions & { resolve: (isConfirmed: boolean) => void };

const ConfirmContext = createContext<Confirm | null>(null);

/** Each screen has its own, since iOS presents a dialog only from the topmost view controller. */
export function ConfirmProvider({ children }: { children: ReactNode }) {
  const [request, setRequest] = useState<ConfirmRequest | null>(null);
  const confirm = useCallback<Confirm>(
    (options) =>
      new Promise((resolve) =>
        setRequest((previousRequest) => {
          previousRequest?.resolve(false);
          return { ...options, resolve };
        }),
      ),
    [],
  );
  const settleRequest = (isConfirmed: boolean) => {
    setRequest(null);
    request?.resolve(isConfirmed);
  };

  return (
    <ConfirmContext value={confirm}>
      {children}
      {request && <ConfirmDialog {...request} onSettle={settleRequest} />}
    </ConfirmContext>
  );
}

/** Returns a function that asks a question and resolves to whether the user confirmed. */
export function useConfirm(): Confirm {
  const confirm = use(ConfirmContext);
  if (!confirm) throw new Error('useConfirm requires a ConfirmProvider ancestor');
  return confirm;
}
