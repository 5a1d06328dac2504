import { use, useState } from 'react';
import type { z } from 'zod';
import { useStore } from 'zustand';
import { useDescribeError, useMessages } from '../../i18n';
import { useToast } from '../../ui';
import { AccountContext } from '../account/account-context';
import { messages } from '../messages';
import { useLocalHref } from '../navigation/use-local-href';
import { useClient } from '../services';
import { StoryContext } from '../story/story-context';
import { createDraftSession, type DraftSessionOptions } from './draft-session';

export type EditorDraft<Value extends object> = ReturnType<typeof useDraft<Value>>;

/**
 * A form's state, stored on every change and restored after a crash or a reload. The arguments
 * are read on mount. `schema` checks the shape only, with no limits, since a draft can be invalid.
 * Pass `draft.key` as the commit's `draftKey`.
 */
export function useDraft<Value extends object>(
  key: string,
  schema: z.ZodType<Value>,
  initialValue: NoInfer<Value>,
  { getFilePaths }: Pick<DraftSessionOptions<Value>, 'getFilePaths'> = {},
) {
  const t = useMessages(messages);
  const describeError = useDescribeError();
  const showToast = useToast();
  const { anonymousDrafts } = useClient();
  const draftStore = use(AccountContext) ?? anonymousDrafts;
  const storyId = use(StoryContext)?.storyId ?? null;
  const path = useLocalHref();
  const [{ state, ...session }] = useState(() =>
    createDraftSession({
      draftStore,
      key,
      storyId,
      path,
      schema,
      initialValue,
      getFilePaths,
      onSaveError: (error) =>
        showToast({ message: t('draftNotSaved', { reason: describeError(error) }) }),
    }),
  );
  return { ...session, ...useStore(state) };
}
