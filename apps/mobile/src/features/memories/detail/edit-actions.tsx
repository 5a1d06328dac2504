import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { sharedMessages, useMessages } from '../../../i18n';
import { useOpenEditor } from '../../../shell';
import { Button, IconButton, MAX_PINNED_TEXT_SCALE, useGoBack, useTheme } from '../../../ui';
import { useDeleteItems, type Deletion } from '../../undo';

/** Edit and Delete in the header of a detail screen. Deleting closes the screen. */
export function EditActions({ editorPath, deletion }: { editorPath: string; deletion: Deletion }) {
  const tShared = useMessages(sharedMessages);
  const openEditor = useOpenEditor();
  const deleteItems = useDeleteItems();
  const goBack = useGoBack();
  const { isCompact, textScale } = useTheme();
  const editProps = {
    label: tShared('edit'),
    variant: 'text',
    onPress: () => openEditor(editorPath),
  } as const;
  return (
    <>
      {/* Large text leaves the header no room for the word, and a small phone none for both. */}
      {textScale > MAX_PINNED_TEXT_SCALE ? (
        <IconButton {...editProps} icon={Pencil} />
      ) : (
        <Button {...editProps} icon={isCompact ? undefined : Pencil} isCompact />
      )}
      <IconButton
        label={tShared('delete')}
        icon={Trash}
        onPress={() => deleteItems({ ...deletion, onConfirm: goBack })}
      />
    </>
  );
}
