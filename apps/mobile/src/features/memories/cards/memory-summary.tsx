import { selectMemoryFiles, selectPlace } from '@storytelling/client';
import { joinDetails, type Memory } from '@storytelling/domain';
import { sharedMessages, useLocale, useMessages } from '../../../i18n';
import { useStory } from '../../../shell';
import {
  Column,
  getTextStyle,
  IconCircle,
  Row,
  spacing,
  Text,
  TYPE_ICONS,
  useTheme,
  type TextVariant,
} from '../../../ui';
import { getExcerpt, quoteText } from '../memory-text';
import { useMemoryText } from '../use-memory-text';
import { messages } from '../messages';
import { PageStack } from './page-stack';

function Excerpt({
  text,
  variant = 'story',
  lineCount = 3,
}: {
  text: string | null;
  variant?: TextVariant;
  lineCount?: number;
}) {
  if (text === null) return null;
  return (
    <Text variant={variant} numberOfLines={lineCount}>
      {getExcerpt(text)}
    </Text>
  );
}

export function PullQuote({ memory }: { memory: Memory }) {
  const { colors, textScale } = useTheme();
  const { language } = useLocale();
  const { fontSize } = getTextStyle('title', textScale);
  return (
    <Column
      gap="sm"
      style={{ paddingLeft: spacing.lg, borderLeftWidth: 3, borderLeftColor: colors.accent }}
    >
      <Text variant="quote" style={{ fontSize, lineHeight: fontSize * 1.45 }}>
        {quoteText(memory.body ?? '', language)}
      </Text>
      {memory.quoteSpeaker !== null && (
        <Text variant="captionStrong" color="accent">{`— ${memory.quoteSpeaker}`}</Text>
      )}
    </Column>
  );
}

/** "Letter · 3 pages". */
export function DocumentFacts({
  memory: { docKind },
  pageCount,
}: {
  memory: Memory;
  pageCount: number;
}) {
  const t = useMessages(messages);
  const tShared = useMessages(sharedMessages);
  const kindText = docKind !== null && docKind !== 'other' && tShared(`documentKind.${docKind}`);
  return (
    <Text variant="caption" color="textMuted">
      {joinDetails(kindText, t('pageCount', { count: pageCount }))}
    </Text>
  );
}

function DocumentSummary({ memory }: { memory: Memory }) {
  const { getTitle } = useMemoryText();
  const files = useStory((view) => selectMemoryFiles(view, memory.id));
  const { isNarrow } = useTheme();
  const Layout = isNarrow ? Column : Row;
  return (
    <Layout gap="lg">
      <PageStack files={files} />
      <Column gap="xs" isFlexible={!isNarrow}>
        <Text variant="heading">{getTitle(memory)}</Text>
        <DocumentFacts memory={memory} pageCount={files.length} />
      </Column>
    </Layout>
  );
}

function PlaceSummary({ memory }: { memory: Memory }) {
  const { getTitle } = useMemoryText();
  const { isNarrow } = useTheme();
  const place = useStory((view) => selectPlace(view, memory));
  const title = memory.title ?? place?.label ?? getTitle(memory);
  return (
    <>
      <Row gap="md">
        {!isNarrow && <IconCircle icon={TYPE_ICONS.place} tone="success" size={52} />}
        <Column gap="none" isFlexible>
          <Text variant="heading">{title}</Text>
          {place?.address && place.address !== title ? (
            <Text variant="caption" color="textMuted" numberOfLines={2}>
              {place.address}
            </Text>
          ) : null}
        </Column>
      </Row>
      <Excerpt text={memory.body} />
    </>
  );
}

/** The words of a memory's card. A title that only repeats `question` is left out. */
export function MemorySummary({ memory, question }: { memory: Memory; question: string | null }) {
  const t = useMessages(messages);
  const title = memory.title === question ? null : memory.title;
  switch (memory.type) {
    case 'photo':
      return <Excerpt text={title} />;
    case 'voice':
      return (
        <Excerpt variant="heading" text={title ?? (question === null ? t('name.voice') : null)} />
      );
    case 'written':
      return (
        <>
          <Excerpt variant="heading" text={title} />
          <Excerpt text={memory.body} lineCount={4} />
        </>
      );
    case 'quote':
      return <PullQuote memory={memory} />;
    case 'document':
      return <DocumentSummary memory={memory} />;
    case 'place':
      return <PlaceSummary memory={memory} />;
  }
}
