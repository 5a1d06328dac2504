import Paperclip from 'lucide-react-native/icons/paperclip';
import { useState } from 'react';
import { useMessages } from '../../i18n';
import { useStory } from '../../shell';
import { Column, IconCircle, ListGroup, ListRow, Text, useTheme } from '../../ui';
import { MemoryPicker, MemoryThumbnail, useMemoryText } from '../memories';
import { messages } from './messages';

const MAX_PREVIEW_COUNT = 3;

/** Whoever can edit an event can link any memory to it. */
const isSelectable = () => true;

interface AttachedMemoriesFieldProps {
  memoryIds: readonly string[];
  onChange: (memoryIds: string[]) => void;
}

export function AttachedMemoriesField({ memoryIds, onChange }: AttachedMemoriesFieldProps) {
  const t = useMessages(messages);
  const { isNarrow } = useTheme();
  const { getTitle } = useMemoryText();
  const memoryTable = useStory((view) => view.tables.memory);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const memories = memoryIds.flatMap((id) => memoryTable.get(id) ?? []);
  const count = memories.length;
  return (
    <Column gap="sm">
      <Text variant="captionStrong">{t('memories')}</Text>
      <ListGroup>
        {memories.slice(0, MAX_PREVIEW_COUNT).map((memory) => (
          <ListRow
            key={memory.id}
            title={getTitle(memory)}
            leading={<MemoryThumbnail memory={memory} size={40} />}
          />
        ))}
        <ListRow
          title={t(count > 0 ? 'changeMemories' : 'attachMemories')}
          description={count > 0 ? t('attachedCount', { count }) : t('attachHint')}
          leading={!isNarrow && <IconCircle icon={Paperclip} />}
          onPress={() => setIsPickerOpen(true)}
        />
      </ListGroup>
      {isPickerOpen && (
        <MemoryPicker
          title={t('attachMemories')}
          initialIds={memories.map(({ id }) => id)}
          isSelectable={isSelectable}
          onClose={() => setIsPickerOpen(false)}
          onConfirm={(selectedIds) => {
            onChange(selectedIds);
            setIsPickerOpen(false);
          }}
        />
      )}
    </Column>
  );
}
