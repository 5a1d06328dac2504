import { canAddContent, MEMORY_TYPES } from '@storytelling/domain';
import { router } from 'expo-router';
import FolderUp from 'lucide-react-native/icons/folder-up';
import Network from 'lucide-react-native/icons/network';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { sharedMessages, useMessages } from '../../i18n';
import { routes, useRequireWriteAccess, useStory, useStoryId } from '../../shell';
import {
  Button,
  Dialog,
  IconCircle,
  ListGroup,
  ListRow,
  PinnedTextScope,
  TYPE_ICONS,
  useTheme,
} from '../../ui';
import { AskRow } from '../ask';
import { importMessages } from '../import';
import { messages } from './messages';

const ITEM_TYPES = [...MEMORY_TYPES, 'event'] as const;

export function AddButton({ style }: { style?: StyleProp<ViewStyle> }) {
  const t = useMessages(messages);
  const tShared = useMessages(sharedMessages);
  const tImport = useMessages(importMessages);
  const { isNarrow } = useTheme();
  const storyId = useStoryId();
  const canAdd = useStory((view) => canAddContent(view.actor));
  const requireWriteAccess = useRequireWriteAccess();
  const [isChooserOpen, setIsChooserOpen] = useState(false);
  if (!canAdd) return null;

  const openScreen = (path: string) => {
    setIsChooserOpen(false);
    router.push(path);
  };
  const openEditor = (type: (typeof ITEM_TYPES)[number]) =>
    openScreen(type === 'event' ? routes.newEvent(storyId) : routes.newMemory(storyId, { type }));
  return (
    <>
      <PinnedTextScope>
        <Button
          label={tShared('add')}
          icon={Plus}
          style={style}
          onPress={() => setIsChooserOpen(requireWriteAccess())}
        />
      </PinnedTextScope>
      <Dialog isOpen={isChooserOpen} title={t('addTitle')} onClose={() => setIsChooserOpen(false)}>
        <ListGroup>
          {ITEM_TYPES.map((type) => (
            <ListRow
              key={type}
              title={tShared(`type.${type}`)}
              description={isNarrow ? undefined : t(`hint.${type}`)}
              leading={<IconCircle icon={TYPE_ICONS[type]} size={44} />}
              onPress={() => openEditor(type)}
            />
          ))}
          <AskRow onOpen={() => setIsChooserOpen(false)} />
        </ListGroup>
        <ListGroup>
          <ListRow
            title={tImport('importPhotos')}
            description={tImport('importPhotosHint')}
            leading={<IconCircle icon={FolderUp} tone="success" size={44} />}
            onPress={() => openScreen(routes.import(storyId))}
          />
          <ListRow
            title={tImport('importFamilyTree')}
            description={tImport('importFamilyTreeHint')}
            leading={<IconCircle icon={Network} tone="success" size={44} />}
            onPress={() => openScreen(routes.familyTree(storyId))}
          />
        </ListGroup>
      </Dialog>
    </>
  );
}
