import type { MutationInput } from '@storytelling/domain';
import { sharedMessages, useMessages } from '../../i18n';
import { useAction, useCommit } from '../../shell';
import { useToast } from '../../ui';

export interface UndoableChange {
  mutations: readonly MutationInput[];
  undoMutations: readonly MutationInput[];
}

/** Returns a function that commits `change`, then shows `message` in a toast that offers Undo. */
export function useUndoableCommit() {
  const tShared = useMessages(sharedMessages);
  const commit = useCommit();
  const showToast = useToast();
  const undo = useAction(commit, { hasErrorToast: true });
  return async ({ mutations, undoMutations }: UndoableChange, message: string) => {
    await commit({ mutations });
    const onPress = () => undo.run({ mutations: undoMutations });
    showToast({ message, action: { label: tShared('undo'), onPress }, isUndo: true });
  };
}
