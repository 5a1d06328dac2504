import type { StorySummary } from '@storytelling/client';
import { joinDetails } from '@storytelling/domain';
import { router } from 'expo-router';
import { sharedMessages, useFormat, useMessages } from '../../i18n';
import { routes } from '../../shell';
import { Avatar, Badge, Card, Column, Row, spacing, Text, useIsWide, useTheme } from '../../ui';
import { messages } from './messages';
import { COVER_ASPECT_RATIO, StoryCover } from './story-cover';

function LastActivity({ summary: { story, lastActivity } }: { summary: StorySummary }) {
  const t = useMessages(messages);
  const tShared = useMessages(sharedMessages);
  const { formatRelativeTime } = useFormat();
  const { isNarrow } = useTheme();
  const name = lastActivity?.authorName ?? tShared('unnamedMember');
  return (
    <Row>
      {lastActivity && !isNarrow && <Avatar name={name} />}
      <Text variant="caption" color="textMuted">
        {lastActivity
          ? `${t(`activity.${lastActivity.type}`, { name })} ${formatRelativeTime(lastActivity.createdAt)}`
          : t('started', { time: formatRelativeTime(story.createdAt) })}
      </Text>
    </Row>
  );
}

export function StoryCard({ summary }: { summary: StorySummary }) {
  const t = useMessages(messages);
  const tShared = useMessages(sharedMessages);
  const isWide = useIsWide();
  const { story, role, coverFile, memoryCount, newMemoryCount } = summary;
  return (
    <Card
      isPadded={false}
      label={null}
      style={{ flexGrow: 1 }}
      onPress={() => router.navigate(routes.timeline(story.id))}
    >
      <StoryCover
        subjectName={story.subjectName}
        file={coverFile}
        variant="preview"
        style={{ width: '100%', aspectRatio: coverFile || isWide ? COVER_ASPECT_RATIO : 2.75 }}
      />
      <Column gap="xs" style={{ padding: spacing.lg }}>
        <Row isWrapping justify="space-between">
          <Text variant="title">{story.subjectName}</Text>
          <Badge label={tShared(`role.${role}`)} />
        </Row>
        <Row isWrapping>
          <Text variant="caption" color="textMuted">
            {joinDetails(story.relationLabel, tShared('memoryCount', { count: memoryCount }))}
          </Text>
          {newMemoryCount > 0 && (
            <Badge tone="success" label={t('newCount', { count: newMemoryCount })} />
          )}
        </Row>
        <LastActivity summary={summary} />
      </Column>
    </Card>
  );
}
