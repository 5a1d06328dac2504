import { canAddContent, MEMORY_TYPES } from '@storytelling/domain';
import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { sharedMessages, useMessages } from '../../i18n';
import { routes, useRequireWriteAccess, useStory, useStoryId } from '../../shell';
import { Button, Dialog, IconCircle, ListGroup, ListRow, TYPE_ICONS } from '../../ui';
import { messages } from './messages';

const ITEM_TYPES = [...MEMORY_TYPES, 'event'] as const;

export function AddButton({ style }: { style?: StyleProp<ViewStyle> }) {
  const t = useMessages(messages);
  const tShared = useMessages(sharedMessages);
  const storyId = useStoryId();
  const canAdd = useStory((view) => canAddContent(view.actor));
  const requireWriteAccess = useRequireWriteAccess();
  const [isChooserOpen, setIsChooserOpen] = useState(false);
  if (!canAdd) return null;

  const openEditor = (type: (typeof ITEM_TYPES)[number]) => {
    setIsChooserOpen(false);
    router.push(type === 'event' ? routes.newEvent(storyId) : routes.newMemory(storyId, { type }));
  };
  return (
    <>
      <Button
        label={tShared('add')}
        icon={Plus}
        style={style}
        onPress={() => setIsChooserOpen(requireWriteAccess())}
      />
      <Dialog isOpen={isChooserOpen} title={t('addTitle')} onClose={() => setIsChooserOpen(false)}>
        <ListGroup>
          {ITEM_TYPES.map((type) => (
            <ListRow
              key={type}
              title={tShared(`type.${type}`)}
              description={t(`hint.${type}`)}
              leading={<IconCircle icon={TYPE_ICONS[type]} size={44} />}
              onPress={() => openEditor(type)}
            />
          ))}
        </ListGroup>
      </Dialog>
    </>
  );
}
