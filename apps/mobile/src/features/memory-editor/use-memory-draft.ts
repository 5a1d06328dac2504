import { useRef } from 'react';
import { useDraft } from '../../shell';
import { listFilePaths, memoryFormSchema, type MemoryForm } from './model/memory-form';

/** A draft that ignores updates once closed, so that a late result cannot bring it back. */
export function useMemoryDraft(key: string, initialForm: MemoryForm) {
  const draft = useDraft(key, memoryFormSchema, initialForm, { getFilePaths: listFilePaths });
  const isClosedRef = useRef(false);
  const update: typeof draft.update = (changes) => {
    if (!isClosedRef.current) draft.update(changes);
  };
  const reopenDraft = () => {
    isClosedRef.current = false;
  };
  return {
    ...draft,
    update,
    reopenDraft,
    isClosed: () => isClosedRef.current,
    /** Runs `deleteStoredDraft`, and reopens the draft if it fails. */
    closeDraft: async (deleteStoredDraft: () => Promise<void>) => {
      isClosedRef.current = true;
      try {
        await deleteStoredDraft();
      } catch (error) {
        reopenDraft();
        throw error;
      }
    },
  };
}
