import { selectMemoryAlbum, selectMemoryEvents } from '@storytelling/client';
import type { Memory } from '@storytelling/domain';
import { router } from 'expo-router';
import Images from 'lucide-react-native/icons/images';
import { useState } from 'react';
import { useFormat, useMessages } from '../../../i18n';
import { routes, useStory, useStoryId } from '../../../shell';
import {
  Badge,
  Button,
  Card,
  CATEGORY_ICONS,
  Column,
  IconCircle,
  ListGroup,
  ListRow,
  Row,
  Text,
} from '../../../ui';
import { useQuestion } from '../cards/use-question';
import { getExcerpt } from '../memory-text';
import { messages } from '../messages';

const MAX_EXPANDED_TRANSCRIPT_LENGTH = 1_500;

export function QuestionSection({ memory }: { memory: Memory }) {
  const t = useMessages(messages);
  const question = useQuestion(memory);
  if (question === null) return null;
  return (
    <Card tone="accent">
      <Text variant="captionStrong" color="accent">
        {t('answerTo')}
      </Text>
      <Text variant="story">{question}</Text>
    </Card>
  );
}

export function TranscriptSection({ memory }: { memory: Memory }) {
  const t = useMessages(messages);
  const [isExpanded, setIsExpanded] = useState(false);
  const { transcript, transcriptSource } = memory;
  if (transcript === null) return null;
  const isCollapsed = !isExpanded && transcript.length > MAX_EXPANDED_TRANSCRIPT_LENGTH;
  return (
    <Column gap="sm">
      <Row isWrapping justify="space-between">
        <Text variant="heading" headingLevel={2}>
          {t('transcript')}
        </Text>
        {transcriptSource === 'automatic' && (
          <Badge label={t('automaticTranscript')} tone="neutral" />
        )}
      </Row>
      <Text variant="story" selectable>
        {isCollapsed ? getExcerpt(transcript) : transcript}
      </Text>
      {isCollapsed && (
        <Button
          label={t('expandTranscript')}
          variant="tonal"
          isCompact
          onPress={() => setIsExpanded(true)}
        />
      )}
    </Column>
  );
}

/** The events and the album that `memory` belongs to. */
export function LinksSection({ memory }: { memory: Memory }) {
  const t = useMessages(messages);
  const { formatDate } = useFormat();
  const storyId = useStoryId();
  const events = useStory((view) => selectMemoryEvents(view, memory.id));
  const album = useStory((view) => selectMemoryAlbum(view, memory));
  if (events.length === 0 && !album) return null;
  return (
    <ListGroup>
      {events.map((event) => (
        <ListRow
          key={event.id}
          title={event.title}
          description={formatDate(event)}
          leading={<IconCircle icon={CATEGORY_ICONS[event.category]} />}
          onPress={() => router.navigate(routes.event(storyId, event.id))}
        />
      ))}
      {album && (
        <ListRow
          title={album.name}
          description={t('album')}
          leading={<IconCircle icon={Images} tone="success" />}
          onPress={() => router.navigate(routes.album(storyId, album.id))}
        />
      )}
    </ListGroup>
  );
}
