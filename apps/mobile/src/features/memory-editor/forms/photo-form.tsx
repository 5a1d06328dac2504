import type { StoryView } from '@storytelling/client';
import { useMessages } from '../../../i18n';
import { useStory } from '../../../shell';
import { Banner, Column } from '../../../ui';
import { useReceivePickedPhotos } from '../../capture';
import { collectChecksums } from '../../import';
import { EditorFrame, Question } from '../editor-frame';
import { DetailsFields } from '../fields/details-fields';
import { ImageActivity, ImageFailures } from '../fields/image-notices';
import { ImageSources } from '../fields/image-sources';
import { MemoryTextField } from '../fields/memory-text-field';
import { PhotoCard } from '../fields/photo-card';
import { RotatablePhoto } from '../fields/photo-fields';
import { useImageList } from '../fields/use-image-list';
import { messages } from '../messages';
import type { EditorProps } from '../use-memory-editor';

const collectPhotoChecksums = (view: StoryView) => collectChecksums(view, 'photo');

function PhotoBatchForm({ editor }: EditorProps) {
  const t = useMessages(messages);
  const imageList = useImageList(editor, 'photo');
  const { images, isImporting, updateImages } = imageList;
  useReceivePickedPhotos(imageList.importFiles);
  const storyChecksums = useStory(collectPhotoChecksums);
  const batchChecksums = images.map(({ upload }) => upload?.sourceSha256);
  const duplicates = images.filter(
    ({ upload }, index) =>
      upload &&
      (storyChecksums.has(upload.sourceSha256) ||
        batchChecksums.indexOf(upload.sourceSha256) < index),
  );
  const hasPhotos = images.length > 0;

  return (
    <EditorFrame
      editor={editor}
      hasSaveButton={hasPhotos}
      saveLabel={images.length > 1 ? t('savePhotos', { count: images.length }) : undefined}
      footer={imageList.hasActivity && <ImageActivity imageList={imageList} />}
      isImporting={isImporting}
    >
      <Question editor={editor} />
      <ImageFailures imageList={imageList} />
      {duplicates.length > 0 && images.length > 1 && (
        <Banner
          message={t('duplicates', { count: duplicates.length })}
          action={{
            label: t('removeDuplicates'),
            onPress: () =>
              updateImages((photos) => photos.filter((photo) => !duplicates.includes(photo))),
          }}
        />
      )}
      {hasPhotos && (
        <Column gap="sm">
          {images.map((photo) => (
            <PhotoCard
              key={photo.mediaId}
              photo={photo}
              imageList={imageList}
              isDuplicate={duplicates.includes(photo)}
              isSubmitted={editor.isSubmitted}
            />
          ))}
        </Column>
      )}
      <ImageSources editor={editor} imageList={imageList} />
      {hasPhotos && <DetailsFields editor={editor} />}
    </EditorFrame>
  );
}

function SavedPhotoForm({ editor }: EditorProps) {
  const t = useMessages(messages);
  const imageList = useImageList(editor, 'photo');
  const [photo] = imageList.images;
  return (
    <EditorFrame editor={editor}>
      <Question editor={editor} />
      {photo && !editor.isRemoved && <RotatablePhoto photo={photo} imageList={imageList} />}
      <MemoryTextField
        editor={editor}
        name="title"
        label={t('caption')}
        variant="story"
        multiline
        minLineCount={1}
      />
      <DetailsFields editor={editor} />
    </EditorFrame>
  );
}

export function PhotoForm({ editor }: EditorProps) {
  return editor.isNew ? <PhotoBatchForm editor={editor} /> : <SavedPhotoForm editor={editor} />;
}
