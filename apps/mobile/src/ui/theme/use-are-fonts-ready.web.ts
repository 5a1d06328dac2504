import { useEffect } from 'react';
import { FONT_ASSETS } from './font-assets';

/**
 * Loads the fonts, which the browser swaps in when they arrive. expo-font would declare them in an
 * inline style sheet, whose requests Chromium sends with the page's URL as Referer whatever the
 * Referrer-Policy. That URL can hold a token.
 */
export function useAreFontsReady(): boolean {
  useEffect(() => {
    const faces = Object.entries(FONT_ASSETS).map(
      ([name, uri]) => new FontFace(name, `url("${uri}")`, { display: 'swap' }),
    );
    for (const face of faces) document.fonts.add(face);
    // Over the network, a face loads at its first use, so that it delays no other request.
    const isCached = 'serviceWorker' in navigator && navigator.serviceWorker.controller !== null;
    if (isCached) void Promise.allSettled(faces.map((face) => face.load()));
  }, []);
  return true;
}
