import { selectMemoryAlbum } from '@storytelling/client';
import { canEditItem, joinDetails, type Album } from '@storytelling/domain';
import Images from 'lucide-react-native/icons/images';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useMessages } from '../../i18n';
import { routes, useAction, useOpenEditor, useRequireWriteAccess, useStory } from '../../shell';
import { Button, COLUMN_WIDTHS, Row, spacing } from '../../ui';
import { buildAlbumChange, MemoryPicker } from '../memories';
import { useUndoableCommit } from '../undo';
import { messages } from './messages';

const BUTTON_STYLE = { flexGrow: 1, paddingHorizontal: spacing.md };

function ExistingPhotoPicker({ album, onClose }: { album: Album; onClose: () => void }) {
  const t = useMessages(messages);
  const view = useStory((currentView) => currentView);
  const commitWithUndo = useUndoableCommit();
  const save = useAction(async (memoryIds: string[]) => {
    const photos = memoryIds.flatMap((id) => view.tables.memory.get(id) ?? []);
    const movedCount = photos.filter((photo) => selectMemoryAlbum(view, photo)).length;
    const message = joinDetails(
      t('added', { count: photos.length }),
      movedCount > 0 && t('moved', { count: movedCount }),
    );
    if (photos.length > 0) await commitWithUndo(buildAlbumChange(view, photos, album.id), message);
    onClose();
  });
  return (
    <MemoryPicker
      title={t('pickerTitle', { name: album.name })}
      isPhotosOnly
      isSelectable={(photo) => photo.albumId !== album.id && canEditItem(view.actor, photo)}
      error={save.errorMessage}
      onConfirm={save.run}
      onClose={onClose}
    />
  );
}

export function AddPhotosFooter({ album }: { album: Album }) {
  const t = useMessages(messages);
  const openEditor = useOpenEditor();
  const requireWriteAccess = useRequireWriteAccess();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const editorPath = routes.newMemory(album.storyId, { type: 'photo', albumId: album.id });
  return (
    <>
      <Row isWrapping style={{ width: '100%', maxWidth: COLUMN_WIDTHS.form, alignSelf: 'center' }}>
        <Button
          label={t('addNew')}
          icon={Plus}
          style={BUTTON_STYLE}
          onPress={() => openEditor(editorPath)}
        />
        <Button
          label={t('addExisting')}
          icon={Images}
          variant="secondary"
          style={BUTTON_STYLE}
          onPress={() => setIsPickerOpen(requireWriteAccess())}
        />
      </Row>
      {isPickerOpen && <ExistingPhotoPicker album={album} onClose={() => setIsPickerOpen(false)} />}
    </>
  );
}
