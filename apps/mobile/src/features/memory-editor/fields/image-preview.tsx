import { useMemo } from 'react';
import { LocalImage, MediaImage, useStory } from '../../../shell';
import type { PictureProps } from '../../../ui';
import type { ImageInput } from '../model/memory-form';

interface ImagePreviewProps extends Pick<PictureProps, 'label' | 'fit' | 'style'> {
  image: ImageInput;
}

export function ImagePreview({
  image: { mediaId, upload, rotationDegrees },
  ...pictureProps
}: ImagePreviewProps) {
  const savedFile = useStory((view) => view.tables.mediaFile.get(mediaId));
  const file = useMemo(
    () => savedFile && { ...savedFile, rotationDegrees },
    [savedFile, rotationDegrees],
  );
  if (upload)
    return (
      <LocalImage {...pictureProps} path={upload.file.path} rotationDegrees={rotationDegrees} />
    );
  return file ? <MediaImage {...pictureProps} file={file} variant="preview" /> : null;
}
