import { canAddContent, MEMORY_TYPES } from '@storytelling/domain';
import { router } from 'expo-router';
import FolderUp from 'lucide-react-native/icons/folder-up';
import Network from 'lucide-react-native/icons/network';
import Plus from 'lucide-react-native/icons/plus';
import { createContext, memo, use, useState, type ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { sharedMessages, useMessages } from '../../i18n';
import {
  AUTO_RECORD_TOKEN,
  routes,
  useRequireWriteAccess,
  useStory,
  useStoryId,
} from '../../shell';
import {
  Button,
  Dialog,
  IconButton,
  IconCircle,
  ListGroup,
  ListRow,
  Row,
  spacing,
  TYPE_ICONS,
  useTheme,
} from '../../ui';
import { AskRow } from '../ask';
import { importMessages } from '../import';
import { messages } from './messages';

const ITEM_TYPES = [...MEMORY_TYPES, 'event'] as const;

const SetChooserOpenContext = createContext<((isOpen: boolean) => void) | null>(null);

function AddChooser({ onClose }: { onClose: () => void }) {
  const t = useMessages(messages);
  const tShared = useMessages(sharedMessages);
  const tImport = useMessages(importMessages);
  const { isCompact, isNarrow } = useTheme();
  const storyId = useStoryId();
  const canAdd = useStory((view) => canAddContent(view.actor));
  if (!canAdd) return null;

  const openScreen = (path: string) => {
    onClose();
    router.push(path);
  };
  const openEditor = (type: (typeof ITEM_TYPES)[number]) =>
    openScreen(type === 'event' ? routes.newEvent(storyId) : routes.newMemory(storyId, { type }));
  const renderTypeRow = (type: (typeof ITEM_TYPES)[number]) => (
    <ListRow
      key={type}
      title={tShared(`type.${type}`)}
      description={isCompact ? undefined : t(`hint.${type}`)}
      leading={<IconCircle icon={TYPE_ICONS[type]} size={44} />}
      trailing={type === 'voice' ? null : undefined}
      onPress={() => openEditor(type)}
    />
  );
  const recordProps = {
    label: t('recordNow'),
    onPress: () =>
      openScreen(routes.newMemory(storyId, { type: 'voice', autoRecord: AUTO_RECORD_TOKEN })),
  };
  const voiceRow = (
    <Row key="voice" gap="none" style={{ paddingRight: spacing.md }}>
      <View style={{ flex: 1 }}>{renderTypeRow('voice')}</View>
      {isNarrow ? (
        <IconButton {...recordProps} icon={TYPE_ICONS.voice} variant="primary" />
      ) : (
        <Button {...recordProps} isCompact />
      )}
    </Row>
  );
  return (
    <Dialog isOpen title={t('addTitle')} onClose={onClose}>
      <ListGroup>
        {ITEM_TYPES.map((type) => (type === 'voice' ? voiceRow : renderTypeRow(type)))}
        <AskRow onOpen={onClose} />
      </ListGroup>
      <ListGroup>
        <ListRow
          title={tImport('importPhotos')}
          description={isNarrow ? undefined : tImport('importPhotosHint')}
          leading={<IconCircle icon={FolderUp} tone="success" size={44} />}
          onPress={() => openScreen(routes.import(storyId))}
        />
        <ListRow
          title={tImport('importFamilyTree')}
          description={isNarrow ? undefined : tImport('importFamilyTreeHint')}
          leading={<IconCircle icon={Network} tone="success" size={44} />}
          onPress={() => openScreen(routes.familyTree(storyId))}
        />
      </ListGroup>
    </Dialog>
  );
}

/** Holds the chooser, since its button remounts when the window crosses the wide breakpoint. */
export function AddChooserProvider({ children }: { children: ReactNode }) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <SetChooserOpenContext value={setIsOpen}>
      {children}
      {isOpen && <AddChooser onClose={() => setIsOpen(false)} />}
    </SetChooserOpenContext>
  );
}

export const AddButton = memo(function AddButton({ style }: { style?: StyleProp<ViewStyle> }) {
  const tShared = useMessages(sharedMessages);
  const canAdd = useStory((view) => canAddContent(view.actor));
  const requireWriteAccess = useRequireWriteAccess();
  const setIsChooserOpen = use(SetChooserOpenContext);
  if (!setIsChooserOpen) throw new Error('AddButton requires an AddChooserProvider ancestor');
  if (!canAdd) return null;
  return (
    <Button
      label={tShared('add')}
      icon={Plus}
      style={style}
      onPress={() => setIsChooserOpen(requireWriteAccess())}
    />
  );
});
