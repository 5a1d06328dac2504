import type { MediaFile, Memory } from '@storytelling/domain';
import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { useMessages } from '../../../i18n';
import { getAspectRatio, MediaImage } from '../../../shell';
import {
  Card,
  Column,
  createStyles,
  getTitleVariant,
  radii,
  Row,
  spacing,
  Text,
  Touchable,
  useTheme,
} from '../../../ui';
import { useOpenViewer } from '../../viewer';
import { MemoryPlayer } from '../cards/memory-player';
import { DocumentFacts, PullQuote } from '../cards/memory-summary';
import { useMemoryText } from '../use-memory-text';
import { messages } from '../messages';

const MAX_IMAGE_HEIGHT_FRACTION = 0.62;

interface MemoryContentProps {
  memory: Memory;
  files: readonly MediaFile[];
}

function LargeImage({ memory, file }: { memory: Memory; file: MediaFile }) {
  const t = useMessages(messages);
  const styles = useStyles();
  const { getTitle } = useMemoryText();
  const openViewer = useOpenViewer();
  const maxWidth = useWindowDimensions().height * MAX_IMAGE_HEIGHT_FRACTION * getAspectRatio(file);
  return (
    <Touchable
      label={t('openPhoto')}
      onPress={() => openViewer(memory.id)}
      style={[styles.largeImage, { maxWidth }]}
    >
      <MediaImage file={file} variant="preview" label={getTitle(memory)} />
    </Touchable>
  );
}

function MemoryImages({ memory, files }: MemoryContentProps) {
  const t = useMessages(messages);
  const styles = useStyles();
  const openViewer = useOpenViewer();
  const [firstFile] = files;
  if (!firstFile) return null;
  if (files.length === 1) return <LargeImage memory={memory} file={firstFile} />;
  return (
    <Row gap="none" isWrapping style={styles.pages}>
      {files.map((file, index) => (
        <Touchable
          key={file.id}
          label={t('openPage', { number: index + 1 })}
          onPress={() => openViewer(memory.id, { fileId: file.id })}
          style={styles.page}
        >
          <MediaImage file={file} variant="thumbnail" label={null} style={styles.pageImage} />
          <Text variant="caption" color="textMuted" align="center">
            {index + 1}
          </Text>
        </Touchable>
      ))}
    </Row>
  );
}

/** What the family wrote, recorded or photographed, whole. */
export function MemoryContent({
  memory,
  files,
  byline,
}: MemoryContentProps & { byline: ReactNode }) {
  const { isNarrow } = useTheme();
  const styles = useStyles();
  const dateText = useMemoryText().getDateText(memory);
  const { type, title } = memory;
  const text = type === 'quote' ? memory.quoteContext : memory.body;
  const titleVariant = getTitleVariant(title ?? '');
  return (
    <Column>
      {type === 'photo' && <MemoryImages memory={memory} files={files} />}
      {(title !== null || dateText !== null || type === 'document') && (
        <Column gap="xs">
          {dateText !== null && (
            <Text variant="captionStrong" color="accent">
              {dateText}
            </Text>
          )}
          {title !== null && (
            <Text
              selectable
              {...(type === 'photo'
                ? { variant: 'story' }
                : { variant: isNarrow ? 'heading' : titleVariant, headingLevel: 2 })}
            >
              {title}
            </Text>
          )}
          {type === 'document' && <DocumentFacts memory={memory} pageCount={files.length} />}
        </Column>
      )}
      {type === 'document' && <MemoryImages memory={memory} files={files} />}
      {type === 'voice' && (
        <Card>
          <MemoryPlayer memory={memory} size="large" />
        </Card>
      )}
      {type === 'quote' && (
        <Card style={styles.quote}>
          <PullQuote memory={memory} />
        </Card>
      )}
      {/* A story can run for many screens, and is often told in the first person. */}
      {type === 'written' && byline}
      {text !== null && (
        <Text variant="story" selectable>
          {text}
        </Text>
      )}
      {type !== 'written' && byline}
    </Column>
  );
}

const useStyles = createStyles(({ colors, isWide, isNarrow }) => ({
  largeImage: { width: '100%', alignSelf: 'center', overflow: 'hidden', borderRadius: radii.card },
  pages: { margin: -spacing.sm },
  page: {
    width: isWide ? '33.3%' : '50%',
    gap: spacing.xs,
    padding: spacing.sm,
    borderRadius: radii.card,
  },
  pageImage: {
    width: '100%',
    aspectRatio: 3 / 4,
    borderRadius: radii.image,
    borderWidth: 1,
    borderColor: colors.border,
  },
  quote: { padding: isNarrow ? spacing.md : spacing.xl },
}));
