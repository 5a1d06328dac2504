import type { UnsavedItem } from '@storytelling/client';
import { useState } from 'react';
import { useStore } from 'zustand';
import { useMessages } from '../../i18n';
import { useAccount, useRequireWriteAccess } from '../../shell';
import { Button, Column, EmptyState, Screen, spacing, Text } from '../../ui';
import { List } from '../../ui/layout/list';
import { messages } from './messages';
import { SaveToStoryDialog } from './save-to-story-dialog';
import { UnsavedItemCard } from './unsaved-item-card';

export function NotSavedScreen() {
  const t = useMessages(messages);
  const requireWriteAccess = useRequireWriteAccess();
  const items = useStore(useAccount().unsavedItems);
  const [itemsToSave, setItemsToSave] = useState<readonly UnsavedItem[] | null>(null);
  const openSaveDialog = (chosenItems: readonly UnsavedItem[]) => {
    if (requireWriteAccess()) setItemsToSave(chosenItems);
  };
  const isEmpty = items.length === 0;

  return (
    <Screen
      title={t('title')}
      isScrollable={isEmpty}
      footer={
        items.length > 1 && <Button label={t('saveAll')} onPress={() => openSaveDialog(items)} />
      }
    >
      {isEmpty ? (
        <EmptyState illustration="done" title={t('emptyTitle')} message={t('emptyMessage')} />
      ) : (
        <List
          data={items}
          keyExtractor={({ id }) => id}
          ListHeaderComponent={
            <Column style={{ paddingBottom: spacing.lg }}>
              <Text variant="caption" color="textMuted">
                {t('explanation')}
              </Text>
            </Column>
          }
          renderItem={({ item }) => (
            <UnsavedItemCard item={item} onSave={() => openSaveDialog([item])} />
          )}
        />
      )}
      {itemsToSave && (
        <SaveToStoryDialog items={itemsToSave} onClose={() => setItemsToSave(null)} />
      )}
    </Screen>
  );
}
