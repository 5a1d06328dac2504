import type { Draft, DraftStore } from '@storytelling/client';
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

const fieldsSchema = z.record(z.string(), z.unknown());
const storedDraftSchema = z.object({ initialValue: fieldsSchema, value: fieldsSchema });

/** Parses field by field, since the draft can come from a version whose form had other fields. */
function restoreFields<Value>(
  schema: z.ZodType<Value>,
  defaultValue: Value,
  storedFields: Record<string, unknown>,
): Value {
  return (
    schema.safeParse(storedFields).data ??
    Object.entries(storedFields).reduce(
      (value, [name, field]) => schema.safeParse({ ...value, [name]: field }).data ?? value,
      defaultValue,
    )
  );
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
  const storedDraft = storedDraftSchema.safeParse(
    draftStore.drafts.getState().get(key)?.value,
  ).data;
  // Parsing orders the keys as the schema does.
  const serializeValue = (value: Value) => JSON.stringify(schema.safeParse(value).data ?? value);
  const initialValue = restoreFields(schema, currentValue, storedDraft?.initialValue ?? {});
  const initialJson = serializeValue(initialValue);
  const isRestored = storedDraft !== undefined;
  const state = createStore(() => ({
    value: restoreFields(schema, initialValue, storedDraft?.value ?? {}),
    isDirty: isRestored,
  }));
  let lastWrite = Promise.resolve();

  const buildDraft = (value: Value) => ({
    key,
    storyId,
    value: { initialValue, value, path },
    filePaths: getFilePaths(value),
  });

  /** Merges `changes` into the value and stores the draft. */
  function update(changes: Partial<Value> | ((value: Value) => Partial<Value>)): void {
    const previousValue = state.getState().value;
    const value = {
      ...previousValue,
      ...(typeof changes === 'function' ? changes(previousValue) : changes),
    };
    const isDirty = serializeValue(value) !== initialJson;
    state.setState({ value, isDirty });
    // The editor can still undo the removal of its last file.
    lastWrite = isDirty
      ? draftStore.saveDraft(buildDraft(value))
      : draftStore.deleteDraft(key, { keepsFiles: true });
    lastWrite.catch(onSaveError);
  }

  return {
    key,
    state,
    initialValue,
    isRestored,
    /** The latest value, for a handler that has awaited since its render. */
    getValue: () => state.getState().value,
    update,
    /** Applies `changes` in the transaction that stores `target`, so no crash leaves both or neither. */
    moveToDraft: async (target: Omit<Draft, 'updatedAt'>, changes: Partial<Value>) => {
      await draftStore.saveDrafts([target, buildDraft({ ...state.getState().value, ...changes })]);
      update(changes);
    },
    /** Resolves once the last `update` is durable. */
    flush: () => lastWrite,
    /** Deletes the stored draft and its files, for an editor that is closing. */
    discard: () => draftStore.deleteDraft(key),
  };
}
