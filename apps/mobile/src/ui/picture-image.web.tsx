import { useEffect, useLayoutEffect, useRef, type SyntheticEvent } from 'react';
import { thumbHashToDataURL } from 'thumbhash';
import type { PictureImageProps } from './picture-image-props';
import { useTheme } from './theme/theme';

/** An image that is on the device loads sooner. */
const PLACEHOLDER_DELAY_MS = 150;
const FADE_DURATION_MS = 200;
const LAYER_STYLE = { position: 'absolute', width: '100%', height: '100%', inset: 0 } as const;

/** Calls `onVisible` once `element` is on screen, after PLACEHOLDER_DELAY_MS at the earliest. */
function observeVisibility(element: Element, onVisible: () => void): () => void {
  let observer: IntersectionObserver | undefined;
  const timer = setTimeout(() => {
    observer = new IntersectionObserver((entries) => {
      if (!entries.some(({ isIntersecting }) => isIntersecting)) return;
      observer?.disconnect();
      onVisible();
    });
    observer.observe(element);
  }, PLACEHOLDER_DELAY_MS);
  return () => {
    clearTimeout(timer);
    observer?.disconnect();
  };
}

/**
 * In a browser expo-image forces a layout at each render, which drops frames in a list. For the same
 * reason the placeholder is set without a render.
 */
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
  const placeholderRef = useRef<HTMLDivElement>(null);
  const isWaiting = uri === null;
  const objectPosition = position ? `${position.left} ${position.top}` : 'center';

  useLayoutEffect(() => {
    placeholderRef.current?.style.removeProperty('background');
  }, [recyclingKey]);

  useEffect(() => {
    const placeholder = placeholderRef.current;
    if (!placeholder || !thumbHash || !isWaiting) return;
    return observeVisibility(placeholder, () => {
      const bytes = Array.from(atob(thumbHash), (byte) => byte.charCodeAt(0));
      placeholder.style.background = `url(${thumbHashToDataURL(bytes)}) ${objectPosition} / ${fit} no-repeat`;
    });
  }, [recyclingKey, thumbHash, fit, objectPosition, isWaiting]);

  function fadeInImage({ currentTarget: image }: SyntheticEvent<HTMLImageElement>) {
    const placeholder = placeholderRef.current;
    if (!placeholder?.style.background) return;
    image.animate({ opacity: [0, 1] }, isMotionReduced ? 0 : FADE_DURATION_MS).onfinish = () => {
      if (image.isConnected) placeholder.style.removeProperty('background');
    };
  }

  return (
    <>
      <div
        ref={placeholderRef}
        {...(isWaiting && label !== null && { role: 'img', 'aria-label': label })}
        style={LAYER_STYLE}
      />
      {!isWaiting && (
        <img
          key={recyclingKey}
          src={uri}
          alt={label ?? ''}
          onLoad={fadeInImage}
          onError={onError}
          style={{ ...LAYER_STYLE, objectFit: fit, objectPosition }}
        />
      )}
    </>
  );
}
