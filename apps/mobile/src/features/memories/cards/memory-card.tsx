import { selectComments } from '@storytelling/client';
import type { Memory } from '@storytelling/domain';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { useMessages } from '../../../i18n';
import { getAspectRatio, MediaImage, useStory } from '../../../shell';
import { Card, Column, spacing, Text, Touchable, useTheme } from '../../../ui';
import { useMemoryText } from '../use-memory-text';
import { messages } from '../messages';
import { useOpenMemory } from '../use-open-memory';
import { Byline } from './byline';
import { MemoryPlayer } from './memory-player';
import { MemorySummary } from './memory-summary';
import { useFirstFile } from './memory-thumbnail';
import { useQuestion } from './use-question';

/** Fits the group portrait of a class or a reunion. */
const MAX_ASPECT_RATIO = 3.5;
const MIN_VISIBLE_FRACTION = 0.85;

function CardPhoto({ memory }: { memory: Memory }) {
  const label = useMessages(messages)('name.photo');
  const { colors, isWide } = useTheme();
  const minAspectRatio = isWide ? 1.5 : 0.85;
  const file = useFirstFile(memory);
  if (!file)
    return (
      <Text variant="heading" style={styles.summary}>
        {label}
      </Text>
    );
  const aspectRatio = Math.min(MAX_ASPECT_RATIO, Math.max(minAspectRatio, getAspectRatio(file)));
  return (
    <MediaImage
      file={file}
      variant="preview"
      label={label}
      // Cropping a portrait to a wide frame would cut off faces.
      fit={getAspectRatio(file) < aspectRatio * MIN_VISIBLE_FRACTION ? 'contain' : 'cover'}
      style={{ width: '100%', aspectRatio, backgroundColor: colors.surfaceMuted }}
    />
  );
}

export const MemoryCard = memo(function MemoryCard({ memory }: { memory: Memory }) {
  const t = useMessages(messages);
  const { getDateText } = useMemoryText();
  const openMemory = useOpenMemory();
  const question = useQuestion(memory);
  const commentCount = useStory((view) => selectComments(view, memory.id).length);
  const dateText = getDateText(memory);
  const hasSummary = memory.type !== 'photo' || (memory.title ?? question ?? dateText) !== null;
  return (
    <Card isPadded={false}>
      <Touchable label={null} onPress={() => openMemory(memory.id)} style={styles.link}>
        {memory.type === 'photo' && <CardPhoto memory={memory} />}
        {hasSummary && (
          <Column gap="sm" style={styles.summary}>
            {dateText !== null && (
              <Text variant="captionStrong" color="textMuted">
                {dateText}
              </Text>
            )}
            {question !== null && (
              <Text variant="captionStrong" color="accent">
                {question}
              </Text>
            )}
            <MemorySummary memory={memory} question={question} />
          </Column>
        )}
      </Touchable>
      <Column gap="md" style={styles.footer}>
        {memory.type === 'voice' && <MemoryPlayer memory={memory} />}
        <Byline
          item={memory}
          details={commentCount > 0 ? t('commentCount', { count: commentCount }) : ''}
        />
      </Column>
    </Card>
  );
});

const styles = StyleSheet.create({
  link: { paddingBottom: spacing.md, outlineOffset: -3 },
  summary: { paddingHorizontal: spacing.lg, paddingTop: spacing.lg },
  footer: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg, paddingTop: spacing.xs },
});
