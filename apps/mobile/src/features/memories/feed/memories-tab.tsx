import { selectFeed } from '@storytelling/client';
import { canAddContent, type Memory, type MemoryType } from '@storytelling/domain';
import { memo, use, useEffect, useState } from 'react';
import { View } from 'react-native';
import { sharedMessages, useMessages } from '../../../i18n';
import { useStory } from '../../../shell';
import {
  Button,
  Column,
  EmptyState,
  getContentColumnStyle,
  MIN_TARGET_SIZE,
  Row,
  Text,
} from '../../../ui';
import { List } from '../../../ui/layout/list';
import { MemoryCard } from '../cards/memory-card';
import { EmptyTab } from '../empty-tab';
import { messages } from '../messages';
import { MemoryChecklist } from '../selection/memory-checklist';
import { SelectButton, SelectionBar } from '../selection/selection-bar';
import { useBulkSelection } from '../selection/use-selection';
import { AuthorChips, TypeChips } from './filter-chips';
import { SelectionListenerContext } from './selection-listener';
import { useFeedPages } from './use-feed-pages';

const getMemoryId = (memory: Memory) => memory.id;
const getMemoryType = (memory: Memory) => memory.type;
const renderCard = ({ item }: { item: Memory }) => <MemoryCard memory={item} />;

function EmptyFeed() {
  const t = useMessages(messages);
  const name = useStory((view) => view.story.subjectName);
  const canAdd = useStory((view) => canAddContent(view.actor));
  return (
    <EmptyTab
      illustration="photos"
      title={t('emptyTitle')}
      message={t(canAdd ? 'emptyMessage' : 'emptyViewerMessage', { name })}
    />
  );
}

export const MemoriesTab = memo(function MemoriesTab() {
  const t = useMessages(messages);
  const tShared = useMessages(sharedMessages);
  const [type, setType] = useState<MemoryType | null>(null);
  const [authorKey, setAuthorKey] = useState<string | null>(null);
  const memories = useStory((view) => selectFeed(view, { type, authorKey }));
  const isStoryEmpty = useStory((view) => view.tables.memory.size === 0);
  const selection = useBulkSelection(memories);
  const reportSelection = use(SelectionListenerContext);
  const isSelecting = selection.isActive && !isStoryEmpty;
  useEffect(() => reportSelection?.(isSelecting), [reportSelection, isSelecting]);
  const pageProps = useFeedPages(memories);
  const countText = tShared('memoryCount', { count: memories.length });
  if (isStoryEmpty) return <EmptyFeed />;
  if (isSelecting) {
    return (
      <>
        <SelectionBar selection={selection} />
        <MemoryChecklist memories={memories} selection={selection} isGrid={type === 'photo'} />
      </>
    );
  }

  const clearFilters = () => {
    setType(null);
    setAuthorKey(null);
  };
  return (
    <>
      <View style={getContentColumnStyle()}>
        <TypeChips value={type} onChange={setType} />
      </View>
      <List
        key={type}
        {...pageProps}
        keyExtractor={getMemoryId}
        getItemType={getMemoryType}
        renderItem={renderCard}
        estimatedItemSize={280}
        recycleItems
        ListHeaderComponent={
          <Column gap="none">
            <AuthorChips value={authorKey} onChange={setAuthorKey} />
            <Row
              isWrapping
              justify="space-between"
              style={{ minHeight: MIN_TARGET_SIZE, alignContent: 'center' }}
            >
              <Text variant="caption" color="textMuted" role="status">
                {countText}
              </Text>
              <SelectButton selection={selection} />
            </Row>
          </Column>
        }
        ListEmptyComponent={
          <EmptyState illustration="search" title={t('noMatchTitle')}>
            <Button label={t('clearFilters')} variant="secondary" onPress={clearFilters} />
          </EmptyState>
        }
      />
    </>
  );
});
