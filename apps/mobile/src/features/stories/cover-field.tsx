import type { MediaFile } from '@storytelling/domain';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import { useState } from 'react';
import { useMessages } from '../../i18n';
import {
  LocalImage,
  MediaImage,
  useAccount,
  useAction,
  useServices,
  type EditorDraft,
} from '../../shell';
import { Button, Column, FieldError, radii, Row, Text } from '../../ui';
import { PermissionNotice, usePermission } from '../capture';
import { messages } from './messages';
import { COVER_ASPECT_RATIO } from './story-cover';
import type { StoryForm } from './story-form';

const PREVIEW_STYLE = {
  width: '100%',
  maxWidth: 400,
  aspectRatio: COVER_ASPECT_RATIO,
  borderRadius: radii.card,
} as const;

interface CoverFieldProps {
  draft: EditorDraft<StoryForm>;
  savedCover: MediaFile | null;
  /** Reports a photo that is still being prepared, which a save would leave out. */
  onPreparingChange: (isPreparing: boolean) => void;
}

export function CoverField({ draft, savedCover, onPreparingChange }: CoverFieldProps) {
  const t = useMessages(messages);
  const account = useAccount();
  const { photos } = useServices();
  const permission = usePermission('photos');
  const [problem, setProblem] = useState<'coverUnreadable' | 'coverTooLarge' | null>(null);
  const { pickedCover, coverMediaId } = draft.value;
  const hasCover = pickedCover !== null || coverMediaId !== null;

  const pickCover = useAction(async () => {
    setProblem(null);
    if (!(await permission.requestAccess())) return;
    const [pickedFile] = await photos.pickPhotos(1);
    if (!pickedFile) return;
    onPreparingChange(true);
    try {
      const result = await photos.preparePhoto(pickedFile);
      if (!result.ok)
        return setProblem(result.reason === 'tooLarge' ? 'coverTooLarge' : 'coverUnreadable');
      const { source, mime, width, height } = result.photo;
      const file = await account.importFile(source, mime);
      draft.update({ coverMediaId: null, pickedCover: { file, width, height } });
    } finally {
      onPreparingChange(false);
    }
  });

  return (
    <Column gap="sm">
      <Text variant="captionStrong">{t('cover')}</Text>
      {pickedCover && (
        <LocalImage path={pickedCover.file.path} label={t('cover')} style={PREVIEW_STYLE} />
      )}
      {savedCover && coverMediaId !== null && (
        <MediaImage file={savedCover} variant="preview" label={t('cover')} style={PREVIEW_STYLE} />
      )}
      <Row isWrapping>
        <Button
          label={t(hasCover ? 'changeCover' : 'chooseCover')}
          icon={ImagePlus}
          variant="secondary"
          isCompact
          isBusy={pickCover.isPending}
          onPress={pickCover.run}
        />
        {hasCover && (
          <Button
            label={t('removeCover')}
            variant="text"
            isCompact
            onPress={() => draft.update({ coverMediaId: null, pickedCover: null })}
          />
        )}
      </Row>
      <PermissionNotice permission={permission} />
      <FieldError message={problem ? t(problem) : pickCover.errorMessage} />
    </Column>
  );
}
