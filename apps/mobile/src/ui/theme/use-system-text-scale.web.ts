import { useState } from 'react';

const DEFAULT_ROOT_FONT_SIZE = 16;

/** Reads the browser's font size setting, which pixel sizes would ignore. */
export function useSystemTextScale(): number {
  const [rootFontSize] = useState(() =>
    parseFloat(getComputedStyle(document.documentElement).fontSize),
  );
  return rootFontSize / DEFAULT_ROOT_FONT_SIZE;
}
