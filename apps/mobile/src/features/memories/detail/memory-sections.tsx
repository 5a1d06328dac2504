import { selectMemoryAlbum, selectMemoryEvents } from '@storytelling/client';
import type { Memory } from '@storytelling/domain';
import { router } from 'expo-router';
import Images from 'lucide-react-native/icons/images';
import { useFormat, useMessages } from '../../../i18n';
import { routes, useStory, useStoryId } from '../../../shell';
import {
  Badge,
  Card,
  CATEGORY_ICONS,
  Column,
  IconCircle,
  ListGroup,
  ListRow,
  Row,
  Text,
  useTheme,
} from '../../../ui';
import { ExpandableText } from '../../history';
import { useQuestion } from '../cards/use-question';
import { messages } from '../messages';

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
  const { transcript, transcriptSource } = memory;
  if (transcript === null) return null;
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
      <ExpandableText text={transcript} />
    </Column>
  );
}

/** The events and the album that `memory` belongs to. */
export function LinksSection({ memory }: { memory: Memory }) {
  const t = useMessages(messages);
  const { formatDate } = useFormat();
  const storyId = useStoryId();
  const { isNarrow } = useTheme();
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
          leading={!isNarrow && <IconCircle icon={CATEGORY_ICONS[event.category]} />}
          onPress={() => router.navigate(routes.event(storyId, event.id))}
        />
      ))}
      {album && (
        <ListRow
          title={album.name}
          description={t('album')}
          leading={!isNarrow && <IconCircle icon={Images} tone="success" />}
          onPress={() => router.navigate(routes.album(storyId, album.id))}
        />
      )}
    </ListGroup>
  );
}
