import type { DraftStore } from '@storytelling/client';
import { z } from 'zod';
import { createStore } from 'zustand/vanilla';

export interface DraftSessionOptions<Value> {
  draftStore: DraftStore;
  key: string;
  storyId: string | null;
  /** The editor's path with its query, which reopens the draft. */
  path: string;
  schema: z.ZodType<Value>;
  initialValue: Value;
  getFilePaths?: (value: Value) => readonly string[];
  onSaveError: (error: unknown) => void;
}

/**
 * One editor's state. The stored draft is `{initialValue, value, path}`. A restored edit is
 * compared with what the editor first opened with, so it never reverts a relative's later change.
 */
export function createDraftSession<Value extends object>({
  draftStore,
  key,
  storyId,
  path,
  schema,
  initialValue: currentValue,
  getFilePaths = () => [],
  onSaveError,
}: DraftSessionOptions<Value>) {
  const restoredDraft = z
    .object({ initialValue: schema, value: schema })
    .safeParse(draftStore.drafts.getState().get(key)?.value).data;
  // Parsing orders the keys as the schema does.
  const serializeValue = (value: Value) => JSON.stringify(schema.safeParse(value).data ?? value);
  const initialValue = restoredDraft?.initialValue ?? currentValue;
  const initialJson = serializeValue(initialValue);
  const isRestored = restoredDraft !== undefined;
  const state = createStore(() => ({
    value: restoredDraft?.value ?? initialValue,
    isDirty: isRestored,
  }));
  let lastWrite = Promise.resolve();

  return {
    key,
    state,
    initialValue,
    isRestored,
    /** The latest value, for a handler that has awaited since its render. */
    getValue: () => state.getState().value,
    /** Merges `changes` into the value and stores the draft. */
    update: (changes: Partial<Value> | ((value: Value) => Partial<Value>)) => {
      const previousValue = state.getState().value;
      const value = {
        ...previousValue,
        ...(typeof changes === 'function' ? changes(previousValue) : changes),
      };
      const isDirty = serializeValue(value) !== initialJson;
      state.setState({ value, isDirty });
      lastWrite = isDirty
        ? draftStore.saveDraft({
            key,
            storyId,
            value: { initialValue, value, path },
            filePaths: getFilePaths(value),
          })
        : draftStore.deleteDraft(key);
      lastWrite.catch(onSaveError);
    },
    /** Resolves once the last `update` is durable. */
    flush: () => lastWrite,
    /** Deletes the stored draft and its files, for an editor that is closing. */
    discard: () => draftStore.deleteDraft(key),
  };
}
