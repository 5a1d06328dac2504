import { selectEventMemories, selectPlace } from '@storytelling/client';
import { canAddContent, canEditItem, type StoryEvent } from '@storytelling/domain';
import { useLocalSearchParams } from 'expo-router';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import { useMemo } from 'react';
import { sharedMessages, useFormat, useMessages } from '../../i18n';
import { ItemRemovedScreen, routes, useStory } from '../../shell';
import {
  Button,
  Card,
  CATEGORY_ICONS,
  Column,
  getTitleVariant,
  IconCircle,
  Row,
  Screen,
  spacing,
  Text,
  useTheme,
} from '../../ui';
import { List } from '../../ui/layout/list';
import { usePickPhotosForEditor } from '../capture';
import { EarlierVersions } from '../history';
import { Byline, capitalizeText, EditActions, groupIntoBlocks, MemoryBlockView } from '../memories';
import { PlaceMap } from '../places';
import { useOpenViewer } from '../viewer';
import { EventFooter } from './event-footer';
import { useEventFacts } from './event-text';
import { messages } from './messages';

function EventHeader({ event, memoryCount }: { event: StoryEvent; memoryCount: number }) {
  const t = useMessages(messages);
  const tShared = useMessages(sharedMessages);
  const { formatDate } = useFormat();
  const { isNarrow } = useTheme();
  const facts = useEventFacts(event);
  const canAdd = useStory((view) => canAddContent(view.actor));
  const pickPhotos = usePickPhotosForEditor(
    routes.newMemory(event.storyId, { type: 'photo', eventId: event.id }),
  );
  const addPhotosButton = canAdd && (
    <Button
      label={t('addPhotos')}
      icon={ImagePlus}
      variant="secondary"
      isCompact
      onPress={pickPhotos}
    />
  );
  return (
    <Column style={{ paddingBottom: spacing.md }}>
      <Text variant={getTitleVariant(event.title)} headingLevel={2} selectable>
        {event.title}
      </Text>
      <Row gap="md">
        {!isNarrow && <IconCircle icon={CATEGORY_ICONS[event.category]} size={52} />}
        <Column gap="none" isFlexible>
          <Text variant="heading">{capitalizeText(formatDate(event))}</Text>
          {facts !== '' && (
            <Text variant="caption" color="textMuted">
              {facts}
            </Text>
          )}
        </Column>
      </Row>
      {event.description !== null && (
        <Text variant="story" selectable>
          {event.description}
        </Text>
      )}
      {memoryCount > 0 ? (
        <Row isWrapping justify="space-between">
          <Text variant="captionStrong" color="textMuted" headingLevel={3}>
            {tShared('memoryCount', { count: memoryCount })}
          </Text>
          {addPhotosButton}
        </Row>
      ) : (
        <Card tone="neutral">
          <Text variant="heading">{t('noMemories')}</Text>
          {canAdd && <Text color="textMuted">{t('noMemoriesHint')}</Text>}
          {addPhotosButton}
        </Card>
      )}
    </Column>
  );
}

function EventDetail({ event }: { event: StoryEvent }) {
  const t = useMessages(messages);
  const tShared = useMessages(sharedMessages);
  const { formatRelativeTime } = useFormat();
  const openViewer = useOpenViewer();
  const actor = useStory((view) => view.actor);
  const place = useStory((view) => selectPlace(view, event));
  const memories = useStory((view) => selectEventMemories(view, event.id));
  const blocks = useMemo(() => groupIntoBlocks(memories), [memories]);
  const openPhoto = (memoryId: string) => openViewer(memoryId, { eventId: event.id });
  return (
    <Screen
      title={tShared('type.event')}
      isScrollable={false}
      footer={canAddContent(actor) && <EventFooter event={event} />}
      actions={
        canEditItem(actor, event) && (
          <EditActions
            editorPath={routes.editEvent(event.storyId, event.id)}
            deletion={{
              entity: 'event',
              ids: [event.id],
              title: t('deleteTitle', { title: event.title }),
              message: t('deleteMessage', { count: memories.length }),
              toastMessage: t('deleted'),
            }}
          />
        )
      }
    >
      <List
        data={blocks}
        keyExtractor={(block) => block.key}
        renderItem={({ item }) => <MemoryBlockView block={item} onPressTile={openPhoto} />}
        estimatedItemSize={160}
        gap={spacing.sm}
        ListHeaderComponent={<EventHeader event={event} memoryCount={memories.length} />}
        ListFooterComponent={
          <Column gap="xl" style={{ paddingTop: spacing.lg }}>
            {place && <PlaceMap place={place} />}
            <Byline item={event} details={formatRelativeTime(event.createdAt)} />
            <EarlierVersions item={event} />
          </Column>
        }
      />
    </Screen>
  );
}

export function EventDetailScreen() {
  const { eventId } = useLocalSearchParams<{ eventId: string }>();
  const event = useStory((view) => view.tables.event.get(eventId));
  return event ? <EventDetail event={event} /> : <ItemRemovedScreen />;
}
