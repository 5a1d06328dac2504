import { sharedMessages, useMessages } from '../../i18n';
import { useAction } from '../../shell';
import { useConfirm } from '../../ui';
import { useUndoableCommit } from './use-undoable-commit';

export interface Deletion {
  entity: 'memory' | 'event' | 'album' | 'comment';
  ids: readonly string[];
  /** The question, which names the items. */
  title: string;
  /** What goes with them, and what stays. */
  message: string;
  toastMessage: string;
  /** Runs before the rows vanish, so that a detail screen can close first. */
  onConfirm?: () => void;
}

/** Returns a function that asks, deletes and offers Undo. Deleting needs no write access. */
export function useDeleteItems(): (deletion: Deletion) => void {
  const tShared = useMessages(sharedMessages);
  const confirm = useConfirm();
  const commitWithUndo = useUndoableCommit();
  return useAction(
    async ({ entity, ids, title, message, toastMessage, onConfirm }: Deletion) => {
      const confirmLabel = tShared('delete');
      const options = { title, message, confirmLabel, isDestructive: true, isUndoable: true };
      if (!(await confirm(options))) return;
      onConfirm?.();
      const buildMutations = (operation: 'delete' | 'restore') =>
        ids.map((entityId) => ({ entity, entityId, operation }));
      await commitWithUndo(
        { mutations: buildMutations('delete'), undoMutations: buildMutations('restore') },
        toastMessage,
      );
    },
    { hasErrorToast: true },
  ).run;
}
