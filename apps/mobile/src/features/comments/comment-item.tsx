import { canEditItem, type MemoryComment } from '@storytelling/domain';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { sharedMessages, useFormat, useMessages } from '../../i18n';
import { SyncBadge, useAccount, useRequireWriteAccess, useStory, useMemberName } from '../../shell';
import { Avatar, Card, Column, Menu, Row, Text } from '../../ui';
import { useEarlierVersions } from '../history';
import { useDeleteItems } from '../undo';
import { CommentForm, getCommentDraftKey } from './comment-form';
import { messages } from './messages';

export function CommentItem({ comment }: { comment: MemoryComment }) {
  const t = useMessages(messages);
  const tShared = useMessages(sharedMessages);
  const { formatRelativeTime } = useFormat();
  const { drafts } = useAccount();
  const actor = useStory((view) => view.actor);
  const name = useMemberName(comment.authorId, comment.creditName);
  const requireWriteAccess = useRequireWriteAccess();
  const deleteItems = useDeleteItems();
  const [isEditing, setIsEditing] = useState(() =>
    drafts.getState().has(getCommentDraftKey(comment.memoryId, comment)),
  );
  const versions = useEarlierVersions({ entity: 'comment', entityId: comment.id });
  const canDelete = canEditItem(actor, comment);
  // A comment carries its author's name, so an editor can delete it but not reword it.
  const canEdit = canDelete && comment.authorId === actor.userId;

  const deleteComment = () =>
    deleteItems({
      entity: 'comment',
      ids: [comment.id],
      title: t('deleteTitle', { name }),
      message: t('deleteMessage'),
      toastMessage: t('deleted'),
    });

  return (
    <Card>
      <Row gap="md">
        <Avatar name={name} size={36} />
        <Column gap="none" isFlexible>
          <Text variant="captionStrong">{name}</Text>
          <Text variant="small" color="textMuted">
            {formatRelativeTime(comment.createdAt)}
          </Text>
        </Column>
        <Menu
          label={t('menu', { name })}
          items={[
            canEdit && {
              label: tShared('edit'),
              icon: Pencil,
              onPress: () => setIsEditing(requireWriteAccess()),
            },
            canEdit && !isEditing && versions.action,
            canDelete &&
              !isEditing && {
                label: tShared('delete'),
                icon: Trash,
                isDestructive: true,
                onPress: deleteComment,
              },
          ]}
        />
      </Row>
      {isEditing ? (
        <CommentForm
          memoryId={comment.memoryId}
          comment={comment}
          onClose={() => setIsEditing(false)}
        />
      ) : (
        <Text variant="story" selectable>
          {comment.body}
        </Text>
      )}
      <SyncBadge itemId={comment.id} />
      {versions.dialog}
    </Card>
  );
}
