import { createId } from '@storytelling/client';
import {
  entities,
  MAX_COMMENT_LENGTH,
  type MemoryComment,
  type MutationInput,
} from '@storytelling/domain';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { z } from 'zod';
import { sharedMessages, useMessages } from '../../i18n';
import { useAction, useCommit, useDraft, useRequireWriteAccess } from '../../shell';
import { Button, Column, Row, TextField } from '../../ui';
import { messages } from './messages';

const draftSchema = z.object({ body: z.string() });

export function getCommentDraftKey(memoryId: string, comment?: MemoryComment): string {
  return comment ? `comment:edit:${comment.id}` : `comment:new:${memoryId}`;
}

interface CommentFormProps {
  memoryId: string;
  /** The comment to edit. Without it the form adds one. */
  comment?: MemoryComment;
  onClose?: () => void;
}

export function CommentForm({ memoryId, comment, onClose }: CommentFormProps) {
  const t = useMessages(messages);
  const tShared = useMessages(sharedMessages);
  const commit = useCommit();
  const requireWriteAccess = useRequireWriteAccess();
  const draft = useDraft(getCommentDraftKey(memoryId, comment), draftSchema, {
    body: comment?.body ?? '',
  });
  const isDraftRequested = useLocalSearchParams().draft === 'comment';
  const [isInvalid, setIsInvalid] = useState(false);

  const resetForm = () => {
    draft.update(draft.initialValue);
    onClose?.();
  };
  const save = useAction(async () => {
    const body = entities.comment.editableFields.body.safeParse(draft.value.body).data;
    setIsInvalid(body === undefined);
    if (body === undefined || !requireWriteAccess()) return;
    const mutation: MutationInput = comment
      ? { entity: 'comment', entityId: comment.id, operation: 'update', fields: { body } }
      : {
          entity: 'comment',
          entityId: createId(),
          operation: 'create',
          fields: { memoryId, body },
        };
    if (draft.isDirty) await commit({ mutations: [mutation], draftKey: draft.key });
    resetForm();
  });

  return (
    <Column gap="sm">
      <TextField
        label={t(comment ? 'editLabel' : 'newLabel')}
        placeholder={comment ? undefined : t('newHint')}
        value={draft.value.body}
        onChangeText={(body) => {
          setIsInvalid(false);
          draft.update({ body });
        }}
        multiline
        minLineCount={2}
        autoFocus={comment !== undefined || (draft.isRestored && isDraftRequested)}
        maxLength={MAX_COMMENT_LENGTH}
        error={isInvalid ? t('required') : save.errorMessage}
      />
      <Row justify="flex-end" isWrapping>
        {comment && (
          <Button label={tShared('cancel')} variant="plain" isCompact onPress={resetForm} />
        )}
        <Button
          label={comment ? tShared('save') : t('post')}
          variant="tonal"
          isCompact
          onPress={save.run}
        />
      </Row>
    </Column>
  );
}
