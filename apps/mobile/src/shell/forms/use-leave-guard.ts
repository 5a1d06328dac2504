import { router, useIsFocused, useNavigation, usePathname } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useEffect, useEffectEvent, useState } from 'react';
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
  const [exit, setExit] = useState<{ navigate: () => void } | null>(null);
  const isGuarding = isDirty && exit === null;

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
      setExit({ navigate });
    },
    { hasErrorToast: true },
  );

  usePreventRemove(isGuarding, ({ data }) =>
    confirmExit.run(() => navigation.dispatch(data.action)),
  );
  const handleBlockedNavigation = useEffectEvent(() => confirmExit.run(goBack));
  useEffect(() => {
    if (isGuarding && isFocused)
      return blockHistoryNavigation(pathname, () => handleBlockedNavigation());
  }, [isGuarding, isFocused, pathname]);
  // Navigates after the render that turns both guards off.
  useEffect(() => exit?.navigate(), [exit]);

  return (path) => setExit({ navigate: path === undefined ? goBack : () => router.replace(path) });
}
