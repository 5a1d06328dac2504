import { useEffect, useState } from 'react';
import { thumbHashToDataURL } from 'thumbhash';
import type { PictureImageProps } from './picture-image-props';

/** An image that is on the device, or near the viewport on a fast connection, loads sooner. */
const PLACEHOLDER_DELAY_MS = 150;

function usePlaceholderUri(thumbHash: string | null | undefined): string | undefined {
  const [placeholder, setPlaceholder] = useState<{ thumbHash: string; uri: string }>();
  useEffect(() => {
    if (!thumbHash) return;
    const timer = setTimeout(() => {
      const bytes = Array.from(atob(thumbHash), (byte) => byte.charCodeAt(0));
      setPlaceholder({ thumbHash, uri: thumbHashToDataURL(bytes) });
    }, PLACEHOLDER_DELAY_MS);
    return () => clearTimeout(timer);
  }, [thumbHash]);
  return placeholder?.thumbHash === thumbHash ? placeholder?.uri : undefined;
}

/**
 * In a browser expo-image forces a layout at each render, which drops frames in a list. An `img`
 * whose `src` changes shows the previous image, here the placeholder, until the next has loaded.
 */
export function PictureImage({
  uri,
  label,
  recyclingKey,
  thumbHash,
  fit,
  onError,
}: PictureImageProps) {
  const placeholderUri = usePlaceholderUri(uri === null ? thumbHash : null);
  const source = uri ?? placeholderUri;
  if (!source) return null;
  return (
    <img
      key={recyclingKey}
      src={source}
      alt={label ?? ''}
      onError={onError}
      style={{ position: 'absolute', inset: 0, width: '100%', height: '100%', objectFit: fit }}
    />
  );
}
