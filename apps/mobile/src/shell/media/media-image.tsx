import type { MediaFile, MediaVariant } from '@storytelling/domain';
import { Picture, type PictureProps } from '../../ui';
import { MediaNotice } from './media-notice';
import { useMediaUri } from './use-media-uri';

const DEFAULT_ASPECT_RATIO = 4 / 3;

/** The width of `file` over its height, as it is displayed. */
export function getAspectRatio({
  width,
  height,
  rotationDegrees,
}: Pick<MediaFile, 'width' | 'height' | 'rotationDegrees'>): number {
  if (width === null || height === null) return DEFAULT_ASPECT_RATIO;
  return rotationDegrees % 180 === 0 ? width / height : height / width;
}

interface MediaImageProps extends Pick<PictureProps, 'label' | 'fit' | 'style'> {
  file: MediaFile;
  variant: MediaVariant;
}

/** `style` sets the frame's size. Without it the image takes its parent's width. */
export function MediaImage({ file, variant, style, ...pictureProps }: MediaImageProps) {
  const { uri, hasFailed } = useMediaUri(file, variant);
  const isUnavailable = uri === null && (hasFailed || file.status !== 'ready');
  return (
    <Picture
      {...pictureProps}
      uri={uri}
      recyclingKey={file.id}
      thumbHash={file.thumbHash}
      rotationDegrees={file.rotationDegrees}
      style={style ?? { width: '100%', aspectRatio: getAspectRatio(file) }}
      fallback={isUnavailable ? <MediaNotice file={file} /> : null}
    />
  );
}
