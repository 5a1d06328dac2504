import type { MediaFile } from '@storytelling/domain';
import ImagePlus from 'lucide-react-native/icons/image-plus';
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
import { ImportStatus, PermissionNotice, useImageImport, usePermission } from '../capture';
import { messages } from './messages';
import { COVER_ASPECT_RATIO } from './story-cover';
import type { StoryForm } from './story-form';

const PREVIEW_STYLE = {
  width: '100%',
  maxWidth: 400,
  aspectRatio: COVER_ASPECT_RATIO,
  borderRadius: radii.card,
} as const;

export function useCoverImport(draft: EditorDraft<StoryForm>) {
  return useImageImport({
    draftStore: useAccount(),
    getRemainingCount: () => 1,
    onImport: ({ file, width, height }) =>
      draft.update({ coverMediaId: null, pickedCover: { file, width, height } }),
  });
}

interface CoverFieldProps {
  draft: EditorDraft<StoryForm>;
  savedCover: MediaFile | null;
  coverImport: ReturnType<typeof useCoverImport>;
}

export function CoverField({ draft, savedCover, coverImport }: CoverFieldProps) {
  const t = useMessages(messages);
  const { photos } = useServices();
  const permission = usePermission('photos');
  const { pickedCover, coverMediaId } = draft.value;
  const hasCover = pickedCover !== null || coverMediaId !== null;
  const pickCover = useAction(async () => {
    if (await permission.requestAccess()) coverImport.importFiles(await photos.pickPhotos(1));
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
      <ImportStatus progress={coverImport.progress} failures={coverImport.failures} />
      <FieldError message={pickCover.errorMessage} />
    </Column>
  );
}
