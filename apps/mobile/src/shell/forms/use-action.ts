import { isExpectedError } from '@storytelling/client';
import { useRef, useState } from 'react';
import { useDescribeError } from '../../i18n';
import { createSaveAttempt, useToast, type SaveAttempt } from '../../ui';
import { useServices } from '../services';

/**
 * Runs an asynchronous handler, such as Save, at most once at a time. A failure becomes
 * `errorMessage`, and with `hasErrorToast` also a toast. Given to `SaveAttemptContext`,
 * `saveAttempt` makes each run reveal the first field error.
 */
export function useAction<Parameters extends unknown[]>(
  action: (...parameters: Parameters) => Promise<unknown>,
  { hasErrorToast = false } = {},
) {
  const { reportError } = useServices();
  const describeError = useDescribeError();
  const showToast = useToast();
  const isRunningRef = useRef(false);
  const [state, setState] = useState<{ isSubmitted: boolean; isPending: boolean; error: unknown }>({
    isSubmitted: false,
    isPending: false,
    error: null,
  });
  const [saveAttempt, setSaveAttempt] = useState<SaveAttempt | null>(null);

  const finishAction = (error: unknown) => {
    isRunningRef.current = false;
    setState({ isSubmitted: true, isPending: false, error });
  };
  const run = (...parameters: Parameters) => {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setState({ isSubmitted: true, isPending: true, error: null });
    setSaveAttempt(createSaveAttempt());
    action(...parameters).then(
      () => finishAction(null),
      (error: unknown) => {
        finishAction(error);
        if (!isExpectedError(error)) reportError(error);
        if (hasErrorToast) showToast({ message: describeError(error) });
      },
    );
  };
  return {
    ...state,
    saveAttempt,
    run,
    errorMessage: state.error === null ? null : describeError(state.error),
  };
}
