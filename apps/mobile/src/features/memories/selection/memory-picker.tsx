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
} from '../../../ui';
import { TypeChips } from '../feed/filter-chips';
import { messages as memoryMessages } from '../messages';
import { filterMemories } from './filter-memories';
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
  const [type, setType] = useState<MemoryType | null>(isPhotosOnly ? 'photo' : null);
  const [query, setQuery] = useState('');
  const selection = useSelection(isSelectable, initialIds);
  const { selectedIds } = selection;
  const feed = useStory((view) => selectFeed(view, { type }));
  const deferredQuery = useDeferredValue(query);
  const memories = useMemo(() => {
    const initialIdSet = new Set(initialIds);
    return filterMemories(feed, deferredQuery).filter(
      (memory) => isSelectable(memory) || initialIdSet.has(memory.id),
    );
  }, [feed, deferredQuery, isSelectable, initialIds]);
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
              {t('selectedCount', { count: selectedIds.size })}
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
          placeholder={t('searchHint')}
          value={query}
          onChangeText={setQuery}
          autoCorrect={false}
          returnKeyType="search"
        />
        {!isPhotosOnly && <TypeChips value={type} onChange={setType} />}
      </Column>
      {memories.length > 0 ? (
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
