import { selectEventMemories } from '@storytelling/client';
import { canLinkMemory, MEMORY_TYPES, type StoryEvent } from '@storytelling/domain';
import { router } from 'expo-router';
import Paperclip from 'lucide-react-native/icons/paperclip';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { sharedMessages, useMessages } from '../../i18n';
import { routes, useAction, useCommit, useRequireWriteAccess, useStory } from '../../shell';
import { Button, Dialog, IconCircle, ListGroup, ListRow, Row, spacing, TYPE_ICONS } from '../../ui';
import { buildLinkMutations, MemoryPicker } from '../memories';
import { messages } from './messages';

const BUTTON_STYLE = { flexGrow: 1, paddingHorizontal: spacing.sm };

interface EventDialogProps {
  event: StoryEvent;
  onClose: () => void;
}

function MemoryTypeDialog({ event, onClose }: EventDialogProps) {
  const t = useMessages(messages);
  const tShared = useMessages(sharedMessages);
  return (
    <Dialog isOpen title={t('addMemory')} onClose={onClose}>
      <ListGroup>
        {MEMORY_TYPES.map((type) => (
          <ListRow
            key={type}
            title={tShared(`type.${type}`)}
            leading={<IconCircle icon={TYPE_ICONS[type]} />}
            onPress={() => {
              onClose();
              router.push(routes.newMemory(event.storyId, { type, eventId: event.id }));
            }}
          />
        ))}
      </ListGroup>
    </Dialog>
  );
}

function AttachDialog({ event, onClose }: EventDialogProps) {
  const t = useMessages(messages);
  const view = useStory((currentView) => currentView);
  const commit = useCommit();
  const [initialIds] = useState(() => selectEventMemories(view, event.id).map(({ id }) => id));
  const save = useAction(async (selectedIds: string[]) => {
    await commit({ mutations: buildLinkMutations(view, event.id, initialIds, selectedIds) });
    onClose();
  });
  return (
    <MemoryPicker
      title={t('attachMemories')}
      initialIds={initialIds}
      isSelectable={(memory) => canLinkMemory(view.actor, event, memory)}
      error={save.errorMessage}
      onConfirm={save.run}
      onClose={onClose}
    />
  );
}

/** Adds a new memory to `event`, or attaches and detaches existing ones. */
export function EventFooter({ event }: { event: StoryEvent }) {
  const t = useMessages(messages);
  const requireWriteAccess = useRequireWriteAccess();
  const [dialogName, setDialogName] = useState<'add' | 'attach' | null>(null);
  const openDialog = (name: typeof dialogName) => setDialogName(requireWriteAccess() ? name : null);
  const dialogProps = { event, onClose: () => setDialogName(null) };
  return (
    <>
      <Row isWrapping>
        <Button
          label={t('addMemory')}
          icon={Plus}
          style={BUTTON_STYLE}
          onPress={() => openDialog('add')}
        />
        <Button
          label={t('attach')}
          accessibilityLabel={t('attachMemories')}
          icon={Paperclip}
          variant="secondary"
          style={BUTTON_STYLE}
          onPress={() => openDialog('attach')}
        />
      </Row>
      {dialogName === 'add' && <MemoryTypeDialog {...dialogProps} />}
      {dialogName === 'attach' && <AttachDialog {...dialogProps} />}
    </>
  );
}
