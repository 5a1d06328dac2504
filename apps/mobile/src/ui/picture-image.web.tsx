import { useEffect, useState, type SyntheticEvent } from 'react';
import { thumbHashToDataURL } from 'thumbhash';
import type { PictureImageProps } from './picture-image-props';
import { useTheme } from './theme/theme';

/** An image that is on the device, or near the viewport on a fast connection, loads sooner. */
const PLACEHOLDER_DELAY_MS = 150;
const FADE_DURATION_MS = 200;

/** In a browser expo-image forces a layout at each render, which drops frames in a list. */
export function PictureImage({
  uri,
  label,
  recyclingKey,
  thumbHash,
  fit,
  onError,
}: PictureImageProps) {
  const { isMotionReduced } = useTheme();
  const [placeholder, setPlaceholder] = useState<{ thumbHash: string; uri: string }>();
  const isWaiting = uri === null;
  useEffect(() => {
    if (!thumbHash || !isWaiting) return;
    const timer = setTimeout(() => {
      const bytes = Array.from(atob(thumbHash), (byte) => byte.charCodeAt(0));
      setPlaceholder({ thumbHash, uri: thumbHashToDataURL(bytes) });
    }, PLACEHOLDER_DELAY_MS);
    return () => clearTimeout(timer);
  }, [thumbHash, isWaiting]);
  const placeholderUri = placeholder?.thumbHash === thumbHash ? placeholder?.uri : undefined;

  function fadeInImage({ currentTarget }: SyntheticEvent<HTMLImageElement>) {
    const animation = currentTarget.animate(
      { opacity: [0, 1] },
      isMotionReduced ? 0 : FADE_DURATION_MS,
    );
    animation.onfinish = () =>
      setPlaceholder((current) => (current === placeholder ? undefined : current));
  }

  const style = {
    position: 'absolute',
    inset: 0,
    width: '100%',
    height: '100%',
    objectFit: fit,
  } as const;
  return (
    <>
      {placeholderUri && (
        <img src={placeholderUri} alt={isWaiting ? (label ?? '') : ''} style={style} />
      )}
      {!isWaiting && (
        <img
          key={recyclingKey}
          src={uri}
          alt={label ?? ''}
          onLoad={placeholderUri ? fadeInImage : undefined}
          onError={onError}
          style={style}
        />
      )}
    </>
  );
}
