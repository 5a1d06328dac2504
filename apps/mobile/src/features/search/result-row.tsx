import { joinDetails } from '@storytelling/domain';
import {
  describeMatch,
  type QueryTerm,
  type SearchResult,
  type TextSegment,
} from '@storytelling/client/search';
import { router } from 'expo-router';
import { Text as NativeText } from 'react-native';
import { sharedMessages, useFormat, useMessages } from '../../i18n';
import { routes } from '../../shell';
import {
  Card,
  CATEGORY_ICONS,
  Column,
  createStyles,
  IconCircle,
  spacing,
  Text,
  useTheme,
} from '../../ui';
import { MemoryThumbnail } from '../memories';
import { messages } from './messages';

const THUMBNAIL_SIZE = 56;

function HighlightedText({ segments }: { segments: readonly TextSegment[] }) {
  const styles = useStyles();
  return segments.map(({ text, isMatch }, index) =>
    isMatch ? (
      <NativeText key={index} style={styles.match}>
        {text}
      </NativeText>
    ) : (
      text
    ),
  );
}

interface ResultRowProps {
  result: SearchResult;
  queryTerms: readonly QueryTerm[];
}

export function ResultRow({ result: { item, fields }, queryTerms }: ResultRowProps) {
  const t = useMessages(messages);
  const tShared = useMessages(sharedMessages);
  const styles = useStyles();
  const { isNarrow, textScale } = useTheme();
  const { formatDate } = useFormat();
  const { title, snippet } = describeMatch(fields, queryTerms);
  const { id, storyId, date, datePrecision } = item;
  const isMemory = 'type' in item;
  return (
    <Card
      label={null}
      isPadded={false}
      style={styles.card}
      onPress={() => router.push(routes[isMemory ? 'memory' : 'event'](storyId, id))}
    >
      {isMemory
        ? (!isNarrow || item.type === 'photo') && (
            <MemoryThumbnail memory={item} size={THUMBNAIL_SIZE} />
          )
        : !isNarrow && <IconCircle icon={CATEGORY_ICONS[item.category]} size={THUMBNAIL_SIZE} />}
      <Column gap="none" style={styles.texts}>
        <Text variant="small" color="textMuted">
          {joinDetails(
            tShared(`type.${isMemory ? item.type : 'event'}`),
            date && datePrecision && formatDate({ date, datePrecision }),
          )}
        </Text>
        {title && (
          <Text variant="heading" numberOfLines={Math.round(2 * textScale)}>
            <HighlightedText segments={title} />
          </Text>
        )}
        {snippet && (
          <Text
            variant={title || snippet.fieldName !== 'text' ? 'caption' : 'story'}
            numberOfLines={Math.round(3 * textScale)}
          >
            {snippet.fieldName !== 'text' && (
              <NativeText style={styles.fieldName}>{t(`field.${snippet.fieldName}`)}: </NativeText>
            )}
            <HighlightedText segments={snippet.segments} />
          </Text>
        )}
      </Column>
    </Card>
  );
}

const useStyles = createStyles(({ colors, isNarrow }) => ({
  card: {
    flexDirection: isNarrow ? 'column' : 'row',
    alignItems: 'flex-start',
    gap: spacing.md,
    padding: spacing.md,
  },
  texts: isNarrow ? { alignSelf: 'stretch' } : { flex: 1, alignSelf: 'center' },
  fieldName: { color: colors.textMuted },
  // The underline marks a match for those who cannot tell the colors apart.
  match: {
    color: colors.warning,
    backgroundColor: colors.warningSurface,
    textDecorationLine: 'underline',
  },
}));
