import { useConfirm, useToast } from '../../ui';
import { useAction } from './use-action';

export type ConfirmedAction = Parameters<ReturnType<typeof useConfirm>>[0] & {
  onConfirm: () => Promise<unknown>;
  /** Shown as a toast once `onConfirm` has resolved. */
  successMessage?: string;
};

/** `useAction` for a handler that runs only after the user confirms its question. */
export function useConfirmedAction<Parameters extends unknown[]>(
  describeAction: (...parameters: Parameters) => ConfirmedAction,
  options?: { hasErrorToast: boolean },
) {
  const confirm = useConfirm();
  const showToast = useToast();
  return useAction(async (...parameters: Parameters) => {
    const { onConfirm, successMessage, ...question } = describeAction(...parameters);
    if (!(await confirm(question))) return;
    await onConfirm();
    if (successMessage) showToast({ message: successMessage });
  }, options);
}
