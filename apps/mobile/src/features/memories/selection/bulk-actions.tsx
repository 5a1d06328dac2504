import { DELETED_ITEM_RETENTION_DAYS, type Memory } from '@storytelling/domain';
import Calendar from 'lucide-react-native/icons/calendar';
import ImageMinus from 'lucide-react-native/icons/image-minus';
import Images from 'lucide-react-native/icons/images';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { sharedMessages, useMessages } from '../../../i18n';
import { useAction, useRequireWriteAccess, useStory } from '../../../shell';
import {
  createStyles,
  Icon,
  MAX_PINNED_TEXT_SCALE,
  radii,
  Row,
  spacing,
  Text,
  Touchable,
  TYPE_ICONS,
  type ColorName,
  type IconComponent,
} from '../../../ui';
import { useDeleteItems, useUndoableCommit, type UndoableChange } from '../../undo';
import { buildAlbumChange } from '../memory-changes';
import { messages as memoryMessages } from '../messages';
import { AlbumDialog, DateDialog, EventDialog } from './bulk-dialogs';
import { messages } from './messages';

const MIN_ACTION_WIDTH = 66;

type DialogName = 'date' | 'album' | 'event';

interface ActionButtonProps {
  label: string;
  icon: IconComponent;
  color?: ColorName;
  /** The action is disabled while this is empty. */
  targets: readonly Memory[];
  onPress: () => void;
}

function ActionButton({ label, icon, color, targets, onPress }: ActionButtonProps) {
  const styles = useStyles();
  return (
    <Touchable
      label={label}
      isDisabled={targets.length === 0}
      onPress={onPress}
      style={styles.action}
    >
      <Icon icon={icon} color={color} size={22} />
      <Text variant="smallStrong" color={color} align="center" maxScale={MAX_PINNED_TEXT_SCALE}>
        {label}
      </Text>
    </Touchable>
  );
}

interface BulkActionsProps {
  memories: readonly Memory[];
  isInAlbum: boolean;
  onDone: () => void;
}

export function BulkActions({ memories, isInAlbum, onDone }: BulkActionsProps) {
  const t = useMessages(messages);
  const tMemories = useMessages(memoryMessages);
  const tShared = useMessages(sharedMessages);
  const styles = useStyles();
  const view = useStory((currentView) => currentView);
  const requireWriteAccess = useRequireWriteAccess();
  const commitWithUndo = useUndoableCommit();
  const deleteItems = useDeleteItems();
  const [dialogName, setDialogName] = useState<DialogName | null>(null);
  const photos = memories.filter((memory) => memory.type === 'photo');

  const apply = useAction(
    async (change: UndoableChange, toastMessage: string) => {
      setDialogName(null);
      await commitWithUndo(change, toastMessage);
      onDone();
    },
    { hasErrorToast: true },
  );
  const openDialog = (name: DialogName) => setDialogName(requireWriteAccess() ? name : null);
  const removeFromAlbum = () => {
    if (!requireWriteAccess()) return;
    apply.run(buildAlbumChange(view, photos, null), t('removed', { count: photos.length }));
  };
  const deleteMemories = () => {
    const count = memories.length;
    const restoreHint = tMemories('restoreHint', { count: DELETED_ITEM_RETENTION_DAYS });
    deleteItems({
      entity: 'memory',
      ids: memories.map(({ id }) => id),
      title: t('deleteTitle', { count }),
      message: `${t('deleteMessage', { count })} ${restoreHint}`,
      toastMessage: tMemories('deleted', { count }),
      onConfirm: onDone,
    });
  };

  const eventButton = (
    <ActionButton
      label={t('attachToEvent')}
      icon={TYPE_ICONS.event}
      targets={memories}
      onPress={() => openDialog('event')}
    />
  );
  const dialogProps = { memories, onApply: apply.run, onClose: () => setDialogName(null) };
  return (
    <>
      <Row gap="none" align="stretch" isWrapping role="group" aria-label={t('actions')}>
        <ActionButton
          label={t('setDate')}
          icon={Calendar}
          targets={memories}
          onPress={() => openDialog('date')}
        />
        <ActionButton
          label={t('moveToAlbum')}
          icon={Images}
          targets={photos}
          onPress={() => openDialog('album')}
        />
        {isInAlbum && eventButton}
        <Row gap="none" align="stretch" style={styles.lastPair}>
          {isInAlbum ? (
            <ActionButton
              label={t('removeFromAlbum')}
              icon={ImageMinus}
              targets={photos}
              onPress={removeFromAlbum}
            />
          ) : (
            eventButton
          )}
          <ActionButton
            label={tShared('delete')}
            icon={Trash}
            color="danger"
            targets={memories}
            onPress={deleteMemories}
          />
        </Row>
      </Row>
      {dialogName === 'date' && <DateDialog {...dialogProps} />}
      {dialogName === 'album' && <AlbumDialog {...dialogProps} memories={photos} />}
      {dialogName === 'event' && <EventDialog {...dialogProps} />}
    </>
  );
}

const useStyles = createStyles(({ textScale }) => ({
  // The last two actions wrap together, so that Delete is never alone on a row.
  lastPair: {
    flexGrow: 2,
    flexBasis: 2 * MIN_ACTION_WIDTH * Math.min(textScale, MAX_PINNED_TEXT_SCALE),
  },
  action: {
    flexGrow: 1,
    flexBasis: MIN_ACTION_WIDTH * Math.min(textScale, MAX_PINNED_TEXT_SCALE),
    alignItems: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
  },
}));
