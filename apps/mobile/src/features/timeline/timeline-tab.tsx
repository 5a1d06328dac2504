import { selectTimeline } from '@storytelling/client';
import { memo, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { sharedMessages, useFormat, useMessages } from '../../i18n';
import { useStory } from '../../shell';
import { Button, CATEGORY_ICONS, Row, spacing, Text } from '../../ui';
import { List } from '../../ui/layout/list';
import { capitalizeText, MemoryBlockView, useScrollAnchor } from '../memories';
import { EventCard } from './event-card';
import { EmptyTimeline, FirstMilestoneCard } from './first-milestone';
import { MemoryGroup } from './memory-group';
import { messages } from './messages';
import { RailRow } from './rail';
import { listTimelineRows, type TimelineRow } from './timeline-rows';
import { useScrollToSavedEvent } from './use-scroll-to-saved-event';

const getRowKey = (row: TimelineRow) => row.key;
const getRowType = (row: TimelineRow) => row.type;

function SectionHeader({ title, details }: { title: string; details?: string }) {
  return (
    <Row isWrapping align="baseline" justify="space-between" style={styles.sectionHeader}>
      <Text variant="title" color="textMuted" headingLevel={2}>
        {title}
      </Text>
      {details !== undefined && (
        <Text variant="caption" color="textMuted">
          {details}
        </Text>
      )}
    </Row>
  );
}

interface TimelineRowViewProps {
  row: TimelineRow;
  isExpanded: boolean;
  onToggle: (groupKey: string) => void;
}

function TimelineRowView({ row, isExpanded, onToggle }: TimelineRowViewProps) {
  const t = useMessages(messages);
  const tShared = useMessages(sharedMessages);
  const { formatDate } = useFormat();
  switch (row.kind) {
    case 'decade':
      return (
        <SectionHeader
          title={capitalizeText(formatDate({ date: row.date, datePrecision: 'decade' }))}
        />
      );
    case 'undated':
      return (
        <SectionHeader
          title={t('undated')}
          details={tShared('memoryCount', { count: row.memories.length })}
        />
      );
    case 'event':
      return (
        <RailRow marker={CATEGORY_ICONS[row.event.category]}>
          <EventCard event={row.event} memories={row.memories} />
        </RailRow>
      );
    case 'group':
      return (
        <RailRow marker="dot">
          <MemoryGroup
            memories={row.memories}
            isExpanded={isExpanded}
            onToggle={() => onToggle(row.key)}
          />
        </RailRow>
      );
    case 'block': {
      const content = <MemoryBlockView block={row.block} />;
      if (row.rail === 'none') return <View style={styles.undatedRow}>{content}</View>;
      return <RailRow marker={row.rail}>{content}</RailRow>;
    }
    case 'more':
      return (
        <View style={styles.undatedRow}>
          <Button
            label={t('showMore', { count: row.hiddenCount })}
            variant="secondary"
            onPress={() => onToggle(row.groupKey)}
          />
        </View>
      );
  }
}

export const TimelineTab = memo(function TimelineTab() {
  const items = useStory(selectTimeline);
  const [expandedKeys, setExpandedKeys] = useState<readonly string[]>([]);
  const rows = useMemo(() => listTimelineRows(items, expandedKeys), [items, expandedKeys]);
  const scrollAnchorProps = useScrollAnchor();
  const listRef = useScrollToSavedEvent(rows);
  if (rows.length === 0) return <EmptyTimeline />;

  const toggleGroup = (groupKey: string) =>
    setExpandedKeys((keys) =>
      keys.includes(groupKey) ? keys.filter((key) => key !== groupKey) : [...keys, groupKey],
    );
  return (
    <List
      {...scrollAnchorProps}
      ref={listRef}
      data={rows}
      extraData={expandedKeys}
      keyExtractor={getRowKey}
      getItemType={getRowType}
      renderItem={({ item }) => (
        <TimelineRowView
          row={item}
          isExpanded={expandedKeys.includes(item.key)}
          onToggle={toggleGroup}
        />
      )}
      estimatedItemSize={120}
      recycleItems
      gap={0}
      ListHeaderComponent={FirstMilestoneCard}
    />
  );
});

const styles = StyleSheet.create({
  sectionHeader: { paddingTop: spacing.sm, paddingBottom: spacing.xs },
  undatedRow: { paddingVertical: spacing.xs },
});
