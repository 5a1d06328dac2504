import { selectComments } from '@storytelling/client';
import { canAddContent } from '@storytelling/domain';
import { useMessages } from '../../i18n';
import { useStory } from '../../shell';
import { Column, Text } from '../../ui';
import { CommentForm } from './comment-form';
import { CommentItem } from './comment-item';
import { messages } from './messages';

export function CommentSection({ memoryId }: { memoryId: string }) {
  const t = useMessages(messages);
  const comments = useStory((view) => selectComments(view, memoryId));
  const canComment = useStory((view) => canAddContent(view.actor));
  if (!canComment && comments.length === 0) return null;
  return (
    <Column gap="md">
      <Text variant="heading" headingLevel={2}>
        {t('title')}
      </Text>
      {comments.map((comment) => (
        <CommentItem key={comment.id} comment={comment} />
      ))}
      {canComment && <CommentForm key={memoryId} memoryId={memoryId} />}
    </Column>
  );
}
