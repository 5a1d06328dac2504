import { getYear, type Memory } from '@storytelling/domain';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { StyleSheet } from 'react-native';
import { sharedMessages, useMessages } from '../../i18n';
import { SyncBadge } from '../../shell';
import { Column, Icon, MIN_TARGET_SIZE, radii, spacing, Text, Touchable, useTheme } from '../../ui';
import { MemoryThumbnail, useMemoryText } from '../memories';

/** The period that `memories` span. They are in date order and within one decade. */
function usePeriodText(memories: readonly Memory[]): string {
  const { getDateText } = useMemoryText();
  const [first, last] = [memories[0], memories[memories.length - 1]];
  if (!first?.date || !last?.date) return '';
  const isUniform =
    first.date === last.date &&
    memories.every((memory) => memory.datePrecision === first.datePrecision);
  const spanningMemory = isUniform
    ? first
    : memories.find((memory) => memory.datePrecision === 'decade');
  if (spanningMemory) return getDateText(spanningMemory) ?? '';
  return [...new Set([first.date, last.date].map((date) => getYear({ date })))].join('–');
}

interface MemoryGroupProps {
  memories: readonly Memory[];
  isExpanded: boolean;
  onToggle: () => void;
}

export function MemoryGroup({ memories, isExpanded, onToggle }: MemoryGroupProps) {
  const tShared = useMessages(sharedMessages);
  const { isWide, isCompact, textScale } = useTheme();
  const thumbnailCount = isCompact ? 1 : Math.floor((isWide ? 6 : 2.5) / textScale);
  const [firstMemory] = memories;
  return (
    <Column gap="xs">
      <Touchable label={null} aria-expanded={isExpanded} onPress={onToggle} style={styles.group}>
        {memories.slice(0, thumbnailCount).map((memory, index) => (
          <MemoryThumbnail key={index} memory={memory} size={MIN_TARGET_SIZE} />
        ))}
        <Column gap="none" isFlexible style={styles.texts}>
          <Text variant="captionStrong">{usePeriodText(memories)}</Text>
          <Text variant="caption" color="textMuted">
            {tShared('memoryCount', { count: memories.length })}
          </Text>
        </Column>
        <Icon icon={isExpanded ? ChevronUp : ChevronDown} color="textMuted" size={20} />
      </Touchable>
      {firstMemory && !isExpanded && <SyncBadge itemId={firstMemory.id} nestedItems={memories} />}
    </Column>
  );
}

const styles = StyleSheet.create({
  group: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginLeft: -2,
    padding: 2,
    paddingRight: spacing.md,
    borderRadius: radii.image,
    outlineOffset: -2,
  },
  texts: { paddingLeft: spacing.xs },
});
