import { createContext, use, useCallback, useState, type ReactNode } from 'react';
import { sharedMessages, useMessages } from '../../i18n';
import { Button } from '../controls/button';
import { Text } from '../text';
import { Dialog } from './dialog';

interface ConfirmOptions {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

type Confirm = (options: ConfirmOptions) => Promise<boolean>;
type ConfirmRequest = ConfirmOptions & { resolve: (isConfirmed: boolean) => void };

const ConfirmContext = createContext<Confirm | null>(null);

/** Each screen has its own, since iOS presents a dialog only from the topmost view controller. */
export function ConfirmProvider({ children }: { children: ReactNode }) {
  const t = useMessages(sharedMessages);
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
      {request && (
        <Dialog
          isOpen
          title={request.title}
          onClose={() => settleRequest(false)}
          footer={
            <>
              <Button
                label={request.confirmLabel}
                variant={request.isDestructive ? 'danger' : 'primary'}
                onPress={() => settleRequest(true)}
              />
              <Button
                label={request.cancelLabel ?? t('cancel')}
                variant="secondary"
                onPress={() => settleRequest(false)}
              />
            </>
          }
        >
          <Text color="textMuted">{request.message}</Text>
        </Dialog>
      )}
    </ConfirmContext>
  );
}

/** Returns a function that asks a question and resolves to whether the user confirmed. */
export function useConfirm(): Confirm {
  const confirm = use(ConfirmContext);
  if (!confirm) throw new Error('useConfirm requires a ConfirmProvider ancestor');
  return confirm;
}
