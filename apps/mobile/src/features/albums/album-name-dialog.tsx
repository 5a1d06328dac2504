import { createId } from '@storytelling/client';
import { entities, MAX_NAME_LENGTH, type Album } from '@storytelling/domain';
import { router } from 'expo-router';
import { useState } from 'react';
import { sharedMessages, useMessages } from '../../i18n';
import { routes, useAction, useCommit, useStoryId } from '../../shell';
import { Button, Dialog, TextField } from '../../ui';
import { messages } from './messages';

interface AlbumNameDialogProps {
  /** The album to rename. Without it the dialog creates one and opens it. */
  album?: Album;
  isOpen: boolean;
  onClose: () => void;
}

/** A name that was typed but not saved is still there when the dialog opens again. */
export function AlbumNameDialog({ album, isOpen, onClose }: AlbumNameDialogProps) {
  const t = useMessages(messages);
  const tShared = useMessages(sharedMessages);
  const storyId = useStoryId();
  const commit = useCommit();
  const [typedName, setTypedName] = useState<string | null>(null);
  const [isInvalid, setIsInvalid] = useState(false);
  const name = typedName ?? album?.name ?? '';
  const fields = entities.album.createSchema.safeParse({ name }).data;

  const save = useAction(async () => {
    setIsInvalid(!fields);
    if (!fields) return;
    const entityId = album?.id ?? createId();
    if (fields.name !== album?.name) {
      const operation = album ? 'update' : 'create';
      await commit({ mutations: [{ entity: 'album', entityId, operation, fields }] });
    }
    setTypedName(null);
    onClose();
    if (!album) router.push(routes.album(storyId, entityId));
  });

  return (
    <Dialog
      isOpen={isOpen}
      title={t(album ? 'rename' : 'newAlbum')}
      onClose={onClose}
      footer={<Button label={tShared('save')} onPress={save.run} />}
    >
      <TextField
        label={t('name')}
        value={name}
        onChangeText={setTypedName}
        onSubmitEditing={() => save.run()}
        autoFocus
        returnKeyType="done"
        maxLength={MAX_NAME_LENGTH}
        error={isInvalid && !fields ? t('nameRequired') : save.errorMessage}
      />
    </Dialog>
  );
}
