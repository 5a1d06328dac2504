import { Image } from 'expo-image';
import { StyleSheet } from 'react-native';
import type { PictureImageProps } from './picture-image-props';
import { useTheme } from './theme';

const FADE_DURATION_MS = 180;

export function PictureImage({
  uri,
  label,
  recyclingKey,
  thumbHash,
  fit,
  position,
  onError,
}: PictureImageProps) {
  const { isMotionReduced } = useTheme();
  return (
    <Image
      source={uri === null ? null : { uri }}
      recyclingKey={recyclingKey}
      placeholder={thumbHash ? { thumbhash: thumbHash } : null}
      placeholderContentFit={fit}
      contentFit={fit}
      contentPosition={position}
      transition={isMotionReduced ? 0 : FADE_DURATION_MS}
      // Every URI is already a local file.
      cachePolicy="memory"
      accessible={label !== null}
      accessibilityLabel={label ?? ''}
      onError={onError}
      style={StyleSheet.absoluteFill}
    />
  );
}
