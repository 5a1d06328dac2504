import { MAX_BODY_LENGTH, MAX_CAPTION_LENGTH } from '@storytelling/domain';
import Trash from 'lucide-react-native/icons/trash';
import { useMessages } from '../../i18n';
import { LocalImage, useAction, useClient, useServices } from '../../shell';
import { Button, Column, FieldError, radii, Row, TextField, TYPE_ICONS } from '../../ui';
import { ImportStatus, PermissionNotice, useImageImport, usePermission } from '../capture';
import { messages } from './messages';
import type { AnswerForm } from './use-answer-form';

/** The choice to type or to add a photo. */
export function AlternativeButtons({ form: { draft } }: { form: AnswerForm }) {
  const t = useMessages(messages);
  const { photos } = useServices();
  const permission = usePermission('photos');
  const { importFiles, progress, failures } = useImageImport({
    draftStore: useClient().anonymousDrafts,
    getRemainingCount: () => (draft.getValue().photo ? 0 : 1),
    onImport: ({ file }) => draft.update({ photo: file }),
  });
  const pickPhoto = useAction(async () => {
    if (await permission.requestAccess()) importFiles(await photos.pickPhotos(1));
  });
  const buttonProps = { variant: 'secondary', isCompact: true, style: { flexGrow: 1 } } as const;
  return (
    <Column gap="md">
      <PermissionNotice permission={permission} />
      <ImportStatus progress={progress} failures={failures} />
      <FieldError message={pickPhoto.errorMessage} />
      <Row isWrapping justify="center">
        <Button
          {...buttonProps}
          label={t('write')}
          icon={TYPE_ICONS.written}
          onPress={() => draft.update({ isWriting: true })}
        />
        <Button
          {...buttonProps}
          label={t('addPhoto')}
          icon={TYPE_ICONS.photo}
          onPress={pickPhoto.run}
        />
      </Row>
    </Column>
  );
}

export function WrittenFields({ form: { draft, isAnswerMissing } }: { form: AnswerForm }) {
  const t = useMessages(messages);
  return (
    <Column gap="sm">
      <TextField
        label={t('answer')}
        variant="story"
        multiline
        autoFocus
        minLineCount={6}
        maxLength={MAX_BODY_LENGTH}
        value={draft.value.body}
        error={isAnswerMissing && draft.value.body.trim() === '' ? t('answerRequired') : null}
        onChangeText={(body) => draft.update({ body })}
      />
      <Button
        label={t('recordInstead')}
        icon={TYPE_ICONS.voice}
        variant="text"
        isCompact
        onPress={() => draft.update({ isWriting: false })}
      />
    </Column>
  );
}

export function PhotoFields({ form: { draft } }: { form: AnswerForm }) {
  const t = useMessages(messages);
  const { photo } = draft.value;
  return (
    <Column gap="md">
      {photo && (
        <LocalImage
          path={photo.path}
          label={t('ownPhoto')}
          fit="contain"
          style={{ height: 260, borderRadius: radii.card }}
        />
      )}
      <TextField
        label={t('caption')}
        variant="story"
        multiline
        minLineCount={2}
        maxLength={MAX_CAPTION_LENGTH}
        value={draft.value.caption}
        onChangeText={(caption) => draft.update({ caption })}
      />
      <Button
        label={t('removePhoto')}
        icon={Trash}
        variant="text"
        isCompact
        onPress={() => draft.update({ photo: null })}
      />
    </Column>
  );
}
