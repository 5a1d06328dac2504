import { canEditAllContent, DELETED_ITEM_RETENTION_DAYS } from '@storytelling/domain';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import { useState } from 'react';
import { sharedMessages, useMessages } from '../../i18n';
import { useStory } from '../../shell';
import {
  Button,
  Column,
  EmptyState,
  ErrorState,
  FieldError,
  LoadingState,
  Row,
  Screen,
  spacing,
  Text,
  useTheme,
} from '../../ui';
import { List } from '../../ui/layout/list';
import { OfflineNote, useIsOnline } from '../connection';
import { DeletedItemRow } from './deleted-item-row';
import { messages } from './messages';
import { useDeletedItems } from './use-deleted-items';

export function RecentlyDeletedScreen() {
  const t = useMessages(messages);
  const tShared = useMessages(sharedMessages);
  const { isNarrow } = useTheme();
  const isOnline = useIsOnline();
  const header = { title: t('deletedTitle'), subtitle: useStory((view) => view.story.subjectName) };
  const isLimitedToOwnItems = useStory((view) => !canEditAllContent(view.actor));
  const [selectedIds, setSelectedIds] = useState<ReadonlySet<string>>(new Set());
  const { query, restore, purge } = useDeletedItems(() => setSelectedIds(new Set()));
  const retention = t('retention', { count: DELETED_ITEM_RETENTION_DAYS });
  const explanation = isLimitedToOwnItems ? `${retention} ${t('ownItemsOnly')}` : retention;

  const items = query.data?.items ?? [];
  if (items.length === 0) {
    return (
      <Screen {...header}>
        {query.isPending && <LoadingState />}
        {query.isError && <ErrorState error={query.error} onRetry={query.refetch} />}
        {query.isSuccess && (
          <EmptyState illustration="done" title={t('emptyTitle')} message={explanation} />
        )}
      </Screen>
    );
  }

  const selectedItems = items.filter(({ id }) => selectedIds.has(id));
  const areAllSelected = selectedItems.length === items.length;
  const isDisabled = !isOnline || selectedItems.length === 0;
  const toggleItem = (id: string) =>
    setSelectedIds((previousIds) => {
      const ids = new Set(previousIds);
      return ids.delete(id) ? ids : ids.add(id);
    });
  return (
    <Screen
      {...header}
      isScrollable={false}
      footer={
        <>
          <Row justify="space-between" style={{ marginVertical: -spacing.sm }}>
            <Text variant="captionStrong" color="textMuted">
              {isNarrow ? selectedItems.length : t('selected', { count: selectedItems.length })}
            </Text>
            <Button
              label={t(areAllSelected ? 'selectNone' : 'selectAll')}
              variant="text"
              isCompact
              onPress={() =>
                setSelectedIds(new Set(areAllSelected ? [] : items.map(({ id }) => id)))
              }
            />
          </Row>
          <OfflineNote />
          <FieldError message={restore.errorMessage ?? purge.errorMessage} />
          {(!isNarrow || selectedItems.length > 0) && (
            <Row isWrapping>
              <Button
                label={t('deleteForever')}
                variant="dangerText"
                isCompact
                isDisabled={isDisabled || restore.isPending}
                isBusy={purge.isPending}
                style={{ flexGrow: 1 }}
                onPress={() => purge.run(selectedItems)}
              />
              <Button
                label={tShared('restore')}
                icon={ArchiveRestore}
                isDisabled={isDisabled || purge.isPending}
                isBusy={restore.isPending}
                style={{ flexGrow: 3 }}
                onPress={() => restore.run(selectedItems)}
              />
            </Row>
          )}
        </>
      }
    >
      <List
        data={items}
        extraData={selectedIds}
        gap={spacing.sm}
        keyExtractor={({ id }) => id}
        ListHeaderComponent={
          <Column style={{ paddingBottom: spacing.lg }}>
            <Text variant="caption" color="textMuted">
              {explanation}
            </Text>
          </Column>
        }
        renderItem={({ item }) => (
          <DeletedItemRow
            item={item}
            isSelected={selectedIds.has(item.id)}
            onToggle={() => toggleItem(item.id)}
          />
        )}
      />
    </Screen>
  );
}
