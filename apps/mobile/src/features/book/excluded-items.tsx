import { selectEvents } from '@storytelling/client';
import { useMemo, useState } from 'react';
import { sharedMessages, useFormat, useMessages } from '../../i18n';
import { useStory } from '../../shell';
import { Button, Card, Checkbox, Dialog, ListRow, spacing, Text } from '../../ui';
import { List } from '../../ui/layout/list';
import { MemoryPicker } from '../memories';
import { messages } from './messages';
import { toggleValue } from './toggle-value';

const isSelectable = () => true;

interface ExcludedItemsProps {
  /** Of memories and events alike. */
  excludedIds: readonly string[];
  onChange: (excludedIds: string[]) => void;
}

function CountRow({ count, ...rowProps }: { title: string; count: number; onPress: () => void }) {
  const t = useMessages(messages);
  return (
    <ListRow
      {...rowProps}
      description={count > 0 ? t('excludedCount', { count }) : t('noneExcluded')}
    />
  );
}

export function ExcludedMemoriesRow({ excludedIds, onChange }: ExcludedItemsProps) {
  const t = useMessages(messages);
  const tables = useStory((view) => view.tables);
  const [isOpen, setIsOpen] = useState(false);
  const memoryIds = useMemo(
    () => excludedIds.filter((id) => tables.memory.has(id)),
    [excludedIds, tables.memory],
  );
  return (
    <>
      <CountRow
        title={t('excludeMemories')}
        count={memoryIds.length}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <MemoryPicker
          title={t('excludeMemories')}
          initialIds={memoryIds}
          isSelectable={isSelectable}
          onClose={() => setIsOpen(false)}
          onConfirm={(selectedIds) => {
            onChange([...excludedIds.filter((id) => !tables.memory.has(id)), ...selectedIds]);
            setIsOpen(false);
          }}
        />
      )}
    </>
  );
}

export function ExcludedEventsRow({ excludedIds, onChange }: ExcludedItemsProps) {
  const t = useMessages(messages);
  const tShared = useMessages(sharedMessages);
  const { formatDate } = useFormat();
  const events = useStory(selectEvents);
  const [isOpen, setIsOpen] = useState(false);
  const excludedIdSet = useMemo(() => new Set(excludedIds), [excludedIds]);
  const count = events.filter(({ id }) => excludedIdSet.has(id)).length;
  const closeDialog = () => setIsOpen(false);
  return (
    <>
      <CountRow title={t('excludeEvents')} count={count} onPress={() => setIsOpen(true)} />
      <Dialog
        isOpen={isOpen}
        isScrollable={false}
        title={t('excludeEvents')}
        onClose={closeDialog}
        footer={
          <>
            <Text variant="caption" color="textMuted" align="center">
              {t('excludeEventsHint')}
            </Text>
            <Button label={tShared('done')} onPress={closeDialog} />
          </>
        }
      >
        <List
          data={events}
          extraData={excludedIdSet}
          keyExtractor={({ id }) => id}
          estimatedItemSize={72}
          gap={spacing.sm}
          renderItem={({ item }) => (
            <Card isPadded={false}>
              <Checkbox
                label={item.title}
                description={formatDate(item)}
                value={excludedIdSet.has(item.id)}
                onChange={() => onChange(toggleValue(excludedIds, item.id))}
              />
            </Card>
          )}
        />
      </Dialog>
    </>
  );
}
