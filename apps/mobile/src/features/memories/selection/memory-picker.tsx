import { selectFeed } from '@storytelling/client';
import type { Memory, MemoryType } from '@storytelling/domain';
import Search from 'lucide-react-native/icons/search';
import { useDeferredValue, useMemo, useState } from 'react';
import { sharedMessages, useMessages } from '../../../i18n';
import { useStory } from '../../../shell';
import {
  Button,
  Column,
  Dialog,
  FieldError,
  getContentColumnStyle,
  Row,
  spacing,
  Text,
  TextField,
  useTheme,
} from '../../../ui';
import { useSearchIndex } from '../../search-index';
import { TypeChips } from '../feed/filter-chips';
import { messages as memoryMessages } from '../messages';
import { MemoryChecklist } from './memory-checklist';
import { messages } from './messages';
import { useSelection } from './use-selection';

interface MemoryPickerProps {
  title: string;
  initialIds?: readonly string[];
  isPhotosOnly?: boolean;
  /** Others are listed only if `initialIds` has them, and cannot be changed. */
  isSelectable: (memory: Memory) => boolean;
  /** Why the last confirmation failed. */
  error?: string | null;
  onConfirm: (memoryIds: string[]) => void;
  onClose: () => void;
}

/** The ids that the story's search finds for `query`. `matchingIds` is null without a query. */
function useMatchingIds(query: string) {
  const { searchItems, isComplete } = useSearchIndex({ isEnabled: query !== '' });
  const matchingIds = useMemo(
    () =>
      query === ''
        ? null
        : new Set(searchItems(query, Infinity).results.map(({ item }) => item.id)),
    [searchItems, query],
  );
  return { matchingIds, isSearching: query !== '' && !isComplete };
}

/** A dialog that picks any number of the open story's memories. Mount it to open it. */
export function MemoryPicker({
  title,
  initialIds,
  isPhotosOnly = false,
  isSelectable,
  error,
  onConfirm,
  onClose,
}: MemoryPickerProps) {
  const t = useMessages(messages);
  const tMemories = useMessages(memoryMessages);
  const tShared = useMessages(sharedMessages);
  const { isNarrow } = useTheme();
  const [type, setType] = useState<MemoryType | null>(isPhotosOnly ? 'photo' : null);
  const [query, setQuery] = useState('');
  const selection = useSelection(isSelectable, initialIds);
  const { selectedIds } = selection;
  const feed = useStory((view) => selectFeed(view, { type }));
  const { matchingIds, isSearching } = useMatchingIds(useDeferredValue(query.trim()));
  const memories = useMemo(() => {
    const initialIdSet = new Set(initialIds);
    return feed
      .filter(({ id }) => matchingIds?.has(id) ?? true)
      .filter((memory) => isSelectable(memory) || initialIdSet.has(memory.id));
  }, [feed, matchingIds, isSelectable, initialIds]);
  const isFiltered = query !== '' || type !== null;

  return (
    <Dialog
      isOpen
      isScrollable={false}
      title={title}
      onClose={onClose}
      footer={
        <>
          <FieldError message={error} />
          <Row gap="lg" isWrapping>
            <Text variant="label" role="status">
              {isNarrow ? selectedIds.size : t('selectedCount', { count: selectedIds.size })}
            </Text>
            <Button
              label={tShared('done')}
              style={{ flexGrow: 1 }}
              onPress={() => onConfirm([...selectedIds])}
            />
          </Row>
        </>
      }
    >
      <Column gap="xs" style={[getContentColumnStyle(), { paddingVertical: spacing.xs }]}>
        <TextField
          label={tShared('search')}
          isLabelHidden
          icon={Search}
          placeholder={isNarrow ? tShared('search') : t('searchHint')}
          value={query}
          onChangeText={setQuery}
          autoCorrect={false}
          returnKeyType="search"
        />
        {!isPhotosOnly && <TypeChips value={type} onChange={setType} />}
      </Column>
      {memories.length > 0 || isSearching ? (
        <MemoryChecklist
          key={type}
          memories={memories}
          selection={selection}
          isGrid={type === 'photo'}
        />
      ) : (
        <Text color="textMuted" align="center" style={{ padding: spacing.xxl }}>
          {tMemories(isFiltered ? 'noMatchTitle' : 'emptyTitle')}
        </Text>
      )}
    </Dialog>
  );
}
