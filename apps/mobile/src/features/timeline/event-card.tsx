import { joinDetails, type Memory, type StoryEvent } from '@storytelling/domain';
import { router } from 'expo-router';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useFormat, useLocale, useMessages } from '../../i18n';
import { routes } from '../../shell';
import {
  Card,
  Column,
  createStyles,
  Icon,
  radii,
  Row,
  spacing,
  Text,
  Touchable,
  TYPE_ICONS,
  useIsWide,
} from '../../ui';
import { useEventFacts } from '../events';
import {
  capitalizeText,
  getExcerpt,
  hasImage,
  MemoryPlayer,
  MemoryThumbnail,
  quoteText,
  StatusBadges,
  useMemoryText,
} from '../memories';
import { messages } from './messages';

const MAX_LISTED_MEMORIES = 2;

/** Fewer images are drawn larger. */
function getCellCount(imageCount: number, isWide: boolean): number {
  if (!isWide) return Math.min(imageCount, 3);
  return imageCount < 3 ? imageCount + 1 : Math.min(imageCount, 4);
}

/** When there are more images than cells, the last cell counts those that cannot be seen. */
function ThumbnailRow({ memories }: { memories: readonly Memory[] }) {
  const styles = useStyles();
  const { formatNumber } = useLocale();
  const cellCount = getCellCount(memories.length, useIsWide());
  return (
    <Row style={styles.thumbnails}>
      {Array.from({ length: cellCount }, (_value, index) => {
        const memory = memories[index];
        return (
          <View key={index} style={styles.cell}>
            {memory && <MemoryThumbnail memory={memory} isLarge={memories.length === 1} />}
            {index === cellCount - 1 && memories.length > cellCount && (
              <View style={[StyleSheet.absoluteFill, styles.overflow]}>
                <Text variant="label" color="onMedia">
                  +{formatNumber(memories.length - index)}
                </Text>
              </View>
            )}
          </View>
        );
      })}
    </Row>
  );
}

function MemoryLines({ memories }: { memories: readonly Memory[] }) {
  const t = useMessages(messages);
  const { getTitle } = useMemoryText();
  const hiddenCount = memories.length - MAX_LISTED_MEMORIES;
  return (
    <>
      {memories.slice(0, MAX_LISTED_MEMORIES).map((memory, index) => (
        <Row key={index}>
          <Icon icon={TYPE_ICONS[memory.type]} color="accent" size={18} />
          <Text variant="caption" numberOfLines={1}>
            {getTitle(memory)}
          </Text>
        </Row>
      ))}
      {hiddenCount > 0 && (
        <Text variant="captionStrong" color="accent">
          {t('moreMemories', { count: hiddenCount })}
        </Text>
      )}
    </>
  );
}

interface EventCardProps {
  event: StoryEvent;
  memories: readonly Memory[];
}

export const EventCard = memo(function EventCard({ event, memories }: EventCardProps) {
  const styles = useStyles();
  const { formatDate } = useFormat();
  const { language } = useLocale();
  const facts = useEventFacts(event);
  const images = memories.filter(hasImage);
  const quote = memories.find((memory) => memory.type === 'quote');
  const voice = memories.find((memory) => memory.type === 'voice');
  const others = memories.filter(
    (memory) => !hasImage(memory) && memory !== quote && memory !== voice,
  );
  return (
    <Card style={styles.card}>
      <Touchable
        label={null}
        style={styles.link}
        onPress={() => router.navigate(routes.event(event.storyId, event.id))}
      >
        <Column gap="none">
          <Text variant="heading">
            {joinDetails(capitalizeText(formatDate(event)), event.title)}
          </Text>
          {facts !== '' && (
            <Text variant="caption" color="textMuted">
              {facts}
            </Text>
          )}
        </Column>
        {memories.length === 0 && event.description !== null && (
          <Text variant="story" numberOfLines={2}>
            {getExcerpt(event.description)}
          </Text>
        )}
        {images.length > 0 && <ThumbnailRow memories={images} />}
        {quote && (
          <Text variant="quote" numberOfLines={4}>
            {quoteText(quote.body ?? '', language)}
          </Text>
        )}
        <MemoryLines memories={others} />
        {/* The line above the player is read as its title. */}
        {voice && others.length > 0 && <MemoryLines memories={[voice]} />}
      </Touchable>
      {voice && <MemoryPlayer memory={voice} />}
      <StatusBadges item={event} nestedItems={memories} />
    </Card>
  );
});

const useStyles = createStyles(({ colors }) => ({
  card: { gap: spacing.lg },
  // The target reaches over the card's padding.
  link: { gap: spacing.sm, margin: -spacing.lg, padding: spacing.lg, outlineOffset: -3 },
  thumbnails: { gap: 6 },
  cell: { flex: 1 },
  overflow: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.image,
    backgroundColor: colors.scrim,
  },
}));
