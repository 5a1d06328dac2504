import { router, useIsFocused, useNavigation, usePathname } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useEffect, useEffectEvent, useRef } from 'react';
import { sharedMessages, useMessages } from '../../i18n';
import { useConfirm, useGoBack } from '../../ui';
import { messages } from '../messages';
import { blockHistoryNavigation } from './history-guard';
import { useAction } from './use-action';

/**
 * Asks before the user leaves with unsaved work, by Close, the back button or a gesture. Returns
 * `leaveEditor`, to call after saving: it goes back, or replaces the editor with `path`.
 */
export function useLeaveGuard({
  isDirty,
  discard,
  dialogTexts,
}: {
  isDirty: boolean;
  discard?: () => Promise<void>;
  /** Replaces the question about discarding changes. */
  dialogTexts?: Record<'title' | 'message' | 'confirmLabel' | 'cancelLabel', string>;
}): (path?: string) => void {
  const t = useMessages(messages);
  const tShared = useMessages(sharedMessages);
  const confirm = useConfirm();
  const navigation = useNavigation();
  const pathname = usePathname();
  const isFocused = useIsFocused();
  const goBack = useGoBack();
  const isOpenRef = useRef(true);
  useEffect(() => {
    isOpenRef.current = true;
    return () => void (isOpenRef.current = false);
  }, []);

  // A save can end after the user has closed the editor, and must not close the screen below it.
  function exitEditor(navigate: () => void): void {
    if (!isOpenRef.current) return;
    isOpenRef.current = false;
    navigate();
  }

  const confirmExit = useAction(
    async (navigate: () => void) => {
      const isConfirmed = await confirm({
        title: t('discardTitle'),
        message: t('discardMessage'),
        confirmLabel: tShared('discard'),
        cancelLabel: t('keepEditing'),
        ...dialogTexts,
        isDestructive: true,
      });
      if (!isConfirmed) return;
      await discard?.();
      exitEditor(navigate);
    },
    { hasErrorToast: true },
  );

  usePreventRemove(isDirty, ({ data }) => {
    const navigate = () => navigation.dispatch(data.action);
    if (isOpenRef.current) confirmExit.run(navigate);
    else navigate();
  });
  const handleBlockedNavigation = useEffectEvent(() => confirmExit.run(goBack));
  useEffect(() => {
    if (isDirty && isFocused)
      return blockHistoryNavigation(pathname, () => handleBlockedNavigation());
  }, [isDirty, isFocused, pathname]);

  return (path) => exitEditor(path === undefined ? goBack : () => router.replace(path));
}
