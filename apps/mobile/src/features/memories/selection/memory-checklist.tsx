import { joinDetails, type Memory } from '@storytelling/domain';
import { memo } from 'react';
import { useMessages } from '../../../i18n';
import { useMemberName } from '../../../shell';
import { Card, ListRow, SelectionMark, spacing } from '../../../ui';
import { List } from '../../../ui/layout/list';
import { MemoryThumbnail } from '../cards/memory-thumbnail';
import type { MemoryOptionProps } from '../cards/photo-tile';
import { useMemoryText } from '../use-memory-text';
import { messages } from '../messages';
import { PhotoGrid } from './photo-grid';
import type { Selection } from './use-selection';

const getMemoryId = (memory: Memory) => memory.id;

const MemoryCheckbox = memo(function MemoryCheckbox({
  memory,
  onPress,
  isSelected = false,
  isDisabled,
}: MemoryOptionProps) {
  const t = useMessages(messages);
  const { getTitle, getDateText } = useMemoryText();
  const authorName = useMemberName(memory.authorId, memory.creditName);
  const title = getTitle(memory);
  const detail = getDateText(memory) ?? t(`name.${memory.type}`);
  return (
    <Card isPadded={false}>
      <ListRow
        role="checkbox"
        title={title}
        description={detail === title ? authorName : joinDetails(detail, authorName)}
        leading={<MemoryThumbnail memory={memory} size={56} />}
        trailing={<SelectionMark shape="circle" isSelected={isSelected} />}
        isChecked={isSelected}
        isDisabled={isDisabled}
        onPress={() => onPress(memory.id)}
      />
    </Card>
  );
});

interface MemoryChecklistProps {
  memories: readonly Memory[];
  selection: Selection;
  /** For a list that holds only photos. */
  isGrid: boolean;
}

export function MemoryChecklist({
  memories,
  selection: { getOptionProps },
  isGrid,
}: MemoryChecklistProps) {
  if (isGrid) return <PhotoGrid photos={memories} getTileProps={getOptionProps} />;
  return (
    <List
      data={memories}
      extraData={getOptionProps}
      keyExtractor={getMemoryId}
      renderItem={({ item }) => <MemoryCheckbox {...getOptionProps(item)} />}
      estimatedItemSize={90}
      keyboardShouldPersistTaps="handled"
      gap={spacing.sm}
    />
  );
}
